"""Wording that the e-mail and the export share."""

from floorturn.models import QuestionType, ReportSection
from floorturn.reports.schemas import ChoiceCount, QuestionResults

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")


SECTION_TITLES = {
    ReportSection.TRAFFIC: "Traffic",
    ReportSection.VISIT_TYPES: "Closing by visit type",
    ReportSection.STORES: "Closing by store",
    ReportSection.REPS: "Closing by rep",
    ReportSection.ANSWERS: "Outcome answers",
    ReportSection.STAFFING: "Traffic by weekday and hour",
    ReportSection.FAIRNESS: "Fairness",
}


def format_hour(hour: int) -> str:
    return f"{hour % 12 or 12} {'AM' if hour < 12 else 'PM'}"


def format_question_label(question: QuestionResults) -> str:
    return question.label if question.is_current else f"{question.label} (earlier version)"


def format_choice_label(question: QuestionResults, choice: ChoiceCount) -> str:
    return choice.value.capitalize() if question.type == QuestionType.YES_NO else choice.value
