"""Finds the header among a file's tables, and reads the rows under it by column."""

import re
from dataclasses import dataclass
from enum import StrEnum
from itertools import islice

from floorturn.users.roster.tables import RosterFileError, Table, TableRow, read_tables

MAX_USER_COUNT = 1000
MAX_TITLE_ROW_COUNT = 50


class Column(StrEnum):
    NAME = "Name"
    FIRST_NAME = "First name"
    LAST_NAME = "Last name"
    LOGIN = "Login"
    EMAIL = "E-mail"
    ROLE = "Role"
    STORES = "Stores"
    REGION = "Region"


# Lowercase letters and digits only, as `normalize_keyword` returns them.
COLUMN_KEYWORDS = {
    Column.NAME: "name fullname displayname employee employeename",
    Column.FIRST_NAME: "firstname givenname",
    Column.LAST_NAME: "lastname surname familyname",
    Column.LOGIN: "login username loginoremail loginemail usernameoremail emailorlogin authsubject",
    Column.EMAIL: "email emailaddress workemail",
    Column.ROLE: "role",
    Column.STORES: "store stores storename location locations",
    Column.REGION: "region regions regionname",
}
COLUMNS_BY_KEYWORD = {keyword: column for column, keywords in COLUMN_KEYWORDS.items() for keyword in keywords.split()}


@dataclass(frozen=True)
class RosterRow:
    number: int
    name: str
    login: str
    email: str
    role: str
    stores: str
    region: str
    # True if the row is wider than the header, so that its values may be under the wrong columns.
    has_extra_cells: bool


def normalize_keyword(text: str) -> str:
    return re.sub(r"[\W_]+", "", text.casefold())


def collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def list_columns(row: TableRow) -> list[Column | None]:
    return [COLUMNS_BY_KEYWORD.get(normalize_keyword(cell)) for cell in row.cells]


def list_missing_columns(row: TableRow) -> list[str]:
    columns = set(list_columns(row))
    is_present = {
        "Name": Column.NAME in columns or {Column.FIRST_NAME, Column.LAST_NAME} <= columns,
        "Login or e-mail": Column.LOGIN in columns or Column.EMAIL in columns,
        "Role": Column.ROLE in columns,
    }
    return [label for label in is_present if not is_present[label]]


def find_header(tables: list[Table]) -> tuple[Table, TableRow]:
    """Returns the one table that has a header. Its iterator is left at the row after the header."""
    matches = []
    fewest_missing_columns = list_missing_columns(TableRow(0, []))
    for table in tables:
        for row in islice(table.rows, MAX_TITLE_ROW_COUNT + 1):
            missing_columns = list_missing_columns(row)
            if not missing_columns:
                matches.append((table, row))
                break
            fewest_missing_columns = min(fewest_missing_columns, missing_columns, key=len)
    if not matches:
        labels = ", ".join(f"“{label}”" for label in fewest_missing_columns)
        raise RosterFileError(f"No header row names all the columns. Missing: {labels}. The template has them.")
    sheet_names = [f"“{table.sheet_name}”" for table, _ in matches if table.sheet_name]
    if len(sheet_names) > 1:
        raise RosterFileError(f"Several sheets list users: {', '.join(sheet_names)}. Put them all on one sheet.")
    return matches[0]


def map_column_indexes(header: TableRow) -> dict[Column, int]:
    indexes: dict[Column, int] = {}
    for index, column in enumerate(list_columns(header)):
        if column in indexes:
            labels = f"“{header.cells[indexes[column]]}” and “{header.cells[index]}”"
            raise RosterFileError(f"Row {header.number} has two columns for {column}: {labels}. Remove one.")
        if column is not None:
            indexes[column] = index
    return indexes


def build_roster_row(row: TableRow, indexes: dict[Column, int], header_width: int) -> RosterRow:
    values = dict.fromkeys(Column, "") | {
        column: row.cells[index] for column, index in indexes.items() if index < len(row.cells)
    }
    return RosterRow(
        number=row.number,
        name=collapse_spaces(values[Column.NAME] or f"{values[Column.FIRST_NAME]} {values[Column.LAST_NAME]}"),
        login=values[Column.LOGIN] or values[Column.EMAIL],
        email=values[Column.EMAIL],
        role=values[Column.ROLE],
        stores=values[Column.STORES],
        region=values[Column.REGION],
        has_extra_cells=any(row.cells[header_width:]),
    )


def read_roster_rows(content: bytes) -> list[RosterRow]:
    table, header = find_header(read_tables(content))
    indexes = map_column_indexes(header)
    rows = list(islice((row for row in table.rows if row.cells != header.cells), MAX_USER_COUNT + 1))
    if number := next((row.number for row in [header, *rows] if row.has_unclosed_quote), None):
        raise RosterFileError(f'A quotation mark (") in row {number} is never closed. Close or remove it.')
    if len(rows) > MAX_USER_COUNT:
        raise RosterFileError(f"This file has more than {MAX_USER_COUNT:,} rows. Split it into smaller files.")
    if not rows:
        raise RosterFileError("This file has no users under its header row.")
    return [build_roster_row(row, indexes, len(header.cells)) for row in rows]


def parse_roster(content: bytes) -> list[RosterRow]:
    try:
        return read_roster_rows(content)
    except RosterFileError:
        raise
    # openpyxl has no error class of its own: a damaged file raises whatever its zip, XML or number parser raises.
    except Exception as error:
        message = "This file is damaged, or it isn't a CSV or .xlsx file. Save it again as one of those."
        raise RosterFileError(message) from error
