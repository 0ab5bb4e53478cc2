"""Which users can see each other, and what they see."""

import unicodedata
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.models import User
from kushal.community.errors import CommunityLocationRequiredError
from kushal.community.models import Cheer, CommunityProfile
from kushal.community.schemas import NeighborResponse
from kushal.community.tiers import get_tier
from kushal.core.clock import get_ist_date


class Location(NamedTuple):
    city_key: str
    pincode: str


async def get_location(session: AsyncSession, *, user_id: UUID) -> Location:
    user = await session.get_one(User, user_id)
    if user.city is None or user.pincode is None:
        raise CommunityLocationRequiredError
    city_key = "".join(unicodedata.normalize("NFKC", user.city).casefold().split())
    return Location(city_key, user.pincode)


async def get_cheered_user_ids(session: AsyncSession, *, user_id: UUID, now: datetime) -> set[UUID]:
    """Return the users whom `user_id` has cheered today."""
    return set(
        await session.scalars(
            select(Cheer.to_user_id).where(Cheer.from_user_id == user_id, Cheer.day == get_ist_date(now))
        )
    )


def build_neighbor(profile: CommunityProfile, *, cheered_user_ids: set[UUID]) -> NeighborResponse:
    return NeighborResponse(
        user_id=profile.user_id,
        display_name=profile.display_name,
        tier=get_tier(profile.total_points),
        is_cheered_today=profile.user_id in cheered_user_ids,
    )
