"""CSV as Excel expects it: UTF-8 with a byte order mark, and no text that it would evaluate as a formula."""

import csv
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from io import StringIO

from floorturn.reports.periods import DateRange

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

CsvRow = Sequence[object]


@dataclass(frozen=True)
class CsvFile:
    name: str
    content: bytes


def escape_formula(cell: object) -> object:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def format_csv_rows(rows: Iterable[CsvRow]) -> str:
    output = StringIO()
    csv.writer(output).writerows(map(escape_formula, row) for row in rows)
    return output.getvalue()


def build_csv_file(scope_name: str, content_name: str, dates: DateRange, text: str) -> CsvFile:
    name_parts = [*re.findall(r"[a-z0-9]+", scope_name.lower()), content_name, str(dates.start), str(dates.end)]
    return CsvFile(f"{'-'.join(name_parts)}.csv", text.encode("utf-8-sig"))
