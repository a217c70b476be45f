"""Reads an uploaded file into tables of text. CPU-bound: call it in a worker thread."""

import csv
import math
import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from io import BytesIO, StringIO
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


@dataclass(frozen=True)
class Table:
    """A visible sheet, or a text file split at one of DELIMITERS. `rows` is lazy and omits blank rows."""

    sheet_name: str | None
    rows: Iterator[TableRow]


def normalize_cell(text: str) -> str:
    return unicodedata.normalize("NFC", text).translate(INVISIBLE_CHARACTERS).strip()


def iterate_filled_rows(raw_rows: Iterable[Iterable[object]]) -> Iterator[TableRow]:
    for number, values in enumerate(raw_rows, start=1):
        if number > MAX_ROW_NUMBER:
            raise RosterFileError(f"This file continues past row {MAX_ROW_NUMBER:,}. Delete the unused rows.")
        cells = ["" if value is None else normalize_cell(str(value)) for value in values]
        if any(cells):
            yield TableRow(number, cells)


def read_text_tables(content: bytes) -> list[Table]:
    # Ranked by ENCODINGS: the library's own ranking takes UTF-8 with many accents for Windows-1252.
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise RosterFileError("This isn't a CSV or .xlsx file that can be read. Save it as “CSV UTF-8” or .xlsx.")
    text = str(match)
    # The csv module would read every row after an unclosed quote as part of that cell.
    if text.count('"') % 2:
        raise RosterFileError('A quotation mark (") in this file is never closed. Close or remove it.')
    readers = [
        csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True) for delimiter in DELIMITERS
    ]
    return [Table(None, iterate_filled_rows(reader)) for reader in readers]


def read_workbook_tables(content: bytes) -> list[Table]:
    # zipfile never yields more than an entry's declared size.
    if sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist()) > MAX_UNPACKED_BYTES:
        raise RosterFileError("This workbook unpacks to more than 5 MB. Copy the users into a new one, or use CSV.")
    workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    for sheet in sheets:
        # Some programs declare a wrong size, which would cut rows off.
        sheet.reset_dimensions()
    return [
        Table(sheet.title, iterate_filled_rows(sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)))
        for sheet in sheets
    ]


def read_tables(content: bytes) -> list[Table]:
    if len(content) > MAX_FILE_BYTES:
        raise RosterFileError("This file is over 2 MB. Split it into smaller files.")
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise RosterFileError("This is an old .xls file or it has a password. Save it as .xlsx without one, or as CSV.")
    return read_workbook_tables(content) if content.startswith(ZIP_SIGNATURE) else read_text_tables(content)
