import pytest

from tests.support.memory_floor import raises_conflict


@pytest.fixture(autouse=True)
def check_in_reps(floor):
    floor.check_in("A", "B", "C")


@pytest.mark.parametrize("steps", [[], ["accept_up"], ["accept_up", "finish_up"]])
def test_cancel_returns_the_turn_to_a_rep_who_is_still_busy(floor, steps):
    up = floor.log_walk_in()
    for step in steps:
        getattr(floor, step)(up)

    floor.cancel_up(up)

    assert (up.state, floor.reps["A"].state) == ("cancelled", "available")
    assert floor.get_queue() == ["A", "B", "C"]


def test_cancel_of_a_pending_up_keeps_the_position(floor):
    floor.log_walk_in()

    floor.cancel_up(floor.log_walk_in())

    assert floor.get_queue() == ["A", "B", "C"]


def test_cancel_of_a_visit_that_did_not_consume_the_turn_keeps_the_position(floor):
    floor.cancel_up(floor.accept_up(floor.log_appointment("B")))

    assert (floor.reps["B"].state, floor.get_queue()) == ("available", ["A", "B", "C"])


def test_cancel_after_the_outcome_moves_no_rep(floor):
    up = floor.complete_visit(floor.log_walk_in())

    floor.cancel_up(up)

    assert (up.state, floor.get_queue()) == ("cancelled", ["B", "C", "A"])


def test_cancel_of_a_waiting_up_prevents_its_assignment(floor):
    floor.take_break("A")
    up = floor.log_appointment("A")

    floor.cancel_up(up)
    floor.check_in("A")

    assert (up.state, floor.reps["A"].state) == ("cancelled", "available")


def test_cancel_of_a_finished_up_unblocks_the_rep(floor):
    up = floor.create_finished_up()
    floor.take_break("A")
    floor.check_in("A")

    floor.cancel_up(up)

    assert floor.board.is_eligible(floor.reps["A"])


def test_repeated_cancel_logs_one_event(floor):
    up = floor.log_walk_in()

    floor.cancel_up(up)
    floor.cancel_up(up)

    assert len(floor.list_events("cancel")) == 1


def test_accept_of_a_cancelled_up_is_refused(floor):
    up = floor.log_walk_in()
    floor.cancel_up(up)

    with raises_conflict("up_cancelled"):
        floor.accept_up(up, "A")


@pytest.mark.parametrize("steps", [[], ["accept_up"]])
def test_reassign_offers_the_up_to_the_new_rep_and_returns_the_previous_reps_turn(floor, steps):
    up = floor.log_walk_in()
    for step in steps:
        getattr(floor, step)(up)

    floor.reassign_up(up, "C")

    assert (up.state, floor.get_assigned_name(up)) == ("pending", "C")
    assert (floor.reps["A"].state, floor.get_queue()) == ("available", ["A", "B", "C"])


def test_reassign_to_a_skipped_rep_is_allowed(floor):
    up = floor.log_walk_in()
    floor.expire_offers()

    floor.reassign_up(up, "A")

    assert floor.get_assigned_name(up) == "A"


@pytest.mark.parametrize("action", ["take_break", "check_out", "log_appointment"])
def test_reassign_to_an_ineligible_rep_is_refused(floor, action):
    up = floor.log_walk_in()
    getattr(floor, action)("C")

    with raises_conflict("rep_not_eligible"):
        floor.reassign_up(up, "C")


def test_reassign_of_a_finished_up_is_refused(floor):
    up = floor.create_finished_up()

    with raises_conflict("up_closed"):
        floor.reassign_up(up, "B")


def test_reassigned_walk_in_that_times_out_passes_over_its_previous_rep(floor):
    up = floor.log_walk_in()
    floor.reassign_up(up, "C")

    floor.expire_offers()

    assert floor.get_assigned_name(up) == "B"


def test_offer_again_passes_over_the_previous_rep_of_a_reassigned_up(floor):
    floor.check_out("C")
    up = floor.log_walk_in()
    floor.reassign_up(up, "B")
    floor.expire_offers()

    floor.offer_up_again(up)

    assert floor.get_assigned_name(up) == "B"


def test_reassigned_be_back_consumes_the_turn(floor):
    up = floor.log_be_back(floor.complete_visit(floor.log_walk_in()))

    floor.reassign_up(up, "B")
    floor.complete_visit(up)

    assert floor.get_queue() == ["C", "A", "B"]


def test_be_back_reassigned_while_waiting_is_not_offered_to_its_reserved_rep(floor):
    original_up = floor.complete_visit(floor.log_walk_in())
    floor.check_out("C")
    floor.take_break("A")
    up = floor.log_be_back(original_up)
    floor.reassign_up(up, "B")
    floor.check_in("A")

    floor.expire_offers()

    assert up.state == "unassigned"


@pytest.mark.parametrize("consumes_turn", [False, True])
def test_reassigned_appointment_follows_the_current_appointment_consumes_turn(floor, consumes_turn):
    up = floor.log_appointment("A")
    floor.rules.appointment_consumes_turn = consumes_turn

    floor.reassign_up(up, "B")

    assert up.consumed_turn is consumes_turn


def test_reassigned_appointment_that_times_out_waits_for_its_new_named_rep(floor):
    up = floor.log_appointment("A")
    floor.reassign_up(up, "B")

    floor.expire_offers()

    assert (up.state, floor.get_reserved_name(up)) == ("unassigned", "B")
    assert up.requested_rep_id == floor.reps["B"].user_id


def test_unserved_up_is_not_assigned(floor):
    floor.take_break("A")
    up = floor.log_appointment("A")

    floor.mark_up_unserved(up)
    floor.check_in("A")

    assert (up.state, floor.reps["A"].state) == ("unserved", "available")


@pytest.mark.parametrize("action", ["mark_up_unserved", "offer_up_again", "send_up_to_rotation"])
def test_action_for_waiting_ups_is_refused_on_a_pending_up(floor, action):
    up = floor.log_appointment("A")

    with raises_conflict("up_not_waiting"):
        getattr(floor, action)(up)
