from datetime import date

import pytest

from floorturn.reports.periods import DateRange, format_date_range, get_previous_range


def parse_range(text):
    return DateRange(*map(date.fromisoformat, text.split("/")))


@pytest.mark.parametrize(
    ("dates", "today", "expected"),
    [
        ("2027-02-01/2027-02-28", "2027-03-01", "2027-01-01/2027-01-31"),
        ("2027-02-01/2027-02-28", "2027-02-10", "2027-01-01/2027-01-10"),
        ("2027-03-01/2027-03-31", "2027-03-30", "2027-02-01/2027-02-28"),
        ("2027-01-04/2027-01-10", "2027-01-13", "2026-12-28/2027-01-03"),
        ("2027-01-05/2027-01-07", "2027-01-13", "2027-01-02/2027-01-04"),
        ("2027-01-13/2027-01-13", "2027-01-13", "2027-01-12/2027-01-12"),
    ],
)
def test_previous_range_is_the_preceding_period_cut_to_the_elapsed_days(dates, today, expected):
    assert get_previous_range(parse_range(dates), date.fromisoformat(today)) == parse_range(expected)


@pytest.mark.parametrize(
    ("dates", "expected"),
    [
        ("2027-01-13/2027-01-13", "Wed, Jan 13, 2027"),
        ("2027-01-01/2027-01-31", "January 2027"),
        ("2027-01-04/2027-01-10", "Jan 4 – Jan 10, 2027"),
        ("2026-12-28/2027-01-03", "Dec 28, 2026 – Jan 3, 2027"),
    ],
)
def test_date_range_label_fits_the_period(dates, expected):
    assert format_date_range(parse_range(dates)) == expected
