from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.errors import TokenRevokedError
from kushal.auth.models import User


async def get_or_create_user(session: AsyncSession, *, phone: str, now: datetime) -> User:
    user = await session.scalar(select(User).where(User.phone == phone))
    if user is None:
        user = User(phone=phone, created_at=now)
        session.add(user)
        await session.flush()
    return user


async def lock_user(session: AsyncSession, *, user_id: UUID) -> User:
    """Serialize the account's writes, so that per-account limits and idempotency lookups cannot race."""
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise TokenRevokedError
    return user
