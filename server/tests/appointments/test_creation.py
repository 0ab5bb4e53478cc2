import asyncio
from collections import Counter

import pytest

from tests.support.providers import build_appointment_request, create_appointment, list_slot_starts
from tests.support.responses import get_refusal
from tests.support.time import parse_ist

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "key-1"}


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

    response = await client.post("/appointments", json=appointment_request)

    assert get_refusal(response) == (409, "appointment_limit_reached")


async def test_cancelled_appointments_count_toward_the_hourly_limit(
    client, appointment, appointment_request, monkeypatch
):
    monkeypatch.setattr("kushal.appointments.creation.MAX_APPOINTMENTS_PER_HOUR", 1)
    await client.post(f"/appointments/{appointment['id']}/cancel")

    response = await client.post("/appointments", json=appointment_request)

    assert get_refusal(response) == (429, "rate_limit_exceeded")
