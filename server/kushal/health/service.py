"""Stores and deletes readings."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.community.steps import record_step_totals
from kushal.core.clock import get_ist_date
from kushal.core.errors import NotFoundError
from kushal.core.rate_limits import enforce_rate_limit
from kushal.health.errors import SampleBatchTooLargeError, SyncedReadingDeletionError, SyncRequiresSelfError
from kushal.health.models import HealthMetric, HealthSample, HealthSource
from kushal.health.readings import Reading, build_readings
from kushal.health.schemas import MAX_BATCH_SIZE, HealthBatchInput, HealthBatchResponse
from kushal.health.summaries import get_steps_by_day
from kushal.members.models import Member
from kushal.members.service import get_member

# A first sync of 90 days with a heart rate every minute takes about 140 batches.
MAX_BATCHES_PER_HOUR = 1_000


def _build_bulk_insert(member_id: UUID, readings: Sequence[Reading]) -> Insert:
    """Bind one array per column, so that every batch size shares one prepared statement."""
    column_arrays = [
        literal(list(values), ARRAY(HealthSample.__table__.c[name].type, dimensions=1))
        for name, values in zip(Reading._fields, zip(*readings, strict=True), strict=True)
    ]
    rows = func.unnest(*column_arrays).table_valued(*Reading._fields).render_derived()
    return insert(HealthSample).from_select(
        ["id", "member_id", *Reading._fields], select(func.gen_random_uuid(), literal(member_id), rows)
    )


async def _execute_and_count(session: AsyncSession, statement: Insert) -> int:
    connection = await session.connection()
    result = await connection.execute(statement.execution_options(preserve_rowcount=True))
    return result.rowcount


async def _insert_new_readings(session: AsyncSession, *, member_id: UUID, readings: Sequence[Reading]) -> int:
    if not readings:
        return 0
    return await _execute_and_count(session, _build_bulk_insert(member_id, readings).on_conflict_do_nothing())


async def _upsert_daily_totals(session: AsyncSession, *, member_id: UUID, totals: Sequence[Reading]) -> int:
    if not totals:
        return 0
    # One statement cannot update a row twice, so only the greatest total of each day is sent.
    greatest_totals = {total.at: total for total in sorted(totals, key=lambda total: total.value)}
    statement = _build_bulk_insert(member_id, list(greatest_totals.values()))
    statement = statement.on_conflict_do_update(
        index_elements=[HealthSample.member_id, HealthSample.at],
        index_where=HealthSample.is_daily_total.expression,
        set_={"value": statement.excluded.value},
        where=statement.excluded.value > HealthSample.value,
    )
    return await _execute_and_count(session, statement)


async def _report_step_totals(session: AsyncSession, *, member: Member, days: set[date], now: datetime) -> None:
    if not member.is_self or not days:
        return
    stored_steps = await get_steps_by_day(session, member_id=member.id, start_date=min(days), end_date=max(days))
    steps_by_day = {day: stored_steps.get(day, 0) for day in days}
    await record_step_totals(session, user_id=member.user_id, steps_by_day=steps_by_day, now=now)


async def store_samples(
    session: AsyncSession, *, user_id: UUID, batch: HealthBatchInput, now: datetime
) -> HealthBatchResponse:
    if len(batch.samples) > MAX_BATCH_SIZE:
        raise SampleBatchTooLargeError(limit=MAX_BATCH_SIZE)
    await lock_user(session, user_id=user_id)
    member = await get_member(session, user_id=user_id, member_id=batch.member_id)
    samples = [sample for sample in batch.samples if sample is not None]
    if not member.is_self and any(sample.source is HealthSource.HEALTH_STORE for sample in samples):
        raise SyncRequiresSelfError
    await enforce_rate_limit(
        session, key=f"health-batches:{user_id}", max_requests=MAX_BATCHES_PER_HOUR, window=timedelta(hours=1), now=now
    )

    readings, invalid_count = build_readings(samples, now=now)
    inserted_count = await _insert_new_readings(
        session, member_id=member.id, readings=[reading for reading in readings if not reading.is_daily_total]
    )
    upserted_count = await _upsert_daily_totals(
        session, member_id=member.id, totals=[reading for reading in readings if reading.is_daily_total]
    )
    step_days = {get_ist_date(reading.at) for reading in readings if reading.metric is HealthMetric.STEPS}
    await _report_step_totals(session, member=member, days=step_days, now=now)

    malformed_count = len(batch.samples) - len(samples)
    return HealthBatchResponse(
        stored_count=inserted_count + upserted_count, rejected_count=malformed_count + invalid_count
    )


async def delete_reading(session: AsyncSession, *, user_id: UUID, sample_id: UUID, now: datetime) -> None:
    await lock_user(session, user_id=user_id)
    sample = await session.get(HealthSample, sample_id)
    if sample is None:
        raise NotFoundError
    member = await get_member(session, user_id=user_id, member_id=sample.member_id)
    if sample.source is not HealthSource.MANUAL:
        raise SyncedReadingDeletionError

    await session.delete(sample)
    if sample.metric is HealthMetric.STEPS:
        await _report_step_totals(session, member=member, days={get_ist_date(sample.at)}, now=now)
