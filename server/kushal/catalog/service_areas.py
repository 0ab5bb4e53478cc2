from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.catalog.models import ServiceArea
from kushal.catalog.schemas import CoverageResponse, ServiceAreaInput


async def get_coverage(session: AsyncSession, *, pincode: str) -> CoverageResponse:
    area = await session.get(ServiceArea, pincode)
    return CoverageResponse(pincode=pincode, is_served=area is not None, city=area.city if area else None)


async def upsert_service_areas(session: AsyncSession, *, areas: Sequence[ServiceAreaInput]) -> None:
    """Insert the non-empty `areas`, replacing any that has the same pincode."""
    statement = insert(ServiceArea)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[ServiceArea.pincode],
            set_={name: statement.excluded[name] for name in ServiceAreaInput.model_fields},
        ),
        [area.model_dump() for area in areas],
        # Otherwise each area without coordinates starts a new batch.
        execution_options={"render_nulls": True},
    )
