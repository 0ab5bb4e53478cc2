"""Readings that the sample family entered by hand. Synced readings come from the preview's health store."""

from datetime import datetime, time, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.family import SampleFamily
from kushal.core.clock import combine_ist, get_ist_date
from kushal.health.models import HealthSource
from kushal.health.schemas import HealthBatchInput, HealthSampleInput, SampleMetric
from kushal.health.units import HealthUnit
from kushal.health.uploads import store_samples

HISTORY_DAYS = 90
MORNING = time(7, 45)
EVENING = time(20, 30)


async def seed_health_samples(session: AsyncSession, *, family: SampleFamily, now: datetime) -> None:
    random = Random(1)

    def build_series(
        metric: SampleMetric, unit: HealthUnit, *, low: float, high: float, interval_days: int
    ) -> list[HealthSampleInput]:
        clock_time = EVENING if metric is SampleMetric.STEPS else MORNING
        return [
            HealthSampleInput(
                metric=metric,
                value=random.uniform(low, high),
                unit=unit,
                at=min(now, combine_ist(get_ist_date(now) - timedelta(days=age), clock_time)),
                source=HealthSource.MANUAL,
            )
            for age in range(0, HISTORY_DAYS, interval_days)
        ]

    samples_by_member = {
        family.self_member: build_series(SampleMetric.STEPS, HealthUnit.STEPS, low=3_800, high=9_600, interval_days=1),
        family.parent: [
            *build_series(SampleMetric.BP_SYS, HealthUnit.MMHG, low=124, high=142, interval_days=1),
            *build_series(SampleMetric.BP_DIA, HealthUnit.MMHG, low=78, high=88, interval_days=1),
            *build_series(SampleMetric.GLUCOSE, HealthUnit.MG_PER_DL, low=108, high=146, interval_days=3),
            *build_series(SampleMetric.WEIGHT, HealthUnit.KG, low=71.4, high=72.8, interval_days=7),
        ],
        family.child: build_series(SampleMetric.WEIGHT, HealthUnit.KG, low=24.6, high=25.2, interval_days=30),
    }
    for member, samples in samples_by_member.items():
        batch = HealthBatchInput(member_id=member.id, samples=samples)
        await store_samples(session, user_id=family.user.id, batch=batch, now=now)
