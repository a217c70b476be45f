import pytest

from tests.support.memory_floor import raises_conflict


@pytest.fixture
def finished_up(floor):
    """A is awaiting this up's outcome, and B is the only rep in the queue."""
    floor.check_in("A", "B")
    return floor.create_finished_up()


@pytest.fixture
def blocking_up(floor, finished_up):
    """A has checked in again with this up's outcome pending. The queue reads A, B."""
    floor.take_break("A")
    floor.check_in("A")
    floor.reorder_queue("A", "B")
    return finished_up


def test_finish_leaves_the_rep_out_of_the_queue(floor, finished_up):
    assert (floor.reps["A"].state, floor.get_queue()) == ("awaiting_outcome", ["B"])


def test_outcome_returns_the_rep_to_the_end(floor, finished_up):
    floor.check_in("C")

    floor.log_outcome(finished_up)

    assert (floor.reps["A"].state, floor.get_queue()) == ("available", ["B", "C", "A"])


def test_held_position_advances_with_the_queue(floor):
    floor.check_in("A", "B", "C")
    appointment = floor.accept_up(floor.log_appointment("B"))
    floor.complete_visit(floor.log_walk_in())

    floor.log_outcome(floor.finish_up(appointment))

    assert floor.get_queue() == ["B", "C", "A"]


@pytest.mark.parametrize(("action", "expected_state"), [("take_break", "break"), ("check_out", "off")])
def test_outcome_after_leaving_changes_no_state_or_position(floor, finished_up, action, expected_state):
    getattr(floor, action)("A")

    floor.log_outcome(finished_up)

    assert finished_up.state == "outcome_logged"
    assert (floor.reps["A"].state, floor.get_queue()) == (expected_state, ["B"])


def test_outcome_of_an_earlier_visit_leaves_the_rep_awaiting_the_current_one(floor, finished_up):
    floor.rules.block_on_pending_outcome = False
    floor.defer_outcome(finished_up)
    floor.finish_up(floor.accept_up(floor.log_appointment("A")))

    floor.log_outcome(finished_up)

    assert floor.reps["A"].state == "awaiting_outcome"


def test_outcome_before_finish_is_refused(floor):
    floor.check_in("A")
    up = floor.accept_up(floor.log_walk_in())

    with raises_conflict("up_not_finished"):
        floor.log_outcome(up)


def test_deferring_without_blocking_returns_the_rep_to_the_end(floor, finished_up):
    floor.rules.block_on_pending_outcome = False

    floor.defer_outcome(finished_up)

    assert (finished_up.state, floor.get_queue()) == ("finished", ["B", "A"])


def test_deferring_without_blocking_keeps_a_held_position(floor):
    floor.rules.block_on_pending_outcome = False
    floor.check_in("A", "B")

    floor.defer_outcome(floor.finish_up(floor.accept_up(floor.log_appointment("A"))))

    assert floor.get_assigned_name(floor.log_walk_in()) == "A"


def test_deferring_with_blocking_leaves_the_rep_awaiting_the_outcome(floor, finished_up):
    floor.defer_outcome(finished_up)

    assert (floor.reps["A"].state, floor.get_queue()) == ("awaiting_outcome", ["B"])


def test_blocked_rep_is_passed_over_without_a_skip_or_a_lost_position(floor, blocking_up):
    up = floor.log_walk_in()

    assert floor.get_assigned_name(up) == "B"
    assert (floor.list_skipped_names(), floor.get_queue()) == ([], ["A", "B"])


def test_blocked_rep_does_not_get_their_appointment(floor, blocking_up):
    assert floor.log_appointment("A").state == "unassigned"


def test_late_outcome_unblocks_the_rep_at_their_position(floor, blocking_up):
    floor.log_outcome(blocking_up)

    assert floor.get_assigned_name(floor.log_walk_in()) == "A"


def test_pending_outcome_does_not_block_when_block_on_pending_outcome_is_off(floor, blocking_up):
    floor.rules.block_on_pending_outcome = False

    assert floor.get_assigned_name(floor.log_walk_in()) == "A"


def test_pending_outcome_survives_check_out_and_midnight(floor, finished_up):
    floor.check_out("A")
    floor.advance_clock(days=1)
    floor.check_in("A")

    assert (finished_up.state, floor.log_walk_in().state) == ("finished", "unassigned")
