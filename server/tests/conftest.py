import asyncio
from contextlib import AsyncExitStack
from dataclasses import dataclass
from itertools import count

import hypothesis
import pytest
from httpx2 import ASGITransport, AsyncClient

from dev.databases import drop_database, get_database_url, prepare_database
from dev.settings import build_settings
from dev.sms_inbox import SmsInbox
from kushal.auth.tokens import issue_token
from kushal.auth.users import get_or_create_user
from kushal.core.database import Base
from kushal.main import create_app, list_jobs
from tests.fakes.clock import FrozenClock
from tests.fakes.payment_provider import FakePaymentProvider
from tests.support.backoffice import create_staff, sign_in_staff
from tests.support.members import build_profile
from tests.support.time import DEFAULT_NOW

BASE_URL = "https://kushal.test"

# `pytest --hypothesis-profile thorough` draws many more examples, and new ones on each run.
hypothesis.settings.register_profile(
    "default", max_examples=10, derandomize=True, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
hypothesis.settings.load_profile("default")
hypothesis.settings.register_profile("thorough", max_examples=60, derandomize=False)


@dataclass(frozen=True)
class Account:
    client: AsyncClient
    token: str
    user_id: str
    phone: str
    self_member_id: str


@pytest.fixture(scope="session")
async def database_url():
    url = get_database_url("_test")
    await asyncio.to_thread(prepare_database, url, should_reset=True)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
def sms_inbox():
    inbox = SmsInbox()
    inbox.controller.start()
    yield inbox
    inbox.controller.stop()


@pytest.fixture(scope="session")
def clock():
    return FrozenClock(DEFAULT_NOW)


@pytest.fixture(scope="session")
def payment_provider():
    return FakePaymentProvider(BASE_URL)


@pytest.fixture(scope="session")
async def app(database_url, sms_inbox, clock, payment_provider, tmp_path_factory):
    storage_directory = tmp_path_factory.mktemp("storage")
    settings = build_settings(database_url=database_url, storage_directory=storage_directory, sms_inbox=sms_inbox)
    application = create_app(settings, payment_provider, clock)
    application.include_router(payment_provider.create_router())
    yield application
    await application.state.runtime.engine.dispose()


@pytest.fixture(scope="session")
def runtime(app):
    return app.state.runtime


@pytest.fixture(autouse=True)
async def reset_state(runtime, clock, sms_inbox, payment_provider):
    """Reset before each test, and return the function for a test that runs many examples."""

    async def reset():
        clock.now = DEFAULT_NOW
        sms_inbox.messages.clear()
        payment_provider.is_reachable = True
        payment_provider.orders.clear()
        payment_provider.refunded_paise_by_key.clear()
        async with runtime.engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                await connection.execute(table.delete())

    await reset()
    return reset


@pytest.fixture
async def session(runtime):
    """An autocommit session, so that requests see whatever a test flushes."""
    async with runtime.autocommit_session_factory() as autocommit_session:
        yield autocommit_session


@pytest.fixture
async def create_client(app):
    async with AsyncExitStack() as exit_stack:

        async def create(token=None):
            headers = {"Authorization": f"Bearer {token}"} if token else {}
            new_client = AsyncClient(transport=ASGITransport(app), base_url=BASE_URL, headers=headers)
            return await exit_stack.enter_async_context(new_client)

        yield create


@pytest.fixture
def create_account(runtime, clock, create_client):
    phone_suffixes = count(10)

    async def create(**profile_overrides):
        phone = f"+9198220{next(phone_suffixes):05d}"
        async with runtime.session_factory.begin() as transaction:
            user = await get_or_create_user(transaction, phone=phone, now=clock.now)
            token = issue_token(transaction, settings=runtime.settings, user_id=user.id, now=clock.now)
        account_client = await create_client(token)
        response = await account_client.put("/me/profile", json=build_profile(**profile_overrides))
        return Account(account_client, token, str(user.id), phone, response.json()["profile"]["memberId"])

    return create


@pytest.fixture
async def account(create_account):
    return await create_account()


@pytest.fixture
async def other_account(create_account):
    return await create_account(name="Farah Khan")


@pytest.fixture
def client(account):
    return account.client


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
def run_jobs(runtime, payment_provider):
    async def run():
        for job in list_jobs(payment_provider):
            await job.run(runtime)

    return run


@pytest.fixture
async def staff(session, clock):
    return await create_staff(session, now=clock.now)


@pytest.fixture
async def staff_client(create_client, session, staff, clock):
    """A signed-in client that follows redirects. Use it with tests.support.backoffice."""
    new_client = await create_client()
    await sign_in_staff(new_client, session, staff=staff, now=clock.now)
    return new_client
