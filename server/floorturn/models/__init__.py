"""All tables. Importing this package registers them with `Base.metadata`."""

from floorturn.models.base import Base
from floorturn.models.organizations import BoardRules, Organization, Region, Store
from floorturn.models.outcomes import OutcomeAnswer, OutcomeQuestion, QuestionSnapshot, QuestionType
from floorturn.models.password_attempts import PasswordAttempt
from floorturn.models.queue_events import EventKind, QueueEvent
from floorturn.models.rep_statuses import RepState, RepStatus
from floorturn.models.reports import (
    SCHEDULED_PERIODS,
    ReportPeriod,
    ReportRun,
    ReportSection,
    ReportSettingsColumns,
    RunStatus,
    ScopeType,
)
from floorturn.models.ups import (
    ACCEPTED_UP_STATES,
    OPEN_UP_STATES,
    VISIT_TYPE_LABELS,
    Up,
    UpState,
    VisitType,
    has_up_state,
)
from floorturn.models.users import AuthSession, Role, User

__all__ = [
    "ACCEPTED_UP_STATES",
    "OPEN_UP_STATES",
    "SCHEDULED_PERIODS",
    "VISIT_TYPE_LABELS",
    "AuthSession",
    "Base",
    "BoardRules",
    "EventKind",
    "Organization",
    "OutcomeAnswer",
    "OutcomeQuestion",
    "PasswordAttempt",
    "QuestionSnapshot",
    "QuestionType",
    "QueueEvent",
    "Region",
    "RepState",
    "RepStatus",
    "ReportPeriod",
    "ReportRun",
    "ReportSection",
    "ReportSettingsColumns",
    "Role",
    "RunStatus",
    "ScopeType",
    "Store",
    "Up",
    "UpState",
    "User",
    "VisitType",
    "has_up_state",
]
