"""Limits the requests that wait for one external service, since each of them holds a database connection."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request, params

from kushal.core.dependencies import get_runtime
from kushal.core.errors import RefusalError
from kushal.core.runtime import ExternalService

# Added to a service's own timeout, it stays under the app's 10 s request timeout.
QUEUE_TIMEOUT_SECONDS = 1.5


def limit_concurrency(service: ExternalService, *, refusal_type: type[RefusalError]) -> params.Depends:
    """Return an entry for a route's `dependencies`, which FastAPI resolves before the route takes a connection."""

    async def hold_semaphore(request: Request) -> AsyncIterator[None]:
        semaphore = get_runtime(request).semaphores[service]
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await semaphore.acquire()
        except TimeoutError as error:
            raise refusal_type from error
        try:
            yield
        finally:
            semaphore.release()

    return params.Depends(hold_semaphore, scope="function")
