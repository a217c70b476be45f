"""Every router of the API. Matching is in order, so the most frequent requests come first."""

from floorturn.api.health import router as health_router
from floorturn.auth.router import router as auth_router
from floorturn.board.queue_router import router as queue_router
from floorturn.board.router import router as board_router
from floorturn.board.socket_router import router as socket_router
from floorturn.board.ups_router import router as ups_router
from floorturn.outcomes.router import router as outcomes_router
from floorturn.push.router import router as push_router
from floorturn.reports.delivery_router import router as report_delivery_router
from floorturn.reports.router import router as reports_router
from floorturn.stores.router import router as stores_router
from floorturn.stores.settings_router import router as settings_router
from floorturn.users.roster.router import router as roster_router
from floorturn.users.router import router as users_router

ROUTERS = [
    health_router,
    board_router,
    ups_router,
    outcomes_router,
    queue_router,
    socket_router,
    auth_router,
    push_router,
    stores_router,
    settings_router,
    users_router,
    roster_router,
    reports_router,
    report_delivery_router,
]
