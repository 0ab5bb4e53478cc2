from enum import StrEnum
from textwrap import shorten
from typing import NamedTuple

from kushal.backoffice.imports.plan import ImportPlan
from kushal.backoffice.templating import format_label
from kushal.core.money import format_rupees

MAX_LISTED_ROWS = 100


class ChangeDescription(NamedTuple):
    row_number: int
    label: str
    is_new: bool
    details: list[str]


def _format_value(field_name: str, value: object) -> str:
    match value:
        case bool():
            return "yes" if value else "no"
        case int() if field_name.endswith("_paise"):
            return format_rupees(value)
        case StrEnum():
            return format_label(value)
        case None | []:
            return "blank"
        case list():
            return shorten("; ".join(map(str, value)), width=80, placeholder="…")
        case _:
            return str(value)


def describe_changes(plan: ImportPlan) -> list[ChangeDescription]:
    """Describe the first MAX_LISTED_ROWS changes of `plan`, with each value as it will be stored."""
    labels = {column.field_name: column.label for column in plan.importer.columns}
    descriptions = []
    for change in plan.changes[:MAX_LISTED_ROWS]:
        label = change.updated.get_label()
        stored_values = change.stored.model_dump() if change.stored else {}
        details = [
            f"{labels[name]}: {_format_value(name, value)}"
            + (f" (was {_format_value(name, stored_values[name])})" if stored_values else "")
            for name, value in change.updated.model_dump(include=set(labels)).items()
            if (value != stored_values[name] if stored_values else value not in (None, [], label))
        ]
        descriptions.append(ChangeDescription(change.row_number, label, change.stored is None, details))
    return descriptions


def format_plan(plan: ImportPlan) -> str:
    """Return the first errors of `plan`, or else its first changes, as text for a terminal."""
    error_lines = [
        f"Row {error.row_number}" + (f", {error.column} “{error.value}”" if error.column else "") + f": {error.message}"
        for error in plan.errors[:MAX_LISTED_ROWS]
    ]
    lines = error_lines or [
        f"{'Add' if change.is_new else 'Update'} {' · '.join([change.label, *change.details])}"
        for change in describe_changes(plan)
    ]
    if omitted_count := len(plan.errors or plan.changes) - len(lines):
        lines.append(f"…and {omitted_count:,} more")
    if plan.ignored_parts:
        lines.append(f"Not read: {', '.join(plan.ignored_parts)}")
    return "\n".join(lines)
