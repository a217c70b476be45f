"""Writes CSV that a spreadsheet opens with the right encoding and without running users' text as a formula."""

import csv
from collections.abc import Iterable
from io import StringIO

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
BYTE_ORDER_MARK = "\ufeff"


def escape_formula(value: object) -> object:
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


def format_csv(rows: Iterable[Iterable[object]]) -> str:
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([escape_formula(value) for value in row] for row in rows)
    return BYTE_ORDER_MARK + output.getvalue()
