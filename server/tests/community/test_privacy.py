import re
from datetime import date
from uuid import UUID

import pytest

from kushal.community.awards import award_dose_plan
from kushal.community.router import router
from tests.support.community import insert_challenge, join_community, post_cheer
from tests.support.health import build_sample, store_samples, store_steps
from tests.support.responses import list_items

READ_PATHS = [*(route.path for route in router.routes if "GET" in route.methods), "/leaderboards?scope=city"]

UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"


async def read_all_responses(account):
    responses = [await account.client.get(path) for path in READ_PATHS]
    return "\n".join(response.raise_for_status().text for response in responses)


@pytest.fixture
def earn_every_award(session, clock):
    async def earn(account):
        challenge = await insert_challenge(session)
        await account.client.post(f"/challenges/{challenge.id}/join")
        await store_samples(account, [build_sample("steps", 12_345), build_sample("glucose", 187)])
        await award_dose_plan(session, user_id=UUID(account.user_id), day=date(2027, 1, 11), now=clock.now)
        await session.flush()

    return earn


async def test_no_response_carries_private_data_of_a_neighbor(joined_account, neighbor, earn_every_award):
    await earn_every_award(neighbor)
    await post_cheer(neighbor, joined_account)

    text = re.sub(UUID_PATTERN, "", await read_all_responses(joined_account))

    private_values = [neighbor.phone.removeprefix("+91"), "411038", "Farah Khan", "12345", "187", "glucose"]
    assert "Farah K." in text
    assert [value for value in private_values if value in text] == []


async def test_leaderboard_row_has_only_public_fields(joined_account, neighbor):
    rows = await list_items(joined_account.client, "/leaderboards")

    assert rows[1].keys() == {"userId", "displayName", "tier", "weekPoints", "rank", "isSelf", "isCheeredToday"}


async def test_dose_plan_is_not_posted_to_the_feed(client, neighbor, earn_every_award):
    await earn_every_award(neighbor)

    entries = await list_items(client, "/community/feed")

    assert sorted(entry["kind"] for entry in entries) == ["challenge", "step_goal"]


async def test_user_who_has_not_joined_is_in_no_response(joined_account, other_account, earn_every_award):
    await earn_every_award(other_account)

    assert other_account.user_id not in await read_all_responses(joined_account)


async def test_user_who_left_is_in_no_response(joined_account, neighbor, earn_every_award):
    await earn_every_award(neighbor)
    await post_cheer(neighbor, joined_account)

    await neighbor.client.delete("/community/profile")

    assert neighbor.user_id not in await read_all_responses(joined_account)


async def test_joining_does_not_publish_earlier_activity(client, other_account):
    await store_steps(other_account, 8_000)

    await join_community(other_account)

    assert await list_items(client, "/community/feed") == []
