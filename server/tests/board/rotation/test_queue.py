import pytest

from tests.support.memory_floor import raises_conflict


def test_check_in_joins_the_end(floor):
    floor.check_in("C", "A", "B")

    assert [floor.reps[name].queue_position for name in "CAB"] == [1, 2, 3]


def test_check_in_from_break_joins_the_end(floor):
    floor.check_in("A", "B", "C")
    floor.take_break("A")

    floor.check_in("A")

    assert floor.get_queue() == ["B", "C", "A"]


def test_repeated_check_in_keeps_the_position_and_logs_no_event(floor):
    floor.check_in("A", "B")

    floor.check_in("A")

    assert floor.get_queue() == ["A", "B"]
    assert len(floor.list_events("check_in")) == 2


def test_check_in_while_awaiting_an_outcome_changes_nothing(floor):
    floor.check_in("A")
    floor.create_finished_up()

    floor.check_in("A")

    assert (floor.reps["A"].state, floor.get_queue()) == ("awaiting_outcome", [])


def test_check_in_at_a_deactivated_store_is_refused(floor):
    floor.board.store.active = False

    with raises_conflict("store_inactive"):
        floor.check_in("A")


@pytest.mark.parametrize(("action", "expected_state"), [("take_break", "break"), ("check_out", "off")])
def test_leaving_clears_the_position_and_closes_the_gap(floor, action, expected_state):
    floor.check_in("A", "B", "C")

    getattr(floor, action)("B")

    assert floor.reps["B"].state == expected_state
    assert [rep.queue_position for rep in floor.reps.values()] == [1, None, 2]


@pytest.mark.parametrize("action", ["take_break", "check_out"])
def test_leaving_while_with_a_customer_is_refused(floor, action):
    floor.check_in("A")
    floor.accept_up(floor.log_walk_in())

    with raises_conflict("rep_with_customer"):
        getattr(floor, action)("A")


def test_break_while_off_is_refused(floor):
    with raises_conflict("rep_off"):
        floor.take_break("A")


@pytest.mark.parametrize("action", ["take_break", "check_out"])
def test_leaving_with_a_pending_walk_in_logs_a_skip_and_moves_the_up_on(floor, action):
    floor.check_in("A", "B")
    up = floor.log_walk_in()

    getattr(floor, action)("A")

    assert floor.list_skipped_names() == ["A"]
    assert floor.get_assigned_name(up) == "B"


@pytest.mark.parametrize("action", ["take_break", "check_out"])
@pytest.mark.parametrize("appointment_consumes_turn", [False, True])
def test_leaving_with_a_pending_reserved_up_logs_no_skip(floor, action, appointment_consumes_turn):
    floor.rules.appointment_consumes_turn = appointment_consumes_turn
    floor.check_in("A", "B")
    up = floor.log_appointment("A")

    getattr(floor, action)("A")

    assert floor.list_skipped_names() == []
    assert (up.state, floor.get_reserved_name(up)) == ("unassigned", "A")


def test_reorder_sets_the_complete_order(floor):
    floor.check_in("A", "B", "C")

    floor.reorder_queue("C", "A", "B")

    assert floor.get_queue() == ["C", "A", "B"]


@pytest.mark.parametrize("names", ["B", "BAC", "BC", "BAA", "BB"])
def test_reorder_with_other_members_than_the_queue_is_refused(floor, names):
    floor.check_in("A", "B")

    with raises_conflict("queue_changed"):
        floor.reorder_queue(*names)


def test_reorder_leaves_a_pending_up_with_its_rep(floor):
    floor.check_in("A", "B")
    up = floor.log_walk_in()

    floor.reorder_queue("B", "A")

    assert floor.get_assigned_name(up) == "A"


def test_removal_sets_the_rep_off(floor):
    floor.check_in("A", "B")

    floor.remove_rep("A")

    assert (floor.reps["A"].state, floor.get_queue()) == ("off", ["B"])


def test_removal_moves_a_pending_up_on_without_a_skip(floor):
    floor.check_in("A", "B")
    up = floor.log_walk_in()

    floor.remove_rep("A")

    assert floor.get_assigned_name(up) == "B"
    assert floor.list_skipped_names() == []


def test_removal_finishes_an_accepted_up(floor):
    floor.check_in("A")
    up = floor.accept_up(floor.log_walk_in())

    floor.remove_rep("A")

    assert (up.state, floor.get_assigned_name(up)) == ("finished", "A")
    assert (floor.reps["A"].state, floor.reps["A"].pending_outcome_count) == ("off", 1)
