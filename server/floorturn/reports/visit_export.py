"""The visits behind a report as a CSV file, one row for each visit that counts as traffic."""

from decimal import Decimal
from typing import Any

from sqlalchemy import Integer, Row, case, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.clock import to_local_time
from floorturn.errors import InvalidInputError
from floorturn.models import VISIT_TYPE_LABELS, QuestionSnapshot, QuestionType, ScopeType, Store, Up, UpState, User
from floorturn.outcomes.history import ANSWERS
from floorturn.reports.answers import list_question_results
from floorturn.reports.csv_files import CsvFile, build_csv_file
from floorturn.reports.labels import format_question_label
from floorturn.reports.periods import DateRange
from floorturn.reports.queries import ACCEPT_SECONDS, VISIT_SECONDS, is_up_in_report, round_seconds
from floorturn.reports.schemas import QuestionResults
from floorturn.reports.scopes import Scope
from floorturn.results import IS_ACCEPTED_VISIT, IS_TRAFFIC
from floorturn.spreadsheets import BYTE_ORDER_MARK, format_csv
from floorturn.sql.json_queries import AnySelect

MAX_VISIT_COUNT = 200_000
# Rows formatted between two awaits. Small, so that an export does not stall the event loop.
BATCH_SIZE = 200

STATE_LABELS = {
    UpState.UNASSIGNED: "Waiting",
    UpState.PENDING: "Waiting",
    UpState.ACCEPTED: "With a rep",
    UpState.FINISHED: "Outcome pending",
    UpState.OUTCOME_LOGGED: "Outcome logged",
    UpState.UNSERVED: "Left unserved",
}

# The columns after Date and Time.
VISIT_COLUMNS = {
    "Store": Store.name,
    "Visit type": case(VISIT_TYPE_LABELS, value=Up.visit_type),
    "Customer": Up.customer_label,
    "Rep": User.display_name,
    "Status": case(STATE_LABELS, value=Up.state),
    "Sold": cast(Up.is_sold, Integer),
    "Seconds to accept": round_seconds(ACCEPT_SECONDS),
    "Visit seconds": round_seconds(VISIT_SECONDS),
}


def select_visits(scope: Scope, dates: DateRange) -> AnySelect:
    return (
        select(Up.business_date, Up.arrival_hour, Up.created_at, Store.timezone, *VISIT_COLUMNS.values())
        .join_from(Up, Store, Store.id == Up.store_id)
        .outerjoin(User, (User.id == Up.assigned_rep_id) & IS_ACCEPTED_VISIT)
        .where(is_up_in_report(scope.stores, dates), IS_TRAFFIC)
        .order_by(Up.business_date, Up.store_id, Up.created_at)
    )


def get_answer_cells(
    questions: list[QuestionResults], snapshot: list[QuestionSnapshot], answers: list[dict[str, str]]
) -> list[object]:
    """An answer goes in the column of the wording that the visit's form had."""
    values = {answer["question_id"]: answer["value"] for answer in answers}
    cells = {
        (item["id"], item["label"], item["type"]): Decimal(value) if item["type"] == QuestionType.NUMBER else value
        for item in snapshot
        if (value := values.get(item["id"]))
    }
    return [cells.get((str(question.question_id), question.label, question.type)) for question in questions]


def build_visit_row(row: Row[*tuple[Any, ...]], questions: list[QuestionResults]) -> list[object]:
    business_date, arrival_hour, created_at, timezone, *cells = row
    if questions:
        *cells, snapshot, answers = cells
        cells += get_answer_cells(questions, snapshot, answers)
    # The stored hour, as in the charts: a time zone edit moves no visit to another hour.
    return [business_date, f"{arrival_hour:02}:{to_local_time(created_at, timezone).minute:02}", *cells]


async def require_exportable_visit_count(session: AsyncSession, scope: Scope, dates: DateRange) -> None:
    visits = select(Up.store_id).where(is_up_in_report(scope.stores, dates), IS_TRAFFIC)
    if await session.scalar(visits.offset(MAX_VISIT_COUNT).limit(1)):
        message = f"An export holds up to {MAX_VISIT_COUNT:,} visits. Choose a shorter period or fewer stores."
        raise InvalidInputError({"to": message})


async def export_visits(session: AsyncSession, scope: Scope, dates: DateRange) -> CsvFile:
    """The file of one store has a column for each outcome question."""
    query = select_visits(scope, dates)
    questions = await list_question_results(session, scope.stores[0], dates) if scope.type == ScopeType.STORE else []
    if questions:
        query = query.add_columns(Up.question_snapshot, ANSWERS)

    chunks = [format_csv([["Date", "Time", *VISIT_COLUMNS, *map(format_question_label, questions)]])]
    result = await session.stream(query.execution_options(yield_per=BATCH_SIZE))
    async for rows in result.partitions():
        chunks.append(format_csv(build_visit_row(row, questions) for row in rows).removeprefix(BYTE_ORDER_MARK))
    return build_csv_file(scope.name, "visits", dates, "".join(chunks))
