"""The named CSV file that a download and an attachment both carry."""

import re
from dataclasses import dataclass

from floorturn.reports.periods import DateRange


@dataclass(frozen=True)
class CsvFile:
    name: str
    content: bytes


def build_csv_file(scope_name: str, content_name: str, dates: DateRange, text: str) -> CsvFile:
    name_parts = [*re.findall(r"[a-z0-9]+", scope_name.lower()), content_name, str(dates.start), str(dates.end)]
    return CsvFile(f"{'-'.join(name_parts)}.csv", text.encode())
