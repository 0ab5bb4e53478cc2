from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.pagination import Page, decode_cursor, split_page
from kushal.providers.geometry import SearchArea, build_area_condition, build_distance_km
from kushal.providers.models import Provider, ProviderType
from kushal.providers.schemas import NearbyProviderResponse

MIN_RADIUS_KM = 2
MAX_RADIUS_KM = 25
MAX_SPECIALTIES = 100

SORT_KEY_ADAPTER = TypeAdapter(tuple[float, UUID])


def _build_listing_condition(area: SearchArea, provider_type: ProviderType | None) -> ColumnElement[bool]:
    condition = Provider.is_verified & build_area_condition(area)
    return condition if provider_type is None else condition & (Provider.type == provider_type)


async def search_providers(
    session: AsyncSession,
    *,
    area: SearchArea,
    provider_type: ProviderType | None,
    limit: int,
    specialty: str = "",
    cursor: str | None = None,
) -> Page[NearbyProviderResponse]:
    """Return the verified providers inside `area`, nearest first."""
    distance_km = build_distance_km(area).label("distance_km")
    matches = select(Provider.id, distance_km).where(_build_listing_condition(area, provider_type))
    if specialty:
        matches = matches.where(func.lower(Provider.specialty) == func.lower(specialty))
    if cursor is not None:
        matches = matches.where(tuple_(distance_km, Provider.id) > decode_cursor(cursor, SORT_KEY_ADAPTER))
    nearest = matches.order_by(distance_km, Provider.id).limit(limit + 1).subquery()

    result = await session.execute(
        select(Provider.__table__, nearest.c.distance_km)
        .join(nearest, nearest.c.id == Provider.id)
        .order_by(nearest.c.distance_km, nearest.c.id)
    )
    rows, next_cursor = split_page(
        result.mappings().all(), limit=limit, get_sort_key=lambda row: (row["distance_km"], row["id"])
    )
    return Page(items=[NearbyProviderResponse(**row) for row in rows], next_cursor=next_cursor)


async def list_specialties(
    session: AsyncSession, *, area: SearchArea, provider_type: ProviderType | None
) -> Sequence[str]:
    specialties = await session.scalars(
        select(func.min(Provider.specialty))
        .where(_build_listing_condition(area, provider_type))
        .group_by(func.lower(Provider.specialty))
        .order_by(func.lower(Provider.specialty))
        .limit(MAX_SPECIALTIES)
    )
    return [specialty for specialty in specialties if specialty is not None]
