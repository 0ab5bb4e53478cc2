"""Matches a file's header names to an importer's columns."""

import re
from collections.abc import Collection, Sequence

from kushal.backoffice.imports.importer import Column
from kushal.staff.errors import StaffActionError

UNIT_WORDS = {"in", "rs", "inr", "rupees", "h", "hrs", "hours"}


def normalize_header(header: str) -> str:
    """Return one form for "List Price (Rs.)", "list_price" and "listPrice"."""
    words = re.findall(r"[^\W_]+", re.sub(r"(?<=[a-z])(?=[A-Z])", " ", header).casefold())
    return "".join(word for word in words if word not in UNIT_WORDS)


def match_columns(columns: Sequence[Column], header: Sequence[str]) -> dict[str, int]:
    """Return the index in `header` of each column that it names, by field name."""
    header_names = [normalize_header(cell) for cell in header]
    indexes = {}
    for column in columns:
        for name in map(normalize_header, (column.label, *column.aliases)):
            if name in header_names:
                indexes[column.field_name] = header_names.index(name)
                break
    return indexes


def validate_header(columns: Sequence[Column], header: Sequence[str], *, defaulted_fields: Collection[str]) -> None:
    indexes = match_columns(columns, header)
    header_names = [normalize_header(cell) for cell in header]
    for index in indexes.values():
        if header_names.count(header_names[index]) > 1:
            raise StaffActionError(f"The file has two “{header[index]}” columns. Rename or remove one.")

    satisfied = {column.required_as for column in columns if column.field_name in {*indexes, *defaulted_fields}}
    messages = {
        column.required_as: f"The file has no “{column.required_as}” column."
        + (" Add one, or give a default value for it." if column.accepts_default else "")
        for column in columns
        if column.required_as is not None and column.required_as not in satisfied
    }
    if messages:
        raise StaffActionError(" ".join(messages.values()))
