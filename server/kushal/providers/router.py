from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kushal.auth.dependencies import get_identity
from kushal.core.dependencies import SessionDep
from kushal.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery, Page
from kushal.core.schemas import ItemList, Latitude, Longitude, SearchText
from kushal.providers import search, service
from kushal.providers.geometry import SearchArea
from kushal.providers.models import ProviderType
from kushal.providers.schemas import NearbyProviderResponse, ProviderResponse

router = APIRouter(tags=["providers"], dependencies=[Depends(get_identity)])

RadiusQuery = Annotated[
    float, Query(alias="radius", ge=search.MIN_RADIUS_KM, le=search.MAX_RADIUS_KM, description="In kilometers")
]
ProviderTypeQuery = Annotated[ProviderType | None, Query(alias="type")]


async def get_search_area(lat: Latitude, lng: Longitude, radius_km: RadiusQuery = 5) -> SearchArea:
    # Rounded to about a centimeter, because PostgreSQL raises an error when a squared difference underflows.
    return SearchArea(lat=round(lat, 7), lng=round(lng, 7), radius_km=radius_km)


SearchAreaDep = Annotated[SearchArea, Depends(get_search_area)]


@router.get("/providers")
async def search_providers(
    session: SessionDep,
    area: SearchAreaDep,
    provider_type: ProviderTypeQuery = None,
    specialty: SearchText = "",
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
    cursor: CursorQuery = None,
) -> Page[NearbyProviderResponse]:
    return await search.search_providers(
        session, area=area, provider_type=provider_type, specialty=specialty, limit=limit, cursor=cursor
    )


@router.get("/providers/specialties")
async def list_specialties(
    session: SessionDep, area: SearchAreaDep, provider_type: ProviderTypeQuery = None
) -> ItemList[str]:
    return ItemList(items=await search.list_specialties(session, area=area, provider_type=provider_type))


@router.get("/providers/{provider_id:uuid}")
async def get_provider(provider_id: UUID, session: SessionDep) -> ProviderResponse:
    return ProviderResponse.model_validate(await service.get_verified_provider(session, provider_id=provider_id))
