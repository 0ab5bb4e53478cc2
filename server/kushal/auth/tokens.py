"""Revocable session tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.errors import TokenExpiredError, TokenInvalidError, TokenRevokedError
from kushal.auth.models import AuthToken
from kushal.core.events import PushTopic, publish_event
from kushal.core.settings import Settings

TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"

# Built once, because it runs on every signed-in request.
SELECT_TOKEN_USER_ID = select(AuthToken.user_id).where(AuthToken.id == bindparam("token_id"))


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    token_id: UUID


@cache
def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def issue_token(session: AsyncSession, *, settings: Settings, user_id: UUID, now: datetime) -> str:
    auth_token = AuthToken(id=uuid4(), user_id=user_id, expires_at=now + TOKEN_LIFETIME)
    session.add(auth_token)
    claims = {"sub": str(user_id), "jti": str(auth_token.id), "exp": auth_token.expires_at}
    return jwt.encode(claims, _load_signing_key(settings.secret_key), ALGORITHM)


# A phone sends the same token with every request. Expiry and revocation are checked outside this cache.
@lru_cache(maxsize=4096)
def _verify_signature(token: str, secret_key: SecretStr) -> tuple[UUID, int]:
    """Return the `jti` and `exp` claims of `token`."""
    try:
        # PyJWT would compare `exp` with the system time instead of the injected clock.
        claims = jwt.decode(
            token, _load_signing_key(secret_key), [ALGORITHM], options={"verify_exp": False, "require": ["exp", "jti"]}
        )
    except jwt.InvalidTokenError as error:
        raise TokenInvalidError from error
    return UUID(claims["jti"]), claims["exp"]


async def authenticate_token(session: AsyncSession, *, settings: Settings, token: str, now: datetime) -> Identity:
    token_id, expiry_timestamp = _verify_signature(token, settings.secret_key)
    if expiry_timestamp <= now.timestamp():
        raise TokenExpiredError

    connection = await session.connection()
    user_id = await connection.scalar(SELECT_TOKEN_USER_ID, {"token_id": token_id})
    if user_id is None:
        raise TokenRevokedError
    return Identity(user_id=user_id, token_id=token_id)


async def revoke_token(session: AsyncSession, *, token_id: UUID) -> None:
    await session.execute(delete(AuthToken).where(AuthToken.id == token_id))


async def revoke_all_tokens(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(AuthToken).where(AuthToken.user_id == user_id))
    # Any event makes the account's open sockets check their tokens, so those phones sign out at once.
    await publish_event(session, user_id=user_id, topic=PushTopic.ACCOUNT, record_id=user_id)
