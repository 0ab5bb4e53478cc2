"""A user's challenges: listing, joining and progress."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.community.awards import MAX_AWARD_AGE, award_points
from kushal.community.errors import ChallengeEndedError
from kushal.community.feed import post_feed_entry
from kushal.community.models import Challenge, ChallengeEntry, ChallengeMetric, FeedEntryKind, PointsReason, StepTotal
from kushal.community.points import DAILY_STEP_GOAL, POINTS_BY_REASON
from kushal.community.schemas import ChallengeResponse
from kushal.core.clock import combine_ist, get_ist_date
from kushal.core.errors import NotFoundError

MAX_LISTED_CHALLENGES = 50


def _build_response(challenge: Challenge, entry: ChallengeEntry | None, *, today: date) -> ChallengeResponse:
    day_after_end = challenge.end_date + timedelta(days=1)
    return ChallengeResponse(
        id=challenge.id,
        title=challenge.title,
        metric=challenge.metric,
        target=challenge.target,
        is_weekly=challenge.is_weekly,
        starts_at=combine_ist(challenge.start_date),
        ends_at=combine_ist(day_after_end),
        days_left=max((day_after_end - today).days, 0),
        points=POINTS_BY_REASON[PointsReason.CHALLENGE],
        is_joined=entry is not None,
        progress=entry.progress if entry else 0,
        completed=entry is not None and entry.is_completed,
    )


async def list_challenges(session: AsyncSession, *, user_id: UUID, now: datetime) -> list[ChallengeResponse]:
    """Return running and upcoming challenges, then those of the user's that ended within MAX_AWARD_AGE."""
    today = get_ist_date(now)
    has_ended = Challenge.end_date < today
    rows = await session.execute(
        select(Challenge, ChallengeEntry)
        .outerjoin(ChallengeEntry, (ChallengeEntry.challenge_id == Challenge.id) & (ChallengeEntry.user_id == user_id))
        .where(Challenge.end_date >= today - MAX_AWARD_AGE, ~has_ended | ChallengeEntry.user_id.is_not(None))
        .order_by(has_ended, Challenge.start_date > today, Challenge.end_date, Challenge.id)
        .limit(MAX_LISTED_CHALLENGES)
    )
    return [_build_response(challenge, entry, today=today) for challenge, entry in rows]


async def join_challenge(session: AsyncSession, *, user_id: UUID, challenge_id: UUID, now: datetime) -> None:
    await lock_user(session, user_id=user_id)
    challenge = await session.get(Challenge, challenge_id, with_for_update={"read": True, "key_share": True})
    if challenge is None:
        raise NotFoundError
    if challenge.end_date < get_ist_date(now):
        raise ChallengeEndedError
    await session.execute(
        insert(ChallengeEntry)
        .values(user_id=user_id, challenge_id=challenge_id, progress=0, is_completed=False)
        .on_conflict_do_nothing()
    )
    await update_challenge_progress(session, user_id=user_id, now=now)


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
