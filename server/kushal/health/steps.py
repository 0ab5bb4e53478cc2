from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.steps import record_step_totals
from kushal.core.clock import IST, combine_ist
from kushal.health.models import HealthMetric, HealthSample
from kushal.members.models import Member


async def get_steps_by_day(
    session: AsyncSession, *, member_id: UUID, start_date: date, end_date: date
) -> dict[date, int]:
    """Return each day's steps, oldest first: the greater of the health store's total and the sum of manual entries."""
    day = cast(func.timezone(IST.utcoffset(None), HealthSample.at), Date).label("day")
    steps = func.sum(HealthSample.value)
    rows = await session.execute(
        select(
            day, func.greatest(steps.filter(HealthSample.is_daily_total), steps.filter(~HealthSample.is_daily_total))
        )
        .where(
            HealthSample.member_id == member_id,
            HealthSample.metric == HealthMetric.STEPS,
            HealthSample.at >= combine_ist(start_date),
            HealthSample.at < combine_ist(end_date + timedelta(days=1)),
        )
        .group_by("day")
        .order_by("day")
    )
    return {row_day: int(row_steps) for row_day, row_steps in rows}


async def report_step_totals(session: AsyncSession, *, member: Member, days: set[date], now: datetime) -> None:
    """Pass the current steps of `days` to the community package, if `member` is Self."""
    if not member.is_self or not days:
        return
    stored_steps = await get_steps_by_day(session, member_id=member.id, start_date=min(days), end_date=max(days))
    steps_by_day = {day: stored_steps.get(day, 0) for day in days}
    await record_step_totals(session, user_id=member.user_id, steps_by_day=steps_by_day, now=now)
