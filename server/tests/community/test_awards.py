import asyncio
from datetime import date
from uuid import UUID

import pytest

from kushal.community.awards import award_dose_plan
from tests.support.community import get_community_profile, get_total_points, insert_points, list_standings
from tests.support.health import build_sample, delete_only_reading, store_samples, store_steps
from tests.support.members import create_member
from tests.support.responses import list_all_pages
from tests.support.time import parse_ist


@pytest.fixture
def complete_dose_plan(runtime, clock, account):
    async def complete(day):
        async with runtime.session_factory.begin() as transaction:
            user_id = UUID(account.user_id)
            await award_dose_plan(transaction, user_id=user_id, day=date.fromisoformat(day), now=clock.now)

    return complete


@pytest.mark.parametrize(
    ("points", "expected_tier"),
    [
        (0, "Starter"),
        (499, "Starter"),
        (500, "Active"),
        (1_999, "Active"),
        (2_000, "Achiever"),
        (4_999, "Achiever"),
        (5_000, "Champion"),
        (9_999, "Champion"),
        (10_000, "Legend"),
    ],
)
async def test_tier_boundaries(account, session, points, expected_tier):
    await insert_points(session, account, points)

    assert (await get_community_profile(account))["tier"] == expected_tier


async def test_step_award_at_490_points_reaches_the_active_tier(account, session):
    await insert_points(session, account, 490)

    await store_steps(account, 8_000)

    profile = await get_community_profile(account)
    assert (profile["totalPoints"], profile["tier"]) == (510, "Active")


@pytest.mark.parametrize(("steps", "expected_points"), [(7_999, 0), (8_000, 20)])
@pytest.mark.parametrize("source", ["healthStore", "manual"])
async def test_step_goal_boundary(account, source, steps, expected_points):
    await store_steps(account, steps, source=source)

    assert await get_total_points(account) == expected_points


async def test_step_goal_counts_once_a_day(account):
    await store_steps(account, 8_000)
    await store_steps(account, 16_000)

    assert await get_total_points(account) == 20


async def test_steps_of_another_member_earn_nothing(account):
    member = await create_member(account.client)

    await store_samples(account, [build_sample("steps", 9_000, source="manual")], member["id"])

    assert await get_total_points(account) == 0


async def test_deleting_steps_keeps_their_points(account):
    await store_steps(account, 9_000, source="manual")

    await delete_only_reading(account)

    assert await get_total_points(account) == 20


async def test_day_before_the_account_existed_earns_nothing(account):
    await store_steps(account, 9_000, at="2027-01-10 12:00")

    assert await get_total_points(account) == 0


@pytest.mark.parametrize(
    ("day", "expected_points"), [("2027-01-12", 0), ("2027-01-13", 10), ("2027-01-20", 10), ("2027-01-21", 0)]
)
async def test_only_today_and_the_previous_7_days_earn_points(account, clock, complete_dose_plan, day, expected_points):
    clock.now = parse_ist("2027-01-20 09:00")

    await complete_dose_plan(day)

    assert await get_total_points(account) == expected_points


async def test_concurrent_awards_count_each_reason_once(joined_account, complete_dose_plan):
    dose_plans = [complete_dose_plan("2027-01-11") for _ in range(5)]
    step_uploads = [store_steps(joined_account, 8_000 + index) for index in range(5)]

    await asyncio.gather(*dose_plans, *step_uploads)

    assert await get_total_points(joined_account) == 30
    assert await list_standings(joined_account) == [(1, "Asha K.", 30)]


async def test_points_history_is_paged_latest_day_first(client, clock, complete_dose_plan):
    clock.now = parse_ist("2027-01-13 09:00")
    for day in ("2027-01-12", "2027-01-13", "2027-01-11"):
        await complete_dose_plan(day)

    events = await list_all_pages(client, "/community/points", limit=2)

    assert [event["day"] for event in events] == ["2027-01-13", "2027-01-12", "2027-01-11"]
