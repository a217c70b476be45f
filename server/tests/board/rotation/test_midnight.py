from datetime import date, datetime

import pytest

from floorturn.board.rotation.closing import change_timezone
from tests.support.memory_floor import MemoryFloor


def test_floor_is_unchanged_just_before_local_midnight(floor):
    floor.check_in("A")

    floor.advance_clock(hours=13, minutes=59, seconds=59)

    assert floor.get_queue() == ["A"]


def test_midnight_sets_every_rep_off():
    floor = MemoryFloor("ABCDE")
    floor.check_in(*"ABCDE")
    floor.create_finished_up()
    floor.accept_up(floor.log_walk_in())
    floor.log_walk_in()
    floor.take_break("D")

    floor.advance_clock(hours=14)

    assert {(rep.state, rep.queue_position) for rep in floor.reps.values()} == {("off", None)}


def test_midnight_finishes_accepted_ups(floor):
    floor.check_in("A")
    up = floor.accept_up(floor.log_walk_in())

    floor.advance_clock(hours=14)

    assert (up.state, len(up.question_snapshot)) == ("finished", 4)


def test_midnight_marks_pending_and_waiting_ups_unserved_without_a_skip(floor):
    floor.check_in("A")
    ups = [floor.log_walk_in(), floor.log_walk_in(), floor.log_appointment("B")]

    floor.advance_clock(hours=14)

    assert [(up.state, up.assigned_rep_id) for up in ups] == [("unserved", None)] * 3
    assert floor.list_skipped_names() == []


def test_unserved_event_of_a_pending_up_names_its_rep(floor):
    floor.check_in("A")
    floor.log_walk_in()

    floor.advance_clock(hours=14)

    assert [event.rep_id for event in floor.list_events("unserved")] == [floor.reps["A"].user_id]


def test_reset_runs_once_per_date(floor):
    floor.advance_clock(hours=14)
    floor.check_in("A")

    floor.advance_clock(minutes=1)

    assert floor.get_queue() == ["A"]


def test_reset_after_downtime_is_dated_at_the_missed_midnight(floor):
    floor.check_in("A")
    up = floor.accept_up(floor.log_walk_in())

    floor.advance_clock(days=3)

    assert up.finished_at == datetime.fromisoformat("2027-01-14T00:00-06:00")
    assert floor.board.store.business_date == date(2027, 1, 16)


@pytest.mark.parametrize(
    ("timezone", "day_start", "day_length_hours"),
    [
        pytest.param("America/Chicago", "2027-03-14T06:00Z", 23, id="spring forward"),
        pytest.param("America/Chicago", "2027-11-07T05:00Z", 25, id="fall back"),
        pytest.param("America/Havana", "2026-03-07T05:00Z", 24, id="next midnight is skipped"),
        pytest.param("America/Havana", "2026-11-01T04:00Z", 25, id="first hour is repeated"),
        pytest.param("America/Santiago", "2026-04-04T03:00Z", 25, id="last hour is repeated"),
    ],
)
def test_reset_on_a_dst_day_runs_when_the_local_date_ends(timezone, day_start, day_length_hours):
    floor = MemoryFloor(timezone=timezone, now=datetime.fromisoformat(day_start))
    floor.check_in("A")

    states = []
    for _ in range(day_length_hours):
        floor.advance_clock(hours=1)
        states.append(floor.reps["A"].state)

    assert states == ["available"] * (day_length_hours - 1) + ["off"]


@pytest.mark.parametrize("timezone", ["Asia/Tokyo", "Europe/London", "Pacific/Honolulu"])
def test_timezone_edit_checks_out_no_rep(floor, timezone):
    floor.check_in("A")

    floor.apply_change(change_timezone, timezone)
    floor.advance_clock(minutes=1)

    assert floor.get_queue() == ["A"]


@pytest.mark.parametrize(("old_timezone", "new_timezone"), [("Asia/Tokyo", "UTC"), ("America/Chicago", "UTC")])
def test_next_reset_after_a_timezone_edit_is_at_the_new_zones_midnight(old_timezone, new_timezone):
    floor = MemoryFloor(timezone=old_timezone, now=datetime.fromisoformat("2027-01-13T16:00Z"))
    floor.check_in("A")
    floor.apply_change(change_timezone, new_timezone)

    floor.advance_clock(hours=8)

    assert floor.reps["A"].state == "off"


def test_up_belongs_to_the_local_date_and_hour_of_its_arrival(floor):
    floor.advance_clock(hours=13)

    up = floor.log_walk_in()

    assert (up.created_at.date(), up.business_date, up.arrival_hour) == (date(2027, 1, 14), date(2027, 1, 13), 23)


def test_outcome_on_the_next_day_leaves_the_business_date(floor):
    floor.check_in("A")
    up = floor.create_finished_up()
    floor.advance_clock(days=1)

    floor.log_outcome(up)

    assert up.business_date == date(2027, 1, 13)
