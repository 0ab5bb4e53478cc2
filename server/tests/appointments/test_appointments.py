import asyncio
from collections import Counter
from datetime import datetime

import pytest

from tests.support.providers import build_appointment_request, create_appointment, create_provider
from tests.support.responses import get_refusal, list_all_pages, list_items
from tests.support.time import parse_ist

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "key-1"}


@pytest.fixture
async def provider(session):
    return await create_provider(session)


@pytest.fixture
def appointment_request(account, provider):
    return build_appointment_request(account.self_member_id, provider)


@pytest.fixture
async def appointment(account, provider):
    return await create_appointment(account.client, account.self_member_id, provider)


async def list_slot_starts(client, provider, *, is_available=True):
    slots = await list_items(client, f"/providers/{provider.id}/slots")
    return [datetime.fromisoformat(slot["slotStart"]) for slot in slots if slot["isAvailable"] is is_available]


async def test_slots_are_half_hours_that_end_by_closing_time(client, provider):
    slot_starts = await list_slot_starts(client, provider)

    expected_times = ["11 10:00", "11 10:30", "11 11:00", "11 11:30", "12 10:00"]
    assert slot_starts[:5] == [parse_ist(f"2027-01-{text}") for text in expected_times]


async def test_chemist_has_no_slots(client, session):
    assert await list_slot_starts(client, await create_provider(session, type="chemist")) == []


async def test_requested_slot_is_unavailable(client, provider, appointment):
    assert await list_slot_starts(client, provider, is_available=False) == [parse_ist("2027-01-12 10:30")]


@pytest.mark.parametrize(
    "slot_start", ["2027-01-12 12:00", "2027-01-12 10:15", "2027-01-17 10:00", "2027-01-09 10:00", "2027-01-26 10:00"]
)
async def test_time_that_is_not_offered_is_refused(client, appointment_request, slot_start):
    body = appointment_request | {"slotStart": parse_ist(slot_start).isoformat()}

    assert get_refusal(await client.post("/appointments", json=body)) == (422, "appointment_slot_invalid")


async def test_ten_concurrent_requests_for_one_slot_create_one_appointment(create_account, provider):
    accounts = [await create_account() for _ in range(10)]
    requests = [(account.client, build_appointment_request(account.self_member_id, provider)) for account in accounts]

    responses = await asyncio.gather(*(client.post("/appointments", json=body) for client, body in requests))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 9}


async def test_cancelled_slot_can_be_requested_again(client, appointment, appointment_request):
    await client.post(f"/appointments/{appointment['id']}/cancel")

    response = await client.post("/appointments", json=appointment_request)

    assert response.json()["state"] == "requested"


async def test_retry_returns_the_same_appointment(client, appointment_request):
    first_response = await client.post("/appointments", json=appointment_request, headers=IDEMPOTENCY_HEADERS)

    response = await client.post("/appointments", json=appointment_request, headers=IDEMPOTENCY_HEADERS)

    assert response.json() == first_response.json()


async def test_retry_with_another_slot_is_refused(client, appointment_request):
    await client.post("/appointments", json=appointment_request, headers=IDEMPOTENCY_HEADERS)
    changed_request = appointment_request | {"slotStart": parse_ist("2027-01-13 10:00").isoformat()}

    response = await client.post("/appointments", json=changed_request, headers=IDEMPOTENCY_HEADERS)

    assert get_refusal(response) == (409, "appointment_already_created")


async def test_appointment_above_the_limit_is_refused(client, account, provider, appointment_request):
    for slot_start in (await list_slot_starts(client, provider))[-16:]:
        await create_appointment(client, account.self_member_id, provider, slot_start)

    assert get_refusal(await client.post("/appointments", json=appointment_request)) == (
        409,
        "appointment_limit_reached",
    )


@pytest.mark.parametrize(("now", "expected_scope"), [("2027-01-12 10:59", "upcoming"), ("2027-01-12 11:00", "past")])
async def test_appointment_is_upcoming_until_its_slot_ends(client, clock, appointment, now, expected_scope):
    clock.now = parse_ist(now)

    assert await list_all_pages(client, "/appointments", scope=expected_scope) == [appointment]


async def test_cancelled_appointments_count_toward_the_hourly_limit(account, session, monkeypatch):
    monkeypatch.setattr("kushal.appointments.creation.MAX_APPOINTMENTS_PER_HOUR", 1)
    body = build_appointment_request(account.self_member_id, await create_provider(session))
    first_response = await account.client.post("/appointments", json=body)
    await account.client.post(f"/appointments/{first_response.json()['id']}/cancel")

    assert get_refusal(await account.client.post("/appointments", json=body)) == (429, "rate_limit_exceeded")


async def test_slot_under_an_hour_away_is_not_offered(client, clock, provider):
    clock.now = parse_ist("2027-01-11 09:01")

    assert (await list_slot_starts(client, provider))[0] == parse_ist("2027-01-11 10:30")
