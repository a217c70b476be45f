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

    async def log_customer(self, visit_type="walk_in", **fields):
        body = {"id": str(uuid4()), "store_id": self.store_id, "visit_type": visit_type, **fields}
        return read_json(await self.manager.post("/ups", body))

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

    async def list_events(self, viewer=None):
        """Newest first."""
        response = await (viewer or self.manager).get("/queue/events", params={"store": self.store_id})
        return read_json(response)["items"]


def build_outcome(finished_up, result="Lost"):
    """Answers only the default question "Result"."""
    question = next(question for question in finished_up["question_snapshot"] if question["label"] == "Result")
    return {"answers": [{"question_id": question["id"], "value": result}]}
