"""Builds a report's e-mail: plain text, HTML and the CSV attachments."""

from dataclasses import dataclass
from datetime import datetime
from email.message import EmailMessage
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from floorturn.models import ReportPeriod, ReportSection
from floorturn.reports.csv_files import CsvFile
from floorturn.reports.email_sections import build_email_sections, format_percentage, format_seconds
from floorturn.reports.periods import DateRange, format_date_range
from floorturn.reports.schemas import Report
from floorturn.reports.table_export import export_tables

# Many mail servers refuse a message over 10 MB, and base64 adds a third.
MAX_UNCOMPRESSED_ATTACHMENT_BYTES = 5_000_000

REPORT_TITLES = {
    ReportPeriod.DAY: "Daily report",
    ReportPeriod.WEEK: "Weekly report",
    ReportPeriod.MONTH: "Monthly report",
    ReportPeriod.CUSTOM: "Report",
}

templates = Environment(
    loader=PackageLoader("floorturn.reports"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class Headline:
    label: str
    value: str
    previous_value: str
    change: float | None
    change_unit: str


def build_headlines(report: Report) -> list[Headline]:
    totals, previous = report.totals, report.previous
    return [
        Headline(
            "Traffic",
            f"{totals.traffic_count:,}",
            f"{previous.totals.traffic_count:,}",
            previous.traffic_change_percentage,
            "%",
        ),
        Headline(
            "Sold", f"{totals.sold_count:,}", f"{previous.totals.sold_count:,}", previous.sold_change_percentage, "%"
        ),
        Headline(
            "Closing",
            format_percentage(totals.closing_percentage),
            format_percentage(previous.totals.closing_percentage),
            previous.closing_change_points,
            " pts",
        ),
    ]


def escape_header_text(text: str) -> str:
    """Removes line separators such as U+2028, and breaks up "=?": the email package would decode what follows it as an
    RFC 2047 encoded word, and write the line breaks in it into the message."""
    return " ".join(text.split()).replace("=?", "= ?")


def attach_csv_file(message: EmailMessage, file: CsvFile) -> None:
    if len(file.content) <= MAX_UNCOMPRESSED_ATTACHMENT_BYTES:
        message.add_attachment(file.content, "text", "csv", filename=file.name, params={"charset": "utf-8"})
        return
    archive = BytesIO()
    with ZipFile(archive, "w", ZIP_DEFLATED) as zip_file:
        zip_file.writestr(file.name, file.content)
    message.add_attachment(archive.getvalue(), "application", "zip", filename=f"{file.name}.zip")


def build_email(
    report: Report, sections: list[ReportSection], visits_file: CsvFile | None, now: datetime
) -> EmailMessage:
    values = {
        "title": REPORT_TITLES[report.period],
        "scope_name": report.scope_name,
        "dates": format_date_range(report.dates),
        "previous_dates": format_date_range(DateRange(report.previous.from_date, report.previous.to_date)),
        "totals": report.totals,
        "median_accept": None if report.median_accept_s is None else format_seconds(report.median_accept_s),
        "headlines": build_headlines(report),
        "sections": build_email_sections(report, sections) if report.totals.traffic_count else [],
        "has_too_many_visits": ReportSection.VISITS in sections and visits_file is None,
    }
    message = EmailMessage()
    message["Subject"] = escape_header_text(f"{values['title']}: {report.scope_name}, {values['dates']}")
    message["Date"] = now
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(templates.get_template("report.txt").render(values), cte="quoted-printable")
    message.add_alternative(templates.get_template("report.html").render(values), "html", cte="quoted-printable")
    attach_csv_file(message, export_tables(report, sections))
    if visits_file is not None:
        attach_csv_file(message, visits_file)
    return message
