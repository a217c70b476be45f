"""All tables. Importing this package registers them with `Base.metadata`."""

from floorturn.models.base import Base
from floorturn.models.organizations import BoardRules, Organization, Region, Store
from floorturn.models.outcomes import OutcomeAnswer, OutcomeQuestion, QuestionSnapshot, QuestionType
from floorturn.models.queue_events import EventKind, QueueEvent
from floorturn.models.rep_statuses import RepState, RepStatus
from floorturn.models.ups import OPEN_UP_STATES, Up, UpState, VisitType, has_up_state
from floorturn.models.users import AuthSession, Role, User

__all__ = [
    "OPEN_UP_STATES",
    "AuthSession",
    "Base",
    "BoardRules",
    "EventKind",
    "Organization",
    "OutcomeAnswer",
    "OutcomeQuestion",
    "QuestionSnapshot",
    "QuestionType",
    "QueueEvent",
    "Region",
    "RepState",
    "RepStatus",
    "Role",
    "Store",
    "Up",
    "UpState",
    "User",
    "VisitType",
    "has_up_state",
]
