"""Traffic and closing figures, shared by the board, rep results and reports."""

from collections.abc import Sequence
from typing import Self

from pydantic import computed_field
from sqlalchemy import func

from floorturn.models import ACCEPTED_UP_STATES, Up, UpState, has_up_state
from floorturn.schema_types import ResponseSchema
from floorturn.sql.json_queries import JsonRow

IS_TRAFFIC = ~has_up_state(UpState.CANCELLED)

# An up that is only offered to a rep is not yet that rep's customer.
IS_ACCEPTED_VISIT = has_up_state(*ACCEPTED_UP_STATES)

RESULT_COUNT_COLUMNS = (
    func.count().filter(IS_TRAFFIC).label("traffic_count"),
    func.count().filter(has_up_state(UpState.OUTCOME_LOGGED)).label("outcome_count"),
    func.count().filter(has_up_state(UpState.OUTCOME_LOGGED), Up.is_sold.is_(True)).label("sold_count"),
    func.count().filter(has_up_state(UpState.FINISHED)).label("pending_outcome_count"),
)


def calculate_percentage(count: int, total_count: int) -> float | None:
    """Rounds half up to one decimal place, in integers: `round` would turn 6.25 into 6.2."""
    if total_count == 0:
        return None
    return (2000 * count + total_count) // (2 * total_count) / 10


class ResultCounts(ResponseSchema):
    traffic_count: int = 0
    outcome_count: int = 0
    sold_count: int = 0
    pending_outcome_count: int = 0

    @classmethod
    def from_sum(cls, rows: Sequence[JsonRow], **fields: object) -> Self:
        """Takes `fields` as given, and sums each other field over the column of its name."""
        sums = {name: sum(row[name] for row in rows) for name in cls.model_fields if name not in fields}
        return cls.model_validate(sums | fields)

    @computed_field  # type: ignore[prop-decorator]  # mypy does not support decorators on properties.
    @property
    def closing_percentage(self) -> float | None:
        return calculate_percentage(self.sold_count, self.outcome_count)
