"""Lists and joins a user's challenges."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.community.awards import MAX_AWARD_AGE
from kushal.community.challenge_progress import update_challenge_progress
from kushal.community.errors import ChallengeEndedError
from kushal.community.models import Challenge, ChallengeEntry, PointsReason
from kushal.community.points import POINTS_BY_REASON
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
