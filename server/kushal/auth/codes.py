"""One-time sign-in codes."""

import asyncio
import secrets
from datetime import datetime, timedelta
from math import ceil

from passlib.hash import pbkdf2_sha256
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.errors import CodeExpiredError, ResendTooSoonError
from kushal.auth.models import SignInCode
from kushal.core.digests import compute_keyed_digest
from kushal.core.rate_limits import check_rate_limit, count_request, enforce_rate_limit
from kushal.core.settings import Settings
from kushal.core.sms import send_sms

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_FAILED_ATTEMPTS = 5
MAX_CODES_PER_PHONE_PER_HOUR = 5


async def send_sign_in_code(
    session: AsyncSession, *, settings: Settings, phone: str, client_ip: str, now: datetime
) -> None:
    """Replace the code of `phone` and send it. An SMTP failure raises, which rolls back the rate limit counts."""
    ip_key = compute_keyed_digest(settings, "sign_in_code", client_ip)
    phone_key = compute_keyed_digest(settings, "sign_in_code", phone)
    await check_rate_limit(session, key=ip_key, max_requests=settings.max_sign_in_codes_per_ip_per_hour, now=now)
    await enforce_rate_limit(
        session, key=phone_key, max_requests=MAX_CODES_PER_PHONE_PER_HOUR, window=RATE_LIMIT_WINDOW, now=now
    )

    previous_code = await session.get(SignInCode, phone, with_for_update=True)
    if previous_code is not None and now < previous_code.created_at + RESEND_DELAY:
        raise ResendTooSoonError(seconds=ceil((previous_code.created_at + RESEND_DELAY - now).total_seconds()))

    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, compute_keyed_digest(settings, phone, code))
    await session.merge(SignInCode(phone=phone, code_hash=code_hash, failed_attempt_count=0, created_at=now))
    await send_sms(settings, phone=phone, text=f"{code} is your Kushal code. It works for 10 minutes. Don't share it.")
    # Counted last: many users share a carrier's address, and its row lock would queue them behind this SMTP call.
    await count_request(session, key=ip_key, window=RATE_LIMIT_WINDOW, now=now)


async def consume_sign_in_code(
    session: AsyncSession, *, settings: Settings, phone: str, code: str, now: datetime
) -> bool:
    """Delete the stored code if `code` matches it. A mismatch returns False, so that the failed attempt commits."""
    stored_code = await session.get(SignInCode, phone, with_for_update=True)
    if (
        stored_code is None
        or now >= stored_code.created_at + CODE_LIFETIME
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise CodeExpiredError

    digest = compute_keyed_digest(settings, phone, code)
    if not await asyncio.to_thread(pbkdf2_sha256.verify, digest, stored_code.code_hash):
        stored_code.failed_attempt_count += 1
        return False
    await session.delete(stored_code)
    return True
