import pytest

from tests.support.providers import build_appointment_request, create_appointment, create_provider


@pytest.fixture
async def provider(session):
    return await create_provider(session)


@pytest.fixture
def appointment_request(account, provider):
    return build_appointment_request(account.self_member_id, provider)


@pytest.fixture
async def appointment(account, provider):
    return await create_appointment(account.client, account.self_member_id, provider)
