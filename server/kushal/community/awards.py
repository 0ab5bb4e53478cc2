"""Awards points in the transaction that earns them."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.community.feed import post_feed_entry
from kushal.community.models import CommunityProfile, FeedEntryKind, PointsEvent, PointsReason
from kushal.community.points import POINTS_BY_REASON, get_week_start, sum_points
from kushal.community.tiers import get_tier
from kushal.core.clock import get_ist_date
from kushal.core.events import PushTopic, publish_event

MAX_AWARD_AGE = timedelta(days=7)


async def _update_profile_points(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    profile = await session.get(CommunityProfile, user_id)
    if profile is None:
        return
    previous_tier = get_tier(profile.total_points)
    profile.total_points, profile.week_points = await sum_points(session, user_id=user_id, now=now)
    profile.week_start = get_week_start(now)

    tier = get_tier(profile.total_points)
    if tier is not previous_tier:
        await post_feed_entry(session, user_id=user_id, kind=FeedEntryKind.TIER, tier=tier, now=now)


async def award_points(
    session: AsyncSession, *, user_id: UUID, reason: PointsReason, days: Iterable[date], now: datetime
) -> bool:
    """Award `reason` once for each of `days`, under the user's row lock, and return whether any award is new.

    A day is ignored if it is in the future, before the account's first day or more than MAX_AWARD_AGE ago.
    """
    user = await lock_user(session, user_id=user_id)
    today = get_ist_date(now)
    earliest_day = max(get_ist_date(user.created_at), today - MAX_AWARD_AGE)
    events = [
        {"user_id": user_id, "reason": reason, "points": POINTS_BY_REASON[reason], "day": day, "at": now}
        for day in days
        if earliest_day <= day <= today
    ]
    if not events:
        return False

    event_id = await session.scalar(insert(PointsEvent).on_conflict_do_nothing().returning(PointsEvent.id), events)
    if event_id is None:
        return False
    await _update_profile_points(session, user_id=user_id, now=now)
    await publish_event(session, user_id=user_id, topic=PushTopic.COMMUNITY, record_id=event_id)
    return True


async def award_dose_plan(session: AsyncSession, *, user_id: UUID, day: date, now: datetime) -> None:
    """Award the completed dose plan of `day`. It is idempotent, and applies the date limits of award_points."""
    await award_points(session, user_id=user_id, reason=PointsReason.DOSE_PLAN, days=[day], now=now)
