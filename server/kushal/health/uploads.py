"""Stores a batch of samples."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.core.clock import get_ist_date
from kushal.core.rate_limits import enforce_account_rate_limit
from kushal.health.deletion import exclude_deleted_readings
from kushal.health.errors import SampleBatchTooLargeError, SyncRequiresSelfError
from kushal.health.models import HealthMetric, HealthSample, HealthSource
from kushal.health.readings import Reading, build_readings
from kushal.health.schemas import MAX_BATCH_SIZE, HealthBatchInput, HealthBatchResponse
from kushal.health.steps import report_step_totals
from kushal.members.service import get_member

# A first sync of 90 days with a heart rate every minute takes about 70 batches.
MAX_BATCHES_PER_HOUR = 1_000


# One array per varying column, so that every batch size shares one prepared statement.
_SELECT_SERIES = select(
    *(
        bindparam(column.key, type_=column.type).label(column.key)
        for column in (HealthSample.member_id, HealthSample.metric, HealthSample.source, HealthSample.is_daily_total)
    ),
    *(
        func.unnest(bindparam(column.key, type_=ARRAY(column.type))).label(column.key)
        for column in (HealthSample.value, HealthSample.diastolic, HealthSample.at)
    ),
)
_INSERT_SERIES = (
    insert(HealthSample)
    .from_select(_SELECT_SERIES.selected_columns.keys(), _SELECT_SERIES)
    .execution_options(preserve_rowcount=True)
)
INSERT_NEW_READINGS = _INSERT_SERIES.on_conflict_do_nothing(constraint="uq_health_samples_reading")
UPSERT_DAILY_TOTALS = _INSERT_SERIES.on_conflict_do_update(
    index_elements=[HealthSample.member_id, HealthSample.at],
    index_where=HealthSample.is_daily_total.expression,
    set_={"value": _INSERT_SERIES.excluded.value},
    where=_INSERT_SERIES.excluded.value > HealthSample.value,
)


async def _insert_series(session: AsyncSession, *, member_id: UUID, series: list[Reading]) -> int:
    is_daily_total = series[0].is_daily_total
    if is_daily_total:
        # One statement cannot update a row twice, so only the greatest total of each day is sent.
        series = list({total.at: total for total in sorted(series, key=lambda total: total.value)}.values())
    parameters = {
        "member_id": member_id,
        "metric": series[0].metric,
        "source": series[0].source,
        "is_daily_total": is_daily_total,
        "value": [reading.value for reading in series],
        # unnest pads an empty array with NULL.
        "diastolic": [reading.diastolic for reading in series if reading.diastolic is not None],
        "at": [reading.at for reading in series],
    }
    connection = await session.connection()
    result = await connection.execute(UPSERT_DAILY_TOTALS if is_daily_total else INSERT_NEW_READINGS, parameters)
    return result.rowcount


async def _insert_readings(session: AsyncSession, *, member_id: UUID, readings: list[Reading]) -> int:
    """Run one statement per series (the readings of one metric and source), and return the number of changed rows."""
    series_by_key: defaultdict[tuple[HealthMetric, HealthSource], list[Reading]] = defaultdict(list)
    for reading in readings:
        series_by_key[reading.metric, reading.source].append(reading)

    return sum([await _insert_series(session, member_id=member_id, series=series) for series in series_by_key.values()])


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
    await enforce_account_rate_limit(
        session, user_id=user_id, action="health_batch", max_requests=MAX_BATCHES_PER_HOUR, now=now
    )

    readings, invalid_count = build_readings(samples, now=now)
    readings = await exclude_deleted_readings(session, member_id=member.id, readings=readings)
    stored_count = await _insert_readings(session, member_id=member.id, readings=readings)
    step_days = {get_ist_date(reading.at) for reading in readings if reading.metric is HealthMetric.STEPS}
    await report_step_totals(session, member=member, days=step_days, now=now)

    malformed_count = len(batch.samples) - len(samples)
    return HealthBatchResponse(stored_count=stored_count, rejected_count=malformed_count + invalid_count)
