"""Runs generated sequences of customer, staff and job actions against a processor that sometimes times out."""

import asyncio
from datetime import timedelta

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from kushal.bookings.jobs import list_booking_jobs
from kushal.bookings.models import Booking, BookingState
from kushal.payments.jobs import list_payment_jobs
from kushal.payments.provider import PaymentState
from kushal.payments.service import MAX_RETRY_DELAY
from tests.fakes.payment_provider import TEST_CARD_NUMBER
from tests.support.backoffice import create_staff, sign_in_staff
from tests.support.bookings import DECLINED_CARD_NUMBER, DEFAULT_SLOT_START, prepare_booking_request, submit_card
from tests.support.catalog import create_service_area
from tests.support.fulfillment import NEXT_ACTIONS, BookingDriver
from tests.support.responses import list_all_pages

SLOT_CAPACITY = 1
PAID_STATES = {"confirmed", "collector_assigned", "sample_collected", "report_ready"}
SLOT_STARTS = [(DEFAULT_SLOT_START + timedelta(days=offset)).isoformat() for offset in range(3)]
# None leaves the checkout open.
CARD_NUMBERS = st.sampled_from([TEST_CARD_NUMBER, None, DECLINED_CARD_NUMBER])
# A timeout loses either the request, or the response to a call that took effect.
PROCESSOR_FAULTS = st.lists(st.sampled_from(["lost_request", "lost_response"]), min_size=1, max_size=2)


def inject_timeouts(call, pending_faults):
    async def call_with_fault(**arguments):
        if not pending_faults:
            return await call(**arguments)
        if pending_faults.pop() == "lost_response":
            await call(**arguments)
        raise TimeoutError

    return call_with_fault


class BookingMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so it runs in a thread and `run` submits each coroutine to the test's event loop."""

    drivers = Bundle("drivers")

    def __init__(self, *, run, client, staff_client, booking_request, session, clock, run_jobs, processor, faults):
        super().__init__()
        self.run = run
        self.client = client
        self.staff_client = staff_client
        self.booking_request = booking_request
        self.session = session
        self.clock = clock
        self.run_jobs = run_jobs
        self.processor = processor
        self.pending_faults = faults
        self.checkout_urls = []

    def post_request(self, path, body=None):
        """Return the response's body, or None after a conflict or a processor timeout."""
        response = self.run(self.client.post(path, json=body))
        return None if response.status_code in {409, 503} else response.raise_for_status().json()

    @initialize(target=drivers, card_numbers=st.tuples(CARD_NUMBERS, CARD_NUMBERS))
    def fill_two_slots(self, card_numbers):
        return multiple(*(self.create_booking(SLOT_STARTS[index], [], card_numbers[index]) for index in range(2)))

    @rule(
        target=drivers,
        slot_start=st.sampled_from(SLOT_STARTS),
        custom_tests=st.sampled_from([[], ["Serum ferritin"]]),
        card_number=CARD_NUMBERS,
    )
    def create_booking(self, slot_start, custom_tests, card_number):
        body = self.booking_request | {"slotStart": slot_start, "customTests": custom_tests}
        booking = self.post_request("/bookings", body)
        if booking is None:
            return multiple()
        driver = BookingDriver(booking, client=self.client, staff_client=self.staff_client, session=self.session)
        self.start_checkout(driver, card_number, should_verify=True)
        return driver

    @rule(driver=drivers, card_number=CARD_NUMBERS, should_verify=st.booleans())
    def start_checkout(self, driver, card_number, should_verify):
        checkout = self.post_request(f"/bookings/{driver.booking['id']}/payment")
        if checkout is None:
            return
        self.checkout_urls.append(checkout["checkoutUrl"])
        if card_number is not None:
            self.run(submit_card(self.client, checkout["checkoutUrl"], card_number))
        if should_verify:
            self.verify_payment(driver)

    @rule()
    def pay_open_checkouts(self):
        while self.checkout_urls:
            self.run(submit_card(self.client, self.checkout_urls.pop()))

    @rule(driver=drivers)
    def verify_payment(self, driver):
        self.post_request(f"/bookings/{driver.booking['id']}/payment/verify")

    @rule(driver=drivers)
    def cancel_booking(self, driver):
        self.post_request(f"/bookings/{driver.booking['id']}/cancel")

    @rule(driver=drivers, slot_start=st.sampled_from(SLOT_STARTS))
    def reschedule_booking(self, driver, slot_start):
        self.post_request(f"/bookings/{driver.booking['id']}/reschedule", {"slotStart": slot_start})

    @rule(driver=drivers)
    def advance_booking_as_staff(self, driver):
        state = self.run(driver.fetch_booking())["state"]
        if state in NEXT_ACTIONS:
            self.run(driver.submit_action(NEXT_ACTIONS[state]))

    @rule(driver=drivers, price=st.sampled_from(["300", "450"]), card_number=CARD_NUMBERS)
    def quote_and_start_checkout(self, driver, price, card_number):
        self.run(driver.submit_action("quote", price_1=price))
        self.start_checkout(driver, card_number, should_verify=False)

    @rule(driver=drivers)
    def cancel_booking_as_staff(self, driver):
        self.run(driver.submit_action("cancellation"))

    @rule(minutes=st.sampled_from([1, 31]))
    def advance_clock(self, minutes):
        self.clock.advance(minutes=minutes)
        self.run(self.run_jobs())

    @rule(faults=PROCESSOR_FAULTS)
    def schedule_processor_faults(self, faults):
        self.pending_faults[:] = faults

    @invariant()
    def check_slot_capacity(self):
        select_counts = select(func.count()).where(Booking.state != BookingState.CANCELLED).group_by(Booking.slot_start)
        assert max(self.run(self.session.scalars(select_counts)), default=0) <= SLOT_CAPACITY

    def teardown(self):
        self.pay_open_checkouts()
        # One pass per pending fault, one to verify and one to refund.
        for _ in range(len(self.pending_faults) + 2):
            self.advance_clock(MAX_RETRY_DELAY / timedelta(minutes=1))
        bookings = self.run(list_all_pages(self.client, "/bookings"))
        orders = self.processor.orders.values()
        captured_paise = sum(order.amount_paise for order in orders if order.state is PaymentState.CAPTURED)
        paid_paise = sum(booking["amountPaise"] for booking in bookings if booking["state"] in PAID_STATES)
        assert captured_paise == paid_paise + sum(self.processor.refunded_paise_by_key.values())


async def test_captures_equal_paid_bookings_plus_refunds_and_capacity_holds(
    reset_state, session, clock, runtime, payment_provider, create_account, create_client, monkeypatch
):
    loop = asyncio.get_running_loop()
    pending_faults = []
    for name in ("create_order", "verify", "refund"):
        monkeypatch.setattr(payment_provider, name, inject_timeouts(getattr(payment_provider, name), pending_faults))

    def run_on_loop(coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, loop).result()

    async def run_jobs():
        for job in [*list_booking_jobs(payment_provider), *list_payment_jobs(payment_provider)]:
            await job.run(runtime)

    async def create_machine():
        await reset_state()
        pending_faults.clear()
        account = await create_account()
        booking_request = await prepare_booking_request(session, account)
        await create_service_area(session, slot_capacity=SLOT_CAPACITY)
        staff_client = await create_client()
        await sign_in_staff(staff_client, session, staff=await create_staff(session, now=clock.now), now=clock.now)
        return BookingMachine(
            run=run_on_loop,
            client=account.client,
            staff_client=staff_client,
            booking_request=booking_request,
            session=session,
            clock=clock,
            run_jobs=run_jobs,
            processor=payment_provider,
            faults=pending_faults,
        )

    machine_settings = settings(max_examples=5 * settings().max_examples, stateful_step_count=25)
    await asyncio.to_thread(run_state_machine_as_test, lambda: run_on_loop(create_machine()), settings=machine_settings)
