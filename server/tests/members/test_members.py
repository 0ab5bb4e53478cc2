import asyncio
from collections import Counter

from tests.support.members import build_member, create_member
from tests.support.responses import get_refusal, list_items


async def test_concurrent_requests_stop_at_eight_members_including_self(client):
    responses = await asyncio.gather(*(client.post("/members", json=build_member()) for _ in range(9)))

    assert Counter(response.status_code for response in responses) == {201: 7, 409: 2}


async def test_second_self_member_is_refused(client):
    response = await client.post("/members", json=build_member(relation="self"))

    assert get_refusal(response) == (409, "self_member_required")


async def test_self_member_cannot_change_relation(client, account):
    response = await client.put(f"/members/{account.self_member_id}", json=build_member(relation="parent"))

    assert get_refusal(response) == (409, "self_member_required")


async def test_retry_with_a_corrected_name_updates_the_saved_member(client):
    for name in ("Madav", "Madhav"):
        await client.post("/members", json=build_member(name=name), headers={"Idempotency-Key": "key-1"})

    assert [member["name"] for member in await list_items(client, "/members")] == ["Asha Kulkarni", "Madhav"]


async def test_member_of_another_account_cannot_be_edited(client, other_account):
    member = await create_member(other_account.client)

    response = await client.put(f"/members/{member['id']}", json=build_member())

    assert response.status_code == 404
