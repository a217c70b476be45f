from uuid import uuid4

import pytest

from floorturn.models import Up, UpState, VisitType
from tests.support.api_user import read_json


async def list_labels(floor, **params):
    return [up["customer_label"] for up in await floor.list_ups(**params)]


async def test_ups_are_listed_newest_first(floor, clock):
    for label, hours in (("first", 1), ("second", 24), ("third", 0)):
        await floor.log_customer(customer_label=label)
        clock.advance(hours=hours)

    assert await list_labels(floor) == ["third", "second", "first"]


@pytest.mark.parametrize(("up_count", "expected_page_sizes"), [(50, [50]), (51, [50, 1]), (101, [50, 50, 1])])
async def test_pages_list_every_up_once_when_arrival_times_are_equal(floor, factory, up_count, expected_page_sizes):
    columns = {
        "store_id": floor.store.id,
        "visit_type": VisitType.WALK_IN,
        "state": UpState.UNSERVED,
        "logged_by": floor.manager.user.id,
        "created_at": factory.context.clock(),
        "business_date": floor.store.business_date,
        "arrival_hour": 10,
    }
    await factory.insert_rows(*(Up(id=uuid4(), **columns) for _ in range(up_count)))

    pages = [await floor.get_page("/ups")]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(await floor.get_page("/ups", cursor=cursor))

    assert [len(page["items"]) for page in pages] == expected_page_sizes
    assert len({up["id"] for page in pages for up in page["items"]}) == up_count


@pytest.mark.parametrize(
    ("search", "expected_labels"),
    [
        ("okaf", ["The Okafors"]),
        ("TRUCK okafor", ["The Okafors"]),
        ("truck lindqvist", []),
        ("%", ["Lindqvist"]),
        ("_", []),
        ("o'brien", ["Lindqvist"]),
    ],
)
async def test_search_finds_every_word_literally_in_the_label_or_note(floor, search, expected_labels):
    await floor.log_customer(customer_label="The Okafors", note="Blue truck")
    await floor.log_customer(customer_label="Lindqvist", note="0% offer from O'Brien")

    assert await list_labels(floor, search=search) == expected_labels


@pytest.mark.parametrize(("label", "search"), [("Zoë", "zoe"), ("Zoe", "ZOË"), ("O’Brien", "o'brien")])
async def test_search_ignores_accents_and_the_kind_of_apostrophe(floor, label, search):
    await floor.log_customer(customer_label=label)

    assert await list_labels(floor, search=search) == [label]


async def test_search_finds_a_reps_note_from_an_earlier_year(floor, clock):
    await floor.check_in("A")
    up = await floor.complete_visit(customer_label="Dana")
    read_json(await floor.reps["A"].patch(f"/ups/{up['id']}", {"rep_note": "Needs a tow hitch"}))
    clock.advance(days=400)

    assert await list_labels(floor, search="hitch") == ["Dana"]


async def test_accepted_only_omits_cancelled_and_unaccepted_ups(floor):
    await floor.check_in("A")
    await floor.complete_visit(customer_label="served")
    await floor.cancel_up(await floor.complete_visit(customer_label="cancelled"))
    await floor.log_customer(customer_label="pending")

    assert await list_labels(floor, accepted_only=True) == ["served"]


async def test_ups_are_filtered_by_rep_and_date(floor, clock):
    for day_name in ("Wednesday", "Thursday"):
        await floor.check_in("A", "B")
        await floor.complete_visit(customer_label=f"A on {day_name}")
        await floor.complete_visit(customer_label=f"B on {day_name}")
        clock.advance(days=1)

    assert await list_labels(floor, rep_id=floor.reps["B"].id, date="2027-01-13") == ["B on Wednesday"]


async def test_ups_are_filtered_by_state(floor):
    await floor.check_in("A")
    await floor.complete_visit(customer_label="logged")
    await floor.create_finished_up(customer_label="finished")

    assert await list_labels(floor, state="finished") == ["finished"]


async def test_another_stores_ups_are_not_listed(floor, factory):
    await (await factory.create_floor(floor.organization)).log_customer()

    assert await floor.list_ups() == []
