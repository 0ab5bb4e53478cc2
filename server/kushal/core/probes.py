"""Routes for a process supervisor and a load balancer."""

import asyncio

from fastapi import APIRouter, Request
from sqlalchemy import select

from kushal.core.dependencies import get_runtime
from kushal.core.errors import ServiceUnavailableError

router = APIRouter(include_in_schema=False)

READINESS_TIMEOUT_SECONDS = 3


@router.get("/livez")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/readyz")
async def check_readiness(request: Request) -> dict[str, str]:
    """Check PostgreSQL alone: without the SMS gateway, the processor or file storage, most routes still work."""
    try:
        async with asyncio.timeout(READINESS_TIMEOUT_SECONDS), get_runtime(request).engine.connect() as connection:
            await connection.execute(select(1))
    except Exception as error:
        raise ServiceUnavailableError from error
    return {"status": "ok"}
