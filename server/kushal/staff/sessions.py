"""Staff sign-in. The browser holds a random token, and the database holds only its digest."""

import asyncio
import secrets
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kushal.core.digests import compute_keyed_digest
from kushal.core.rate_limits import RateLimitWindow, enforce_rate_limit
from kushal.core.settings import Settings
from kushal.staff.accounts import PASSWORD_CONTEXT, find_staff_account
from kushal.staff.models import StaffAccount, StaffSession
from kushal.staff.schemas import Credentials

SESSION_LIFETIME = timedelta(hours=12)
ATTEMPT_WINDOW = timedelta(minutes=15)
MAX_FAILED_ATTEMPTS_PER_EMAIL = 5
MAX_ATTEMPTS_PER_IP = 100

SELECT_UNEXPIRED_SESSION = (
    select(StaffSession)
    .options(joinedload(StaffSession.staff, innerjoin=True))
    .where(StaffSession.token_digest == bindparam("token_digest"), StaffSession.expires_at > bindparam("now"))
)


def compute_token_digest(token: str) -> str:
    return sha256(token.encode()).hexdigest()


async def authenticate_staff(
    session: AsyncSession, *, settings: Settings, credentials: Credentials, client_ip: str, now: datetime
) -> StaffAccount | None:
    """Return the enabled account that `credentials` match. A mismatch returns None, so that the attempt commits."""
    email_key = compute_keyed_digest(settings, "staff_email", credentials.email)
    ip_key = compute_keyed_digest(settings, "staff_ip", client_ip)
    for key, max_requests in {ip_key: MAX_ATTEMPTS_PER_IP, email_key: MAX_FAILED_ATTEMPTS_PER_EMAIL}.items():
        await enforce_rate_limit(session, key=key, max_requests=max_requests, window=ATTEMPT_WINDOW, now=now)

    staff = await find_staff_account(session, email=credentials.email)
    # Given None, passlib verifies a dummy hash, so the response time does not reveal whether the email exists.
    password_hash = staff.password_hash if staff is not None and staff.is_enabled else None
    if not await asyncio.to_thread(PASSWORD_CONTEXT.verify, credentials.password, password_hash):
        return None
    await session.execute(delete(RateLimitWindow).where(RateLimitWindow.key == email_key))
    return staff


def create_staff_session(session: AsyncSession, *, staff: StaffAccount, now: datetime) -> str:
    """Return the token of a new session for `staff`."""
    token = secrets.token_urlsafe()
    session.add(
        StaffSession(token_digest=compute_token_digest(token), staff_id=staff.id, expires_at=now + SESSION_LIFETIME)
    )
    return token


async def find_staff_session(session: AsyncSession, *, token: str, now: datetime) -> StaffSession | None:
    staff_sessions = await session.scalars(
        SELECT_UNEXPIRED_SESSION, {"token_digest": compute_token_digest(token), "now": now}
    )
    return staff_sessions.one_or_none()
