"""The one report that the screen, the e-mail and the export all show."""

from datetime import datetime

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.models import ScopeType, Store
from floorturn.reports.answers import list_question_results
from floorturn.reports.closing import compare_with_previous_period, get_closing_summary, list_rep_results
from floorturn.reports.fairness import list_rep_fairness
from floorturn.reports.periods import DateRange, detect_period
from floorturn.reports.queries import MEDIAN_ACCEPT_SECONDS, is_up_in_report
from floorturn.reports.schemas import Report, StoreDetails
from floorturn.reports.scopes import Scope
from floorturn.reports.traffic import get_traffic, list_weekday_hours
from floorturn.results import IS_ACCEPTED_VISIT


async def begin_snapshot(session: AsyncSession) -> None:
    """Ends the session's transaction and begins one whose queries all see the same visits, so that tables add up."""
    await session.close()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    # With the default of 4 MB, the planner sorts an organization's ups to group them instead of hashing them.
    await session.execute(text("SET LOCAL work_mem = '32MB'"))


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
    summary = await get_closing_summary(session, stores, dates)
    traffic = await get_traffic(session, stores, dates)
    median_accept_query = select(MEDIAN_ACCEPT_SECONDS).where(is_up_in_report(stores, dates), IS_ACCEPTED_VISIT)
    is_one_store = scope.type == ScopeType.STORE
    return Report(
        scope=scope.type,
        scope_id=scope.id,
        scope_name=scope.name,
        period=detect_period(dates),
        from_date=dates.start,
        to_date=dates.end,
        totals=summary.totals,
        median_accept_s=await session.scalar(median_accept_query),
        previous=await compare_with_previous_period(session, stores, dates, summary.totals, now),
        bucket_unit=traffic.bucket_unit,
        traffic_buckets=traffic.traffic_buckets,
        visit_types=summary.visit_types,
        stores=summary.stores,
        reps=await list_rep_results(session, stores, dates),
        store_details=await get_store_details(session, stores[0], dates, now) if is_one_store else None,
    )
