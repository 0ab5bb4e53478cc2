import asyncio
from datetime import datetime, timedelta

from tests.support.bookings import (
    DECLINED_CARD_NUMBER,
    get_booking,
    pay_booking,
    start_checkout,
    submit_card,
    verify_payment,
)
from tests.support.responses import get_refusal


async def test_test_card_confirms_the_booking(client, pending_booking):
    booking = await pay_booking(client, pending_booking)

    assert booking["state"] == "confirmed"


async def test_declined_card_leaves_the_booking_pending(client, pending_booking):
    booking = await pay_booking(client, pending_booking, DECLINED_CARD_NUMBER)

    assert (booking["state"], booking["paymentState"]) == ("pending_payment", "failed")


async def test_booking_can_be_paid_after_a_decline(client, pending_booking):
    await pay_booking(client, pending_booking, DECLINED_CARD_NUMBER)

    booking = await pay_booking(client, pending_booking)

    assert (booking["state"], booking["paymentState"]) == ("confirmed", "captured")


async def test_concurrent_checkouts_share_one_url(client, pending_booking):
    checkout_urls = await asyncio.gather(*(start_checkout(client, pending_booking) for _ in range(3)))

    assert len(set(checkout_urls)) == 1


async def test_confirmed_booking_cannot_be_paid_again(client, confirmed_booking):
    response = await client.post(f"/bookings/{confirmed_booking['id']}/payment")

    assert get_refusal(response) == (409, "invalid_booking_transition")


async def test_unreachable_processor_is_reported(client, payment_provider, pending_booking):
    payment_provider.is_reachable = False

    response = await client.post(f"/bookings/{pending_booking['id']}/payment")

    assert get_refusal(response) == (503, "processor_unavailable")


async def test_abandoned_checkout_has_20_minutes_left_after_10(client, clock, run_jobs, pending_booking):
    await start_checkout(client, pending_booking)
    clock.advance(minutes=10)
    await run_jobs()

    booking = await get_booking(client, pending_booking)

    time_left = datetime.fromisoformat(booking["paymentDueAt"]) - clock.now
    assert (booking["state"], time_left, booking["canCancel"]) == ("pending_payment", timedelta(minutes=20), True)


async def test_job_confirms_a_payment_that_the_app_never_verified(client, clock, run_jobs, pending_booking):
    await submit_card(client, await start_checkout(client, pending_booking))
    clock.advance(minutes=1)

    await run_jobs()

    assert (await get_booking(client, pending_booking))["state"] == "confirmed"


async def test_checkout_is_refused_after_the_payment_window(client, clock, pending_booking):
    clock.advance(minutes=30)

    response = await client.post(f"/bookings/{pending_booking['id']}/payment")

    assert get_refusal(response) == (409, "payment_window_expired")


async def test_capture_after_cancellation_is_refunded(client, pending_booking):
    checkout_url = await start_checkout(client, pending_booking)
    await client.post(f"/bookings/{pending_booking['id']}/cancel")
    await submit_card(client, checkout_url)

    booking = await verify_payment(client, pending_booking)

    assert (booking["state"], booking["refund"]["state"]) == ("cancelled", "initiated")
