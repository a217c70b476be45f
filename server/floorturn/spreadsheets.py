"""Writes CSV that a spreadsheet opens with the right encoding and without running or shortening users' text."""

import csv
import re
from collections.abc import Iterable
from io import StringIO

# Matches the start of a formula, or digits that a spreadsheet would alter: it drops leading zeros, and shows 12 digits
# or more in scientific notation.
UNSAFE_TEXT_PATTERN = re.compile(r"[=+\-@\t\r]|0[0-9]+$|[0-9]{12,}$")
BYTE_ORDER_MARK = "\ufeff"


def escape_text(value: object) -> object:
    return f"'{value}" if isinstance(value, str) and UNSAFE_TEXT_PATTERN.match(value) else value


def format_csv(rows: Iterable[Iterable[object]]) -> str:
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([escape_text(value) for value in row] for row in rows)
    return BYTE_ORDER_MARK + output.getvalue()
