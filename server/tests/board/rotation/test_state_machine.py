"""Applies random sequences of actions, valid or not, and checks the invariants after each one."""

from datetime import timedelta
from uuid import uuid4

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule

from floorturn.board.rotation import arrivals, closing, overrides, queue, visits
from floorturn.board.rotation.changes import change_board
from floorturn.errors import ApiError
from floorturn.models import RepStatus, VisitType
from tests.support.memory_floor import REASON, MemoryFloor

REP_NAMES = "ABCD"
UP_STATE_BY_REP_STATE = {"pending_accept": "pending", "with_customer": "accepted", "awaiting_outcome": "finished"}

rep_names = st.sampled_from(REP_NAMES)
up_indexes = st.integers(0, 20)


def log_unsold_outcome(board, up, _rep_id):
    visits.log_outcome(board, up, is_sold=False)


VISIT_STEP_BY_UP_STATE = {"pending": visits.accept_up, "accepted": visits.finish_up, "finished": log_unsold_outcome}


@seed(20270113)
@settings(max_examples=120, stateful_step_count=60, deadline=None, database=None, suppress_health_check=HealthCheck)
class RotationMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.floor = MemoryFloor(REP_NAMES)
        self.board = self.floor.board
        self.logged_ups = []

    def get_up(self, index):
        """Chooses among the newest up of each state, so that closed ups do not crowd out the rarer states."""
        ups = list({up.state: up for up in self.logged_ups}.values())
        return ups[index % len(ups)]

    def get_rep(self, name):
        return self.board.reps[self.floor.reps[name].user_id]

    def capture_state(self):
        reps = [(rep.state, rep.queue_position, rep.pending_outcome_count) for rep in self.board.reps.values()]
        ups = [(up.state, up.assigned_rep_id, up.reserved_rep_id, up.skipped_rep_ids) for up in self.board.ups.values()]
        return reps, ups

    def apply_change(self, change, *arguments, **options):
        with change_board(self.board):
            state_before, event_count = self.capture_state(), len(self.board.events)
            try:
                return change(self.board, *arguments, **options)
            except ApiError:
                assert len(self.board.events) == event_count, "a refused action wrote an event"
            finally:
                has_event = len(self.board.events) > event_count
                assert has_event or self.capture_state() == state_before, "the board changed without an event"

    @initialize(step_counts=st.lists(st.integers(0, 3), min_size=1, max_size=len(REP_NAMES)), is_blocking=st.booleans())
    def start_mid_shift(self, step_counts, is_blocking):
        self.board.rules.block_on_pending_outcome = is_blocking
        self.floor.check_in(*REP_NAMES)
        for name, step_count in zip(REP_NAMES, step_counts, strict=False):
            self.log_walk_in()
            self.advance_current_visit(name, step_count)

    @rule(name=rep_names)
    def check_in(self, name):
        self.apply_change(queue.check_in, self.get_rep(name))

    @rule(name=rep_names, change=st.sampled_from([queue.take_break, queue.check_out]))
    def leave_queue(self, name, change):
        self.apply_change(change, self.get_rep(name))

    @rule(name=rep_names)
    def remove_rep(self, name):
        self.apply_change(queue.remove_rep, self.get_rep(name), REASON)

    @rule(name=rep_names)
    def disable_and_enable_rep(self, name):
        rep = self.get_rep(name)
        self.floor.apply_change(queue.remove_rep_from_store, rep, REASON)
        self.board.reps[rep.user_id] = RepStatus(
            store_id=rep.store_id,
            user_id=rep.user_id,
            state_changed_at=self.board.now,
            pending_outcome_count=rep.pending_outcome_count,
        )

    @rule(random=st.randoms())
    def reorder_queue(self, random):
        rep_ids = self.board.list_queue_ids()
        self.apply_change(queue.reorder_queue, random.sample(rep_ids, len(rep_ids)), REASON)

    @rule()
    def log_walk_in(self):
        self.logged_ups.append(self.apply_change(arrivals.add_up, uuid4(), VisitType.WALK_IN))

    @rule(index=up_indexes)
    def log_be_back(self, index):
        up = self.apply_change(arrivals.add_up, uuid4(), VisitType.BE_BACK, original_up=self.get_up(index))
        self.logged_ups.append(up)

    @rule(name=rep_names)
    def log_appointment(self, name):
        rep_id = self.get_rep(name).user_id
        up = self.apply_change(arrivals.add_up, uuid4(), VisitType.APPOINTMENT, requested_rep_id=rep_id)
        self.logged_ups.append(up)

    @rule(name=rep_names, step_count=st.integers(1, 3))
    def advance_current_visit(self, name, step_count):
        rep = self.get_rep(name)
        for _ in range(step_count):
            if up := self.board.ups.get(rep.current_up_id):
                self.apply_change(VISIT_STEP_BY_UP_STATE[up.state], up, rep.user_id)

    @rule(index=up_indexes, step=st.sampled_from(list(VISIT_STEP_BY_UP_STATE.values())))
    def apply_any_visit_step(self, index, step):
        self.apply_change(step, self.get_up(index), None)

    @rule()
    def defer_outcomes(self):
        for up in self.board.list_ups("finished"):
            self.apply_change(visits.defer_outcome, up, None)

    @rule(index=up_indexes)
    def cancel_up(self, index):
        self.apply_change(overrides.cancel_up, self.get_up(index), REASON)

    @rule(index=up_indexes)
    def reassign_up(self, index):
        up = self.get_up(index)
        rep = min(self.board.reps.values(), key=lambda rep: rep.state != "available")
        self.apply_change(overrides.reassign_up, up, rep, REASON)

    @rule(
        index=up_indexes,
        change=st.sampled_from([overrides.offer_up_again, overrides.send_up_to_rotation, overrides.mark_up_unserved]),
    )
    def resolve_waiting_up(self, index, change):
        self.apply_change(change, self.get_up(index))

    @rule(name=st.sampled_from(["beback_to_original", "appointment_consumes_turn", "block_on_pending_outcome"]))
    def toggle_rule(self, name):
        with change_board(self.board):
            setattr(self.board.rules, name, not getattr(self.board.rules, name))

    @rule(timezone=st.sampled_from(["America/Chicago", "Asia/Tokyo", "Pacific/Honolulu"]))
    def change_timezone(self, timezone):
        self.apply_change(closing.change_timezone, timezone)

    @rule(seconds=st.sampled_from([1, 30, 59, 60, 61, 3600, 12 * 3600]), is_job_run=st.booleans())
    def advance_clock(self, seconds, is_job_run):
        self.board.now += timedelta(seconds=seconds)
        if is_job_run:
            self.floor.run_jobs()

    @invariant()
    def check_rep_has_at_most_one_active_up(self):
        rep_ids = [up.assigned_rep_id for up in self.board.list_ups("pending", "accepted")]
        assert len(rep_ids) == len(set(rep_ids))

    @invariant()
    def check_positions_have_no_gaps(self):
        positions = sorted(rep.queue_position for rep in self.board.reps.values() if rep.queue_position is not None)
        assert positions == list(range(1, len(positions) + 1))

    @invariant()
    def check_position_matches_state(self):
        for rep in self.board.reps.values():
            is_serving = rep.state in ("with_customer", "awaiting_outcome")
            is_turn_held = is_serving and not self.board.ups[rep.current_up_id].consumed_turn
            assert (rep.queue_position is not None) == (is_turn_held or rep.state in ("available", "pending_accept"))

    @invariant()
    def check_no_up_waits_for_an_eligible_rep(self):
        for rep in self.board.reps.values():
            is_blocked = self.board.rules.block_on_pending_outcome and rep.pending_outcome_count > 0
            if rep.state == "available" and not is_blocked:
                for up in self.board.list_ups("unassigned"):
                    is_reserved_for_another = up.reserved_rep_id not in (None, rep.user_id)
                    assert is_reserved_for_another or rep.user_id in up.skipped_rep_ids + up.excluded_rep_ids

    @invariant()
    def check_pending_up_is_with_a_permitted_rep(self):
        for up in self.board.list_ups("pending"):
            assert up.reserved_rep_id in (None, up.assigned_rep_id)
            assert up.assigned_rep_id not in up.skipped_rep_ids + up.excluded_rep_ids

    @invariant()
    def check_reservations(self):
        for up in self.board.list_ups("unassigned", "pending", "accepted"):
            if up.reserved_rep_id is None:
                assert up.consumed_turn
            elif up.visit_type == "be_back":
                assert self.board.reps[up.reserved_rep_id].state != "off"

    @invariant()
    def check_no_up_disappears(self):
        assert list(self.board.ups.values()) == self.logged_ups

    @invariant()
    def check_pending_outcome_counts(self):
        rep_ids = [up.assigned_rep_id for up in self.board.list_ups("finished")]
        for rep in self.board.reps.values():
            assert rep.pending_outcome_count == rep_ids.count(rep.user_id)

    @invariant()
    def check_current_up_ids(self):
        for rep in self.board.reps.values():
            up = self.board.ups.get(rep.current_up_id)
            assert (up.state if up else None) == UP_STATE_BY_REP_STATE.get(rep.state)
            assert up is None or up.assigned_rep_id == rep.user_id
        for up in self.board.list_ups("pending", "accepted"):
            assert self.board.reps[up.assigned_rep_id].current_up_id == up.id

    @invariant()
    def check_events_replay_to_the_queue(self):
        rep_ids = []
        for event in self.board.events:
            if event.queue_before or event.queue_after:
                assert event.queue_before == rep_ids
                rep_ids = event.queue_after
        assert rep_ids == self.board.list_queue_ids()


TestRotationInvariants = RotationMachine.TestCase
