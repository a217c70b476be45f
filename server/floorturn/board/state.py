"""A store's board in memory: what the rotation functions read and change. Nothing here performs I/O."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from floorturn.errors import NotFoundError
from floorturn.models import (
    BoardRules,
    EventKind,
    OutcomeQuestion,
    QueueEvent,
    RepState,
    RepStatus,
    Store,
    Up,
    UpState,
)

# The events that a rep is told about when they concern the rep or change the rep's position.
NOTICE_EVENT_KINDS = {EventKind.SKIP, EventKind.REORDER, EventKind.REMOVE, EventKind.CANCEL, EventKind.REASSIGN}


def is_rep_blocked(state: RepState, pending_outcome_count: int, block_on_pending_outcome: bool) -> bool:
    return state == RepState.AVAILABLE and block_on_pending_outcome and pending_outcome_count > 0


def is_rep_eligible(state: RepState, pending_outcome_count: int, block_on_pending_outcome: bool) -> bool:
    return state == RepState.AVAILABLE and not is_rep_blocked(state, pending_outcome_count, block_on_pending_outcome)


def is_manager_needed(state: UpState, skipped_rep_ids: list[UUID]) -> bool:
    return state == UpState.UNASSIGNED and len(skipped_rep_ids) > 0


def find_position(queue: list[UUID], rep_id: UUID | None) -> int | None:
    return queue.index(rep_id) + 1 if rep_id in queue else None


@dataclass
class BoardState:
    store: Store
    rules: BoardRules
    questions: list[OutcomeQuestion]  # The active ones, in order.
    reps: dict[UUID, RepStatus]
    ups: dict[UUID, Up]  # The open ones and the one that the request names, oldest first.
    now: datetime
    actor_id: UUID | None  # None when the server acts.
    events: list[QueueEvent] = field(default_factory=list)
    # Set by a change that writes no event but alters the board's response, such as a rule edit.
    has_settings_change: bool = False

    def get_rep(self, rep_id: UUID) -> RepStatus:
        if rep_id not in self.reps:
            raise NotFoundError("rep")
        return self.reps[rep_id]

    def get_current_up(self, rep: RepStatus) -> Up:
        """Valid in the states pending_accept and with_customer, whose ups are always loaded."""
        assert rep.current_up_id is not None
        return self.ups[rep.current_up_id]

    def find_busy_rep(self, up: Up) -> RepStatus | None:
        return next((rep for rep in self.reps.values() if rep.current_up_id == up.id), None)

    def list_ups(self, *states: UpState) -> list[Up]:
        return [up for up in self.ups.values() if up.state in states]

    def list_queue(self) -> list[RepStatus]:
        by_position = {rep.queue_position: rep for rep in self.reps.values() if rep.queue_position is not None}
        return [by_position[position] for position in sorted(by_position)]

    def list_queue_ids(self) -> list[UUID]:
        return [rep.user_id for rep in self.list_queue()]

    def is_eligible(self, rep: RepStatus) -> bool:
        return is_rep_eligible(rep.state, rep.pending_outcome_count, self.rules.block_on_pending_outcome)

    def set_rep_state(self, rep: RepStatus, state: RepState, up: Up | None = None) -> None:
        rep.state = state
        rep.state_changed_at = self.now
        rep.current_up_id = up.id if up else None

    def set_queue(self, queue: list[RepStatus]) -> None:
        for position, rep in enumerate(queue, start=1):
            if rep.queue_position != position:  # Assigning an equal value would still cost a check at the flush.
                rep.queue_position = position

    def remove_from_queue(self, rep: RepStatus) -> None:
        rep.queue_position = None
        self.set_queue(self.list_queue())

    def move_to_end(self, rep: RepStatus) -> None:
        rep.queue_position = None
        self.set_queue([*self.list_queue(), rep])

    def move_to_front(self, rep: RepStatus) -> None:
        rep.queue_position = None
        self.set_queue([rep, *self.list_queue()])

    @contextmanager
    def record_event(
        self,
        kind: EventKind,
        rep_id: UUID | None = None,
        up: Up | None = None,
        reason: str | None = None,
        *,
        is_automatic: bool = False,
    ) -> Iterator[None]:
        """Records the change that the `with` block makes, with the queue before and after it."""
        queue_before = self.list_queue_ids()
        yield
        queue_after = self.list_queue_ids()
        has_queue_changed = queue_before != queue_after
        event = QueueEvent(
            store_id=self.store.id,
            kind=kind,
            at=self.now,
            business_date=self.store.business_date,
            actor_id=None if is_automatic else self.actor_id,
            rep_id=rep_id,
            up_id=up.id if up else None,
            reason=reason,
            position_before=find_position(queue_before, rep_id),
            position_after=find_position(queue_after, rep_id),
            queue_before=queue_before if has_queue_changed else [],
            queue_after=queue_after if has_queue_changed else [],
        )
        self.events.append(event)
        if kind in NOTICE_EVENT_KINDS:
            self.set_notices(event)

    def set_notices(self, event: QueueEvent) -> None:
        for rep in self.reps.values():
            position_before = find_position(event.queue_before, rep.user_id)
            position_after = find_position(event.queue_after, rep.user_id)
            has_moved_back = position_before and position_after and position_after > position_before
            if rep.user_id == event.rep_id or has_moved_back:
                rep.notice_event_id = event.id
