import pytest


@pytest.fixture
def original_up(floor):
    """A's completed visit. The queue then reads B, C, A."""
    floor.check_in("A", "B", "C")
    return floor.complete_visit(floor.log_walk_in())


def test_be_back_goes_to_the_original_rep(floor, original_up):
    assert floor.get_assigned_name(floor.log_be_back(original_up)) == "A"


def test_be_back_does_not_consume_the_turn(floor, original_up):
    floor.reorder_queue("B", "A", "C")

    floor.complete_visit(floor.log_be_back(original_up))

    assert floor.get_queue() == ["B", "A", "C"]


def test_be_back_goes_to_the_last_rep_who_accepted_the_visit(floor):
    floor.check_in("A", "B", "C")
    original_up = floor.accept_up(floor.log_walk_in())
    floor.reassign_up(original_up, "C")
    floor.complete_visit(original_up)

    assert floor.get_assigned_name(floor.log_be_back(original_up)) == "C"


def test_be_back_waits_for_a_busy_rep(floor, original_up):
    floor.accept_up(floor.log_appointment("A"))

    up = floor.log_be_back(original_up)

    assert (up.state, floor.get_reserved_name(up)) == ("unassigned", "A")


def test_be_back_is_offered_when_the_rep_returns_from_break(floor, original_up):
    floor.take_break("A")
    up = floor.log_be_back(original_up)

    floor.check_in("A")

    assert floor.get_assigned_name(up) == "A"


def test_pending_be_back_waits_when_the_rep_takes_a_break(floor, original_up):
    up = floor.log_be_back(original_up)

    floor.take_break("A")

    assert (up.state, floor.get_reserved_name(up)) == ("unassigned", "A")


@pytest.mark.parametrize("action", ["check_out", "remove_rep", "remove_rep_from_store"])
def test_be_back_enters_rotation_and_consumes_the_turn_when_the_rep_goes_off(floor, original_up, action):
    up = floor.log_be_back(original_up)

    getattr(floor, action)("A")

    assert (floor.get_assigned_name(up), up.consumed_turn) == ("B", True)


def test_be_back_stays_in_rotation_when_the_rep_checks_in_again(floor, original_up):
    up = floor.log_be_back(original_up)
    floor.check_out("A")
    floor.check_in("A")

    floor.expire_offers()

    assert floor.get_assigned_name(up) == "C"


def test_rule_edit_leaves_an_existing_reservation(floor, original_up):
    floor.take_break("A")
    up = floor.log_be_back(original_up)

    floor.rules.beback_to_original = False
    floor.run_jobs()

    assert (up.state, floor.get_reserved_name(up)) == ("unassigned", "A")


def test_be_back_uses_rotation_when_the_original_rep_is_off(floor, original_up):
    floor.check_out("A")

    up = floor.log_be_back(original_up)

    assert (floor.get_assigned_name(up), up.consumed_turn) == ("B", True)


def test_be_back_uses_rotation_when_the_original_rep_has_left_the_store(floor, original_up):
    floor.remove_rep_from_store("A")

    assert floor.get_assigned_name(floor.log_be_back(original_up)) == "B"


def test_be_back_uses_rotation_when_beback_to_original_is_off(floor, original_up):
    floor.rules.beback_to_original = False

    assert floor.get_assigned_name(floor.log_be_back(original_up)) == "B"


def test_be_back_of_a_cancelled_visit_uses_rotation(floor, original_up):
    floor.cancel_up(original_up)

    assert floor.get_assigned_name(floor.log_be_back(original_up)) == "B"


def test_be_back_of_a_visit_that_no_rep_accepted_uses_rotation(floor):
    floor.check_in("A")
    original_up = floor.log_walk_in()
    floor.expire_offers()
    floor.mark_up_unserved(original_up)

    assert floor.log_be_back(original_up).reserved_rep_id is None


def test_unlinked_be_back_uses_rotation(floor, original_up):
    up = floor.log_be_back()

    assert (floor.get_assigned_name(up), up.consumed_turn) == ("B", True)
