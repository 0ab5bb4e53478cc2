from kushal.bookings.jobs import expire_unpaid_bookings
from tests.support.bookings import get_booking, start_checkout, submit_card, verify_payment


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
