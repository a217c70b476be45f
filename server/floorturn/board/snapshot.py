"""Reads a board for one viewer."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from floorturn.auth.access import MANAGER_ROLES, UserScope
from floorturn.board.schemas import BoardRead, BoardRepRead, UpRead
from floorturn.board.state import is_rep_blocked, is_rep_eligible
from floorturn.models import (
    OPEN_UP_STATES,
    BoardRules,
    RepState,
    RepStatus,
    Role,
    Store,
    Up,
    UpState,
    User,
    VisitType,
    has_up_state,
)
from floorturn.results import IS_ACCEPTED_VISIT, IS_TRAFFIC, RESULT_COUNT_COLUMNS
from floorturn.sql.json_queries import select_json_row, select_json_rows

PENDING_OUTCOME_LIMIT = 20

VIEWER_ID = bindparam("viewer_id", type_=User.id.type)
IS_MANAGER = bindparam("is_manager", type_=User.disabled.type)


UP_COLUMNS = [Up.__table__.c[name] for name in UpRead.model_fields]
IS_IN_STORE = Up.store_id == Store.id
IS_TODAY = Up.business_date == Store.business_date
IS_VIEWERS_UP = Up.assigned_rep_id == VIEWER_ID

# Subqueries are always primary key lookups. For a join the planner can choose to scan all users or all ups.
DISPLAY_NAME = select(User.display_name).where(User.id == RepStatus.user_id).scalar_subquery().label("display_name")
ACCEPT_DEADLINE = select(Up.accept_deadline_at).where(Up.id == RepStatus.current_up_id).scalar_subquery()
REPS = (
    select(
        RepStatus.user_id,
        DISPLAY_NAME,
        RepStatus.state,
        RepStatus.state_changed_at,
        RepStatus.queue_position,
        RepStatus.checked_in_at,
        RepStatus.last_up_at,
        RepStatus.current_up_id,
        RepStatus.pending_outcome_count,
        ACCEPT_DEADLINE.label("accept_deadline_at"),
    )
    .where(RepStatus.store_id == Store.id)
    .order_by(RepStatus.queue_position, DISPLAY_NAME)
)
OPEN_UPS = (
    select(*UP_COLUMNS)
    .where(IS_IN_STORE, has_up_state(*OPEN_UP_STATES), IS_MANAGER | IS_VIEWERS_UP | (Up.reserved_rep_id == VIEWER_ID))
    .order_by(Up.created_at)
)
PENDING_OUTCOMES = (
    select(*UP_COLUMNS)
    .where(IS_IN_STORE, has_up_state(UpState.FINISHED), IS_VIEWERS_UP)
    .order_by(Up.finished_at.desc())
    .limit(PENDING_OUTCOME_LIMIT)
)
VISIT_TYPE_COUNTS = select(
    *(func.count().filter(Up.visit_type == visit_type).label(visit_type.value) for visit_type in VisitType)
).where(IS_IN_STORE, IS_TODAY, IS_TRAFFIC)
RESULTS = select(*RESULT_COUNT_COLUMNS).where(IS_IN_STORE, IS_TODAY, IS_MANAGER | (IS_VIEWERS_UP & IS_ACCEPTED_VISIT))
WAITING_COUNT = select(func.count()).where(IS_IN_STORE, has_up_state(UpState.UNASSIGNED))
NOTICE_EVENT_ID = select(RepStatus.notice_event_id).where(
    RepStatus.store_id == Store.id, RepStatus.user_id == VIEWER_ID
)

# One statement, so that every part comes from the same database snapshot as `version`.
BOARD_QUERY = (
    select(
        Store.id.label("store_id"),
        Store.board_version.label("version"),
        Store.business_date,
        Store.timezone,
        BoardRules.accept_timeout_s,
        BoardRules.block_on_pending_outcome,
        BoardRules.idle_alert_min,
        select_json_rows(REPS, Store).label("reps"),
        select_json_rows(OPEN_UPS, Store).label("ups"),
        select_json_rows(PENDING_OUTCOMES, Store).label("pending_outcomes"),
        select_json_row(VISIT_TYPE_COUNTS, Store).label("visit_type_counts"),
        select_json_row(RESULTS, Store).label("results"),
        WAITING_COUNT.scalar_subquery().label("waiting_count"),
        NOTICE_EVENT_ID.scalar_subquery().label("notice_event_id"),
    )
    .join(BoardRules, BoardRules.store_id == Store.id)
    .where(Store.id == bindparam("store_id"))
)


def set_derived_rep_fields(reps: list[BoardRepRead], block_on_pending_outcome: bool, idle_alert_min: int) -> None:
    eligible_count = 0
    for rep in reps:
        if rep.queue_position is None:
            continue
        rep.is_eligible = is_rep_eligible(rep.state, rep.pending_outcome_count, block_on_pending_outcome)
        rep.is_blocked = is_rep_blocked(rep.state, rep.pending_outcome_count, block_on_pending_outcome)
        rep.is_turn_held = rep.state in (RepState.WITH_CUSTOMER, RepState.AWAITING_OUTCOME)
        rep.customers_ahead_count = eligible_count
        eligible_count += rep.is_eligible
        if rep.state == RepState.AVAILABLE:
            idle_since = max(instant for instant in (rep.checked_in_at, rep.last_up_at) if instant is not None)
            rep.idle_threshold_at = idle_since + timedelta(minutes=idle_alert_min)


async def read_board(connection: AsyncConnection, viewer: UserScope, store_id: UUID) -> BoardRead:
    parameters = {"store_id": store_id, "viewer_id": viewer.id, "is_manager": viewer.role in MANAGER_ROLES}
    row = (await connection.execute(BOARD_QUERY, parameters)).mappings().one()
    board = BoardRead.model_validate({**row, "next_rep_id": None})
    set_derived_rep_fields(board.reps, board.block_on_pending_outcome, row["idle_alert_min"])
    board.next_rep_id = next((rep.user_id for rep in board.reps if rep.is_eligible), None)
    if viewer.role == Role.DISPLAY:
        board.results = None
    return board
