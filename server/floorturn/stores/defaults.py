"""What a new store starts with."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.clock import to_local_date
from floorturn.models import BoardRules, OutcomeQuestion, QuestionType, Store


def build_default_questions(store_id: UUID) -> list[OutcomeQuestion]:
    return [
        OutcomeQuestion(store_id=store_id, sort=0, label="Quote given?", type=QuestionType.YES_NO),
        OutcomeQuestion(store_id=store_id, sort=1, label="Test drive or demo?", type=QuestionType.YES_NO),
        OutcomeQuestion(store_id=store_id, sort=2, label="Write-up?", type=QuestionType.YES_NO),
        OutcomeQuestion(
            store_id=store_id,
            sort=3,
            label="Result",
            type=QuestionType.SINGLE_CHOICE,
            options=["Sold", "Coming back", "Just looking", "Lost"],
            required=True,
            counts_as_sold_value="Sold",
        ),
    ]


def build_default_settings(store_id: UUID) -> list[BoardRules | OutcomeQuestion]:
    return [BoardRules(store_id=store_id), *build_default_questions(store_id)]


def build_store(org_id: UUID, name: str, timezone: str, now: datetime) -> Store:
    return Store(org_id=org_id, name=name, timezone=timezone, business_date=to_local_date(now, timezone))


def add_store_with_defaults(
    session: AsyncSession, *, org_id: UUID, region_id: UUID | None, name: str, timezone: str, now: datetime
) -> Store:
    store = build_store(org_id, name, timezone, now)
    store.region_id = region_id
    session.add_all([store, *build_default_settings(store.id)])
    return store
