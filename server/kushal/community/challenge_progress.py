from datetime import datetime
from uuid import UUID

from sqlalchemy import case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.awards import MAX_AWARD_AGE, award_points
from kushal.community.feed import post_feed_entry
from kushal.community.models import Challenge, ChallengeEntry, ChallengeMetric, FeedEntryKind, PointsReason, StepTotal
from kushal.community.points import DAILY_STEP_GOAL
from kushal.core.clock import get_ist_date


async def update_challenge_progress(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Recount the user's entries from their step totals, and complete those that reach their target.

    An ended challenge is recounted for MAX_AWARD_AGE more, because its last steps may be synced late.
    """
    today = get_ist_date(now)
    progress = select(
        case(
            (Challenge.metric == ChallengeMetric.STEPS, func.coalesce(func.sum(StepTotal.steps), 0)),
            else_=func.count().filter(StepTotal.steps >= DAILY_STEP_GOAL),
        )
    ).where(StepTotal.user_id == user_id, StepTotal.day.between(Challenge.start_date, Challenge.end_date))
    update_entries = (
        update(ChallengeEntry)
        .where(
            ChallengeEntry.user_id == user_id,
            ChallengeEntry.challenge_id == Challenge.id,
            Challenge.end_date >= today - MAX_AWARD_AGE,
        )
        .execution_options(synchronize_session=False)
    )
    await session.execute(update_entries.values(progress=progress.correlate(Challenge).scalar_subquery()))
    result = await session.execute(
        update_entries.where(~ChallengeEntry.is_completed, ChallengeEntry.progress >= Challenge.target)
        .values(is_completed=True)
        .returning(ChallengeEntry.challenge_id, Challenge.end_date)
    )

    for challenge_id, end_date in result.all():
        await post_feed_entry(
            session, user_id=user_id, kind=FeedEntryKind.CHALLENGE, challenge_id=challenge_id, now=now
        )
        await award_points(
            session, user_id=user_id, reason=PointsReason.CHALLENGE, days=[min(end_date, today)], now=now
        )
