from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from kushal.catalog.models import Package
from tests.support.backoffice import get_input_value
from tests.support.bookings import (
    create_booking,
    pay_booking,
    prepare_booking_request,
    start_checkout,
    submit_card,
    verify_payment,
)
from tests.support.fulfillment import BookingDriver
from tests.support.responses import get_refusal, list_items
from tests.support.time import parse_ist


async def test_quote_adds_its_lines_to_the_packages(driver):
    await driver.submit_action("quote", name_3="Vitamin K", price_3="Rs. 1,299/-")

    booking = await driver.fetch_booking()
    assert [item["name"] for item in booking["items"]] == ["Full Body Checkup", "Serum ferritin", "Vitamin K"]
    assert booking["amountPaise"] == 60_000 + 45_000 + 129_900


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [({"name_2": "Vitamin K"}, "Price 2 Fill this in"), ({"name_1": "", "price_1": ""}, "Test 1 Fill this in")],
)
async def test_incomplete_quote_marks_the_field(driver, overrides, expected):
    assert expected in await driver.submit_action("quote", **overrides)


@pytest.mark.parametrize(("minutes", "expected"), [(24 * 60 - 1, "pending_payment"), (24 * 60, "cancelled")])
async def test_quote_expires_after_24_hours(driver, clock, run_jobs, minutes, expected):
    await driver.submit_action("quote")

    clock.advance(minutes=minutes)
    await run_jobs()

    assert (await driver.fetch_booking())["state"] == expected


async def test_slot_inside_the_quoted_fasting_time_cannot_be_paid_for(driver, client, clock):
    await driver.submit_action("quote", fasting_hours="12")
    clock.now = parse_ist("2027-01-11 22:01")

    response = await client.post(f"/bookings/{driver.booking['id']}/payment")

    assert get_refusal(response) == (409, "new_slot_required")


async def test_slots_offered_for_a_quote_start_after_its_fasting_time(driver, client, clock):
    await driver.submit_action("quote", fasting_hours="12")
    clock.now = parse_ist("2027-01-11 22:01")
    min_lead_hours = (await driver.fetch_booking())["minLeadHours"]

    slots = await list_items(client, "/slots", pincode="411038", date="2027-01-12", minLeadHours=min_lead_hours)

    assert [slot["availability"] for slot in slots] == ["below_min_lead_time"] * 5 + ["available"]


async def test_declined_booking_carries_the_reason(driver):
    await driver.submit_action("cancellation", note="The photo is blurred")

    booking = await driver.fetch_booking()
    assert (booking["cancelReason"], booking["cancelNote"]) == ("quote_declined", "The photo is blurred")


async def test_correction_replaces_the_quoted_lines_and_keeps_the_packages(driver):
    await driver.submit_action("quote")

    await driver.submit_action("quote", name_1="Serum iron", price_1="300")

    booking = await driver.fetch_booking()
    assert [item["name"] for item in booking["items"]] == ["Full Body Checkup", "Serum iron"]
    assert booking["amountPaise"] == 60_000 + 30_000


async def test_correction_form_starts_with_the_sent_quote(driver, staff_client):
    await driver.submit_action("quote", name_1="Ferritin", price_1="1299.50")

    page = await staff_client.get(driver.path)

    assert [get_input_value(page, name) for name in ("name_1", "price_1", "name_2")] == ["Ferritin", "₹1,299.50", ""]


async def test_correction_restarts_the_payment_window(driver, clock):
    await driver.submit_action("quote")
    clock.advance(hours=2)

    await driver.submit_action("quote", price_1="300")

    assert datetime.fromisoformat((await driver.fetch_booking())["paymentDueAt"]) == clock.now + timedelta(hours=24)


async def test_correction_can_shorten_the_fasting_time_only_to_that_of_the_packages(driver, session):
    await session.execute(update(Package).values(fasting_hours=8))
    await driver.submit_action("quote", fasting_hours="12")

    await driver.submit_action("quote", fasting_hours="0")

    assert (await driver.fetch_booking())["fastingHours"] == 8


async def test_correction_is_sent_by_sms(driver, account, run_jobs, sms_inbox):
    await driver.submit_action("quote")

    await driver.submit_action("quote", price_1="300")
    await run_jobs()

    assert any("We have corrected" in sms.text for sms in sms_inbox.list_messages(account.phone))


async def test_correction_on_a_page_opened_before_another_is_refused(driver, staff_client):
    await driver.submit_action("quote")
    revision = get_input_value(await staff_client.get(driver.path), "revision")
    await driver.submit_action("quote", price_1="300")

    assert "changed after you opened it" in await driver.submit_action("quote", revision=revision)


async def test_booking_at_catalog_prices_cannot_be_quoted(session, account, staff_client):
    booking = await create_booking(account.client, await prepare_booking_request(session, account))
    driver = BookingDriver(booking, client=account.client, staff_client=staff_client, session=session)

    assert "This booking has moved on" in await driver.submit_action("quote")


@pytest.fixture
async def outdated_checkout_url(driver, client):
    """A checkout for ₹1,050, opened before the booking's price was corrected to ₹900."""
    await driver.submit_action("quote")
    checkout_url = await start_checkout(client, driver.booking)
    await driver.submit_action("quote", price_1="300")
    return checkout_url


async def test_checkout_after_a_correction_charges_the_new_price(driver, client, outdated_checkout_url):
    response = await client.post(f"/bookings/{driver.booking['id']}/payment")

    assert response.json()["amountPaise"] == 90_000


async def test_payment_of_the_earlier_price_is_refunded_and_confirms_nothing(driver, client, outdated_checkout_url):
    await submit_card(client, outdated_checkout_url)

    booking = await verify_payment(client, driver.booking)

    assert (booking["state"], booking["paymentState"]) == ("pending_payment", None)
    assert booking["refund"]["amountPaise"] == 105_000


async def test_paying_both_prices_refunds_only_the_earlier_one(
    driver, client, clock, run_jobs, payment_provider, outdated_checkout_url
):
    await submit_card(client, outdated_checkout_url)

    booking = await pay_booking(client, driver.booking)
    clock.advance(minutes=1)
    await run_jobs()

    assert (booking["state"], list(payment_provider.refunded_paise_by_key.values())) == ("confirmed", [105_000])
