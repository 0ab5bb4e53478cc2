import asyncio
from datetime import date

import pytest

from kushal.community.jobs import ensure_weekly_challenge
from tests.support.community import get_total_points, insert_challenge
from tests.support.health import delete_only_reading, store_steps
from tests.support.responses import get_refusal, list_items
from tests.support.time import parse_ist


async def join_challenge(account, challenge):
    return await account.client.post(f"/challenges/{challenge.id}/join")


async def get_progress(account):
    [challenge] = await list_items(account.client, "/challenges")
    return challenge["progress"], challenge["completed"]


@pytest.fixture
async def participant(account, session):
    """An account in a 10,000-step challenge that runs from 9 to 13 January."""
    await join_challenge(account, await insert_challenge(session))
    return account


async def test_concurrent_jobs_create_one_challenge_from_monday_to_sunday(client, runtime, clock):
    clock.now = parse_ist("2027-01-15 12:00")

    await asyncio.gather(ensure_weekly_challenge(runtime), ensure_weekly_challenge(runtime))

    [challenge] = await list_items(client, "/challenges")
    assert (challenge["startsAt"], challenge["endsAt"]) == ("2027-01-10T18:30:00Z", "2027-01-17T18:30:00Z")


async def test_job_creates_the_next_challenge_on_monday_at_00_00_ist(client, clock, run_jobs):
    await run_jobs()
    clock.now = parse_ist("2027-01-18 00:00")

    await run_jobs()

    assert [challenge["daysLeft"] for challenge in await list_items(client, "/challenges")] == [7]


async def test_progress_counts_from_the_start_date_not_from_joining(account, session):
    await store_steps(account, 5_000, at="2027-01-08 12:00")
    await store_steps(account, 3_000, at="2027-01-09 12:00")

    await join_challenge(account, await insert_challenge(session))

    assert await get_progress(account) == (3_000, False)


async def test_reaching_the_target_completes_the_challenge(participant):
    await store_steps(participant, 5_000, at="2027-01-10 12:00")

    await store_steps(participant, 5_000)

    assert await get_progress(participant) == (10_000, True)


async def test_reaching_the_target_awards_100_points_once(participant, clock):
    await store_steps(participant, 5_000, at="2027-01-10 12:00")
    await store_steps(participant, 5_000)
    clock.now = parse_ist("2027-01-12 09:00")

    await store_steps(participant, 1_000, at="2027-01-12 08:00")

    assert await get_total_points(participant) == 100


async def test_challenge_that_was_not_joined_awards_nothing(account, session):
    await insert_challenge(session, target=1_000)

    await store_steps(account, 5_000)

    assert await get_total_points(account) == 0


async def test_two_challenges_completed_on_one_day_count_once(account, session):
    for target in (1_000, 2_000):
        await join_challenge(account, await insert_challenge(session, target=target))

    await store_steps(account, 5_000)

    assert await get_total_points(account) == 100


async def test_step_goal_days_counts_the_days_with_8000_steps(account, session):
    await join_challenge(account, await insert_challenge(session, metric="step_goal_days", target=3))

    await store_steps(account, 8_000, at="2027-01-09 12:00")
    await store_steps(account, 7_999, at="2027-01-10 12:00")

    assert await get_progress(account) == (1, False)


async def test_late_sync_dates_the_award_to_the_last_day(participant, clock):
    await store_steps(participant, 5_000)
    clock.now = parse_ist("2027-01-15 09:00")

    await store_steps(participant, 5_000, at="2027-01-13 22:00")

    [event] = await list_items(participant.client, "/community/points")
    assert (event["reason"], event["day"]) == ("challenge", "2027-01-13")


async def test_steps_after_the_last_day_do_not_count(participant, clock):
    clock.now = parse_ist("2027-01-14 09:00")

    await store_steps(participant, 5_000, at="2027-01-14 00:00")

    assert await get_progress(participant) == (0, False)


@pytest.mark.parametrize("source", ["healthStore", "manual"])
async def test_deleting_steps_lowers_progress(participant, source):
    await store_steps(participant, 5_000, source=source)

    await delete_only_reading(participant)

    assert await get_progress(participant) == (0, False)


async def test_joining_twice_succeeds(account, session):
    challenge = await insert_challenge(session)
    await join_challenge(account, challenge)

    assert (await join_challenge(account, challenge)).status_code == 204


async def test_ended_challenge_cannot_be_joined(account, session):
    challenge = await insert_challenge(session, end_date=date(2027, 1, 10))

    assert get_refusal(await join_challenge(account, challenge)) == (409, "challenge_ended")
