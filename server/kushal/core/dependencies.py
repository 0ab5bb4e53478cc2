from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.runtime import Runtime
from kushal.core.settings import Settings


def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session: one transaction, or autocommit for a GET, which saves BEGIN and COMMIT."""
    runtime = get_runtime(request)
    is_read = request.method == "GET"
    async with runtime.autocommit_session_factory() if is_read else runtime.session_factory.begin() as session:
        yield session


async def get_now(request: Request) -> datetime:
    return get_runtime(request).clock.get_now()


async def get_settings(request: Request) -> Settings:
    return get_runtime(request).settings


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


# scope="function" commits before the response is sent, so a failed commit cannot answer 200.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
NowDep = Annotated[datetime, Depends(get_now)]
SettingsDep = Annotated[Settings, Depends(get_settings)]
ClientIpDep = Annotated[str, Depends(get_client_ip)]
IdempotencyKeyHeader = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,100}$")]
