"""Counts and closing percentages by store, rep and visit type."""

from collections import defaultdict

from sqlalchemy import case, select

from floorturn.models import Store, Up, User, VisitType
from floorturn.reports.periods import DateRange
from floorturn.reports.queries import VISIT_TYPE_COUNT_COLUMNS, is_up_in_report
from floorturn.reports.schemas import RepResults, StoreResults, VisitTypeResults
from floorturn.results import IS_ACCEPTED_VISIT, IS_TRAFFIC, RESULT_COUNT_COLUMNS, ResultCounts
from floorturn.sql.json_queries import AnySelect, JsonRow


def get_closing_rank(results: ResultCounts) -> tuple[float, int]:
    """Sorts the highest percentage first, then the most outcomes, which leaves null last."""
    return -(results.closing_percentage or 0), -results.outcome_count


def select_rep_counts(stores: list[Store], dates: DateRange) -> AnySelect:
    """A row for each store and rep. The visits that no rep accepted are in a row whose `rep_id` is null, so that
    the rows of a store add up to its traffic."""
    rep_id = case((IS_ACCEPTED_VISIT, Up.assigned_rep_id)).label("rep_id")
    counts = (
        select(Up.store_id, rep_id, *RESULT_COUNT_COLUMNS, *VISIT_TYPE_COUNT_COLUMNS)
        .where(is_up_in_report(stores, dates), IS_TRAFFIC)
        .group_by(Up.store_id, rep_id)
        .subquery()
    )
    return select(counts, User.display_name).outerjoin(User, User.id == counts.c.rep_id).order_by(User.display_name)


def list_rep_results(rep_rows: list[JsonRow]) -> list[RepResults]:
    return sorted((RepResults.model_validate(row) for row in rep_rows if row["rep_id"]), key=get_closing_rank)


def list_store_results(stores: list[Store], rep_rows: list[JsonRow]) -> list[StoreResults]:
    rows_by_store_id: dict[str, list[JsonRow]] = defaultdict(list)
    for row in rep_rows:
        rows_by_store_id[row["store_id"]].append(row)
    results = [
        StoreResults.from_sum(rows_by_store_id[str(store.id)], store_id=store.id, name=store.name)
        for store in stores
        if store.active or str(store.id) in rows_by_store_id
    ]
    return sorted(results, key=get_closing_rank)


def list_visit_type_results(time_rows: list[JsonRow]) -> list[VisitTypeResults]:
    return [
        VisitTypeResults.from_sum([row for row in time_rows if row["visit_type"] == visit_type], visit_type=visit_type)
        for visit_type in VisitType
    ]
