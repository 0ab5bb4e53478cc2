import asyncio
from collections import Counter

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from kushal.bookings.slots import reserve_slot
from tests.support.bookings import prepare_booking_request
from tests.support.catalog import create_service_area
from tests.support.members import create_address
from tests.support.responses import get_refusal, list_items
from tests.support.time import parse_ist


async def test_day_has_six_hourly_slots_from_0030_utc(client, session):
    await create_service_area(session)

    slots = await list_items(client, "/slots", pincode="411038", date="2027-01-12")

    assert [slot["slotStart"] for slot in slots] == [f"2027-01-12T0{hour}:30:00Z" for hour in range(6)]


async def test_slots_without_date_cover_today_and_14_days_ahead(client, session):
    await create_service_area(session)

    slots = await list_items(client, "/slots", pincode="411038")

    assert (slots[0]["slotStart"], slots[-1]["slotStart"]) == ("2027-01-11T00:30:00Z", "2027-01-25T05:30:00Z")


async def test_slots_under_three_hours_away_are_below_min_lead_time(client, session, clock):
    await create_service_area(session)
    clock.now = parse_ist("2027-01-12 07:00")

    slots = await list_items(client, "/slots", pincode="411038", date="2027-01-12")

    assert [slot["availability"] for slot in slots] == ["below_min_lead_time"] * 4 + ["available"] * 2


async def test_unpaid_booking_holds_capacity(client, session, pending_booking):
    await create_service_area(session, slot_capacity=1)

    slots = await list_items(client, "/slots", pincode="411038", date="2027-01-12")

    assert {"slotStart": pending_booking["slotStart"], "availability": "at_capacity"} in slots


async def test_cancelled_booking_releases_capacity(client, session, pending_booking):
    await create_service_area(session, slot_capacity=1)

    await client.post(f"/bookings/{pending_booking['id']}/cancel")

    slots = await list_items(client, "/slots", pincode="411038", date="2027-01-12")
    assert {slot["availability"] for slot in slots} == {"available"}


async def test_slot_exactly_three_hours_away_is_accepted(client, clock, booking_request):
    clock.now = parse_ist("2027-01-12 07:00:00")

    response = await client.post("/bookings", json=booking_request)

    assert response.status_code == 201


async def test_slot_one_second_under_three_hours_away_is_refused(client, clock, booking_request):
    clock.now = parse_ist("2027-01-12 07:00:01")

    response = await client.post("/bookings", json=booking_request)

    assert response.json()["message"] == "Pick a slot at least 3 hours from now"


@pytest.mark.parametrize("slot_start", ["2027-01-12 05:00", "2027-01-12 12:00", "2027-01-12 07:30", "2027-01-26 06:00"])
async def test_slot_outside_the_schedule_is_refused(client, booking_request, slot_start):
    response = await client.post("/bookings", json=booking_request | {"slotStart": parse_ist(slot_start).isoformat()})

    assert get_refusal(response) == (422, "slot_invalid")


async def test_unserved_pincode_is_refused(client, booking_request):
    address = await create_address(client, pincode="194101")

    response = await client.post("/bookings", json=booking_request | {"addressId": address["id"]})

    assert response.json()["message"] == "Home collection not available here yet"


async def test_one_of_ten_concurrent_bookings_gets_the_last_capacity(session, create_account):
    accounts = [await create_account() for _ in range(10)]
    requests = [(account.client, await prepare_booking_request(session, account)) for account in accounts]
    await create_service_area(session, slot_capacity=1)

    responses = await asyncio.gather(*(client.post("/bookings", json=body) for client, body in requests))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 9}


async def test_reservation_blocks_another_until_its_transaction_ends(runtime, session, clock):
    await create_service_area(session)
    slot = {"pincode": "411038", "slot_start": parse_ist("2027-01-12 10:00"), "now": clock.now}

    async with runtime.session_factory() as first_session, runtime.session_factory() as second_session:
        await reserve_slot(first_session, **slot)
        await second_session.execute(text("SET LOCAL lock_timeout = 1"))

        with pytest.raises(DBAPIError, match="lock timeout"):
            await reserve_slot(second_session, **slot)
