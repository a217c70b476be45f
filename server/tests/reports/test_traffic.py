import pytest

from tests.support.api_user import read_json
from tests.support.reports import TODAY, build_report_params, build_visits, get_report, get_store_report, set_time


def get_hour_counts(report):
    return {bucket["hour"]: bucket["traffic_count"] for bucket in report["traffic_buckets"] if bucket["traffic_count"]}


async def log_customers_at(floor, clock, *timestamps):
    for timestamp in timestamps:
        set_time(clock, timestamp)
        await floor.log_customer()


async def test_visit_at_2330_belongs_to_its_own_date_in_each_of_three_zones(factory, floor, admin, clock):
    eastern_floor = await factory.create_floor(floor.organization, timezone="America/New_York")
    pacific_floor = await factory.create_floor(floor.organization, timezone="America/Los_Angeles")
    await log_customers_at(eastern_floor, clock, "2027-01-31T23:30-05:00")
    await log_customers_at(floor, clock, "2027-01-31T23:30-06:00")
    await log_customers_at(pacific_floor, clock, "2027-01-31T23:30-08:00")

    last_day = await get_report(admin, "org", floor.organization.id, "2027-01-31")
    february = await get_report(admin, "org", floor.organization.id, "2027-02-01", "2027-02-28")

    assert get_hour_counts(last_day) == {23: 3}
    assert february["totals"]["traffic_count"] == 0


async def test_23_hour_day_has_no_traffic_in_the_skipped_hour(floor, clock):
    await log_customers_at(floor, clock, "2027-03-14T01:59-06:00", "2027-03-14T03:00-05:00", "2027-03-14T23:59-05:00")
    await log_customers_at(floor, clock, "2027-03-15T00:00-05:00")

    assert get_hour_counts(await get_store_report(floor, "2027-03-14")) == {1: 1, 3: 1, 23: 1}


async def test_25_hour_day_counts_both_occurrences_of_the_repeated_hour(floor, clock):
    set_time(clock, "2027-11-07T00:00-05:00")
    await log_customers_at(floor, clock, "2027-11-07T01:30-05:00", "2027-11-07T01:30-06:00", "2027-11-07T23:59-06:00")

    assert get_hour_counts(await get_store_report(floor, "2027-11-07")) == {1: 2, 23: 1}


async def test_week_has_a_bucket_for_each_day(factory, floor):
    await factory.insert_rows(*build_visits(floor, "2027-01-04", count=2), *build_visits(floor, "2027-01-10"))

    report = await get_store_report(floor, "2027-01-04", "2027-01-10")

    assert [bucket["walk_in_count"] for bucket in report["traffic_buckets"]] == [2, 0, 0, 0, 0, 0, 1]


async def test_long_period_has_weekly_buckets_that_start_on_monday(factory, floor):
    await factory.insert_rows(*build_visits(floor, "2026-10-04"), *build_visits(floor, "2026-10-05", count=2))

    buckets = (await get_store_report(floor, "2026-10-01", "2026-12-31"))["traffic_buckets"]

    assert [(bucket["start_date"], bucket["end_date"], bucket["traffic_count"]) for bucket in buckets[:2]] == [
        ("2026-10-01", "2026-10-04", 1),
        ("2026-10-05", "2026-10-11", 2),
    ]


async def test_traffic_route_returns_the_buckets_of_the_report(floor):
    await floor.log_customer("be_back")

    traffic = read_json(
        await floor.manager.get("/reports/traffic", params=build_report_params("store", floor.store_id))
    )

    assert get_hour_counts(traffic) == {10: 1}
    assert traffic["traffic_buckets"] == (await get_store_report(floor))["traffic_buckets"]


async def test_weekday_hours_sum_the_same_weekday_of_several_weeks(factory, floor):
    await factory.insert_rows(*build_visits(floor, "2027-01-02"), *build_visits(floor, "2027-01-09", count=2))

    cells = (await get_store_report(floor, "2027-01-01", TODAY))["store_details"]["weekday_hours"]

    assert [cell for cell in cells if cell["traffic_count"]] == [{"weekday": 5, "hour": 12, "traffic_count": 3}]


@pytest.mark.parametrize(
    ("first_day", "message"),
    [("2027-01-14", "The last day can't be before the first day."), ("2026-01-12", "A report covers up to 366 days.")],
)
async def test_invalid_range_returns_422(floor, first_day, message):
    response = await floor.manager.get(
        "/reports", params=build_report_params("store", floor.store_id, first_day, TODAY)
    )

    assert (response.status_code, response.json()["fields"]) == (422, {"to": message})
