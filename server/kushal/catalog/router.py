from uuid import UUID

from fastapi import APIRouter, Depends

from kushal.auth.dependencies import get_identity
from kushal.catalog import service, service_areas
from kushal.catalog.models import PackageCategory
from kushal.catalog.schemas import CoverageResponse, PackageResponse, PackageSummary
from kushal.core.dependencies import SessionDep
from kushal.core.errors import NotFoundError
from kushal.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery, Page
from kushal.core.schemas import Pincode, SearchText

router = APIRouter(tags=["catalog"], dependencies=[Depends(get_identity)])


@router.get("/packages")
async def list_packages(
    session: SessionDep,
    q: SearchText = "",
    category: PackageCategory | None = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
    cursor: CursorQuery = None,
) -> Page[PackageSummary]:
    return await service.list_packages(session, query=q, category=category, limit=limit, cursor=cursor)


@router.get("/packages/{package_id}")
async def get_package(package_id: UUID, session: SessionDep) -> PackageResponse:
    packages = await service.find_listed_packages(session, package_ids=[package_id])
    if package_id not in packages:
        raise NotFoundError
    return packages[package_id]


@router.get("/coverage")
async def get_coverage(pincode: Pincode, session: SessionDep) -> CoverageResponse:
    return await service_areas.get_coverage(session, pincode=pincode)
