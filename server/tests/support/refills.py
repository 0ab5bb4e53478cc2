from tests.support.medicines import create_medicine
from tests.support.providers import create_provider


async def create_chemist_id(session, **overrides):
    return str((await create_provider(session, type="chemist", name="Om Sai Medical", **overrides)).id)


async def post_refill(client, medicine, **overrides):
    return await client.post("/refills", json={"medicineId": medicine["id"]} | overrides)


async def create_refill(session, account, **medicine_overrides):
    """Order 30 tablets of a new medicine that has 5 left."""
    medicine = await create_medicine(
        account, pillsLeft=5, pharmacyId=await create_chemist_id(session), **medicine_overrides
    )
    return (await post_refill(account.client, medicine)).raise_for_status().json()
