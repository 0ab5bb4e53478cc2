from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar, TypeVarTuple

from fastapi import Query
from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

RowT = TypeVar("RowT")
ColumnTs = TypeVarTuple("ColumnTs")

PAGE_SIZE = 20

PageNumberQuery = Annotated[int, Query(alias="page", ge=1, le=10_000)]


@dataclass(frozen=True)
class NumberedPage(Generic[RowT]):
    rows: Sequence[RowT]
    number: int
    has_next: bool


async def fetch_row_page(
    session: AsyncSession, statement: Select[*ColumnTs], *, page_number: int
) -> NumberedPage[Row[*ColumnTs]]:
    """Return one page of the ordered `statement`."""
    result = await session.execute(statement.offset((page_number - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1))
    rows = result.all()
    return NumberedPage(rows=rows[:PAGE_SIZE], number=page_number, has_next=len(rows) > PAGE_SIZE)


async def fetch_page(session: AsyncSession, statement: Select[RowT], *, page_number: int) -> NumberedPage[RowT]:
    """Return one page of the ordered `statement`, which selects a single entity."""
    page = await fetch_row_page(session, statement, page_number=page_number)
    return NumberedPage(rows=[row[0] for row in page.rows], number=page.number, has_next=page.has_next)
