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


def add_store_with_defaults(
    session: AsyncSession, *, org_id: UUID, region_id: UUID | None, name: str, timezone: str, now: datetime
) -> Store:
    business_date = to_local_date(now, timezone)
    store = Store(org_id=org_id, region_id=region_id, name=name, timezone=timezone, business_date=business_date)
    session.add_all([store, BoardRules(store_id=store.id), *build_default_questions(store.id)])
    return store
