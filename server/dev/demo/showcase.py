"""Today in the demo's first store: a floor with a rep in every state, and the demo accounts at the queue's front."""

from datetime import datetime, time, timedelta

from dev.demo.simulation import FloorSimulation
from floorturn.board.rotation import assignment, queue, visits
from floorturn.clock import to_instant
from floorturn.models import RepState, RepStatus, Up, VisitType

SCRIPT_DURATION_MIN = 40


def simulate_showcase_day(
    simulation: FloorSimulation, opening_time: datetime, now: datetime, up_count: int, reps: list[RepStatus]
) -> None:
    """`reps` starts with the three demo accounts and has at least nine entries."""
    board = simulation.board
    midnight = to_instant(board.store.business_date, time(0), board.store.timezone)
    *working_reps, idle_rep = reps
    # These reps take a break and rejoin in this order. The other four end up busy or on break.
    returning_reps = [*working_reps[:-4], idle_rep]

    def set_clock(minutes_ago: float, rep: RepStatus | None = None) -> None:
        board.now = max(now - timedelta(minutes=minutes_ago), midnight)
        board.actor_id = rep.user_id if rep else simulation.manager_id

    def start_visit(minutes_ago: float) -> Up:
        set_clock(minutes_ago)
        up = simulation.log_customer(VisitType.WALK_IN)
        assignment.assign_unassigned_ups(board)
        set_clock(minutes_ago - 0.2, board.find_busy_rep(up))
        visits.accept_up(board, up, None)
        return up

    # A break does not restart the idle time.
    arrival_time = max(now - timedelta(minutes=135), midnight)
    simulation.schedule_rep_change(arrival_time, idle_rep, RepState.OFF, queue.check_in)
    simulation.schedule_rep_change(arrival_time, idle_rep, RepState.AVAILABLE, queue.take_break)
    simulation.simulate_day(opening_time, now - timedelta(minutes=SCRIPT_DURATION_MIN), up_count, working_reps)

    for rep in working_reps:
        set_clock(SCRIPT_DURATION_MIN, rep)
        queue.check_in(board, rep)
    assignment.assign_unassigned_ups(board)
    simulation.end_visits()
    for rep in returning_reps:
        set_clock(SCRIPT_DURATION_MIN, rep)
        if rep.state != RepState.OFF:
            queue.take_break(board, rep)
    first_up, *_ = [start_visit(minutes_ago) for minutes_ago in (38, 27, 14)]
    [remaining_rep] = board.list_queue()
    for index, rep in enumerate(returning_reps):
        set_clock(12 - index, rep)
        queue.check_in(board, rep)
    set_clock(6, remaining_rep)
    queue.take_break(board, remaining_rep)
    set_clock(2, board.find_busy_rep(first_up))
    visits.finish_up(board, first_up, None)
