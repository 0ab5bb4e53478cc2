"""Deletes readings, and keeps later syncs from restoring them."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.core.clock import get_ist_date
from kushal.core.errors import NotFoundError
from kushal.health.models import HealthMetric, HealthSample, HealthSampleTombstone, HealthSource
from kushal.health.readings import Reading
from kushal.health.steps import report_step_totals
from kushal.members.service import get_member


async def delete_reading(session: AsyncSession, *, user_id: UUID, sample_id: int, now: datetime) -> None:
    await lock_user(session, user_id=user_id)
    sample = await session.get(HealthSample, sample_id)
    if sample is None:
        raise NotFoundError
    member = await get_member(session, user_id=user_id, member_id=sample.member_id)

    await session.delete(sample)
    if sample.source is HealthSource.HEALTH_STORE:
        session.add(
            HealthSampleTombstone(
                member_id=member.id, metric=sample.metric, value=sample.value, diastolic=sample.diastolic, at=sample.at
            )
        )
    if sample.metric is HealthMetric.STEPS:
        await report_step_totals(session, member=member, days={get_ist_date(sample.at)}, now=now)


def _matches_tombstone(reading: Reading, tombstone: HealthSampleTombstone) -> bool:
    """Compare `reading` with a `tombstone` of the same time."""
    if reading.source is HealthSource.MANUAL or reading.metric is not tombstone.metric:
        return False
    if reading.is_daily_total:
        # A greater total still includes the wrong steps. A smaller one has been corrected in the store.
        return reading.value >= tombstone.value
    return (reading.value, reading.diastolic) == (tombstone.value, tombstone.diastolic)


async def exclude_deleted_readings(session: AsyncSession, *, member_id: UUID, readings: list[Reading]) -> list[Reading]:
    if not readings:
        return []
    times = [reading.at for reading in readings]
    tombstones = await session.scalars(
        select(HealthSampleTombstone).where(
            HealthSampleTombstone.member_id == member_id, HealthSampleTombstone.at.between(min(times), max(times))
        )
    )
    tombstones_by_time: defaultdict[datetime, list[HealthSampleTombstone]] = defaultdict(list)
    for tombstone in tombstones:
        tombstones_by_time[tombstone.at].append(tombstone)
    if not tombstones_by_time:
        return readings

    return [
        reading
        for reading in readings
        if not any(_matches_tombstone(reading, tombstone) for tombstone in tombstones_by_time[reading.at])
    ]
