import codecs
from datetime import timedelta

import pytest

from floorturn.models import UpState
from floorturn.reports import visit_export
from tests.support.reports import build_report_params, build_visits, parse_csv


async def request_export(floor, content):
    params = {**build_report_params("store", floor.store_id), "content": content}
    return await floor.manager.get("/reports/export", params=params)


async def list_exported_visits(floor):
    header, *rows = parse_csv((await request_export(floor, "visits")).content)
    return [dict(zip(header, row, strict=True)) for row in rows]


async def test_export_is_a_named_utf8_file_with_a_byte_order_mark(floor):
    response = await request_export(floor, "tables")

    assert response.content.startswith(codecs.BOM_UTF8 + b'"Northgate Motors"\r\n')
    assert response.headers["Content-Disposition"] == (
        'attachment; filename="northgate-motors-report-2027-01-13-2027-01-13.csv"'
    )


async def test_totals_hold_the_median_time_to_accept(factory, floor, clock):
    await factory.insert_rows(
        *build_visits(floor, assigned_at=clock.now, accepted_at=clock.now + timedelta(seconds=29))
    )

    _, headers, totals, *_ = parse_csv((await request_export(floor, "tables")).content)

    assert totals[headers.index("Median seconds to accept")] == "29"


async def test_tables_hold_the_figures_of_the_report(factory, floor):
    await factory.insert_rows(*build_visits(floor, count=16, sold_count=1))

    rows = parse_csv((await request_export(floor, "tables")).content)

    assert ["This period", "2027-01-13", "2027-01-13", "16", "16", "1", "6.3", "0", ""] in rows
    assert ["A", "Northgate Motors", "16", "0", "0", "16", "16", "1", "6.3", "0"] in rows


async def test_visit_row_has_store_time_and_answers(floor):
    await floor.check_in("A")
    await floor.complete_visit(result="Sold", customer_label='Müller, "Jo"')

    [visit] = await list_exported_visits(floor)

    expected = {"Time": "10:00", "Customer": 'Müller, "Jo"', "Rep": "A", "Sold": "1", "Result": "Sold", "Write-up?": ""}
    assert expected.items() <= visit.items()


async def test_visit_rows_equal_the_traffic_count(factory, floor):
    await factory.insert_rows(
        *build_visits(floor),
        *build_visits(floor, state=UpState.UNSERVED),
        *build_visits(floor, state=UpState.CANCELLED),
    )

    assert sorted(visit["Status"] for visit in await list_exported_visits(floor)) == ["Left unserved", "Outcome logged"]


@pytest.mark.parametrize("label", ["=1+1", "+1 555 0100", "-2+3", "@SUM(A1)", "00123", "4155550100123456"])
async def test_customer_label_stays_text(floor, label):
    await floor.log_customer(customer_label=label)

    assert (await list_exported_visits(floor))[0]["Customer"] == f"'{label}"


async def test_rep_name_stays_text(factory):
    floor = await factory.create_floor(rep_names=["=1+1"])
    await factory.insert_rows(*build_visits(floor, rep="=1+1"))

    first_cells = {row[0] for row in parse_csv((await request_export(floor, "tables")).content) if row}

    assert first_cells & {"=1+1", "'=1+1"} == {"'=1+1"}


async def test_more_visits_than_the_limit_returns_422(factory, floor, monkeypatch):
    monkeypatch.setattr(visit_export, "MAX_VISIT_COUNT", 2)
    await factory.insert_rows(*build_visits(floor, count=3))

    response = await request_export(floor, "visits")

    assert response.status_code == 422
    assert response.json()["message"] == "An export holds up to 2 visits. Choose a shorter period or fewer stores."


async def test_timezone_edit_leaves_a_visits_date_and_time_unchanged(floor, clock):
    clock.advance(minutes=5)
    await floor.log_customer()
    await floor.update_rules(timezone="America/Los_Angeles")

    [visit] = await list_exported_visits(floor)

    assert (visit["Date"], visit["Time"]) == ("2027-01-13", "10:05")


async def test_visit_time_has_the_minute_of_a_half_hour_timezone(factory):
    floor = await factory.create_floor(timezone="Asia/Kolkata")
    await floor.log_customer()

    assert (await list_exported_visits(floor))[0]["Time"] == "21:30"
