"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from kushal.core.errors import InvalidInputError
from kushal.core.schemas import ItemList, ItemT

RowT = TypeVar("RowT")
SortKeyT = TypeVar("SortKeyT")

DEFAULT_PAGE_SIZE = 20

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


def split_page(
    rows: Sequence[RowT], *, limit: int, get_sort_key: Callable[[RowT], tuple[object, ...]]
) -> tuple[Sequence[RowT], str | None]:
    """Return the first `limit` of `rows`, which were selected with `limit + 1`, and the next page's cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
