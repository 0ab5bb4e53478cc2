"""The test login that is one steps award from the Active tier."""

from datetime import date, datetime, timedelta

from fastapi import Request, Response
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.middleware.base import RequestResponseEndpoint

from dev.sample_data.logins import NEAR_ACTIVE_TIER_PHONE
from dev.sample_data.points import insert_points
from kushal.auth.models import User
from kushal.auth.schemas import VerifyRequest
from kushal.community.models import ChallengeEntry, FeedEntry, PointsEvent, PointsReason, StepTotal
from kushal.community.profiles import join_community
from kushal.core.dependencies import get_runtime
from kushal.health.models import HealthSample, HealthSampleTombstone
from kushal.members.models import Member, Relation, Sex

# 19 × 20 + 100 + 10 = 490. Every past day that could still earn a step award has one, so only today can.
AGES_BY_REASON = {PointsReason.STEP_GOAL: list(range(1, 20)), PointsReason.CHALLENGE: [9], PointsReason.DOSE_PLAN: [20]}


async def _restore_points(session: AsyncSession, *, user: User, now: datetime) -> None:
    """Replace the readings and community activity of `user` with 490 points that were earned before today."""
    member_ids = select(Member.id).where(Member.user_id == user.id)
    for member_table in (HealthSample, HealthSampleTombstone):
        await session.execute(delete(member_table).where(member_table.member_id.in_(member_ids)))
    for user_table in (ChallengeEntry, FeedEntry, PointsEvent, StepTotal):
        await session.execute(delete(user_table).filter_by(user_id=user.id))
    await insert_points(session, user=user, ages_by_reason=AGES_BY_REASON, now=now)
    await join_community(session, user_id=user.id, display_name="Rohan M.", now=now)


async def seed_near_active_tier_login(session: AsyncSession, *, now: datetime) -> None:
    user = User(phone=NEAR_ACTIVE_TIER_PHONE, city="Pune", pincode="411038", created_at=now - timedelta(days=30))
    session.add(user)
    await session.flush()
    session.add(
        Member(
            user_id=user.id,
            name="Rohan Mehta",
            dob=date(1991, 6, 21),
            sex=Sex.MALE,
            relation=Relation.SELF,
            created_at=user.created_at,
        )
    )
    await _restore_points(session, user=user, now=now)


async def restore_points_on_sign_in(request: Request, call_next: RequestResponseEndpoint) -> Response:
    """HTTP middleware that returns the login to 490 points whenever it signs in."""
    if (request.method, request.url.path) != ("POST", "/auth/verify"):
        return await call_next(request)
    body = await request.body()
    response = await call_next(request)
    if response.status_code != 200 or VerifyRequest.model_validate_json(body).phone != NEAR_ACTIVE_TIER_PHONE:
        return response

    runtime = get_runtime(request)
    async with runtime.session_factory.begin() as session:
        # After an account deletion, the user has no city until profile setup.
        user = await session.scalar(select(User).where(User.phone == NEAR_ACTIVE_TIER_PHONE, User.city.is_not(None)))
        if user is not None:
            await _restore_points(session, user=user, now=runtime.clock.get_now())
    return response
