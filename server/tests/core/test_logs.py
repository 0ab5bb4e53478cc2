"""Reads the output of the production entry point after requests that carry private values."""

from types import SimpleNamespace

import pytest
from httpx2 import AsyncClient
from sqlalchemy import text

from dev.loopback import HOST
from dev.server_process import run_server_process
from tests.support.health import build_sample
from tests.support.members import build_profile

PHONE = "9876501234"
LATITUDE = "18.520431"
SEARCH_TEXT = "hepatitis"
WEIGHT_KG = 483.7


@pytest.fixture
async def failing_health_table(runtime):
    """Make every insert violate a constraint, for which PostgreSQL quotes the row."""
    async with runtime.autocommit_session_factory() as session:
        await session.execute(text("ALTER TABLE health_samples ADD CONSTRAINT always_false CHECK (false) NOT VALID"))
        yield
        await session.execute(text("ALTER TABLE health_samples DROP CONSTRAINT always_false"))


async def sign_in(client, sms_inbox):
    """Authorize `client`, and return the code and the token."""
    await client.post("/auth/code", json={"phone": PHONE})
    code = sms_inbox.list_messages(f"+91{PHONE}")[0].text[:6]
    token = (await client.post("/auth/verify", json={"phone": PHONE, "code": code})).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return code, token


async def send_private_values(client):
    member_id = (await client.put("/me/profile", json=build_profile())).json()["profile"]["memberId"]
    await client.get("/providers", params={"lat": LATITUDE, "lng": 73.857})
    await client.get("/packages", params={"q": SEARCH_TEXT})
    await client.get("/backoffice/bookings", params={"q": PHONE})
    sample = build_sample("weight", WEIGHT_KG, at="2020-01-01 08:00")
    await client.post("/health-samples", json={"memberId": member_id, "samples": [sample]})


@pytest.fixture
async def server_log(runtime, sms_inbox, failing_health_table, tmp_path):
    log_path = tmp_path / "server.log"
    with run_server_process(runtime.settings, log_path=log_path) as server:
        async with AsyncClient(base_url=f"http://{HOST}:{server.port}", trust_env=False, timeout=30) as client:
            code, token = await sign_in(client, sms_inbox)
            await send_private_values(client)
    return SimpleNamespace(text=log_path.read_text(), code=code, token=token)


async def test_log_holds_no_private_value(server_log):
    private_values = [server_log.token, server_log.code, PHONE, LATITUDE, SEARCH_TEXT, str(WEIGHT_KG)]

    assert [value for value in private_values if value in server_log.text] == []


async def test_log_names_the_path_of_a_request(server_log):
    assert "GET /providers HTTP" in server_log.text


async def test_log_names_the_type_of_an_error(server_log):
    assert "CheckViolationError" in server_log.text
