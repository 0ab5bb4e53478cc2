from sqlalchemy import select

from dev.sample_data.bookings import seed_bookings
from dev.sample_data.catalog import seed_catalog
from dev.sample_data.cities import seed_service_areas
from dev.sample_data.community import seed_community
from dev.sample_data.family import seed_family
from dev.sample_data.health import seed_health_samples
from dev.sample_data.medicines import seed_medicines
from dev.sample_data.providers import seed_appointments, seed_providers
from dev.sample_data.staff import seed_staff
from kushal.catalog.models import Lab
from kushal.core.clock import Clock
from kushal.core.runtime import Runtime
from kushal.core.settings import Settings


async def seed_if_empty(settings: Settings, clock: Clock) -> None:
    runtime = Runtime(settings, clock)
    now = clock.get_now()
    async with runtime.session_factory.begin() as session:
        if await session.scalar(select(Lab.id).limit(1)) is None:
            await seed_service_areas(session)
            await seed_catalog(session)
            family = await seed_family(session, now=now)
            await seed_providers(session)
            await seed_appointments(session, family=family, now=now)
            await seed_staff(session, now=now)
            await seed_bookings(session, settings=settings, family=family, now=now)
            await seed_community(session, family=family, now=now)
            await seed_medicines(session, family=family, now=now)
            await seed_health_samples(session, family=family, now=now)
    await runtime.engine.dispose()
