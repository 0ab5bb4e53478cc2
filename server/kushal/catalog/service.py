from collections.abc import Sequence
from functools import lru_cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Executable, Integer, cast, exists, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.catalog import search
from kushal.catalog.models import Lab, Package, PackageCategory
from kushal.catalog.schemas import PackageInput, PackageResponse, PackageSummary
from kushal.core.database import list_row_dicts
from kushal.core.errors import NotFoundError
from kushal.core.pagination import Int32, Page, decode_cursor, split_page

MAX_DISPLAYED_DISCOUNT_PERCENT = 60

SORT_KEY_ADAPTER = TypeAdapter(tuple[Int32, Int32, UUID])

IS_LISTED = Package.is_active & Lab.is_certified & (Package.lab_id == Lab.id)

# SQLAlchemy divides as NUMERIC, which PostgreSQL rounds half up.
DISCOUNT_PERCENT = func.least(
    func.round((Package.list_price_paise - Package.offer_price_paise) / Package.list_price_paise * 100),
    MAX_DISPLAYED_DISCOUNT_PERCENT,
)

SELECT_PACKAGE_SUMMARIES = select(
    Package.id,
    Lab.name.label("lab_name"),
    Package.name,
    Package.category,
    func.cardinality(Package.tests).label("test_count"),
    Package.list_price_paise,
    Package.offer_price_paise,
    cast(DISCOUNT_PERCENT, Integer).label("discount_percent"),
    Package.fasting_hours,
    Package.turnaround_hours,
    Package.sort_order,
).where(IS_LISTED)


async def _has_literal_match(session: AsyncSession, *, words: Sequence[str]) -> bool:
    return bool(await session.scalar(select(exists().where(IS_LISTED, search.build_literal_match(words).condition))))


# Building a statement takes longer than running it, and every user pages through the same catalog.
@lru_cache(maxsize=256)
def _select_page(
    *, words: tuple[str, ...], is_fuzzy: bool, category: PackageCategory | None, limit: int, cursor: str | None
) -> Executable:
    statement = SELECT_PACKAGE_SUMMARIES
    rank: ColumnElement[int] = literal(0)
    if words:
        condition, rank = search.build_fuzzy_match(words) if is_fuzzy else search.build_literal_match(words)
        statement = statement.where(condition).order_by(rank)
    if category is not None:
        statement = statement.where(Package.category == category)
    if cursor is not None:
        last_rank, last_sort_order, last_id = decode_cursor(cursor, SORT_KEY_ADAPTER)
        follows_within_rank = tuple_(Package.sort_order, Package.id) > (last_sort_order, last_id)
        follows_by_rank = (rank > last_rank) | ((rank == last_rank) & follows_within_rank)
        statement = statement.where(follows_by_rank if words else follows_within_rank)

    return statement.add_columns(rank.label("rank")).order_by(Package.sort_order, Package.id).limit(limit + 1)


async def list_packages(
    session: AsyncSession, *, query: str, category: PackageCategory | None, limit: int, cursor: str | None
) -> Page[PackageSummary]:
    words = tuple(search.split_words(query))
    is_fuzzy = bool(words) and not await _has_literal_match(session, words=words)
    connection = await session.connection()
    result = await connection.execute(
        _select_page(words=words, is_fuzzy=is_fuzzy, category=category, limit=limit, cursor=cursor)
    )
    rows, next_cursor = split_page(
        list_row_dicts(result), limit=limit, get_sort_key=lambda row: (row["rank"], row["sort_order"], row["id"])
    )
    return Page[PackageSummary](items=rows, next_cursor=next_cursor)


async def find_listed_packages(session: AsyncSession, *, package_ids: Sequence[UUID]) -> dict[UUID, PackageResponse]:
    """Return those of `package_ids` that are active and belong to a certified lab."""
    result = await session.execute(
        SELECT_PACKAGE_SUMMARIES.add_columns(Package.lab_id, Package.tests).where(Package.id.in_(package_ids))
    )
    return {row["id"]: PackageResponse(**row) for row in result.mappings()}


async def get_package(session: AsyncSession, *, package_id: UUID) -> Package:
    """Return the package with `package_id`, whether or not it is listed."""
    package = await session.get(Package, package_id)
    if package is None:
        raise NotFoundError
    return package


async def upsert_packages(session: AsyncSession, *, packages: Sequence[PackageInput]) -> None:
    """Insert the non-empty `packages`, replacing any that has the same lab and code."""
    rows = [
        package.model_dump()
        | search.build_search_columns(name=package.name, tests=package.tests, aliases=package.aliases)
        for package in packages
    ]
    statement = insert(Package)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Package.lab_id, Package.code], set_={name: statement.excluded[name] for name in rows[0]}
        ),
        rows,
    )
