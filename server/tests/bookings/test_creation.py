import asyncio

from sqlalchemy import update

from kushal.catalog.models import Package
from tests.support.bookings import create_booking, get_booking
from tests.support.catalog import create_package
from tests.support.members import build_profile, create_address
from tests.support.responses import get_refusal, list_items
from tests.support.time import parse_ist

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "key-1"}


async def test_amount_is_the_sum_of_offer_prices(client, session, booking_request):
    packages = [await create_package(session, offer_price_paise=price) for price in (30_000, 87_500)]

    booking = await create_booking(client, booking_request, packageIds=[str(package.id) for package in packages])

    assert booking["amountPaise"] == 117_500


async def test_repeated_package_is_charged_once(client, booking_request):
    booking = await create_booking(client, booking_request, packageIds=booking_request["packageIds"] * 2)

    assert booking["amountPaise"] == 60_000


async def test_booking_takes_the_longest_fasting_and_turnaround(client, session, booking_request):
    packages = [await create_package(session, fasting_hours=10), await create_package(session, turnaround_hours=48)]

    booking = await create_booking(client, booking_request, packageIds=[str(package.id) for package in packages])

    assert (booking["fastingHours"], booking["turnaroundHours"]) == (10, 48)


async def test_booking_without_tests_is_refused(client, booking_request):
    response = await client.post("/bookings", json=booking_request | {"packageIds": []})

    assert get_refusal(response) == (422, "booking_empty")


async def test_custom_test_awaits_a_quote_with_no_amount(client, booking_request):
    booking = await create_booking(client, booking_request, customTests=["Serum ferritin"])

    assert (booking["state"], booking["amountPaise"]) == ("awaiting_quote", None)


async def test_refusal_names_the_inactive_package(client, session, booking_request):
    package = await create_package(session, is_active=False)

    response = await client.post("/bookings", json=booking_request | {"packageIds": [str(package.id)]})

    assert response.json()["params"] == {"packageId": str(package.id)}


async def test_later_edits_leave_the_booking_unchanged(client, session, pending_booking):
    await client.put("/me/profile", json=build_profile(name="Asha Deshpande"))
    await client.put(f"/addresses/{pending_booking['addressId']}", json={"line": "2 Hill Road", "pincode": "400050"})
    await session.execute(update(Package).values(name="Renamed", offer_price_paise=100))

    assert await get_booking(client, pending_booking) == pending_booking


async def test_ninth_unpaid_booking_is_refused(client, booking_request):
    for _ in range(8):
        await create_booking(client, booking_request)

    response = await client.post("/bookings", json=booking_request)

    assert get_refusal(response) == (409, "unpaid_booking_limit_reached")


async def test_concurrent_retries_return_one_booking(client, booking_request):
    responses = await asyncio.gather(
        *(client.post("/bookings", json=booking_request, headers=IDEMPOTENCY_HEADERS) for _ in range(3))
    )

    [saved_booking] = await list_items(client, "/bookings")
    assert {response.json()["id"] for response in responses} == {saved_booking["id"]}


async def test_retry_with_a_changed_form_is_refused_with_the_saved_booking_id(client, booking_request):
    first_response = await client.post("/bookings", json=booking_request, headers=IDEMPOTENCY_HEADERS)
    changed_request = booking_request | {"slotStart": parse_ist("2027-01-13 08:00").isoformat()}

    response = await client.post("/bookings", json=changed_request, headers=IDEMPOTENCY_HEADERS)

    assert (response.status_code, response.json()["params"]) == (409, {"bookingId": first_response.json()["id"]})


async def test_address_of_another_account_is_not_found(client, other_account, booking_request):
    address = await create_address(other_account.client)

    response = await client.post("/bookings", json=booking_request | {"addressId": address["id"]})

    assert response.status_code == 404


async def test_cancelled_bookings_count_toward_the_hourly_limit(client, booking_request, pending_booking, monkeypatch):
    monkeypatch.setattr("kushal.bookings.creation.MAX_BOOKINGS_PER_HOUR", 1)
    await client.post(f"/bookings/{pending_booking['id']}/cancel")

    assert get_refusal(await client.post("/bookings", json=booking_request)) == (429, "rate_limit_exceeded")
