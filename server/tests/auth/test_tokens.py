from uuid import UUID

import pytest
from sqlalchemy import select

from kushal.auth.models import AuthToken
from kushal.auth.tokens import issue_token
from tests.support.responses import get_refusal


@pytest.fixture
async def second_device_client(session, runtime, clock, account, create_client):
    token = issue_token(session, settings=runtime.settings, user_id=UUID(account.user_id), now=clock.now)
    await session.flush()
    return await create_client(token)


@pytest.mark.parametrize(("elapsed_days", "expected_result"), [(89, (200, None)), (90, (401, "token_expired"))])
async def test_token_lasts_90_days(client, clock, elapsed_days, expected_result):
    clock.advance(days=elapsed_days)

    assert get_refusal(await client.get("/me")) == expected_result


async def test_sign_out_revokes_the_token(client):
    await client.post("/auth/sign-out")

    assert get_refusal(await client.get("/me")) == (401, "token_revoked")


async def test_sign_out_keeps_other_devices_signed_in(client, second_device_client):
    await client.post("/auth/sign-out")

    assert (await second_device_client.get("/me")).status_code == 200


async def test_sign_out_all_revokes_other_devices(client, second_device_client):
    await client.post("/auth/sign-out-all")

    assert get_refusal(await second_device_client.get("/me")) == (401, "token_revoked")


async def test_job_deletes_expired_tokens(account, session, clock, run_jobs):
    clock.advance(days=90)

    await run_jobs()

    assert await session.scalar(select(AuthToken)) is None
