"""Reads a CSV or XLSX file as rows of text."""

import csv
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import closing
from io import BytesIO, StringIO
from itertools import islice
from typing import NamedTuple
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile, is_zipfile

from openpyxl import load_workbook

from kushal.files.service import MAX_FILE_BYTES, MAX_FILE_MEGABYTES
from kushal.staff.errors import StaffActionError

MAX_UNCOMPRESSED_BYTES = 10 * MAX_FILE_BYTES
MAX_ROWS = 50_000
MAX_COLUMNS = 100
# Passed explicitly, because some programs write a wrong sheet size into the file.
MAX_SHEET_ROWS = 1_048_576
HEADER_SEARCH_ROWS = 30
DELIMITERS = ",;\t|"

# Returns how many cells of a row are known column names.
HeaderScorer = Callable[[Sequence[str]], int]


class TableRow(NamedTuple):
    # As a spreadsheet shows it, from 1.
    number: int
    cells: list[str]


class Table(NamedTuple):
    header: list[str]
    rows: list[TableRow]
    ignored_sheets: list[str]


def _score_table(rows: Iterable[Sequence[str]], score_header: HeaderScorer) -> int:
    return max(map(score_header, islice(rows, HEADER_SEARCH_ROWS)), default=0)


def _build_table(raw_rows: Iterable[Sequence[str]], score_header: HeaderScorer, *, ignored_sheets: list[str]) -> Table:
    numbered_rows = (TableRow(number, [cell.strip() for cell in cells]) for number, cells in enumerate(raw_rows, 1))
    rows = list(islice((row for row in numbered_rows if any(row.cells)), HEADER_SEARCH_ROWS + MAX_ROWS + 1))
    if not rows:
        raise StaffActionError("The file is empty.")
    header = max(rows[:HEADER_SEARCH_ROWS], key=lambda row: score_header(row.cells))
    data_rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    if len(rows) - rows.index(header) - 1 > MAX_ROWS:
        raise StaffActionError(f"The file has over {MAX_ROWS:,} rows. Split it and import each part.")
    return Table(header=header.cells, rows=data_rows, ignored_sheets=ignored_sheets)


def _read_csv(content: bytes, score_header: HeaderScorer) -> Table:
    lines = StringIO(content.decode("utf-8-sig"), newline="").readlines()
    delimiter = max(
        DELIMITERS, key=lambda candidate: _score_table(csv.reader(lines, delimiter=candidate), score_header)
    )
    # Without strict, an unclosed quote would merge all later rows into one cell.
    rows = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        return _build_table(rows, score_header, ignored_sheets=[])
    except csv.Error as error:
        raise StaffActionError(f"A quotation mark is misplaced at or before line {rows.line_num}.") from error


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    # Spreadsheets show 15 significant digits, which hides the binary error of a computed price.
    return f"{value:.15g}" if isinstance(value, float) else str(value)


def _read_xlsx(content: bytes, score_header: HeaderScorer) -> Table:
    if sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist()) > MAX_UNCOMPRESSED_BYTES:
        raise StaffActionError("The workbook holds too much data. Split it and import each part.")
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:

        def read_sheet(name: str) -> Iterator[list[str]]:
            for values in workbook[name].iter_rows(max_row=MAX_SHEET_ROWS, max_col=MAX_COLUMNS, values_only=True):
                yield [_format_cell(value) for value in values]

        sheet_name = max(workbook.sheetnames, key=lambda name: _score_table(read_sheet(name), score_header))
        ignored_sheets = [name for name in workbook.sheetnames if name != sheet_name]
        return _build_table(read_sheet(sheet_name), score_header, ignored_sheets=ignored_sheets)


def read_table(content: bytes, score_header: HeaderScorer) -> Table:
    """Return the non-blank rows under the header. The best score selects the header row, delimiter and sheet."""
    if len(content) > MAX_FILE_BYTES:
        raise StaffActionError(f"The file is over {MAX_FILE_MEGABYTES} MB. Split it and import each part.")
    read_content = _read_xlsx if is_zipfile(BytesIO(content)) else _read_csv
    try:
        return read_content(content, score_header)
    except (ValueError, KeyError, OSError, BadZipFile, ParseError, csv.Error) as error:
        raise StaffActionError(
            "The file isn't UTF-8 text or an .xlsx workbook. Save it as “CSV UTF-8” or “Excel Workbook”."
        ) from error
