from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.community.cheers import count_week_cheers
from kushal.community.models import CommunityProfile, FeedEntry
from kushal.community.neighbors import get_location
from kushal.community.points import DAILY_STEP_GOAL, POINTS_BY_REASON, get_week_start, sum_points
from kushal.community.schemas import AwardRuleResponse, CommunityProfileResponse, TierResponse
from kushal.community.tiers import MIN_POINTS_BY_TIER, get_tier


async def get_profile(session: AsyncSession, *, user_id: UUID, now: datetime) -> CommunityProfileResponse:
    profile = await session.get(CommunityProfile, user_id)
    totals = await sum_points(session, user_id=user_id, now=now)
    return CommunityProfileResponse(
        display_name=profile.display_name if profile else None,
        total_points=totals.total_points,
        week_points=totals.week_points,
        tier=get_tier(totals.total_points),
        week_cheer_count=await count_week_cheers(session, user_id=user_id, now=now),
        tiers=[TierResponse(tier=tier, min_points=min_points) for tier, min_points in MIN_POINTS_BY_TIER.items()],
        award_rules=[AwardRuleResponse(reason=reason, points=points) for reason, points in POINTS_BY_REASON.items()],
        step_goal=DAILY_STEP_GOAL,
    )


async def build_profile(session: AsyncSession, *, user_id: UUID, display_name: str, now: datetime) -> CommunityProfile:
    """Return a transient profile with the user's current location and points."""
    location = await get_location(session, user_id=user_id)
    totals = await sum_points(session, user_id=user_id, now=now)
    return CommunityProfile(
        user_id=user_id,
        display_name=display_name,
        city_key=location.city_key,
        pincode=location.pincode,
        total_points=totals.total_points,
        week_start=get_week_start(now),
        week_points=totals.week_points,
    )


async def join_community(session: AsyncSession, *, user_id: UUID, display_name: str, now: datetime) -> None:
    """Join as `display_name`, or rename a user who has already joined."""
    await lock_user(session, user_id=user_id)
    await session.merge(await build_profile(session, user_id=user_id, display_name=display_name, now=now))


async def leave_community(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete the profile and its feed entries. Points and challenge entries are private, and stay."""
    await lock_user(session, user_id=user_id)
    await session.execute(delete(CommunityProfile).where(CommunityProfile.user_id == user_id))


async def update_community_location(session: AsyncSession, *, user_id: UUID) -> None:
    """Copy the user's city and pincode to the community tables. Call it after changing either."""
    city_key, pincode = await get_location(session, user_id=user_id)
    await session.execute(
        update(CommunityProfile).where(CommunityProfile.user_id == user_id).values(city_key=city_key, pincode=pincode)
    )
    await session.execute(
        update(FeedEntry).where(FeedEntry.user_id == user_id, FeedEntry.city_key != city_key).values(city_key=city_key)
    )
