"""The status that each caller gets from each route. Every route in openapi.json needs a row."""

from dataclasses import dataclass

# The columns are `CALLER_NAMES`: the five roles in the store's scope; a rep and a manager of another store; the manager
# of another region; another organization's admin; an admin with a temporary password; a disabled admin; no token.
# fmt: off
#                        rep  mgr  reg  corp disp | other: rep mgr region org | temp disabled no token
PUBLIC =                (200, 200, 200, 200, 200,   200, 200, 200, 200,   200, 200, 200)
PUBLIC_NO_CONTENT =     (204, 204, 204, 204, 204,   204, 204, 204, 204,   204, 204, 204)
NEEDS_REFRESH_TOKEN =   (401, 401, 401, 401, 401,   401, 401, 401, 401,   401, 401, 401)
OWN_ACCOUNT =           (200, 200, 200, 200, 200,   200, 200, 200, 200,   200, 401, 401)
ANY_ROLE =              (200, 200, 200, 200, 200,   200, 200, 200, 200,   403, 401, 401)
ANY_STAFF_NO_CONTENT =  (204, 204, 204, 204, 403,   204, 204, 204, 204,   403, 401, 401)
ANY_MANAGER =           (403, 200, 200, 200, 403,   403, 200, 200, 200,   403, 401, 401)
ANY_FLOOR_MANAGER =     (403, 200, 403, 200, 403,   403, 200, 403, 200,   403, 401, 401)
ANY_ADMIN =             (403, 403, 403, 200, 403,   403, 403, 403, 200,   403, 401, 401)
STORE_VIEWERS =         (200, 200, 200, 200, 200,   404, 404, 404, 404,   403, 401, 401)
STORE_STAFF =           (200, 200, 200, 200, 403,   404, 404, 404, 404,   403, 401, 401)
FLOOR_STAFF =           (200, 200, 403, 200, 403,   404, 404, 403, 404,   403, 401, 401)
FLOOR_MANAGERS =        (403, 200, 403, 200, 403,   403, 404, 403, 404,   403, 401, 401)
MANAGERS =              (403, 200, 200, 200, 403,   403, 404, 404, 404,   403, 401, 401)
MANAGERS_NO_CONTENT =   (403, 204, 204, 204, 403,   403, 404, 404, 404,   403, 401, 401)
ADMINS =                (403, 403, 403, 200, 403,   403, 403, 403, 404,   403, 401, 401)
REGION_MANAGERS =       (403, 404, 200, 200, 403,   403, 404, 404, 404,   403, 401, 401)
# A rep who names another rep is refused for their role, before the store is looked up.
NAMED_REP_OR_MANAGERS = (200, 200, 403, 200, 403,   403, 404, 403, 404,   403, 401, 401)
# A roster names its stores in rows, so a store outside the importer's scope is an error in the file.
ROSTER_IMPORTERS =      (403, 200, 403, 200, 403,   403, 422, 403, 422,   403, 401, 401)
# fmt: on


@dataclass(frozen=True)
class Row:
    """A valid request. Its strings may hold the scenario's {placeholders}."""

    statuses: tuple
    json: dict | None = None
    params: dict | None = None
    files: dict | None = None
    up_state: str | None = None


STORE = {"store": "{store_id}"}
REP_IN_STORE = {"store_id": "{store_id}", "rep_id": "{rep_id}"}
REASON = {"reason": "Test reason"}
ANSWERS = {"answers": [{"question_id": "{question_id}", "value": "Sold"}]}
NEW_REP = {"auth_subject": "{new_id}", "display_name": "Maya Chen", "role": "rep", "store_ids": ["{store_id}"]}
NEW_REP_ROSTER = {"file": "Name,Login,Role,Stores\nMaya Chen,{new_id},rep,Northgate Motors"}
QUESTION_IDS = [f"{{question_ids[{index}]}}" for index in range(4)]
STORE_SCOPE = {"scope": "store", "scope_id": "{store_id}"}
REGION_SCOPE = {"scope": "region", "scope_id": "{region_id}"}
DATES = {"from": "2027-01-13", "to": "2027-01-13"}
REPORT_SETTINGS = {"report_recipients": [], "daily_send_time": "08:00", "report_periods": [], "report_sections": []}

PERMISSION_TABLE = {
    "GET /health": Row(PUBLIC),
    "GET /health/ready": Row(PUBLIC),
    "POST /auth/login": Row(PUBLIC, {"auth_subject": "{login}", "password": "{password}"}),
    "POST /auth/password": Row(OWN_ACCOUNT, {"current_password": "{password}", "new_password": "another password"}),
    "POST /auth/refresh": Row(NEEDS_REFRESH_TOKEN, {"refresh_token": "unknown"}),
    "POST /auth/logout": Row(PUBLIC_NO_CONTENT, {"refresh_token": "unknown"}),
    "GET /users/me": Row(OWN_ACCOUNT),
    "PUT /users/me/push-token": Row(ANY_STAFF_NO_CONTENT, {"token": "{new_id}"}),
    "GET /board": Row(STORE_VIEWERS, params=STORE),
    "GET /queue/events": Row(STORE_STAFF, params=STORE),
    "POST /queue/check-in": Row(NAMED_REP_OR_MANAGERS, REP_IN_STORE),
    "POST /queue/check-out": Row(NAMED_REP_OR_MANAGERS, REP_IN_STORE),
    "POST /queue/break": Row(NAMED_REP_OR_MANAGERS, REP_IN_STORE),
    "POST /queue/remove": Row(FLOOR_MANAGERS, REP_IN_STORE | REASON),
    "PATCH /queue/order": Row(
        FLOOR_MANAGERS, {"store_id": "{store_id}", "rep_ids": ["{second_rep_id}", "{rep_id}"], **REASON}
    ),
    "GET /ups": Row(STORE_STAFF, params=STORE),
    "POST /ups": Row(FLOOR_MANAGERS, {"id": "{new_id}", "store_id": "{store_id}", "visit_type": "walk_in"}),
    "GET /ups/{up_id}": Row(STORE_STAFF, up_state="accepted"),
    "PATCH /ups/{up_id}": Row(FLOOR_STAFF, {"customer_label": "Red jacket"}, up_state="accepted"),
    "POST /ups/{up_id}/accept": Row(FLOOR_STAFF, {"rep_id": "{rep_id}"}, up_state="pending"),
    "POST /ups/{up_id}/finish": Row(FLOOR_STAFF, {"rep_id": "{rep_id}"}, up_state="accepted"),
    "POST /ups/{up_id}/defer-outcome": Row(FLOOR_STAFF, {"rep_id": "{rep_id}"}, up_state="finished"),
    "POST /ups/{up_id}/outcome": Row(FLOOR_STAFF, ANSWERS, up_state="finished"),
    "POST /ups/{up_id}/correct-outcome": Row(FLOOR_MANAGERS, ANSWERS | REASON, up_state="outcome_logged"),
    "POST /ups/{up_id}/cancel": Row(FLOOR_MANAGERS, REASON, up_state="pending"),
    "POST /ups/{up_id}/reassign": Row(FLOOR_MANAGERS, {"rep_id": "{second_rep_id}", **REASON}, up_state="pending"),
    "POST /ups/{up_id}/offer-again": Row(FLOOR_MANAGERS, up_state="waiting"),
    "POST /ups/{up_id}/send-to-rotation": Row(FLOOR_MANAGERS, up_state="waiting"),
    "POST /ups/{up_id}/mark-unserved": Row(FLOOR_MANAGERS, up_state="waiting"),
    "GET /reps/{rep_id}/results": Row(STORE_STAFF, params=STORE),
    "GET /stores": Row(ANY_ROLE),
    "POST /stores": Row(ADMINS, {"name": "Bay", "timezone": "UTC", "region_id": "{region_id}"}),
    "PATCH /stores/{store_id}": Row(ADMINS, {"name": "Bay"}),
    "GET /regions": Row(ANY_MANAGER),
    "POST /regions": Row(ANY_ADMIN, {"name": "North"}),
    "PATCH /regions/{region_id}": Row(ADMINS, {"name": "North"}),
    "GET /timezones": Row(ANY_MANAGER),
    "GET /stores/{store_id}/rules": Row(MANAGERS),
    "PATCH /stores/{store_id}/rules": Row(MANAGERS, {"accept_timeout_s": 30}),
    "POST /stores/{store_id}/copy-settings": Row(MANAGERS_NO_CONTENT, {"store_ids": ["{store_id}"]}),
    "GET /stores/{store_id}/questions": Row(MANAGERS),
    "POST /stores/{store_id}/questions": Row(MANAGERS, {"label": "Financing?", "type": "yes_no"}),
    "PUT /stores/{store_id}/questions/order": Row(MANAGERS_NO_CONTENT, {"question_ids": QUESTION_IDS}),
    "PATCH /questions/{question_id}": Row(MANAGERS, {"label": "Outcome"}),
    "GET /users": Row(FLOOR_MANAGERS, params=STORE),
    "POST /users": Row(FLOOR_MANAGERS, NEW_REP),
    "PATCH /users/{user_id}": Row(FLOOR_MANAGERS, {"display_name": "Ana Diaz"}),
    "POST /users/{user_id}/reset-password": Row(FLOOR_MANAGERS),
    "GET /roster/template": Row(ANY_FLOOR_MANAGER),
    "POST /roster/preview": Row(ANY_FLOOR_MANAGER, files=NEW_REP_ROSTER),
    "POST /roster/import": Row(ROSTER_IMPORTERS, files=NEW_REP_ROSTER),
    "GET /reports": Row(MANAGERS, params=STORE_SCOPE | DATES),
    "GET /reports/traffic": Row(MANAGERS, params=STORE_SCOPE | DATES),
    "GET /reports/export": Row(REGION_MANAGERS, params=REGION_SCOPE | DATES),
    "GET /reports/scopes": Row(ANY_MANAGER),
    "GET /reports/settings": Row(MANAGERS, params=STORE_SCOPE),
    "PUT /reports/settings": Row(REGION_MANAGERS, REPORT_SETTINGS, params=REGION_SCOPE),
    "GET /reports/recipients": Row(MANAGERS, params=STORE_SCOPE),
    "POST /reports/send": Row(MANAGERS, STORE_SCOPE | DATES | {"period": "day"}),
    "GET /reports/runs": Row(MANAGERS, params=STORE_SCOPE),
    "POST /reports/runs/{run_id}/retry": Row(MANAGERS),
}
