"""Fixed-window rate limits, stored as rows so that all workers share them."""

from datetime import datetime, timedelta
from hashlib import sha256
from math import ceil
from uuid import UUID

from sqlalchemy import Row, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kushal.core.database import Base
from kushal.core.errors import RateLimitExceededError
from kushal.core.jobs import Job
from kushal.core.runtime import Runtime


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


def _build_refusal(*, expires_at: datetime, now: datetime) -> RateLimitExceededError:
    return RateLimitExceededError(minutes=ceil((expires_at - now) / timedelta(minutes=1)))


async def check_rate_limit(session: AsyncSession, *, key: str, max_requests: int, now: datetime) -> None:
    """Raise if `key` has reached `max_requests`. It takes no lock, so concurrent requests can all pass."""
    stored_window = await session.get(RateLimitWindow, key)
    if stored_window is not None and stored_window.expires_at > now and stored_window.request_count >= max_requests:
        raise _build_refusal(expires_at=stored_window.expires_at, now=now)


async def count_request(session: AsyncSession, *, key: str, window: timedelta, now: datetime) -> Row[int, datetime]:
    """Count one request for `key`, locking its row, and return the window's request count and end."""
    has_expired = RateLimitWindow.expires_at <= now
    result = await session.execute(
        insert(RateLimitWindow)
        .values(key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case((has_expired, now + window), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    )
    return result.one()


async def enforce_rate_limit(
    session: AsyncSession, *, key: str, max_requests: int, window: timedelta, now: datetime
) -> None:
    """Count one request for `key`, and raise RateLimitExceededError above `max_requests` per `window`."""
    request_count, expires_at = await count_request(session, key=key, window=window, now=now)
    if request_count > max_requests:
        raise _build_refusal(expires_at=expires_at, now=now)


async def enforce_account_rate_limit(
    session: AsyncSession,
    *,
    user_id: UUID,
    action: str,
    max_requests: int,
    window: timedelta = timedelta(hours=1),
    now: datetime,
) -> None:
    # The key is a digest, because the row outlives a deleted account.
    key = sha256(f"{action}:{user_id}".encode()).hexdigest()
    await enforce_rate_limit(session, key=key, max_requests=max_requests, window=window, now=now)


async def delete_expired_windows(runtime: Runtime) -> None:
    async with runtime.session_factory.begin() as session:
        await session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= runtime.clock.get_now()))


RATE_LIMIT_JOBS = [Job(delete_expired_windows, interval_seconds=600)]
