from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.family import SampleFamily


async def seed_health_samples(session: AsyncSession, *, family: SampleFamily, now: datetime) -> None:
    pass
