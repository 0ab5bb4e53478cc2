from datetime import date, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.clock import combine_ist
from kushal.core.pagination import Page, SortKeyAdapter, paginate_by_time, split_page
from kushal.core.schemas import Instant
from kushal.health.models import HealthMetric, HealthSample, HealthSource
from kushal.health.schemas import HealthReadingResponse, SampleId
from kushal.health.units import SCALE_BY_METRIC

SORT_KEY_ADAPTER: SortKeyAdapter = TypeAdapter(tuple[Instant, SampleId])


def _build_response(sample: HealthSample) -> HealthReadingResponse:
    return HealthReadingResponse(
        id=sample.id,
        metric=sample.metric,
        value=sample.value,
        diastolic=sample.diastolic,
        unit=SCALE_BY_METRIC[sample.metric].unit,
        at=sample.at,
        source=sample.source,
        is_daily_total=sample.is_daily_total,
    )


async def list_readings(
    session: AsyncSession,
    *,
    member_id: UUID,
    metric: HealthMetric | None,
    source: HealthSource | None,
    day: date | None,
    limit: int,
    cursor: str | None,
) -> Page[HealthReadingResponse]:
    """Return the member's readings, latest first."""
    statement = select(HealthSample).where(HealthSample.member_id == member_id)
    if metric is not None:
        statement = statement.where(HealthSample.metric == metric)
    if source is not None:
        # A prepared statement can use the partial index on manual readings only if `source` is inlined.
        statement = statement.where(HealthSample.source == literal(source.value, literal_execute=True))
    if day is not None:
        day_start = combine_ist(day)
        statement = statement.where(HealthSample.at >= day_start, HealthSample.at < day_start + timedelta(days=1))
    result = await session.scalars(
        paginate_by_time(
            statement,
            sort_columns=(HealthSample.at, HealthSample.id),
            sort_key_adapter=SORT_KEY_ADAPTER,
            limit=limit,
            cursor=cursor,
        )
    )
    samples, next_cursor = split_page(result.all(), limit=limit, get_sort_key=lambda sample: (sample.at, sample.id))
    return Page(items=[_build_response(sample) for sample in samples], next_cursor=next_cursor)
