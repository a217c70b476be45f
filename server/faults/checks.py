"""What must hold during and after the faults."""

import json
from collections import Counter
from collections.abc import Sequence

from faults.floor import Floor
from faults.installation import Installation

MAX_PRINTED_VIOLATION_COUNT = 5

# Each query returns the rows that violate its invariant.
INVARIANT_QUERIES = {
    "queue positions are 1..n": """
        SELECT store_id FROM rep_statuses GROUP BY store_id HAVING max(queue_position) <> count(queue_position)""",
    "an available rep has a position, and a rep who is away has none": """
        SELECT user_id FROM rep_statuses
        WHERE state = 'available' AND queue_position IS NULL OR state IN ('off', 'break') AND queue_position > 0""",
    "busy reps and active ups match one to one": """
        SELECT rep.user_id, up.id
        FROM (SELECT * FROM rep_statuses WHERE state IN ('pending_accept', 'with_customer')) rep
        FULL JOIN (SELECT * FROM ups WHERE state IN ('pending', 'accepted')) up
            ON up.id = rep.current_up_id AND up.assigned_rep_id = rep.user_id
            AND (up.state = 'pending') = (rep.state = 'pending_accept')
        WHERE rep.user_id IS NULL OR up.id IS NULL""",
    "no rep is stuck in pending_accept": """
        SELECT id FROM ups WHERE state = 'pending' AND accept_deadline_at < now() - interval '5 seconds'""",
    "no customer waits while a rep could be offered them": """
        SELECT up.id FROM ups up JOIN rep_statuses rep USING (store_id)
        WHERE up.state = 'unassigned' AND rep.state = 'available' AND rep.pending_outcome_count = 0
            AND coalesce(up.reserved_rep_id, rep.user_id) = rep.user_id AND rep.user_id <> ALL(up.skipped_rep_ids)""",
    "pending outcome counts match the finished ups": """
        SELECT user_id FROM rep_statuses
        WHERE pending_outcome_count
            <> (SELECT count(*) FROM ups WHERE assigned_rep_id = user_id AND state = 'finished')""",
    "each queue change starts from the result of the one before": """
        SELECT id FROM (
            SELECT *, lag(queue_after, 1, '{}') OVER (PARTITION BY store_id ORDER BY sequence) AS previous_queue
            FROM queue_events WHERE queue_before <> queue_after) event
        WHERE queue_before <> previous_queue""",
    "the queue is the result of its last change": """
        SELECT id FROM stores
        WHERE ARRAY(SELECT user_id FROM rep_statuses WHERE store_id = stores.id AND queue_position > 0
                    ORDER BY queue_position)
            <> (SELECT queue_after FROM queue_events WHERE store_id = stores.id AND queue_before <> queue_after
                ORDER BY sequence DESC LIMIT 1)""",
}

SAVED_EVENTS_QUERY = """
    SELECT kind, up_id::text FROM queue_events WHERE kind IN ('arrive', 'accept', 'finish', 'outcome')
    UNION ALL SELECT kind, rep_id::text FROM queue_events WHERE kind IN ('check_in', 'break', 'check_out')
"""


class Checklist:
    def __init__(self) -> None:
        self.failure_count = 0

    def record_check(self, description: str, violations: Sequence[object]) -> None:
        self.failure_count += bool(violations)
        print(f"{'FAIL' if violations else 'ok  '} {description}", flush=True)
        for violation in violations[:MAX_PRINTED_VIOLATION_COUNT]:
            print(f"       {violation}")


async def check_invariants(installation: Installation, checklist: Checklist, stage: str) -> None:
    violations = [
        f"{invariant}: {row}"
        for invariant, query in INVARIANT_QUERIES.items()
        for row in await installation.fetch_rows(query)
    ]
    checklist.record_check(f"The {len(INVARIANT_QUERIES)} rotation invariants hold {stage}", violations)


async def check_acknowledged_writes(installation: Installation, checklist: Checklist, floors: list[Floor]) -> None:
    expected = sum((floor.acknowledged_events for floor in floors), Counter[tuple[str, str]]())
    saved = Counter(await installation.fetch_rows(SAVED_EVENTS_QUERY))
    checklist.record_check(f"Each of {expected.total()} acknowledged writes is saved", list(expected - saved))
    checklist.record_check("No write is saved twice", list(saved - expected))

    expected_answers = {answer for floor in floors for answer in floor.acknowledged_answers.items()}
    saved_answers = set(await installation.fetch_rows("SELECT up_id::text, value FROM outcome_answers"))
    description = f"The answers of {len(expected_answers)} visits are saved as sent"
    checklist.record_check(description, list(expected_answers ^ saved_answers))


async def check_reports(installation: Installation, checklist: Checklist) -> None:
    run_count = len(await installation.fetch_rows("SELECT id FROM report_runs"))
    message_count = installation.mail_sink.message_count
    violations = [] if message_count == run_count else [f"message_count={message_count}"]
    checklist.record_check(f"Each of {run_count} reports is e-mailed once", violations)


def check_api_logs(installation: Installation, checklist: Checklist) -> None:
    entries = [json.loads(line) for api in installation.apis for line in api.log_path.read_text().splitlines()]
    checklist.record_check("No request got a 500", [entry for entry in entries if entry.get("status") == 500])
    problems = [entry["message"] for entry in entries if entry["level"] != "info"]
    # Per process: one line about PostgreSQL, one about Redis, and a few about the requests that the crash interrupted.
    has_too_many_lines = len(problems) > 5 * len(installation.apis)
    checklist.record_check(f"The outages log few lines ({len(problems)} lines)", problems if has_too_many_lines else [])
