"""Named centers for a provider search. With no geocoder, a pincode stands at its service area's coordinates."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.models import User
from kushal.catalog.models import ServiceArea
from kushal.members.models import Address
from kushal.members.schemas import LocationResponse
from kushal.providers.geometry import SearchArea
from kushal.providers.models import ProviderType
from kushal.providers.schemas import NearbyProviderResponse
from kushal.providers.search import MAX_RADIUS_KM, search_providers

MAX_CITIES = 30

HAS_COORDINATES = ServiceArea.lat.is_not(None) & ServiceArea.lng.is_not(None)

SELECT_CITIES = (
    select(ServiceArea.city, func.avg(ServiceArea.lat).label("lat"), func.avg(ServiceArea.lng).label("lng"))
    .where(HAS_COORDINATES)
    .group_by(ServiceArea.city)
    .order_by(ServiceArea.city)
)


async def _find_profile_location(session: AsyncSession, *, user_id: UUID) -> LocationResponse | None:
    area = await session.scalar(
        select(ServiceArea).join(User, User.pincode == ServiceArea.pincode).where(User.id == user_id, HAS_COORDINATES)
    )
    return None if area is None else LocationResponse.model_validate(area)


async def list_saved_locations(session: AsyncSession, *, user_id: UUID) -> list[LocationResponse]:
    """Return the saved addresses with known coordinates, and the profile's pincode unless one of them is in it."""
    lat = func.coalesce(Address.lat, ServiceArea.lat)
    lng = func.coalesce(Address.lng, ServiceArea.lng)
    rows = await session.execute(
        select(Address.label, Address.pincode, ServiceArea.city, lat.label("lat"), lng.label("lng"))
        .outerjoin(ServiceArea, ServiceArea.pincode == Address.pincode)
        .where(Address.user_id == user_id, lat.is_not(None), lng.is_not(None))
        .order_by(Address.created_at, Address.id)
    )
    locations = [LocationResponse.model_validate(row) for row in rows]
    profile_location = await _find_profile_location(session, user_id=user_id)
    if profile_location is None or any(location.pincode == profile_location.pincode for location in locations):
        return locations
    return [profile_location, *locations]


async def search_cities(session: AsyncSession, *, query: str) -> list[LocationResponse]:
    # min() makes PostgreSQL match each city once. It would apply a plain condition to each of the city's pincodes.
    matches_query = func.min(ServiceArea.city).icontains(query, autoescape=True)
    rows = await session.execute(SELECT_CITIES.having(matches_query).limit(MAX_CITIES))
    return [LocationResponse.model_validate(row) for row in rows]


async def find_nearest_chemist(session: AsyncSession, *, user_id: UUID) -> NearbyProviderResponse | None:
    location = await _find_profile_location(session, user_id=user_id)
    if location is None:
        return None
    area = SearchArea(lat=location.lat, lng=location.lng, radius_km=MAX_RADIUS_KM)
    page = await search_providers(session, area=area, provider_type=ProviderType.CHEMIST, limit=1)
    return page.items[0] if page.items else None
