import asyncio

import pytest
from sqlalchemy import select

from kushal.auth.models import SignInCode
from kushal.core.rate_limits import RateLimitWindow
from tests.support.responses import get_refusal

PHONE = "+919876543210"


@pytest.fixture
def request_code(anonymous_client):
    async def post_request(phone=PHONE):
        return await anonymous_client.post("/auth/code", json={"phone": phone})

    return post_request


@pytest.fixture
def verify_code(anonymous_client):
    async def post_request(code, phone=PHONE):
        return await anonymous_client.post("/auth/verify", json={"phone": phone, "code": code})

    return post_request


@pytest.fixture
async def sent_code(request_code, sms_inbox):
    await request_code()
    return sms_inbox.list_messages(PHONE)[0].text[:6]


@pytest.fixture
async def smtp_failure_response(request_code, runtime, monkeypatch):
    with monkeypatch.context() as patch:
        # The test inbox does not offer STARTTLS.
        patch.setattr(runtime.settings, "smtp_security", "starttls")
        return await request_code()


@pytest.fixture
def wrong_code(sent_code):
    return f"{(int(sent_code) + 1) % 1_000_000:06d}"


@pytest.mark.parametrize("phone", ["98765 43210", "098765-43210", "+91 98765 43210", "९८७६५४३२१०"])
async def test_code_signs_in_with_any_spelling_of_the_number(verify_code, create_client, sent_code, phone):
    response = await verify_code(sent_code, phone)

    client = await create_client(response.json()["token"])
    assert (await client.get("/me")).json()["phone"] == PHONE


@pytest.mark.parametrize("phone", ["12345", "+1 202 555 0100", "020 2567 8901", ""])
async def test_number_that_is_not_an_indian_mobile_is_refused(request_code, phone):
    assert get_refusal(await request_code(phone)) == (422, "invalid_input")


async def test_code_is_stored_as_a_hash(session, sent_code):
    assert (await session.scalar(select(SignInCode.code_hash))).startswith("$pbkdf2-sha256$")


async def test_wrong_code_is_refused(verify_code, wrong_code):
    assert get_refusal(await verify_code(wrong_code)) == (401, "code_incorrect")


async def test_code_is_single_use(verify_code, sent_code):
    await verify_code(sent_code)

    assert get_refusal(await verify_code(sent_code)) == (401, "code_expired")


async def test_code_expires_after_10_minutes(verify_code, clock, sent_code):
    clock.advance(minutes=10)

    assert get_refusal(await verify_code(sent_code)) == (401, "code_expired")


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(verify_code, sent_code, wrong_code, failed_attempt_count, expected_status):
    for _ in range(failed_attempt_count):
        await verify_code(wrong_code)

    assert (await verify_code(sent_code)).status_code == expected_status


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(29, 429), (30, 200)])
async def test_resend_opens_after_30_seconds(request_code, clock, sent_code, elapsed_seconds, expected_status):
    clock.advance(seconds=elapsed_seconds)

    assert (await request_code()).status_code == expected_status


async def test_number_gets_five_codes_an_hour(request_code, clock):
    statuses = []
    for _ in range(7):
        statuses.append((await request_code()).status_code)
        clock.advance(minutes=10)

    assert statuses == [200] * 5 + [429, 200]


async def test_client_ip_limit_spans_numbers(request_code, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "max_sign_in_codes_per_ip_per_hour", 1)
    await request_code("9876500001")

    assert get_refusal(await request_code("9876500002")) == (429, "rate_limit_exceeded")


async def test_response_does_not_reveal_an_existing_account(request_code, account):
    existing_response = await request_code(account.phone)
    new_response = await request_code(PHONE)

    assert existing_response.json() | {"phone": PHONE} == new_response.json()


async def test_smtp_failure_is_reported(smtp_failure_response):
    assert get_refusal(smtp_failure_response) == (503, "sms_delivery_failed")


async def test_smtp_failure_allows_an_immediate_retry(request_code, smtp_failure_response):
    assert (await request_code()).status_code == 200


@pytest.mark.parametrize(("model", "lifetime_minutes"), [(SignInCode, 10), (RateLimitWindow, 60)])
async def test_job_deletes_expired_rows(session, clock, run_jobs, sent_code, model, lifetime_minutes):
    clock.advance(minutes=lifetime_minutes)

    await run_jobs()

    assert await session.scalar(select(model)) is None


async def test_codes_for_one_client_ip_are_sent_concurrently(request_code, monkeypatch):
    barrier = asyncio.Barrier(2)
    monkeypatch.setattr("kushal.auth.codes.send_sms", lambda *_, **__: asyncio.wait_for(barrier.wait(), timeout=15))

    responses = await asyncio.gather(request_code("9876500001"), request_code("9876500002"))

    assert [response.status_code for response in responses] == [200, 200]
