import pytest


@pytest.fixture(autouse=True)
def check_in_reps(floor):
    floor.check_in("A", "B", "C")


def test_appointment_goes_to_the_named_rep(floor):
    assert floor.get_assigned_name(floor.log_appointment("C")) == "C"


@pytest.mark.parametrize(("consumes_turn", "expected_queue"), [(False, ["A", "B", "C"]), (True, ["A", "C", "B"])])
def test_appointment_follows_appointment_consumes_turn(floor, consumes_turn, expected_queue):
    floor.rules.appointment_consumes_turn = consumes_turn

    floor.complete_visit(floor.log_appointment("B"))

    assert floor.get_queue() == expected_queue


def test_consumed_turn_is_fixed_when_the_appointment_is_logged(floor):
    up = floor.log_appointment("A")
    floor.rules.appointment_consumes_turn = True

    floor.complete_visit(up)

    assert floor.get_queue() == ["A", "B", "C"]


@pytest.mark.parametrize("action", ["take_break", "check_out", "log_appointment"])
def test_appointment_waits_for_a_rep_who_is_on_break_off_or_busy(floor, action):
    getattr(floor, action)("B")

    up = floor.log_appointment("B")

    assert (up.state, floor.get_reserved_name(up)) == ("unassigned", "B")


def test_waiting_appointment_is_offered_at_check_in(floor):
    floor.check_out("B")
    up = floor.log_appointment("B")

    floor.check_in("B")

    assert floor.get_assigned_name(up) == "B"


def test_appointment_sent_to_rotation_consumes_the_turn(floor):
    floor.check_out("B")
    up = floor.log_appointment("B")

    floor.send_up_to_rotation(up)
    floor.complete_visit(up)

    assert floor.get_queue() == ["C", "A"]


def test_pending_appointment_enters_rotation_when_the_rep_leaves_the_store(floor):
    up = floor.log_appointment("B")

    floor.remove_rep_from_store("B")

    assert (floor.get_assigned_name(up), up.consumed_turn) == ("A", True)


def test_waiting_appointment_enters_rotation_when_a_rep_who_is_off_leaves_the_store(floor):
    floor.check_out("B")
    up = floor.log_appointment("B")

    floor.remove_rep_from_store("B")

    assert floor.get_assigned_name(up) == "A"
