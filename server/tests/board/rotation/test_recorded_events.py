import pytest


@pytest.mark.parametrize(
    ("action", "expected_kind"),
    [
        ("offer_up_again", "offer_again"),
        ("send_up_to_rotation", "send_to_rotation"),
        ("mark_up_unserved", "unserved"),
        ("cancel_up", "cancel"),
    ],
)
def test_action_on_a_waiting_up_records_the_actor_rep_and_up(floor, action, expected_kind):
    floor.check_in("A")
    up = floor.log_appointment("A")
    floor.expire_offers()

    getattr(floor, action)(up)

    [event] = floor.list_events(expected_kind)
    assert (event.actor_id, event.rep_id, event.up_id) == (floor.board.actor_id, floor.reps["A"].user_id, up.id)


def test_reassign_records_the_previous_reps_returned_position(floor):
    floor.check_in("A", "B")

    floor.reassign_up(floor.accept_up(floor.log_walk_in()), "B")

    [event] = floor.list_events("reassign")
    assert (event.rep_id, event.position_before, event.position_after) == (floor.reps["A"].user_id, None, 1)


def test_deferred_outcome_records_the_reps_new_position(floor):
    floor.rules.block_on_pending_outcome = False
    floor.check_in("A", "B")

    floor.defer_outcome(floor.create_finished_up())

    [event] = floor.list_events("defer_outcome")
    assert (event.position_before, event.position_after) == (None, 2)


def test_be_back_that_enters_rotation_at_check_out_records_an_event_without_an_actor(floor):
    floor.check_in("A")
    up = floor.log_be_back(floor.complete_visit(floor.log_walk_in()))

    floor.check_out("A")

    [event] = floor.list_events("send_to_rotation")
    assert (event.actor_id, event.up_id) == (None, up.id)
