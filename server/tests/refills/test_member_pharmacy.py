import pytest

from tests.support.medicines import create_medicine
from tests.support.providers import create_provider
from tests.support.refills import create_chemist_id, post_refill
from tests.support.responses import get_refusal


async def set_pharmacy(account, provider):
    return await account.client.put(
        f"/members/{account.self_member_id}/pharmacy", json={"pharmacyId": str(provider.id)}
    )


async def test_verified_chemist_becomes_the_pharmacy(account, session):
    chemist = await create_provider(session, type="chemist")

    response = await set_pharmacy(account, chemist)

    assert response.json()["pharmacyId"] == str(chemist.id)


@pytest.mark.parametrize("overrides", [{"type": "doctor"}, {"type": "chemist", "is_verified": False}])
async def test_other_provider_is_refused(account, session, overrides):
    response = await set_pharmacy(account, await create_provider(session, **overrides))

    assert get_refusal(response) == (409, "pharmacy_unavailable")


async def test_next_refill_of_an_existing_medicine_goes_to_the_new_pharmacy(account, session):
    medicine = await create_medicine(account, pharmacyId=await create_chemist_id(session))
    new_chemist = await create_provider(session, type="chemist")

    await set_pharmacy(account, new_chemist)

    assert (await post_refill(account.client, medicine)).json()["pharmacyId"] == str(new_chemist.id)
