import pytest
from sqlalchemy import update

from kushal.refills.models import RefillOrder, RefillState
from tests.support.medicines import get_medicine
from tests.support.refills import create_chemist_id, create_refill


@pytest.fixture
async def order(session, account):
    return await create_refill(session, account)


@pytest.fixture
async def medicine(client, order):
    return await get_medicine(client, {"id": order["medicineId"]})


@pytest.fixture
async def ready_order(session, order):
    await session.execute(update(RefillOrder).values(state=RefillState.READY))
    return order


@pytest.fixture
async def member_pharmacy_id(session, account):
    pharmacy_id = await create_chemist_id(session)
    await account.client.put(f"/members/{account.self_member_id}/pharmacy", json={"pharmacyId": pharmacy_id})
    return pharmacy_id
