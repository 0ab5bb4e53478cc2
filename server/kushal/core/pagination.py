"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import date
from typing import Annotated, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Query
from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from kushal.core.errors import InvalidInputError
from kushal.core.schemas import Instant, ItemList, ItemT

ColumnTs = TypeVarTuple("ColumnTs")
RowT = TypeVar("RowT")
SortKeyT = TypeVar("SortKeyT")
SortKeyAdapter = TypeAdapter[tuple[date, UUID | int]]

DEFAULT_PAGE_SIZE = 20
TIME_SORT_KEY_ADAPTER: SortKeyAdapter = TypeAdapter(tuple[Instant, UUID])

LimitQuery = Annotated[int, Query(ge=1, le=100)]
CursorQuery = Annotated[str | None, Query(max_length=400)]
Int32 = Annotated[int, Field(ge=-(2**31), lt=2**31)]


class Page(ItemList[ItemT], Generic[ItemT]):
    next_cursor: str | None


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(field="cursor", reason="Reload the list") from error


def paginate_by_time(
    statement: Select[*ColumnTs],
    *,
    sort_columns: tuple[InstrumentedAttribute[date], InstrumentedAttribute[UUID | int]],
    sort_key_adapter: SortKeyAdapter = TIME_SORT_KEY_ADAPTER,
    is_ascending: bool = False,
    limit: int,
    cursor: str | None,
) -> Select[*ColumnTs]:
    """Order `statement` by a time and an id, and restrict it to the `limit + 1` rows after `cursor`."""
    if cursor is not None:
        sort_key = tuple_(*sort_columns)
        last_sort_key = decode_cursor(cursor, sort_key_adapter)
        statement = statement.where(sort_key > last_sort_key if is_ascending else sort_key < last_sort_key)
    ordering = [column.asc() if is_ascending else column.desc() for column in sort_columns]
    return statement.order_by(*ordering).limit(limit + 1)


def split_page(
    rows: Sequence[RowT], *, limit: int, get_sort_key: Callable[[RowT], tuple[object, ...]]
) -> tuple[Sequence[RowT], str | None]:
    """Return the first `limit` of `rows`, which were selected with `limit + 1`, and the next page's cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
