from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kushal.auth.errors import TokenInvalidError
from kushal.auth.tokens import Identity, authenticate_token
from kushal.core.dependencies import SessionDep, get_runtime

CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_identity(request: Request, session: SessionDep, credentials: CredentialsDep) -> Identity:
    if credentials is None:
        raise TokenInvalidError
    runtime = get_runtime(request)
    return await authenticate_token(
        session, settings=runtime.settings, token=credentials.credentials, now=runtime.clock.get_now()
    )


IdentityDep = Annotated[Identity, Depends(get_identity)]


async def get_user_id(identity: IdentityDep) -> UUID:
    return identity.user_id


UserIdDep = Annotated[UUID, Depends(get_user_id)]
