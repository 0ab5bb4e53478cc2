import pytest

from tests.support.community import insert_points, join_community


@pytest.fixture
def create_neighbor(create_account, session):
    async def create(display_name, week_points=0, **profile_overrides):
        neighbor = await create_account(**profile_overrides)
        await insert_points(session, neighbor, week_points, day="2027-01-11")
        await join_community(neighbor, display_name)
        return neighbor

    return create


@pytest.fixture
async def joined_account(account):
    await join_community(account, "Asha K.")
    return account


@pytest.fixture
async def neighbor(other_account):
    await join_community(other_account, "Farah K.")
    return other_account
