"""SQL expressions that several parts of the report share."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import ColumnElement, Integer, Uuid, any_, cast, func, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from floorturn.models import Store, Up, VisitType
from floorturn.reports.periods import DateRange

Timestamp = InstrumentedAttribute[datetime | None]

VISIT_TYPE_COUNT_COLUMNS = tuple(
    func.count().filter(Up.visit_type == visit_type).label(f"{visit_type}_count") for visit_type in VisitType
)


def is_up_in_report(stores: Iterable[Store], dates: DateRange) -> ColumnElement[bool]:
    store_ids = literal([store.id for store in stores], ARRAY(Uuid))
    return (Up.store_id == any_(store_ids)) & Up.business_date.between(dates.start, dates.end)


def select_seconds_between(start: Timestamp, end: Timestamp) -> ColumnElement[float]:
    return func.date_part("epoch", end - start)


def round_seconds(seconds: ColumnElement[float]) -> ColumnElement[int]:
    return cast(func.floor(seconds + 0.5), Integer)


ACCEPT_SECONDS = select_seconds_between(Up.assigned_at, Up.accepted_at)
VISIT_SECONDS = select_seconds_between(Up.accepted_at, Up.finished_at)
MEDIAN_ACCEPT_SECONDS = round_seconds(func.percentile_cont(0.5).within_group(ACCEPT_SECONDS))
MEDIAN_VISIT_SECONDS = round_seconds(func.percentile_cont(0.5).within_group(VISIT_SECONDS))
