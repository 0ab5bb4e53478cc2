from datetime import timedelta

import pytest

from kushal.bookings.jobs import expire_unpaid_bookings
from tests.support.bookings import (
    DEFAULT_SLOT_START,
    create_booking,
    get_booking,
    start_checkout,
    submit_card,
    verify_payment,
)


async def test_unpaid_booking_expires_at_30_minutes(client, clock, run_jobs, pending_booking):
    clock.advance(minutes=30)

    await run_jobs()

    booking = await get_booking(client, pending_booking)
    assert (booking["state"], booking["cancelReason"]) == ("cancelled", "payment_expired")


async def test_unpaid_booking_is_held_until_30_minutes(client, clock, run_jobs, pending_booking):
    clock.advance(minutes=29, seconds=59)

    await run_jobs()

    assert (await get_booking(client, pending_booking))["state"] == "pending_payment"


async def test_expiry_verifies_the_payment_first(client, clock, runtime, payment_provider, pending_booking):
    await submit_card(client, await start_checkout(client, pending_booking))
    clock.advance(minutes=31)

    await expire_unpaid_bookings(runtime, provider=payment_provider)

    assert (await get_booking(client, pending_booking))["state"] == "confirmed"


async def test_expiry_waits_while_the_processor_is_unreachable(
    client, clock, run_jobs, payment_provider, pending_booking
):
    await start_checkout(client, pending_booking)
    payment_provider.is_reachable = False
    clock.advance(minutes=31)

    await run_jobs()

    assert (await get_booking(client, pending_booking))["state"] == "pending_payment"


async def test_capture_verified_twice_after_expiry_is_refunded_once(
    client, clock, run_jobs, payment_provider, pending_booking
):
    checkout_url = await start_checkout(client, pending_booking)
    clock.advance(minutes=31)
    await run_jobs()
    await submit_card(client, checkout_url)

    await verify_payment(client, pending_booking)
    booking = await verify_payment(client, pending_booking)
    clock.advance(minutes=5)
    await run_jobs()

    assert (booking["state"], booking["cancelReason"]) == ("cancelled", "payment_expired")
    assert list(payment_provider.refunded_paise_by_key.values()) == [booking["amountPaise"]]


@pytest.mark.parametrize(("minutes", "expected"), [(24 * 60 - 1, None), (24 * 60, "quote_not_sent")])
async def test_unpriced_booking_expires_24_hours_after_its_slot(
    client, clock, run_jobs, booking_request, minutes, expected
):
    booking = await create_booking(client, booking_request, customTests=["Serum ferritin"])
    clock.now = DEFAULT_SLOT_START + timedelta(minutes=minutes)

    await run_jobs()

    assert (await get_booking(client, booking))["cancelReason"] == expected


@pytest.mark.parametrize(
    ("custom_tests", "expected"), [([], "wasn't paid in time"), (["ESR"], "couldn't price it in time")]
)
async def test_expiry_is_sent_by_sms(account, clock, run_jobs, sms_inbox, booking_request, custom_tests, expected):
    await create_booking(account.client, booking_request, customTests=custom_tests)
    clock.advance(days=3)

    await run_jobs()

    [sms] = sms_inbox.list_messages(account.phone)
    assert expected in sms.text
