import logging
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC
from typing import TypeVar
from uuid import UUID

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.database import Record
from kushal.core.runtime import Runtime

logger = logging.getLogger(__name__)

RecordT = TypeVar("RecordT", bound=Record)

MAX_ROWS_PER_SWEEP = 5000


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


async def process_due_ids(
    runtime: Runtime,
    *,
    model: type[Record],
    is_due: ColumnElement[bool],
    process_id: Callable[[AsyncSession, UUID], Awaitable[None]],
) -> None:
    """Call `process_id` for each row that matches `is_due`, in a transaction of its own.

    A row that raises is logged and left for the next sweep. The order is random, so that such rows cannot fill every
    sweep, and so that concurrent workers take different rows.
    """
    select_ids = select(model.id).where(is_due).order_by(func.random()).limit(MAX_ROWS_PER_SWEEP)
    async with runtime.autocommit_session_factory() as session:
        row_ids = (await session.scalars(select_ids)).all()
    for row_id in row_ids:
        async with runtime.session_factory() as session:
            # Outside the try block, so that a database outage ends the sweep.
            await session.connection()
            try:
                await process_id(session, row_id)
                await session.commit()
            except Exception:
                logger.exception("Processing table=%s id=%s failed", model.__tablename__, row_id)


async def process_due_rows(
    runtime: Runtime,
    *,
    model: type[RecordT],
    is_due: ColumnElement[bool],
    process_row: Callable[[AsyncSession, RecordT], Awaitable[None]],
) -> None:
    """Do as process_due_ids, passing each row locked and skipping any that another transaction holds."""

    async def lock_and_process_row(session: AsyncSession, row_id: UUID) -> None:
        row = await session.scalar(
            select(model).where(model.id == row_id, is_due).with_for_update(skip_locked=True, key_share=True)
        )
        if row is not None:
            await process_row(session, row)

    await process_due_ids(runtime, model=model, is_due=is_due, process_id=lock_and_process_row)
