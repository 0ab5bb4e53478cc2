"""Compares a file with the stored records, without changing them."""

import asyncio
from collections.abc import Hashable, Iterator, Mapping
from dataclasses import dataclass, field
from textwrap import shorten
from typing import NamedTuple

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.backoffice.imports.headers import match_columns, validate_header
from kushal.backoffice.imports.importer import Importer, ImportRow
from kushal.backoffice.imports.tables import Table, TableRow, read_table
from kushal.backoffice.validation import describe_error
from kushal.staff.errors import StaffActionError

BLANK_MARKERS = {"", "-", "–", "—", "na", "n/a", "null"}
TOTAL_LABELS = {"total", "grand total", "subtotal"}


class RowError(NamedTuple):
    row_number: int
    message: str
    # Both are empty for an error of the whole row.
    column: str = ""
    value: str = ""


@dataclass(frozen=True)
class Change:
    row_number: int
    stored: ImportRow | None
    updated: ImportRow


@dataclass
class ImportPlan:
    importer: Importer[ImportRow]
    # Names the sheets, columns and rows that were not read.
    ignored_parts: list[str]
    changes: list[Change] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    unchanged_count: int = 0

    @property
    def added_count(self) -> int:
        return sum(change.stored is None for change in self.changes)

    @property
    def updated_count(self) -> int:
        return len(self.changes) - self.added_count

    def format_summary(self) -> str:
        return f"{self.added_count:,} added, {self.updated_count:,} updated, {self.unchanged_count:,} unchanged"


def _is_total_row(row: TableRow) -> bool:
    return next(filter(None, row.cells)).casefold().rstrip(":") in TOTAL_LABELS


def _parse_rows(plan: ImportPlan, table: Table, defaults: Mapping[str, str]) -> Iterator[tuple[int, ImportRow]]:
    """Yield each valid row with its number, and record the others in `plan`."""
    indexes = match_columns(plan.importer.columns, table.header)
    labels = {column.field_name: column.label for column in plan.importer.columns}
    labels |= {field_name: table.header[index] for field_name, index in indexes.items()}
    for row in table.rows:
        if _is_total_row(row):
            plan.ignored_parts.append(f"the total in row {row.number}")
            continue
        if any(row.cells[len(table.header) :]):
            plan.errors.append(RowError(row.number, "It has more cells than the header. Quote any value with a comma"))
            continue
        cells = {name: row.cells[index] for name, index in indexes.items() if index < len(row.cells)}
        values = {**defaults, **{name: cell for name, cell in cells.items() if cell.casefold() not in BLANK_MARKERS}}
        try:
            yield row.number, plan.importer.row_model.model_validate(values)
        except ValidationError as error:
            for details in error.errors():
                name = str(details["loc"][0]) if details["loc"] else ""
                value = shorten(values.get(name, ""), width=60, placeholder="…")
                plan.errors.append(RowError(row.number, describe_error(details), labels.get(name, ""), value))


def _compare_table(
    importer: Importer[ImportRow], table: Table, defaults: Mapping[str, str], stored_rows: Mapping[Hashable, ImportRow]
) -> ImportPlan:
    read_indexes = match_columns(importer.columns, table.header).values()
    ignored_columns = [name for index, name in enumerate(table.header) if name and index not in read_indexes]
    ignored_parts = [f"sheet “{name}”" for name in table.ignored_sheets]
    plan = ImportPlan(importer, ignored_parts + [f"column “{name}”" for name in ignored_columns])

    key_fields = {column.field_name for column in importer.columns if column.is_key}
    first_changes: dict[Hashable, Change] = {}
    for row_number, row in _parse_rows(plan, table, defaults):
        stored = stored_rows.get(row.get_key())
        updated = stored.model_copy(update=row.model_dump(exclude_unset=True, exclude=key_fields)) if stored else row
        change = Change(row_number, stored, updated)
        first_change = first_changes.setdefault(updated.get_key(), change)
        if dict(first_change.updated) != dict(updated):
            message = f"Row {first_change.row_number} gives other values for {row.get_label()}. Keep one of them"
            plan.errors.append(RowError(row_number, message))
        elif first_change is change and (stored is None or dict(updated) != dict(stored)):
            plan.changes.append(change)
        else:
            plan.unchanged_count += 1
    return plan


async def read_import_file(*, importer: Importer[ImportRow], content: bytes, defaults: Mapping[str, str]) -> Table:
    """Return the table in `content`. A fault of the whole file raises StaffActionError."""
    table = await asyncio.to_thread(read_table, content, lambda cells: len(match_columns(importer.columns, cells)))
    validate_header(importer.columns, table.header, defaulted_fields=defaults)
    if not table.rows:
        raise StaffActionError("The file has no rows under its header.")
    return table


async def build_import_plan(
    session: AsyncSession, *, importer: Importer[ImportRow], content: bytes, defaults: Mapping[str, str]
) -> ImportPlan:
    """Return what importing `content` would change. `defaults` fills blank cells, by field name.

    A blank cell without a default keeps the stored value.
    """
    table = await read_import_file(importer=importer, content=content, defaults=defaults)
    stored_rows = await importer.load_rows(session)
    return await asyncio.to_thread(_compare_table, importer, table, defaults, stored_rows)


async def apply_import_plan(session: AsyncSession, *, plan: ImportPlan) -> None:
    if plan.errors:
        raise StaffActionError("Nothing was imported. Correct the listed rows and try again.")
    if plan.changes:
        await plan.importer.save_rows(session, [change.updated for change in plan.changes])
