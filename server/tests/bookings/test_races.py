"""Each action runs on a database connection of its own, while a verification holds the payment's row lock."""

import asyncio

import pytest
from sqlalchemy import text

from kushal.bookings.jobs import expire_unpaid_bookings
from tests.support.bookings import get_booking, start_checkout, submit_card, verify_payment

TIMEOUT_SECONDS = 15
HAS_LOCK_WAITER = text(
    "SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def charged_booking(client, pending_booking):
    """A booking whose card has been charged, which the server has yet to learn."""
    await submit_card(client, await start_checkout(client, pending_booking))
    return pending_booking


@pytest.fixture
def run_during_verification(client, session, payment_provider, charged_booking, monkeypatch):
    async def run_action(action):
        """Start `action` inside the processor call, which answers once `action` has finished or waits for a lock."""
        async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:

            async def verify_after_action(*, order_id):
                monkeypatch.undo()
                action_task = tasks.create_task(action)
                is_blocked = False
                while not (action_task.done() or is_blocked):
                    is_blocked = await session.scalar(HAS_LOCK_WAITER)
                return await payment_provider.verify(order_id=order_id)

            monkeypatch.setattr(payment_provider, "verify", verify_after_action)
            await verify_payment(client, charged_booking)

    return run_action


@pytest.fixture
def process_refunds(clock, run_jobs, payment_provider):
    async def run_refund_jobs():
        clock.advance(minutes=5)
        await asyncio.gather(run_jobs(), run_jobs())
        return list(payment_provider.refunded_paise_by_key.values())

    return run_refund_jobs


async def test_cancellation_during_verification_refunds_once(
    client, charged_booking, run_during_verification, process_refunds
):
    await run_during_verification(client.post(f"/bookings/{charged_booking['id']}/cancel"))

    assert await process_refunds() == [charged_booking["amountPaise"]]


async def test_simultaneous_verifications_and_cancellations_refund_once(client, charged_booking, process_refunds):
    paths = [f"/bookings/{charged_booking['id']}/{action}" for action in ["payment/verify", "cancel"] * 3]

    await asyncio.gather(*(client.post(path) for path in paths))

    assert await process_refunds() == [charged_booking["amountPaise"]]


async def test_expiry_during_verification_leaves_the_booking_confirmed(
    client, clock, runtime, payment_provider, charged_booking, run_during_verification, process_refunds
):
    clock.advance(minutes=31)

    await run_during_verification(expire_unpaid_bookings(runtime, provider=payment_provider))

    assert ((await get_booking(client, charged_booking))["state"], await process_refunds()) == ("confirmed", [])


async def test_card_charged_just_after_the_expiry_check_is_refunded(
    client, clock, runtime, run_jobs, payment_provider, pending_booking, process_refunds, monkeypatch
):
    checkout_url = await start_checkout(client, pending_booking)

    async def verify_then_charge(*, order_id):
        monkeypatch.undo()
        state = await payment_provider.verify(order_id=order_id)
        await submit_card(client, checkout_url)
        return state

    monkeypatch.setattr(payment_provider, "verify", verify_then_charge)
    clock.advance(minutes=31)

    await expire_unpaid_bookings(runtime, provider=payment_provider)
    await run_jobs()

    assert await process_refunds() == [pending_booking["amountPaise"]]


async def test_account_deletion_during_verification_refunds_once(
    client, charged_booking, run_during_verification, process_refunds
):
    await run_during_verification(client.delete("/me"))

    assert await process_refunds() == [charged_booking["amountPaise"]]
