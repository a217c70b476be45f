"""Plays a store's day through the real rotation functions, so that the demo's ups and events agree."""

import heapq
import itertools
from collections.abc import Callable
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from dev.demo.content import CANCEL_REASONS, CUSTOMER_LABELS, CUSTOMER_NOTES, REASSIGN_REASONS, REORDER_REASONS
from floorturn.board.rotation import arrivals, assignment, overrides, queue, visits
from floorturn.board.state import BoardState
from floorturn.models import OutcomeAnswer, QuestionType, RepState, RepStatus, Up, UpState, VisitType

SHIFT_LENGTH = timedelta(hours=10)
VISIT_TYPE_WEIGHTS = {VisitType.WALK_IN: 68, VisitType.BE_BACK: 14, VisitType.APPOINTMENT: 18}
CLOSING_FACTORS = {VisitType.WALK_IN: 0.8, VisitType.BE_BACK: 1.7, VisitType.APPOINTMENT: 1.4}
SKIP_RATE = 0.04
OVERRIDE_RATE = 0.02
DAILY_REORDER_RATE = 0.2


class FloorSimulation:
    def __init__(self, board: BoardState, manager_id: UUID, random: Random) -> None:
        self.board = board
        self.manager_id = manager_id
        self.random = random
        self.closing_rates = {rep_id: random.uniform(0.15, 0.32) for rep_id in board.reps}
        # These reps log no outcomes.
        self.pending_outcome_rep_ids: set[UUID] = set()
        self.ups: list[Up] = []
        self.answers: list[OutcomeAnswer] = []
        self.unsold_ups: list[Up] = []
        self.actions: list[tuple[datetime, int, UUID | None, Callable[[], object]]] = []
        self.action_counter = itertools.count()
        self.answered_offers: set[tuple[UUID, datetime | None]] = set()

    def schedule_action(self, at: datetime, actor_id: UUID | None, action: Callable[[], object]) -> None:
        heapq.heappush(self.actions, (at, next(self.action_counter), actor_id, action))

    def get_random_time(self, start: datetime, min_minutes: float, max_minutes: float) -> datetime:
        return start + timedelta(minutes=self.random.uniform(min_minutes, max_minutes))

    def schedule_rep_change(
        self, at: datetime, rep: RepStatus, state: RepState, change: Callable[[BoardState, RepStatus], None]
    ) -> None:
        """The change is dropped unless the rep is in `state` at that time."""
        self.schedule_action(at, rep.user_id, lambda: change(self.board, rep) if rep.state == state else None)

    def schedule_shift(self, rep: RepStatus, opening_time: datetime) -> None:
        break_time = self.get_random_time(opening_time, 180, 420)
        check_out_time = self.get_random_time(opening_time + SHIFT_LENGTH, 45, 90)
        self.schedule_rep_change(self.get_random_time(opening_time, -15, 20), rep, RepState.OFF, queue.check_in)
        self.schedule_rep_change(break_time, rep, RepState.AVAILABLE, queue.take_break)
        self.schedule_rep_change(self.get_random_time(break_time, 20, 40), rep, RepState.BREAK, queue.check_in)
        self.schedule_rep_change(check_out_time, rep, RepState.AVAILABLE, queue.check_out)

    def log_random_customer(self) -> None:
        [visit_type] = self.random.choices(list(VISIT_TYPE_WEIGHTS), list(VISIT_TYPE_WEIGHTS.values()))
        if not self.board.list_queue() or (visit_type == VisitType.BE_BACK and not self.unsold_ups):
            visit_type = VisitType.WALK_IN
        self.log_customer(visit_type)

    def log_customer(self, visit_type: VisitType) -> Up:
        random = self.random
        up = arrivals.add_up(
            self.board,
            uuid4(),
            visit_type,
            customer_label=None if visit_type == VisitType.BE_BACK else random.choice([*CUSTOMER_LABELS, None, None]),
            note=random.choice(CUSTOMER_NOTES) if random.random() < 0.4 else None,
            original_up=random.choice(self.unsold_ups[-40:]) if visit_type == VisitType.BE_BACK else None,
            requested_rep_id=random.choice(self.board.list_queue_ids())
            if visit_type == VisitType.APPOINTMENT
            else None,
        )
        self.ups.append(up)
        return up

    def move_last_rep_to_front(self) -> None:
        rep_ids = self.board.list_queue_ids()
        queue.reorder_queue(self.board, rep_ids[-1:] + rep_ids[:-1], self.random.choice(REORDER_REASONS))

    def reassign_or_cancel_up(self, up: Up) -> None:
        eligible_reps = [rep for rep in self.board.list_queue() if self.board.is_eligible(rep)]
        if eligible_reps and self.random.random() < 0.6:
            overrides.reassign_up(self.board, up, eligible_reps[-1], self.random.choice(REASSIGN_REASONS))
        else:
            overrides.cancel_up(self.board, up, self.random.choice(CANCEL_REASONS))

    def schedule_visit(self, up: Up) -> None:
        board, rep_id = self.board, up.assigned_rep_id
        accept_time = self.get_random_time(board.now, 0.05, 0.3)
        if up.reserved_rep_id is None and up.accept_deadline_at and self.random.random() < SKIP_RATE:
            self.schedule_action(up.accept_deadline_at, None, lambda: assignment.expire_pending_ups(board))
        elif self.random.random() < OVERRIDE_RATE:
            self.schedule_action(accept_time, self.manager_id, lambda: self.reassign_or_cancel_up(up))
        else:
            finish_time = self.get_random_time(accept_time, 8, 75)
            self.schedule_action(accept_time, rep_id, lambda: visits.accept_up(board, up, rep_id))
            self.schedule_action(finish_time, rep_id, lambda: visits.finish_up(board, up, rep_id))
            if rep_id not in self.pending_outcome_rep_ids:
                self.schedule_action(self.get_random_time(finish_time, 0.2, 4), rep_id, lambda: self.log_outcome(up))

    def log_outcome(self, up: Up) -> None:
        assert up.assigned_rep_id is not None
        is_sold = self.random.random() < self.closing_rates[up.assigned_rep_id] * CLOSING_FACTORS[up.visit_type]
        for question in self.board.questions:
            if question.type == QuestionType.YES_NO:
                value = "yes" if self.random.random() < (0.9 if is_sold else 0.4) else "no"
            else:
                value = question.options[0] if is_sold else self.random.choice(question.options[1:])
            answer = OutcomeAnswer(up_id=up.id, question_id=question.id, value=value, answered_at=self.board.now)
            self.answers.append(answer)
        visits.log_outcome(self.board, up, is_sold=is_sold)
        del self.board.ups[up.id]
        if not is_sold:
            self.unsold_ups.append(up)

    def end_visits(self) -> None:
        """Takes every open visit to its outcome at the board's time."""
        while ups := self.board.list_ups(UpState.PENDING, UpState.ACCEPTED, UpState.FINISHED):
            self.board.actor_id = ups[0].assigned_rep_id
            visits.accept_up(self.board, ups[0], None)
            visits.finish_up(self.board, ups[0], None)
            self.log_outcome(ups[0])
            assignment.assign_unassigned_ups(self.board)

    def simulate_day(self, opening_time: datetime, end_time: datetime, up_count: int, reps: list[RepStatus]) -> None:
        """Runs the actions before `end_time` and drops the later ones."""
        for rep in reps:
            self.schedule_shift(rep, opening_time)
        for _ in range(up_count):
            arrival_time = opening_time + SHIFT_LENGTH * self.random.triangular(0, 1, 0.45)
            self.schedule_action(arrival_time, self.manager_id, self.log_random_customer)
        if self.random.random() < DAILY_REORDER_RATE:
            reorder_time = opening_time + SHIFT_LENGTH * self.random.random()
            self.schedule_action(reorder_time, self.manager_id, self.move_last_rep_to_front)

        while self.actions and self.actions[0][0] < end_time:
            self.board.now, _, self.board.actor_id, action = heapq.heappop(self.actions)
            action()
            assignment.assign_unassigned_ups(self.board)
            for up in self.board.list_ups(UpState.PENDING):
                if (up.id, up.assigned_at) not in self.answered_offers:
                    self.answered_offers.add((up.id, up.assigned_at))
                    self.schedule_visit(up)
        self.actions.clear()
