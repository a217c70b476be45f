"""Reads past visits and a rep's results."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import can_access_store, get_accessible_store
from floorturn.board.snapshot import UP_COLUMNS
from floorturn.clock import to_local_date
from floorturn.context import UnitOfWork
from floorturn.errors import NotFoundError
from floorturn.models import OutcomeAnswer, Role, Store, Up, User, has_up_state
from floorturn.outcomes.schemas import RepResultsRead, UpDetailRead, UpFilter, UpPage
from floorturn.results import IS_ACCEPTED_VISIT, RESULT_COUNT_COLUMNS, ResultCounts
from floorturn.sql.json_queries import select_json_rows
from floorturn.sql.lists import contains_all_words, select_page

ANSWERS = select_json_rows(
    select(OutcomeAnswer.question_id, OutcomeAnswer.value).where(OutcomeAnswer.up_id == Up.id), Up
)
REP_NAME = select(User.display_name).where(User.id == Up.assigned_rep_id).scalar_subquery()
UP_DETAILS_QUERY = select(*UP_COLUMNS, REP_NAME.label("assigned_rep_name"), ANSWERS.label("answers"))


async def get_up_details(session: AsyncSession, viewer: User, up_id: UUID) -> UpDetailRead:
    query = UP_DETAILS_QUERY.add_columns(Store).join(Store, Store.id == Up.store_id).where(Up.id == up_id)
    row = (await session.execute(query)).one_or_none()
    if row is None:
        raise NotFoundError("visit")
    is_own_up = viewer.id in (row.assigned_rep_id, row.reserved_rep_id)
    if not (is_own_up if viewer.role == Role.REP else can_access_store(viewer, row.Store)):
        raise NotFoundError("visit")
    return UpDetailRead.model_validate(row)


async def list_ups(session: AsyncSession, viewer: User, filters: UpFilter) -> UpPage:
    store = await get_accessible_store(session, viewer, filters.store)
    query = UP_DETAILS_QUERY.where(Up.store_id == store.id)
    if viewer.role == Role.REP:
        query = query.where(Up.assigned_rep_id == viewer.id)
    if filters.rep_id is not None:
        query = query.where(Up.assigned_rep_id == filters.rep_id)
    if filters.date is not None:
        query = query.where(Up.business_date == filters.date)
    if filters.state is not None:
        query = query.where(has_up_state(filters.state))
    if filters.accepted_only:
        query = query.where(IS_ACCEPTED_VISIT)
    query = query.where(contains_all_words(filters.search, Up.customer_label, Up.note, Up.rep_note))
    is_cursor_row = Up.id == filters.cursor if filters.cursor else None
    query = select_page(query, (Up.business_date, Up.created_at, Up.id), is_cursor_row, descending=True)
    return UpPage.from_overfetch([UpDetailRead.model_validate(row) for row in await session.execute(query)])


def sum_results_since(daily_rows: list[Row[*tuple[Any, ...]]], start_date: date) -> ResultCounts:
    return ResultCounts.from_sum([row._asdict() for row in daily_rows if row.business_date >= start_date])


async def get_rep_results(unit: UnitOfWork, viewer: User, store_id: UUID, rep_id: UUID) -> RepResultsRead:
    store = await get_accessible_store(unit.session, viewer, store_id)
    rep = await unit.session.get(User, rep_id)
    if rep is None or store.id not in rep.store_ids or (viewer.role == Role.REP and viewer.id != rep_id):
        raise NotFoundError("rep")
    today = to_local_date(unit.context.clock(), store.timezone)
    week_start = today - timedelta(days=today.weekday())
    month_start = today.replace(day=1)
    query = (
        select(Up.business_date, *RESULT_COUNT_COLUMNS)
        .where(Up.store_id == store.id, Up.assigned_rep_id == rep_id, IS_ACCEPTED_VISIT)
        .where(Up.business_date.between(min(week_start, month_start), today))
        .group_by(Up.business_date)
    )
    daily_rows = list(await unit.session.execute(query))
    return RepResultsRead(
        rep_id=rep.id,
        display_name=rep.display_name,
        day=sum_results_since(daily_rows, today),
        week=sum_results_since(daily_rows, week_start),
        month=sum_results_since(daily_rows, month_start),
    )
