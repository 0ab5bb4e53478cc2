import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from kushal.core.errors import RefusalError


@asynccontextmanager
async def hold_semaphore(
    semaphore: asyncio.Semaphore, *, timeout_seconds: float, refusal_type: type[RefusalError]
) -> AsyncIterator[None]:
    """Hold `semaphore`, or raise `refusal_type` after waiting `timeout_seconds` for it."""
    try:
        async with asyncio.timeout(timeout_seconds):
            await semaphore.acquire()
    except TimeoutError as error:
        raise refusal_type from error
    try:
        yield
    finally:
        semaphore.release()
