from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Header, Request, params
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.concurrency import hold_semaphore
from kushal.core.database import CONNECTION_TIMEOUT_SECONDS
from kushal.core.errors import RefusalError, ServiceUnavailableError
from kushal.core.runtime import ExternalService, Runtime
from kushal.core.settings import Settings

# Added to a service's own timeout, it stays under the app's 10 s request timeout.
SERVICE_QUEUE_TIMEOUT_SECONDS = 1.5


def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session: one transaction, or autocommit for a GET, which saves BEGIN and COMMIT."""
    runtime = get_runtime(request)
    is_read = request.method == "GET"
    # The semaphore admits requests in arrival order. The pool lets new ones go first, which starves others under load.
    async with (
        hold_semaphore(
            runtime.session_semaphore, timeout_seconds=CONNECTION_TIMEOUT_SECONDS, refusal_type=ServiceUnavailableError
        ),
        runtime.autocommit_session_factory() if is_read else runtime.session_factory.begin() as session,
    ):
        yield session


def limit_concurrency(service: ExternalService, *, refusal_type: type[RefusalError]) -> params.Depends:
    """Limit the requests that hold a database connection while they wait for `service`.

    List the result in a route's `dependencies`, which FastAPI resolves before the route's session.
    """

    async def hold_service_semaphore(request: Request) -> AsyncIterator[None]:
        semaphore = get_runtime(request).service_semaphores[service]
        async with hold_semaphore(semaphore, timeout_seconds=SERVICE_QUEUE_TIMEOUT_SECONDS, refusal_type=refusal_type):
            yield

    return params.Depends(hold_service_semaphore, scope="function")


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
