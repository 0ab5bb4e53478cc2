from tests.support.members import build_address, create_address
from tests.support.responses import get_refusal, list_items


async def test_contact_phone_defaults_to_the_account_phone(client, account):
    address = await create_address(client)

    assert address["contactPhone"] == account.phone


async def test_retry_creates_one_address(client):
    for _ in range(2):
        await client.post("/addresses", json=build_address(), headers={"Idempotency-Key": "key-1"})

    assert len(await list_items(client, "/addresses")) == 1


async def test_deleted_address_is_not_listed(client):
    address = await create_address(client)

    await client.delete(f"/addresses/{address['id']}")

    assert await list_items(client, "/addresses") == []


async def test_address_above_the_limit_is_refused(client):
    for _ in range(20):
        await create_address(client)

    response = await client.post("/addresses", json=build_address())

    assert get_refusal(response) == (409, "address_limit_reached")
