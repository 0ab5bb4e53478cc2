import pytest
from sqlalchemy import update

from kushal.refills.models import RefillOrder, RefillState
from tests.support.bookings import create_booking, pay_booking, prepare_booking_request
from tests.support.catalog import create_service_area
from tests.support.community import insert_challenge, join_community
from tests.support.files import upload_prescription
from tests.support.health import build_sample, list_readings, store_samples
from tests.support.medicines import create_medicine, log_dose
from tests.support.members import create_member
from tests.support.providers import CENTER, create_appointment, create_provider
from tests.support.refills import create_refill


@pytest.fixture
def add_records(session):
    async def add(account, member_id=None):
        """Give `account` one more record of each kind, and return their ids by field name."""
        client = account.client
        new_member = await create_member(client)
        member_id = member_id or new_member["id"]
        prescription = await upload_prescription(client)
        booking_request = await prepare_booking_request(session, account) | {"memberId": member_id}
        await create_service_area(session, **CENTER)
        await pay_booking(client, await create_booking(client, booking_request))
        booking = await create_booking(client, booking_request)
        provider = await create_provider(session)
        appointment = await create_appointment(client, member_id, provider)
        refill = await create_refill(session, account, memberId=member_id)
        await session.execute(update(RefillOrder).values(state=RefillState.READY))
        medicine = await create_medicine(account, memberId=member_id)
        await log_dose(client, medicine, "2027-01-11 20:00", at="2027-01-11 08:00")
        weight_kg = 60 + len(await list_readings(account))
        for owner_id in (account.self_member_id, member_id):
            await store_samples(account, [build_sample("weight", weight_kg, source="manual")], owner_id)
        await join_community(account)
        return {
            "address_id": booking_request["addressId"],
            "appointment_id": appointment["id"],
            "booking_id": booking["id"],
            "challenge_id": str((await insert_challenge(session)).id),
            "file_id": prescription["id"],
            "medicine_id": medicine["id"],
            "member_id": member_id,
            "package_id": booking_request["packageIds"][0],
            "pharmacy_id": refill["pharmacyId"],
            "prescription_file_id": prescription["id"],
            "provider_id": str(provider.id),
            "refill_id": refill["id"],
            "sample_id": (await list_readings(account))[0]["id"],
            "schedule_id": medicine["schedules"][0]["id"],
        }

    return add
