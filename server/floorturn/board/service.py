"""Board changes that need more than a lock and one rotation function."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from floorturn.board.lock import lock_board, lock_up
from floorturn.board.rotation.arrivals import add_up
from floorturn.board.rotation.visits import require_assigned_rep
from floorturn.board.schemas import QueueRequest, UpCreate, UpStepRequest, UpUpdate
from floorturn.board.state import BoardState
from floorturn.context import UnitOfWork
from floorturn.database import is_unique_violation
from floorturn.errors import ConflictError, ForbiddenError, NotFoundError
from floorturn.models import EventKind, RepStatus, Role, Up, User
from floorturn.models.rep_statuses import ONE_STORE_PER_REP_INDEX


def resolve_rep_id(actor: User, rep_id: UUID | None) -> UUID | None:
    """A rep acts only for themselves. A manager acts for `rep_id`."""
    if actor.role != Role.REP:
        return rep_id
    if rep_id not in (None, actor.id):
        raise ForbiddenError
    return actor.id


async def change_rep_status(
    unit: UnitOfWork, actor: User, request: QueueRequest, change: Callable[[BoardState, RepStatus], None]
) -> RepStatus:
    rep_id = resolve_rep_id(actor, request.rep_id)
    if rep_id is None:
        raise ForbiddenError(message="Only reps join the queue.")
    try:
        async with lock_board(unit, request.store_id, actor) as board:
            rep = board.get_rep(rep_id)
            change(board, rep)
    except IntegrityError as error:
        # Another store's lock does not cover this board, so the database enforces the rule.
        if is_unique_violation(error, ONE_STORE_PER_REP_INDEX):
            message = "Already checked in at another store. Check out there first."
            raise ConflictError("checked_in_elsewhere", message) from error
        raise
    return rep


async def advance_visit(
    unit: UnitOfWork,
    actor: User,
    up_id: UUID,
    request: UpStepRequest | None,
    step: Callable[[BoardState, Up, UUID | None], None],
) -> Up:
    async with lock_up(unit, up_id, actor) as (board, up):
        step(board, up, resolve_rep_id(actor, request.rep_id if request else None))
    return up


async def create_up(unit: UnitOfWork, actor: User, request: UpCreate) -> Up:
    try:
        async with lock_board(unit, request.store_id, actor, up_id=request.id) as board:
            if request.id in board.ups:
                return board.ups[request.id]
            original_up = await unit.session.get(Up, request.original_up_id) if request.original_up_id else None
            if request.original_up_id and (original_up is None or original_up.store_id != request.store_id):
                raise NotFoundError("earlier visit")
            return add_up(
                board,
                request.id,
                request.visit_type,
                customer_label=request.customer_label,
                note=request.note,
                original_up=original_up,
                requested_rep_id=request.requested_rep_id,
            )
    except IntegrityError as error:
        if is_unique_violation(error, "pk_ups"):
            raise ConflictError("up_id_in_use", "This customer was already logged at another store.") from error
        raise


async def update_up_details(unit: UnitOfWork, actor: User, up_id: UUID, request: UpUpdate) -> Up:
    async with lock_up(unit, up_id, actor) as (board, up):
        if actor.role == Role.REP:
            require_assigned_rep(up, actor.id)
        values = request.model_dump(exclude_unset=True)
        if any(getattr(up, name) != value for name, value in values.items()):
            with board.record_event(EventKind.EDIT_DETAILS, up.assigned_rep_id, up):
                for name, value in values.items():
                    setattr(up, name, value)
    return up
