from datetime import timedelta

from tests.support.memory_floor import raises_conflict


def test_up_stays_pending_until_the_deadline(floor):
    floor.check_in("A", "B")
    up = floor.log_walk_in()

    floor.advance_clock(seconds=59.999)

    assert floor.get_assigned_name(up) == "A"


def test_timeout_moves_the_rep_to_the_end_and_the_up_to_the_next_rep(floor):
    floor.check_in("A", "B", "C")
    up = floor.log_walk_in()

    floor.advance_clock(seconds=60)

    assert floor.get_queue() == ["B", "C", "A"]
    assert floor.get_assigned_name(up) == "B"


def test_next_rep_gets_the_full_timeout_after_downtime(floor):
    floor.check_in("A", "B", "C")
    up = floor.log_walk_in()

    floor.advance_clock(minutes=30)

    assert floor.list_skipped_names() == ["A"]
    assert up.accept_deadline_at == floor.board.now + timedelta(seconds=60)


def test_timeout_edit_leaves_a_stored_deadline_unchanged(floor):
    floor.check_in("A", "B")
    up = floor.log_walk_in()
    floor.rules.accept_timeout_s = 15

    floor.advance_clock(seconds=30)

    assert floor.get_assigned_name(up) == "A"


def test_reps_who_time_out_together_keep_their_relative_order(floor):
    floor.check_in("B", "A", "C")
    floor.log_appointment("C")
    floor.log_walk_in()
    floor.log_walk_in()

    floor.expire_offers()

    assert floor.get_queue() == ["C", "B", "A"]


def test_accept_at_the_deadline_is_refused_before_the_job_has_run(floor):
    floor.check_in("A")
    up = floor.log_walk_in()
    floor.board.now = up.accept_deadline_at

    with raises_conflict("up_not_assigned"):
        floor.accept_up(up, "A")


def test_up_waits_after_every_rep_has_timed_out(floor):
    floor.check_in("A", "B")
    up = floor.log_walk_in()

    floor.expire_offers()
    floor.expire_offers()

    assert up.state == "unassigned"
    assert floor.list_skipped_names() == ["A", "B"]


def test_skipped_rep_does_not_get_the_up_by_checking_in_again(floor):
    floor.check_in("A")
    up = floor.log_walk_in()
    floor.check_out("A")

    floor.check_in("A")

    assert up.state == "unassigned"


def test_skipped_rep_gets_the_next_walk_in(floor):
    floor.check_in("A")
    floor.log_walk_in()
    floor.expire_offers()

    assert floor.get_assigned_name(floor.log_walk_in()) == "A"


def test_skipped_up_goes_to_the_next_rep_who_becomes_eligible(floor):
    floor.check_in("A")
    up = floor.log_walk_in()
    floor.expire_offers()

    floor.check_in("B")

    assert floor.get_assigned_name(up) == "B"


def test_offer_again_makes_skipped_reps_candidates_in_queue_order(floor):
    floor.check_in("A", "B")
    up = floor.log_walk_in()
    floor.expire_offers()
    floor.expire_offers()

    floor.offer_up_again(up)

    assert floor.get_assigned_name(up) == "A"


def test_reserved_up_that_times_out_logs_a_skip_and_stays_reserved(floor):
    floor.check_in("A", "B")
    up = floor.log_appointment("A")

    floor.expire_offers()

    assert floor.list_skipped_names() == ["A"]
    assert (up.state, floor.get_reserved_name(up)) == ("unassigned", "A")


def test_timeout_of_a_reserved_up_keeps_the_position(floor):
    floor.check_in("A", "B")
    floor.log_appointment("A")

    floor.expire_offers()

    assert floor.get_queue() == ["A", "B"]


def test_timeout_of_a_reserved_up_that_consumes_the_turn_moves_the_rep_to_the_end(floor):
    floor.rules.appointment_consumes_turn = True
    floor.check_in("A", "B")
    floor.log_appointment("A")

    floor.expire_offers()

    assert floor.get_queue() == ["B", "A"]


def test_offer_again_returns_a_reserved_up_to_its_rep(floor):
    floor.check_in("A", "B")
    up = floor.log_appointment("B")
    floor.expire_offers()

    floor.offer_up_again(up)

    assert floor.get_assigned_name(up) == "B"


def test_reserved_up_sent_to_rotation_passes_over_the_skipped_rep(floor):
    floor.check_in("A", "B")
    up = floor.log_appointment("A")
    floor.expire_offers()

    floor.send_up_to_rotation(up)

    assert floor.get_assigned_name(up) == "B"
