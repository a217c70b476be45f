"""Reads an uploaded file into tables of text. CPU-bound: call it in a worker thread."""

import csv
import math
import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import starmap
from zipfile import ZipFile

import charset_normalizer
import openpyxl

from floorturn.errors import InvalidInputError

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_UNPACKED_BYTES = 5 * 1024 * 1024
MAX_ROW_NUMBER = 20_000  # Counts blank rows too.
MAX_COLUMN_COUNT = 100

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_16", "utf_8", "cp1252"]  # utf_16 matches only with a byte order mark.
ZIP_SIGNATURE = b"PK\x03\x04"
# Of .xls files and of password-protected .xlsx files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
INVISIBLE_CHARACTERS = dict.fromkeys(map(ord, "\u200b\u200e\u200f\u2060\ufeff"))


class RosterFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


@dataclass(frozen=True)
class TableRow:
    number: int  # As a spreadsheet shows it.
    cells: list[str]
    # True if a quotation mark that is never closed made the following lines part of this row.
    has_unclosed_quote: bool = False


@dataclass(frozen=True)
class Table:
    """A visible sheet, or a text file split at one of DELIMITERS. `rows` is lazy and omits blank rows."""

    sheet_name: str | None
    rows: Iterator[TableRow]


def normalize_cell(text: str) -> str:
    return unicodedata.normalize("NFC", text).translate(INVISIBLE_CHARACTERS).strip()


def build_table_row(number: int, values: Iterable[object], *, has_unclosed_quote: bool = False) -> TableRow:
    if number > MAX_ROW_NUMBER:
        raise RosterFileError(f"This file continues past row {MAX_ROW_NUMBER:,}. Delete the unused rows.")
    cells = ["" if value is None else normalize_cell(str(value)) for value in values]
    return TableRow(number, cells, has_unclosed_quote)


def build_table(sheet_name: str | None, rows: Iterable[TableRow]) -> Table:
    return Table(sheet_name, (row for row in rows if any(row.cells)))


def is_strict_csv(lines: list[str], delimiter: str) -> bool:
    try:
        list(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True))
    except csv.Error:
        return False
    return True


def parse_text_rows(lines: list[str], delimiter: str) -> Iterator[TableRow]:
    """Only a row of several lines is checked strictly, because strict parsing refuses a space after a quoted cell."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    first_line_index = 0
    for number, values in enumerate(reader, start=1):
        row_lines = lines[first_line_index : reader.line_num]
        first_line_index = reader.line_num
        has_unclosed_quote = len(row_lines) > 1 and not is_strict_csv(row_lines, delimiter)
        yield build_table_row(number, values, has_unclosed_quote=has_unclosed_quote)


def read_text_tables(content: bytes) -> list[Table]:
    # Ranked by ENCODINGS: the library's own ranking takes UTF-8 with many accents for Windows-1252.
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise RosterFileError("This isn't a CSV or .xlsx file that can be read. Save it as “CSV UTF-8” or .xlsx.")
    lines = StringIO(str(match), newline="").readlines()
    return [build_table(None, parse_text_rows(lines, delimiter)) for delimiter in DELIMITERS]


def read_workbook_tables(content: bytes) -> list[Table]:
    # zipfile never yields more than an entry's declared size.
    if sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist()) > MAX_UNPACKED_BYTES:
        raise RosterFileError("This workbook unpacks to more than 5 MB. Copy the users into a new one, or use CSV.")
    workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    tables = []
    for sheet in sheets:
        # Some programs declare a wrong size, which would cut rows off.
        sheet.reset_dimensions()
        numbered_values = enumerate(sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True), start=1)
        tables.append(build_table(sheet.title, starmap(build_table_row, numbered_values)))
    return tables


def read_tables(content: bytes) -> list[Table]:
    if len(content) > MAX_FILE_BYTES:
        raise RosterFileError("This file is over 2 MB. Split it into smaller files.")
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise RosterFileError("This is an old .xls file or it has a password. Save it as .xlsx without one, or as CSV.")
    return read_workbook_tables(content) if content.startswith(ZIP_SIGNATURE) else read_text_tables(content)
