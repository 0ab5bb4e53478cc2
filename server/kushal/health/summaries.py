"""Aggregates readings by IST day, for charts and the export."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from functools import cache
from statistics import fmean
from uuid import UUID

from sqlalchemy import DateTime, Executable, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.points import DAILY_STEP_GOAL
from kushal.core.clock import combine_ist, get_ist_date
from kushal.health.models import HealthMetric, HealthSample
from kushal.health.schemas import HealthDayResponse, HealthStatistics, HealthSummaryResponse, MetricSummaryResponse
from kushal.health.steps import get_steps_by_day
from kushal.health.units import SCALE_BY_METRIC

# Unlike the interval '1 day', this one does not depend on the database session's time zone.
INTERVAL_24_HOURS = func.make_interval(0, 0, 0, 0, 24)


async def _summarize_steps(
    session: AsyncSession, *, member_id: UUID, start_date: date, end_date: date
) -> MetricSummaryResponse | None:
    steps_by_day = await get_steps_by_day(session, member_id=member_id, start_date=start_date, end_date=end_date)
    if not steps_by_day:
        return None
    totals = list(steps_by_day.values())
    return MetricSummaryResponse(
        metric=HealthMetric.STEPS,
        unit=SCALE_BY_METRIC[HealthMetric.STEPS].unit,
        days=[
            HealthDayResponse(day=day, value=steps, diastolic=None, reading_count=1)
            for day, steps in steps_by_day.items()
        ],
        statistics=HealthStatistics(latest=totals[-1], mean=round(fmean(totals)), min=min(totals), max=max(totals)),
        diastolic_statistics=None,
    )


@cache
def _select_daily_aggregates() -> Executable:
    """Return a statement with the parameters `member_id`, `metric`, `first_day_start` and `last_day_start`."""
    # Reading one index range per day avoids converting every sample's time to a date.
    day_start = func.generate_series(
        bindparam("first_day_start", type_=DateTime(timezone=True)),
        bindparam("last_day_start", type_=DateTime(timezone=True)),
        INTERVAL_24_HOURS,
    )
    calendar = select(day_start.label("day_start")).subquery()
    is_in_day = (
        (HealthSample.member_id == bindparam("member_id"))
        & (HealthSample.metric == bindparam("metric"))
        & (HealthSample.at >= calendar.c.day_start)
        & (HealthSample.at < calendar.c.day_start + INTERVAL_24_HOURS)
    )
    columns = [HealthSample.value, HealthSample.diastolic]
    aggregates = (
        select(
            func.count().label("reading_count"),
            *(func.avg(column).label(f"mean_{column.key}") for column in columns),
            *(func.min(column).label(f"min_{column.key}") for column in columns),
            *(func.max(column).label(f"max_{column.key}") for column in columns),
        )
        .where(is_in_day)
        .lateral()
    )
    # The inner join with a day's latest reading also drops the days that have none.
    latest_reading = (
        select(*(column.label(f"latest_{column.key}") for column in columns))
        .where(is_in_day)
        # Both indexes give this order. A second sort key can make PostgreSQL sort the whole day.
        .order_by(HealthSample.at.desc())
        .limit(1)
        .lateral()
    )
    return (
        select(calendar, aggregates, latest_reading)
        .select_from(calendar.join(latest_reading, true()).join(aggregates, true()))
        .order_by(calendar.c.day_start)
    )


async def _summarize_readings(
    session: AsyncSession, *, member_id: UUID, metric: HealthMetric, start_date: date, end_date: date
) -> MetricSummaryResponse | None:
    parameters = {
        "member_id": member_id,
        "metric": metric,
        "first_day_start": combine_ist(start_date),
        "last_day_start": combine_ist(end_date),
    }
    days = (await session.execute(_select_daily_aggregates(), parameters)).mappings().all()
    if not days:
        return None

    scale = SCALE_BY_METRIC[metric]
    is_pressure = metric is HealthMetric.BLOOD_PRESSURE

    def compute_statistics(column_name: str) -> HealthStatistics:
        mean = fmean([day[f"mean_{column_name}"] for day in days], weights=[day["reading_count"] for day in days])
        return HealthStatistics(
            latest=days[-1][f"latest_{column_name}"],
            mean=round(mean, scale.decimal_places),
            min=min(day[f"min_{column_name}"] for day in days),
            max=max(day[f"max_{column_name}"] for day in days),
        )

    return MetricSummaryResponse(
        metric=metric,
        unit=scale.unit,
        days=[
            HealthDayResponse(
                day=get_ist_date(day["day_start"]),
                value=round(day["mean_value"], scale.decimal_places),
                diastolic=round(day["mean_diastolic"], scale.decimal_places) if is_pressure else None,
                reading_count=day["reading_count"],
            )
            for day in days
        ],
        statistics=compute_statistics("value"),
        diastolic_statistics=compute_statistics("diastolic") if is_pressure else None,
    )


async def summarize_period(
    session: AsyncSession, *, member_id: UUID, metrics: Iterable[HealthMetric], day_count: int, now: datetime
) -> HealthSummaryResponse:
    """Summarize `metrics` over the last `day_count` days, today included."""
    end_date = get_ist_date(now)
    start_date = end_date - timedelta(days=day_count - 1)
    summaries = []
    for metric in metrics:
        if metric is HealthMetric.STEPS:
            summary = await _summarize_steps(session, member_id=member_id, start_date=start_date, end_date=end_date)
        else:
            summary = await _summarize_readings(
                session, member_id=member_id, metric=metric, start_date=start_date, end_date=end_date
            )
        if summary is not None:
            summaries.append(summary)
    return HealthSummaryResponse(start_date=start_date, end_date=end_date, step_goal=DAILY_STEP_GOAL, metrics=summaries)
