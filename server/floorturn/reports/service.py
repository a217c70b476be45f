"""The one report that the screen, the e-mail and the export all show."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.models import ScopeType, Store
from floorturn.reports.answers import list_question_results
from floorturn.reports.closing import list_rep_results, list_store_results, list_visit_type_results, select_rep_counts
from floorturn.reports.comparison import (
    compare_with_previous_period,
    group_stores_by_previous_range,
    select_previous_counts,
)
from floorturn.reports.fairness import list_rep_fairness
from floorturn.reports.periods import DateRange, detect_period
from floorturn.reports.queries import MEDIAN_ACCEPT_SECONDS, is_up_in_report
from floorturn.reports.schemas import Report, ReportCounts, StoreDetails
from floorturn.reports.scopes import Scope
from floorturn.reports.traffic import build_traffic, list_weekday_hours, select_time_counts
from floorturn.results import IS_ACCEPTED_VISIT
from floorturn.sql.json_queries import fetch_in_parallel

PLANNER_SETTINGS = {
    # With the default of 4 MB, the planner sorts an organization's ups to group them instead of hashing them.
    "work_mem": "32MB",
    # No scan gets workers of its own. If one did, the queries of `fetch_in_parallel` would run one after another.
    "min_parallel_index_scan_size": "1TB",
    "min_parallel_table_scan_size": "1TB",
    # Simultaneous reports share one worker, which leaves the other cores to the board. This limits the workers that
    # start; limiting the planned ones with max_parallel_workers_per_gather would give a serial plan.
    "max_parallel_workers": "1",
}


async def begin_snapshot(session: AsyncSession) -> None:
    """Ends the session's transaction and begins one whose queries all see the same visits, so that tables add up."""
    await session.close()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    is_local = True
    await session.execute(select(*(func.set_config(name, value, is_local) for name, value in PLANNER_SETTINGS.items())))


async def get_store_details(session: AsyncSession, store: Store, dates: DateRange, now: datetime) -> StoreDetails:
    return StoreDetails(
        questions=await list_question_results(session, store, dates),
        weekday_hours=await list_weekday_hours(session, store, dates),
        fairness=await list_rep_fairness(session, store, dates, now),
    )


async def build_report(session: AsyncSession, scope: Scope, dates: DateRange, now: datetime) -> Report:
    """Discards uncommitted changes of `session`, and leaves it in the report's snapshot."""
    await begin_snapshot(session)
    stores = scope.stores
    stores_by_previous_range = group_stores_by_previous_range(stores, dates, now)
    rep_rows, time_rows, previous_rows, [median_row] = await fetch_in_parallel(
        session,
        select_rep_counts(stores, dates),
        select_time_counts(stores, dates),
        select_previous_counts(stores_by_previous_range),
        select(MEDIAN_ACCEPT_SECONDS.label("median_s")).where(is_up_in_report(stores, dates), IS_ACCEPTED_VISIT),
    )
    totals = ReportCounts.from_sum(rep_rows)
    traffic = build_traffic(dates, time_rows)
    is_one_store = scope.type == ScopeType.STORE
    return Report(
        scope=scope.type,
        scope_id=scope.id,
        scope_name=scope.name,
        period=detect_period(dates),
        from_date=dates.start,
        to_date=dates.end,
        totals=totals,
        median_accept_s=median_row["median_s"],
        previous=compare_with_previous_period(totals, stores_by_previous_range, previous_rows),
        bucket_unit=traffic.bucket_unit,
        traffic_buckets=traffic.traffic_buckets,
        visit_types=list_visit_type_results(time_rows),
        stores=list_store_results(stores, rep_rows),
        reps=list_rep_results(rep_rows),
        store_details=await get_store_details(session, stores[0], dates, now) if is_one_store else None,
    )
