from collections.abc import Mapping
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.awards import award_points
from kushal.community.challenge_progress import update_challenge_progress
from kushal.community.feed import post_feed_entry
from kushal.community.models import FeedEntryKind, PointsReason, StepTotal
from kushal.community.points import DAILY_STEP_GOAL


async def record_step_totals(
    session: AsyncSession, *, user_id: UUID, steps_by_day: Mapping[date, int], now: datetime
) -> None:
    """Replace the totals of the days in `steps_by_day`, which must not be empty, and award what they earn."""
    statement = insert(StepTotal)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[StepTotal.user_id, StepTotal.day], set_={"steps": statement.excluded.steps}
        ),
        [{"user_id": user_id, "day": day, "steps": steps} for day, steps in steps_by_day.items()],
    )
    goal_days = [day for day, steps in steps_by_day.items() if steps >= DAILY_STEP_GOAL]
    if await award_points(session, user_id=user_id, reason=PointsReason.STEP_GOAL, days=goal_days, now=now):
        await post_feed_entry(session, user_id=user_id, kind=FeedEntryKind.STEP_GOAL, now=now)
    await update_challenge_progress(session, user_id=user_id, now=now)
