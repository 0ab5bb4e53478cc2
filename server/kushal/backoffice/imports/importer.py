"""What one kind of import declares. To add a kind, build an Importer in a new module and list it in registry.py."""

from abc import abstractmethod
from collections.abc import Awaitable, Callable, Hashable, Mapping, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict
from sqlalchemy.ext.asyncio import AsyncSession


class ImportRow(BaseModel):
    """One row of a file. Each field is validated from its cell's text, and is left unset by a blank cell."""

    model_config = ConfigDict(allow_inf_nan=False)

    @abstractmethod
    def get_key(self) -> Hashable:
        """Return the identity of the record that this row adds or updates."""

    @abstractmethod
    def get_label(self) -> str:
        """Return the record's name in a preview."""


# Covariant, so that one registry holds all importers. Each one is only ever given rows of its own row_model.
RowT = TypeVar("RowT", bound=ImportRow, covariant=True)


@dataclass(frozen=True)
class Column:
    field_name: str
    label: str
    # Other header names, the preferred first. Case, spacing and punctuation are ignored.
    aliases: Sequence[str] = ()
    # A file needs at least one of the columns that share this name.
    required_as: str | None = None
    # A key column identifies the record, so it never changes a stored one.
    is_key: bool = False
    # Staff can give one value for all rows that leave this column blank.
    accepts_default: bool = False


@dataclass(frozen=True)
class Importer(Generic[RowT]):
    # Used in the page's URL and as the argument of `kushal import`.
    name: str
    title: str
    description: str
    columns: Sequence[Column]
    row_model: type[RowT]
    # Returns the stored records by key. Build them with model_construct, because validators expect text.
    load_rows: Callable[[AsyncSession], Awaitable[Mapping[Hashable, RowT]]]
    # Inserts or replaces at least one record.
    save_rows: Callable[[AsyncSession, Sequence[RowT]], Awaitable[None]]
