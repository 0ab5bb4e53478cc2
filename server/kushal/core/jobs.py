from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC
from typing import TypeVar

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.database import Record
from kushal.core.runtime import Runtime

RecordT = TypeVar("RecordT", bound=Record)

MAX_ROWS_PER_SWEEP = 1000


@dataclass(frozen=True)
class Job:
    """A periodic sweep. Every worker runs it, so `run` must be idempotent and safe to run concurrently."""

    run: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int


def create_scheduler(runtime: Runtime, jobs: Sequence[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(job.run, "interval", args=[runtime], seconds=job.interval_seconds, misfire_grace_time=None)
    return scheduler


async def process_due_rows(
    runtime: Runtime,
    *,
    model: type[RecordT],
    is_due: ColumnElement[bool],
    process_row: Callable[[AsyncSession, RecordT], Awaitable[None]],
) -> None:
    """Call `process_row` on each row that matches `is_due`, locked, in a transaction of its own."""
    async with runtime.session_factory() as session:
        row_ids = (await session.scalars(select(model.id).where(is_due).limit(MAX_ROWS_PER_SWEEP))).all()
    for row_id in row_ids:
        async with runtime.session_factory.begin() as session:
            row = await session.scalar(
                select(model).where(model.id == row_id, is_due).with_for_update(skip_locked=True, key_share=True)
            )
            if row is not None:
                await process_row(session, row)
