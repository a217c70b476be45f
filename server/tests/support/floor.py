from uuid import uuid4

from tests.support.api_user import read_json


class Floor:
    """Drives one store through the API, and names reps by their display name. Every step must succeed."""

    def __init__(self, organization, store, manager, reps):
        self.organization = organization
        self.store = store
        self.store_id = str(store.id)
        self.manager = manager
        self.reps = reps

    def get_rep_name(self, rep_id):
        return next((name for name, rep in self.reps.items() if rep.id == rep_id), None)

    def get_assigned_rep(self, up):
        return self.reps[self.get_rep_name(up["assigned_rep_id"])]

    async def check_in(self, *names):
        for name in names:
            read_json(await self.reps[name].post("/queue/check-in", {"store_id": self.store_id}))

    async def take_break(self, name):
        read_json(await self.reps[name].post("/queue/break", {"store_id": self.store_id}))

    async def check_out(self, name):
        read_json(await self.reps[name].post("/queue/check-out", {"store_id": self.store_id}))

    async def remove_rep(self, name, reason="Left early"):
        body = {"store_id": self.store_id, "rep_id": self.reps[name].id, "reason": reason}
        read_json(await self.manager.post("/queue/remove", body))

    async def request_reorder(self, names, reason="Agreed swap"):
        """Returns the response, which may be a refusal."""
        body = {"store_id": self.store_id, "rep_ids": [self.reps[name].id for name in names], "reason": reason}
        return await self.manager.patch("/queue/order", body)

    async def update_rules(self, **rules):
        read_json(await self.manager.patch(f"/stores/{self.store_id}/rules", rules))

    def build_up_request(self, visit_type="walk_in", **fields):
        return {"id": str(uuid4()), "store_id": self.store_id, "visit_type": visit_type, **fields}

    async def log_customer(self, visit_type="walk_in", **fields):
        return read_json(await self.manager.post("/ups", self.build_up_request(visit_type, **fields)))

    async def log_appointment(self, name, **fields):
        return await self.log_customer("appointment", requested_rep_id=self.reps[name].id, **fields)

    async def cancel_up(self, up, reason="Not a customer"):
        return read_json(await self.manager.post(f"/ups/{up['id']}/cancel", {"reason": reason}))

    async def reassign_up(self, up, name, reason="Speaks Spanish"):
        body = {"rep_id": self.reps[name].id, "reason": reason}
        return read_json(await self.manager.post(f"/ups/{up['id']}/reassign", body))

    async def accept_up(self, up):
        return read_json(await self.get_assigned_rep(up).post(f"/ups/{up['id']}/accept"))

    async def finish_up(self, up):
        return read_json(await self.get_assigned_rep(up).post(f"/ups/{up['id']}/finish"))

    async def submit_outcome(self, finished_up, result="Lost"):
        body = build_outcome(finished_up, result)
        return read_json(await self.get_assigned_rep(finished_up).post(f"/ups/{finished_up['id']}/outcome", body))

    async def create_finished_up(self, visit_type="walk_in", **fields):
        return await self.finish_up(await self.accept_up(await self.log_customer(visit_type, **fields)))

    async def complete_visit(self, visit_type="walk_in", result="Lost", **fields):
        return await self.submit_outcome(await self.create_finished_up(visit_type, **fields), result)

    async def get_board(self, viewer=None):
        return read_json(await (viewer or self.manager).get("/board", params={"store": self.store_id}))

    async def get_up(self, up):
        return read_json(await self.manager.get(f"/ups/{up['id']}"))

    async def get_rep(self, name):
        return next(rep for rep in (await self.get_board())["reps"] if rep["display_name"] == name)

    async def get_queue(self):
        return [rep["display_name"] for rep in (await self.get_board())["reps"] if rep["queue_position"]]

    async def get_page(self, url, viewer=None, **params):
        return read_json(await (viewer or self.manager).get(url, params={"store": self.store_id, **params}))

    async def list_events(self, viewer=None, **params):
        """Newest first."""
        return (await self.get_page("/queue/events", viewer, **params))["items"]

    async def list_event_kinds(self, viewer=None, **params):
        """Oldest first."""
        return [event["kind"] for event in reversed(await self.list_events(viewer, **params))]

    async def find_event(self, kind, viewer=None):
        """The newest event of `kind`."""
        return next(event for event in await self.list_events(viewer) if event["kind"] == kind)

    async def list_ups(self, viewer=None, **params):
        return (await self.get_page("/ups", viewer, **params))["items"]

    async def get_results(self, name, viewer=None):
        return await self.get_page(f"/reps/{self.reps[name].id}/results", viewer)


def build_outcome(finished_up, result="Lost"):
    """Answers only the default question "Result"."""
    question = next(question for question in finished_up["question_snapshot"] if question["label"] == "Result")
    return {"answers": [{"question_id": question["id"], "value": result}]}
