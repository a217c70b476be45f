from tests.support.memory_floor import raises_conflict


def test_walk_in_goes_to_the_first_rep_who_keeps_the_position_while_pending(floor):
    floor.check_in("B", "A")

    up = floor.log_walk_in()

    assert (up.state, floor.get_assigned_name(up)) == ("pending", "B")
    assert (floor.reps["B"].state, floor.get_queue()) == ("pending_accept", ["B", "A"])


def test_second_walk_in_passes_over_the_pending_rep(floor):
    floor.check_in("A", "B")
    floor.log_walk_in()

    assert floor.get_assigned_name(floor.log_walk_in()) == "B"


def test_walk_in_waits_when_no_rep_is_on_the_floor(floor):
    up = floor.log_walk_in()

    assert (up.state, up.assigned_rep_id) == ("unassigned", None)


def test_waiting_ups_go_oldest_first(floor):
    ups = [floor.log_walk_in() for _ in range(3)]

    floor.check_in("C", "A")

    assert [floor.get_assigned_name(up) for up in ups] == ["C", "A", None]


def test_rep_gets_their_reserved_up_before_an_older_walk_in(floor):
    walk_in = floor.log_walk_in()
    appointment = floor.log_appointment("A")

    floor.check_in("A")

    assert (walk_in.state, appointment.state) == ("unassigned", "pending")


def test_rep_gets_the_oldest_of_their_reserved_ups(floor):
    ups = [floor.log_appointment("A"), floor.log_appointment("A")]

    floor.check_in("A")

    assert [up.state for up in ups] == ["pending", "unassigned"]


def test_up_reserved_for_another_rep_does_not_delay_a_walk_in(floor):
    floor.check_in("A")
    floor.log_appointment("B")

    assert floor.get_assigned_name(floor.log_walk_in()) == "A"


def test_accepting_a_walk_in_clears_the_position(floor):
    floor.check_in("A", "B")

    up = floor.accept_up(floor.log_walk_in())

    assert (up.state, floor.reps["A"].state, floor.get_queue()) == ("accepted", "with_customer", ["B"])


def test_rep_with_a_held_position_is_passed_over_while_busy(floor):
    floor.check_in("A", "B")
    floor.accept_up(floor.log_appointment("A"))

    up = floor.log_walk_in()

    assert floor.get_assigned_name(up) == "B"
    assert floor.get_queue() == ["A", "B"]


def test_accept_by_another_rep_is_refused(floor):
    floor.check_in("A", "B")
    up = floor.log_walk_in()

    with raises_conflict("up_not_assigned"):
        floor.accept_up(up, "B")


def test_finish_before_accept_is_refused(floor):
    floor.check_in("A")
    up = floor.log_walk_in()

    with raises_conflict("up_not_accepted"):
        floor.finish_up(up)
