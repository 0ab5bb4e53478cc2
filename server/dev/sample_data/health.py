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
        metric: SampleMetric, unit: HealthUnit, *, value_range: tuple[float, float], interval_days: int
    ) -> list[HealthSampleInput]:
        clock_time = EVENING if metric is SampleMetric.STEPS else MORNING
        return [
            HealthSampleInput(
                metric=metric,
                value=random.uniform(*value_range),
                unit=unit,
                at=min(now, combine_ist(get_ist_date(now) - timedelta(days=age), clock_time)),
                source=HealthSource.MANUAL,
            )
            for age in range(0, HISTORY_DAYS, interval_days)
        ]

    samples_by_member = {
        family.self_member: build_series(
            SampleMetric.STEPS, HealthUnit.STEPS, value_range=(3_800, 9_600), interval_days=1
        ),
        family.parent: [
            *build_series(SampleMetric.BP_SYS, HealthUnit.MMHG, value_range=(124, 142), interval_days=1),
            *build_series(SampleMetric.BP_DIA, HealthUnit.MMHG, value_range=(78, 88), interval_days=1),
            *build_series(SampleMetric.GLUCOSE, HealthUnit.MG_PER_DL, value_range=(108, 146), interval_days=3),
            *build_series(SampleMetric.WEIGHT, HealthUnit.KG, value_range=(71.4, 72.8), interval_days=7),
        ],
        family.child: build_series(SampleMetric.WEIGHT, HealthUnit.KG, value_range=(24.6, 25.2), interval_days=30),
    }
    for member, samples in samples_by_member.items():
        batch = HealthBatchInput(member_id=member.id, samples=samples)
        await store_samples(session, user_id=family.user.id, batch=batch, now=now)
