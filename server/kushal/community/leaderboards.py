from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.models import CommunityProfile
from kushal.community.neighbors import build_neighbor, get_cheered_user_ids
from kushal.community.points import get_week_start
from kushal.community.profiles import build_profile
from kushal.community.schemas import LeaderboardRowResponse, LeaderboardScope

LEADERBOARD_SIZE = 20


async def list_leaderboard_rows(
    session: AsyncSession, *, user_id: UUID, scope: LeaderboardScope, now: datetime
) -> list[LeaderboardRowResponse]:
    """Return this week's top LEADERBOARD_SIZE rows, followed by the user's own row if it is not among them.

    A user who has not joined sees the rank that they would have.
    """
    week_start = get_week_start(now)
    cheered_user_ids = await get_cheered_user_ids(session, user_id=user_id, now=now)
    own_profile = await session.get(CommunityProfile, user_id)
    if own_profile is None:
        own_profile = await build_profile(session, user_id=user_id, display_name="", now=now)

    def get_week_points(profile: CommunityProfile) -> int:
        return profile.week_points if profile.week_start == week_start else 0

    def build_row(profile: CommunityProfile, *, rank: int) -> LeaderboardRowResponse:
        return LeaderboardRowResponse(
            **dict(build_neighbor(profile, cheered_user_ids=cheered_user_ids)),
            rank=rank,
            week_points=get_week_points(profile),
            is_self=profile is own_profile,
        )

    if scope is LeaderboardScope.CITY:
        is_in_scope = CommunityProfile.city_key == own_profile.city_key
    else:
        is_in_scope = CommunityProfile.pincode == own_profile.pincode
    # This order follows the index. It lists this week's scorers first, then the most recently active users.
    other_profiles = await session.scalars(
        select(CommunityProfile)
        .where(is_in_scope, CommunityProfile.user_id != user_id)
        .order_by(
            CommunityProfile.week_start.desc(), CommunityProfile.week_points.desc(), CommunityProfile.user_id.desc()
        )
        .limit(LEADERBOARD_SIZE)
    )
    top_profiles = sorted([own_profile, *other_profiles], key=get_week_points, reverse=True)[:LEADERBOARD_SIZE]
    top_points = [get_week_points(profile) for profile in top_profiles]
    rows = [build_row(profile, rank=top_points.index(get_week_points(profile)) + 1) for profile in top_profiles]
    if own_profile in top_profiles:
        return rows

    result = await session.execute(
        select(func.count()).where(
            is_in_scope,
            CommunityProfile.week_start == week_start,
            CommunityProfile.week_points > get_week_points(own_profile),
        )
    )
    higher_count = result.scalar_one()
    return [*rows, build_row(own_profile, rank=higher_count + 1)]
