from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.accounts.schemas import AccountResponse, ProfileInput, ProfileResponse
from kushal.auth.models import User
from kushal.auth.users import lock_user
from kushal.community.profiles import update_community_location
from kushal.members.service import find_self_member, save_self_member


async def get_account(session: AsyncSession, *, user_id: UUID) -> AccountResponse:
    user = await session.get_one(User, user_id)
    member = await find_self_member(session, user_id=user_id)
    profile = None
    if member is not None:
        profile = ProfileResponse(
            member_id=member.id, name=member.name, dob=member.dob, sex=member.sex, city=user.city, pincode=user.pincode
        )
    return AccountResponse(id=user.id, phone=user.phone, created_at=user.created_at, profile=profile)


async def save_profile(session: AsyncSession, *, user_id: UUID, profile: ProfileInput, now: datetime) -> None:
    user = await lock_user(session, user_id=user_id)
    user.city = profile.city
    user.pincode = profile.pincode
    await save_self_member(session, user_id=user_id, person=profile, now=now)
    await update_community_location(session, user_id=user_id)
