"""The sockets connect to a second application, which shares only the database with the one that `client` calls."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import text, update
from websockets import ConnectionClosed, connect

from kushal.bookings.models import Booking, BookingState
from kushal.main import create_app
from kushal.push.hub import run_push_hub
from kushal.push.router import MAX_SOCKETS_PER_ACCOUNT
from tests.support.bookings import create_booking, pay_booking, prepare_booking_request
from tests.support.members import build_member, create_member
from tests.support.servers import serve_on_loopback

TIMEOUT_SECONDS = 15
RESYNC_MESSAGE = {"topic": "all"}


@pytest.fixture(scope="module")
async def push_url(runtime, payment_provider, clock):
    worker = create_app(runtime.settings, payment_provider, clock)
    async with run_push_hub(worker):
        # The second resync message shows that the hub is listening.
        with worker.state.push_hub.subscribe(None) as queue:
            await queue.get()
            await queue.get()
        async with serve_on_loopback(worker) as address:
            yield f"ws://{address}/push"
    await worker.state.runtime.engine.dispose()


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


@pytest.fixture
async def register_socket(push_url):
    async with AsyncExitStack() as exit_stack:

        async def open_socket(token):
            websocket = await exit_stack.enter_async_context(connect(push_url, proxy=None))
            await websocket.send(json.dumps({"token": token}))
            assert await receive_message(websocket) == RESYNC_MESSAGE
            return websocket

        yield open_socket


async def create_pending_booking(session, account):
    return await create_booking(account.client, await prepare_booking_request(session, account))


@pytest.fixture
async def booking(session, account):
    return await create_pending_booking(session, account)


async def test_change_on_one_worker_reaches_a_socket_on_another(register_socket, account, booking):
    websocket = await register_socket(account.token)

    await account.client.post(f"/bookings/{booking['id']}/cancel")

    assert await receive_message(websocket) == {"topic": "bookings", "recordId": booking["id"]}


async def test_change_of_another_account_is_not_delivered(register_socket, session, account, other_account, booking):
    other_booking = await create_pending_booking(session, other_account)
    websocket = await register_socket(account.token)

    await other_account.client.post(f"/bookings/{other_booking['id']}/cancel")
    await account.client.post(f"/bookings/{booking['id']}/cancel")

    assert (await receive_message(websocket))["recordId"] == booking["id"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_member_change_is_announced(register_socket, account, method):
    websocket = await register_socket(account.token)
    member = await create_member(account.client)
    await receive_message(websocket)

    await account.client.request(method, f"/members/{member['id']}", json=build_member())

    assert await receive_message(websocket) == {"topic": "members", "recordId": member["id"]}


async def test_completed_refund_is_announced(register_socket, account, booking, clock, run_jobs):
    await pay_booking(account.client, booking)
    websocket = await register_socket(account.token)
    await account.client.post(f"/bookings/{booking['id']}/cancel")
    await receive_message(websocket)

    clock.advance(minutes=1)
    await run_jobs()

    assert (await receive_message(websocket))["recordId"] == booking["id"]


async def test_overdue_report_is_announced(register_socket, session, account, booking, clock, run_jobs):
    await session.execute(update(Booking).values(state=BookingState.SAMPLE_COLLECTED, report_due_at=clock.now))
    websocket = await register_socket(account.token)

    clock.advance(seconds=1)
    await run_jobs()

    assert (await receive_message(websocket))["recordId"] == booking["id"]


@pytest.mark.parametrize("token", ["not-a-token", None])
async def test_socket_without_a_valid_token_is_closed(register_socket, token):
    with pytest.raises(ConnectionClosed, match="token_invalid"):
        await register_socket(token)


async def test_revoked_token_receives_nothing_more(register_socket, account, booking, clock, run_jobs):
    websocket = await register_socket(account.token)
    await account.client.post("/auth/sign-out")

    clock.advance(minutes=30)
    await run_jobs()

    with pytest.raises(ConnectionClosed, match="token_revoked"):
        await receive_message(websocket)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out-all"), ("DELETE", "/me")])
async def test_revoking_every_token_closes_an_idle_socket(register_socket, account, method, path):
    websocket = await register_socket(account.token)

    await account.client.request(method, path)

    with pytest.raises(ConnectionClosed, match="token_revoked"):
        await receive_message(websocket)


async def test_sockets_are_limited_per_account(register_socket, account):
    for _ in range(MAX_SOCKETS_PER_ACCOUNT):
        await register_socket(account.token)

    with pytest.raises(ConnectionClosed, match="too_many_sockets"):
        await register_socket(account.token)


async def test_closed_sockets_do_not_count_toward_the_limit(register_socket, account):
    for _ in range(MAX_SOCKETS_PER_ACCOUNT):
        await (await register_socket(account.token)).close()

    assert (await register_socket(account.token)).close_code is None


async def test_sockets_resync_after_the_database_connection_is_lost(register_socket, session, account):
    websocket = await register_socket(account.token)

    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE application_name = 'kushal_push' AND datname = current_database()"
        )
    )

    assert await receive_message(websocket) == RESYNC_MESSAGE
