"""The data and the callers that the permission table runs against."""

from dataclasses import dataclass
from uuid import uuid4

from floorturn.models import Role
from tests.support.factory import PASSWORD
from tests.support.questions import list_questions
from tests.support.reports import build_failed_run

# The columns of the permission table.
CALLER_NAMES = (
    "rep",
    "store_manager",
    "regional",
    "corporate",
    "display",
    "other_store_rep",
    "other_store_manager",
    "other_region_manager",
    "other_organization_admin",
    "temporary_password_admin",
    "disabled_admin",
    "no_token",
)


async def create_caller(name, factory, floor, region):
    """Returns an ApiUser, or for `no_token` the plain client."""
    organization = floor.organization
    match name:
        case "rep":
            return floor.reps["A"]
        case "store_manager":
            return floor.manager
        case "regional":
            return await factory.create_user(organization, Role.REGIONAL, regions=[region])
        case "corporate":
            return await factory.create_user(organization, Role.CORPORATE)
        case "display":
            return await factory.create_user(organization, Role.DISPLAY, stores=[floor.store])
        case "other_store_rep" | "other_store_manager":
            role = Role.REP if name == "other_store_rep" else Role.STORE_MANAGER
            other_store = await factory.create_store(organization, "Lakeside", region=region)
            return await factory.create_user(organization, role, stores=[other_store])
        case "other_region_manager":
            other_region = await factory.create_region(organization, "East")
            return await factory.create_user(organization, Role.REGIONAL, regions=[other_region])
        case "other_organization_admin":
            return await factory.create_user(await factory.create_organization(), Role.CORPORATE)
        case "temporary_password_admin":
            return await factory.create_user(organization, Role.CORPORATE, must_change_password=True)
        case "disabled_admin":
            return await factory.create_user(organization, Role.CORPORATE, disabled=True)
        case "no_token":
            return factory.client


async def create_up(floor, state):
    """Returns an up of rep A in `state`. `waiting` is an appointment for the rep C, who is off."""
    if state == "waiting":
        return await floor.log_customer("appointment", requested_rep_id=floor.reps["C"].id)
    up = await floor.log_customer()
    step_count = ["pending", "accepted", "finished", "outcome_logged"].index(state)
    for step in [floor.accept_up, floor.finish_up, floor.submit_outcome][:step_count]:
        up = await step(up)
    return up


@dataclass
class Scenario:
    """A store in a region, with the reps A and B checked in. `values` fills the table's {placeholders}."""

    floor: object
    region: object
    values: dict

    def fill_placeholders(self, template):
        if isinstance(template, dict):
            return {key: self.fill_placeholders(value) for key, value in template.items()}
        if isinstance(template, list):
            return [self.fill_placeholders(value) for value in template]
        return template.format(**self.values) if isinstance(template, str) else template


async def create_scenario(factory, up_state):
    organization = await factory.create_organization()
    region = await factory.create_region(organization)
    floor = await factory.create_floor(organization, region=region)
    await floor.check_in("A", "B")
    questions = await list_questions(floor)
    await factory.update_rules(floor.store, report_recipients=["owner@summit.example"])
    failed_run = build_failed_run(floor, factory.context.clock())
    await factory.insert_rows(failed_run)
    values = {
        "org_id": organization.id,
        "region_id": region.id,
        "store_id": floor.store_id,
        "rep_id": floor.reps["A"].id,
        "user_id": floor.reps["A"].id,
        "second_rep_id": floor.reps["B"].id,
        "login": floor.manager.user.auth_subject,
        "password": PASSWORD,
        "question_id": questions[-1]["id"],
        "question_ids": [question["id"] for question in questions],
        "up_id": (await create_up(floor, up_state))["id"] if up_state else None,
        "run_id": failed_run.id,
        "new_id": uuid4(),
    }
    return Scenario(floor, region, values)
