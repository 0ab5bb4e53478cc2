from datetime import datetime, timedelta

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.models import User
from kushal.community.models import PointsEvent, PointsReason
from kushal.community.points import POINTS_BY_REASON
from kushal.core.clock import get_ist_date


async def insert_points(
    session: AsyncSession, *, user: User, ages_by_reason: dict[PointsReason, list[int]], now: datetime
) -> None:
    """Insert one award of each reason for each of its ages, in days before `now`."""
    events = [
        {"user_id": user.id, "reason": reason, "points": POINTS_BY_REASON[reason], "day": get_ist_date(at), "at": at}
        for reason, ages in ages_by_reason.items()
        for at in (now - timedelta(days=age) for age in ages)
    ]
    await session.execute(insert(PointsEvent), events)
