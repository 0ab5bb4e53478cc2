"""The points rules, and reads of a user's own points."""

from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.models import PointsEvent, PointsReason
from kushal.community.schemas import PointsEventResponse
from kushal.core.clock import get_ist_date
from kushal.core.pagination import Page, SortKeyAdapter, paginate_by_time, split_page
from kushal.core.schemas import CalendarDate

DAILY_STEP_GOAL = 8_000

POINTS_BY_REASON = {PointsReason.DOSE_PLAN: 10, PointsReason.STEP_GOAL: 20, PointsReason.CHALLENGE: 100}

SORT_KEY_ADAPTER: SortKeyAdapter = TypeAdapter(tuple[CalendarDate, UUID])


class PointTotals(NamedTuple):
    total_points: int
    week_points: int


def get_week_start(now: datetime) -> date:
    """Return the Monday of the IST week that contains `now`."""
    today = get_ist_date(now)
    return today - timedelta(days=today.weekday())


async def sum_points(session: AsyncSession, *, user_id: UUID, now: datetime) -> PointTotals:
    points = func.sum(PointsEvent.points)
    week_points = points.filter(PointsEvent.day >= get_week_start(now))
    result = await session.execute(
        select(func.coalesce(points, 0), func.coalesce(week_points, 0)).where(PointsEvent.user_id == user_id)
    )
    return PointTotals(*result.one())


async def list_points_events(
    session: AsyncSession, *, user_id: UUID, limit: int, cursor: str | None
) -> Page[PointsEventResponse]:
    statement = select(PointsEvent).where(PointsEvent.user_id == user_id)
    result = await session.scalars(
        paginate_by_time(
            statement,
            sort_columns=(PointsEvent.day, PointsEvent.id),
            sort_key_adapter=SORT_KEY_ADAPTER,
            limit=limit,
            cursor=cursor,
        )
    )
    events, next_cursor = split_page(result.all(), limit=limit, get_sort_key=lambda event: (event.day, event.id))
    return Page(items=[PointsEventResponse.model_validate(event) for event in events], next_cursor=next_cursor)
