"""One store's day. Its people act on the board that they poll, and note each write that the server acknowledges."""

import asyncio
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime
from uuid import uuid4

from faults.client import ApiUser, ConflictError, Json, activate_user

ACCEPT_TIMEOUT_S = 15
POLL_INTERVAL_S = 0.4
ARRIVAL_INTERVAL_S = 1
IGNORED_UP_RATE = 0.02
BREAK_RATE = 0.02
REORDER_RATE = 0.1


@dataclass
class Floor:
    store_id: str
    manager: ApiUser
    reps: list[ApiUser]
    is_open: bool = True
    is_empty: bool = False
    # Keyed by the event's kind and the id of its up or, for a queue event, its rep.
    acknowledged_events: Counter[tuple[str, str]] = field(default_factory=Counter)
    acknowledged_answers: dict[str, str] = field(default_factory=dict)
    ignored_offers: set[tuple[str, str]] = field(default_factory=set)

    def is_chosen(self, rate: float) -> bool:
        return self.is_open and self.manager.network.random.random() < rate

    async def get_board(self, viewer: ApiUser) -> Json:
        return await viewer.request("GET", f"/board?store={self.store_id}")

    async def change_status(self, rep: ApiUser, kind: str) -> None:
        await rep.send_write(f"/queue/{kind.replace('_', '-')}", {"store_id": self.store_id})
        self.acknowledged_events[kind, rep.id] += 1

    async def advance_visit(self, rep: ApiUser, up_id: str, kind: str, body: Json = None) -> None:
        await rep.send_write(f"/ups/{up_id}/{kind}", body)
        self.acknowledged_events[kind, up_id] += 1

    async def submit_outcome(self, rep: ApiUser, up: Json) -> None:
        question = next(question for question in up["question_snapshot"] if question["required"])
        value = rep.network.random.choice(question["options"])
        answers = [{"question_id": question["id"], "value": value}]
        await self.advance_visit(rep, up["id"], "outcome", {"answers": answers})
        self.acknowledged_answers[up["id"]] = value

    async def log_customer(self) -> None:
        body = {"id": str(uuid4()), "store_id": self.store_id, "visit_type": "walk_in"}
        if self.is_chosen(0.15):
            body |= {"visit_type": "appointment", "requested_rep_id": self.manager.network.random.choice(self.reps).id}
        elif self.is_chosen(0.15) and self.acknowledged_answers:
            body |= {"visit_type": "be_back", "original_up_id": next(reversed(self.acknowledged_answers))}
        await self.manager.send_write("/ups", body)
        self.acknowledged_events["arrive", body["id"]] += 1

    async def perform_rep_step(self, rep: ApiUser) -> None:
        board = await self.get_board(rep)
        status = next(status for status in board["reps"] if status["user_id"] == rep.id)
        match status["state"]:
            case "off" | "break":
                await self.change_status(rep, "check_in")
            case "available" if self.is_chosen(BREAK_RATE):
                await self.change_status(rep, "break")
            case "pending_accept" if self.is_chosen(IGNORED_UP_RATE):
                self.ignored_offers.add((rep.id, status["accept_deadline_at"]))
            case "pending_accept" if (rep.id, status["accept_deadline_at"]) not in self.ignored_offers:
                with suppress(ConflictError):  # The deadline has passed.
                    await self.advance_visit(rep, status["current_up_id"], "accept")
            case "with_customer":
                await self.advance_visit(rep, status["current_up_id"], "finish")
            case "awaiting_outcome":
                await self.submit_outcome(rep, board["pending_outcomes"][0])

    async def run_rep(self, rep: ApiUser) -> None:
        while not self.is_empty:
            await self.perform_rep_step(rep)
            await asyncio.sleep(POLL_INTERVAL_S)
        await self.change_status(rep, "check_out")

    async def perform_manager_step(self) -> None:
        if self.is_open:
            await self.log_customer()
        board = await self.get_board(self.manager)
        with suppress(ConflictError):  # The board has changed since the poll.
            for up in board["ups"]:
                if up["needs_manager"]:
                    await self.manager.send_write(f"/ups/{up['id']}/offer-again")
            if self.is_chosen(REORDER_RATE):
                rep_ids = [rep["user_id"] for rep in reversed(board["reps"]) if rep["queue_position"]]
                order = {"store_id": self.store_id, "rep_ids": rep_ids, "reason": "Reversed"}
                await self.manager.send_write("/queue/order", order, "PATCH")
        has_visits = board["ups"] or any(rep["pending_outcome_count"] for rep in board["reps"])
        self.is_empty = not self.is_open and not has_visits

    async def run_manager(self) -> None:
        while not self.is_empty:
            await self.perform_manager_step()
            await asyncio.sleep(ARRIVAL_INTERVAL_S)

    async def run_day(self) -> None:
        """Returns once `is_open` is false, every customer has an outcome and every rep has checked out."""
        await asyncio.gather(self.run_manager(), *map(self.run_rep, self.reps))


def get_noon_timezone() -> str:
    """A zone in which no midnight reset falls into the run. The sign of an Etc/GMT name is inverted."""
    return f"Etc/GMT{datetime.now(UTC).hour - 12:+d}"


async def create_floor(admin: ApiUser, name: str, rep_count: int) -> Floor:
    store = await admin.request("POST", "/stores", {"name": name, "timezone": get_noon_timezone()})
    await admin.request("PATCH", f"/stores/{store['id']}/rules", {"accept_timeout_s": ACCEPT_TIMEOUT_S})

    async def create_user(role: str, index: int) -> ApiUser:
        subject = f"{name}.{role}.{index}"
        body = {"auth_subject": subject, "display_name": subject, "role": role, "store_ids": [store["id"]]}
        user = await admin.request("POST", "/users", body)
        return await activate_user(admin.network, subject, user["temporary_password"])

    reps = await asyncio.gather(*(create_user("rep", index) for index in range(rep_count)))
    return Floor(store["id"], await create_user("store_manager", 0), reps)
