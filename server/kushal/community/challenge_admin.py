"""Creates and deletes challenges, for the weekly job and the back office."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.errors import ChallengeEndedError, ChallengeStartedError
from kushal.community.models import Challenge, ChallengeEntry, ChallengeMetric
from kushal.community.points import get_week_start
from kushal.community.schemas import ChallengeInput
from kushal.core.clock import get_ist_date
from kushal.core.errors import NotFoundError

WEEKLY_STEP_TARGET = 50_000

_COUNT_ENTRIES = select(func.count()).where(ChallengeEntry.challenge_id == Challenge.id)
SELECT_CHALLENGES_WITH_COUNTS = select(
    Challenge, _COUNT_ENTRIES.scalar_subquery(), _COUNT_ENTRIES.where(ChallengeEntry.is_completed).scalar_subquery()
).order_by(Challenge.end_date.desc(), Challenge.id)


async def create_weekly_challenge(session: AsyncSession, *, now: datetime) -> None:
    """Create the step challenge of the week that contains `now`, unless it exists."""
    week_start = get_week_start(now)
    await session.execute(
        insert(Challenge)
        .values(
            title=f"{WEEKLY_STEP_TARGET:,} steps in a week",
            metric=ChallengeMetric.STEPS,
            target=WEEKLY_STEP_TARGET,
            start_date=week_start,
            end_date=week_start + timedelta(days=6),
            is_weekly=True,
        )
        .on_conflict_do_nothing()
    )


async def create_challenge(session: AsyncSession, *, challenge_input: ChallengeInput, now: datetime) -> Challenge:
    if challenge_input.end_date < get_ist_date(now):
        raise ChallengeEndedError
    challenge = Challenge(**dict(challenge_input), is_weekly=False)
    session.add(challenge)
    await session.flush()
    return challenge


async def delete_challenge(session: AsyncSession, *, challenge_id: UUID, now: datetime) -> Challenge:
    """Delete a challenge that staff created, unless a user would lose progress."""
    challenge = await session.get(Challenge, challenge_id, with_for_update=True)
    if challenge is None or challenge.is_weekly:
        raise NotFoundError
    has_entries = await session.scalar(select(exists().where(ChallengeEntry.challenge_id == challenge_id)))
    if has_entries and challenge.start_date <= get_ist_date(now):
        raise ChallengeStartedError
    await session.delete(challenge)
    return challenge
