import pytest

from tests.support.backoffice import create_staff, sign_in_staff


@pytest.fixture
async def staff(session, clock):
    return await create_staff(session, now=clock.now)


@pytest.fixture
async def staff_client(create_client, session, staff, clock):
    """A signed-in client that follows redirects. Use it with tests.support.backoffice."""
    new_client = await create_client()
    await sign_in_staff(new_client, session, staff=staff, now=clock.now)
    return new_client
