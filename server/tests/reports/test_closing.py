from floorturn.models import UpState, VisitType
from tests.support.api_user import read_json
from tests.support.reports import build_visits, get_report, get_store_report


async def test_totals_divide_summed_counts_across_stores(factory, floor, admin):
    other_floor = await factory.create_floor(floor.organization, name="Valley Auto")
    await factory.insert_rows(*build_visits(floor, count=15), *build_visits(other_floor, sold_count=1))

    report = await get_report(admin, "org", floor.organization.id)

    assert report["totals"]["closing_percentage"] == 6.3
    assert [(store["name"], store["closing_percentage"]) for store in report["stores"]] == [
        ("Valley Auto", 100.0),
        ("Northgate Motors", 0.0),
    ]


async def test_traffic_counts_every_up_that_is_not_cancelled(factory, floor):
    await factory.insert_rows(
        *build_visits(floor, sold_count=1),
        *build_visits(floor, state=UpState.CANCELLED),
        *build_visits(floor, state=UpState.UNSERVED),
        *build_visits(floor, state=UpState.FINISHED, visit_type=VisitType.BE_BACK),
    )

    assert (await get_store_report(floor))["totals"] == {
        "traffic_count": 3,
        "walk_in_count": 2,
        "be_back_count": 1,
        "appointment_count": 0,
        "outcome_count": 1,
        "sold_count": 1,
        "pending_outcome_count": 1,
        "closing_percentage": 100.0,
    }


async def test_closing_percentage_without_outcomes_is_null(floor):
    assert (await get_store_report(floor))["totals"]["closing_percentage"] is None


async def test_each_visit_type_has_its_own_closing_percentage(factory, floor):
    await factory.insert_rows(
        *build_visits(floor, count=4, sold_count=1),
        *build_visits(floor, count=2, sold_count=1, visit_type=VisitType.APPOINTMENT),
    )

    report = await get_store_report(floor)

    percentages = {results["visit_type"]: results["closing_percentage"] for results in report["visit_types"]}
    assert percentages == {"walk_in": 25.0, "be_back": None, "appointment": 50.0}


async def test_rep_figures_equal_rep_detail(floor):
    await floor.check_in("A")
    await floor.complete_visit(result="Sold")
    await floor.complete_visit(result="Lost")
    await floor.log_customer()

    [rep] = (await get_store_report(floor))["reps"]

    detail = read_json(await floor.manager.get(f"/reps/{rep['rep_id']}/results", params={"store": floor.store_id}))
    assert detail["day"].items() <= rep.items()
    assert (rep["traffic_count"], rep["closing_percentage"]) == (2, 50.0)


async def test_visit_that_no_rep_accepted_counts_for_the_store_only(factory, floor):
    await factory.insert_rows(*build_visits(floor), *build_visits(floor, state=UpState.UNSERVED))

    report = await get_store_report(floor)

    assert [store["traffic_count"] for store in report["stores"]] == [2]
    assert [rep["traffic_count"] for rep in report["reps"]] == [1]


async def test_reps_with_equal_figures_are_in_name_order(factory, floor):
    await factory.insert_rows(*build_visits(floor, rep="C"), *build_visits(floor), *build_visits(floor, rep="B"))

    assert [rep["display_name"] for rep in (await get_store_report(floor))["reps"]] == ["A", "B", "C"]


async def test_reps_are_ranked_by_closing_percentage_with_null_last(factory, floor):
    await factory.insert_rows(
        *build_visits(floor, rep="A", state=UpState.FINISHED),
        *build_visits(floor, rep="B"),
        *build_visits(floor, rep="C", sold_count=1),
    )

    assert [rep["display_name"] for rep in (await get_store_report(floor))["reps"]] == ["C", "B", "A"]


async def test_region_report_omits_stores_of_other_regions(factory, floor, admin):
    region = await factory.create_region(floor.organization)
    regional_floor = await factory.create_floor(floor.organization, name="Valley Auto", region=region)
    await factory.insert_rows(*build_visits(floor, count=5), *build_visits(regional_floor, count=2))

    assert (await get_report(admin, "region", region.id))["totals"]["traffic_count"] == 2


async def test_deactivated_store_is_listed_only_with_visits(factory, floor, admin):
    unvisited_store = await factory.create_store(floor.organization, "Valley Auto")
    await factory.insert_rows(*build_visits(floor))
    read_json(await admin.patch(f"/stores/{floor.store_id}", {"active": False}))
    read_json(await admin.patch(f"/stores/{unvisited_store.id}", {"active": False}))

    report = await get_report(admin, "org", floor.organization.id)

    assert [store["name"] for store in report["stores"]] == ["Northgate Motors"]


async def test_region_without_stores_has_an_empty_report(factory, floor, admin):
    region = await factory.create_region(floor.organization)

    report = await get_report(admin, "region", region.id)

    assert (report["totals"]["traffic_count"], report["stores"]) == (0, [])


async def test_changes_compare_with_the_previous_period(factory, floor):
    await factory.insert_rows(
        *build_visits(floor, "2027-01-12", count=4, sold_count=1), *build_visits(floor, count=3, sold_count=2)
    )

    previous = (await get_store_report(floor))["previous"]

    assert previous["traffic_change_percentage"] == -25.0
    assert previous["sold_change_percentage"] == 100.0
    assert previous["closing_change_points"] == 41.7


async def test_week_in_progress_is_compared_with_the_same_number_of_days(factory, floor):
    await factory.insert_rows(*build_visits(floor, "2027-01-06", count=2), *build_visits(floor, "2027-01-07", count=5))

    previous = (await get_store_report(floor, "2027-01-11", "2027-01-17"))["previous"]

    assert (previous["from_date"], previous["to_date"]) == ("2027-01-04", "2027-01-06")
    assert previous["totals"]["traffic_count"] == 2


async def test_each_store_is_compared_up_to_its_own_today(factory, floor, admin):
    floor_on_thursday = await factory.create_floor(floor.organization, timezone="Asia/Tokyo")
    await factory.insert_rows(
        *build_visits(floor, "2027-01-07", count=5), *build_visits(floor_on_thursday, "2027-01-07")
    )

    report = await get_report(admin, "org", floor.organization.id, "2027-01-11", "2027-01-17")

    assert report["previous"]["totals"]["traffic_count"] == 1
