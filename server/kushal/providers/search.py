from collections.abc import Sequence
from dataclasses import replace
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.database import list_row_dicts
from kushal.core.pagination import Page, decode_cursor, split_page
from kushal.providers.geometry import SearchArea, build_area_condition, build_distance_km
from kushal.providers.models import Provider, ProviderType
from kushal.providers.schemas import NearbyProviderResponse

MIN_RADIUS_KM = 2
MAX_RADIUS_KM = 25
FIRST_PASS_RADIUS_KM = 4
MAX_SPECIALTIES = 100

SORT_KEY_ADAPTER = TypeAdapter(tuple[Annotated[float, Field(ge=0, le=MAX_RADIUS_KM)], UUID])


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
    last_sort_key = None if cursor is None else decode_cursor(cursor, SORT_KEY_ADAPTER)
    distance_km = build_distance_km(area).label("distance_km")
    matches = select(Provider.id, distance_km).order_by(distance_km, Provider.id).limit(limit + 1)
    if specialty:
        matches = matches.where(func.lower(Provider.specialty) == func.lower(specialty))
    if last_sort_key is not None:
        matches = matches.where(tuple_(distance_km, Provider.id) > last_sort_key)

    async def fetch_nearest_rows(radius_km: float) -> list[dict[str, object]]:
        nearest = matches.where(_build_listing_condition(replace(area, radius_km=radius_km), provider_type)).subquery()
        result = await session.execute(
            select(Provider.__table__, nearest.c.distance_km)
            .join(nearest, nearest.c.id == Provider.id)
            .order_by(nearest.c.distance_km, nearest.c.id)
        )
        return list_row_dicts(result)

    # In a dense city a small circle fills the page, which saves computing thousands of distances.
    first_radius_km = min(area.radius_km, FIRST_PASS_RADIUS_KM + (last_sort_key[0] if last_sort_key else 0))
    rows = await fetch_nearest_rows(first_radius_km)
    if len(rows) <= limit and first_radius_km < area.radius_km:
        rows = await fetch_nearest_rows(area.radius_km)

    items, next_cursor = split_page(rows, limit=limit, get_sort_key=lambda row: (row["distance_km"], row["id"]))
    return Page[NearbyProviderResponse](items=items, next_cursor=next_cursor)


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
