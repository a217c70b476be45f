import asyncio
import csv

import pytest

from tests.support.api_user import read_json

MAYA = "Maya Chen,maya@example.com,Sales Rep,Northgate Motors,"
LUIS = "Luis Ortega,luis,store manager,Lakeside,East"


def build_files(lines):
    return {"file": ("users.csv", "\n".join(["Name,Login,Role,Stores,Region", *lines]).encode())}


async def preview_roster(importer, *lines):
    return read_json(await importer.post("/roster/preview", files=build_files(lines)))


async def import_roster(importer, *lines, **fields):
    return await importer.post("/roster/import", files=build_files(lines), data={"timezone": "UTC", **fields})


async def list_names(admin):
    return [user["display_name"] for user in read_json(await admin.get("/users"))["items"]]


def read_password_rows(response):
    content = read_json(response)["passwords_file"]["content"]
    return list(csv.DictReader(content.removeprefix("\ufeff").splitlines()))


async def sign_in(client, password_row):
    credentials = {"auth_subject": password_row["Login"], "password": password_row["Temporary password"]}
    return await client.post("/auth/login", json=credentials)


async def test_preview_shows_new_users_stores_and_regions(admin):
    preview = await preview_roster(admin, MAYA, LUIS)

    assert [(row["row_number"], row["status"], row["role"], row["assignment_names"]) for row in preview["rows"]] == [
        (2, "new", "rep", ["Northgate Motors"]),
        (3, "new", "store_manager", ["Lakeside"]),
    ]
    assert preview["stores"] == [{"name": "Lakeside", "region_name": "East", "is_new": True}]
    assert preview["new_region_names"] == ["East"]


async def test_preview_saves_nothing(admin):
    await preview_roster(admin, MAYA, LUIS)

    assert await list_names(admin) == ["A", "Admin", "B", "C", "Manager"]
    assert (len(read_json(await admin.get("/stores"))), read_json(await admin.get("/regions"))) == (1, [])


async def test_imported_rep_is_on_the_board(floor, admin):
    read_json(await import_roster(admin, MAYA))

    assert (await floor.get_rep("Maya Chen"))["state"] == "off"


async def test_imported_rep_is_on_a_new_stores_board(admin):
    read_json(await import_roster(admin, "Ana,ana,rep,Bay,"))

    store = read_json(await admin.get("/stores"))[0]
    board = read_json(await admin.get("/board", params={"store": store["id"]}))
    assert [(rep["display_name"], rep["state"]) for rep in board["reps"]] == [("Ana", "off")]


async def test_imported_user_signs_in_with_the_password_in_the_file(admin, client):
    [password_row] = read_password_rows(await import_roster(admin, MAYA))

    user = read_json(await sign_in(client, password_row))["user"]

    assert (user["display_name"], user["email"], user["must_change_password"]) == (
        "Maya Chen",
        "maya@example.com",
        True,
    )


async def test_new_store_gets_the_timezone_and_the_region(admin):
    read_json(await import_roster(admin, LUIS, timezone="America/Denver"))

    store = read_json(await admin.get("/stores"))[0]
    assert (store["name"], store["timezone"], store["region_name"]) == ("Lakeside", "America/Denver", "East")


async def test_new_store_without_a_timezone_is_a_field_error(admin):
    response = await admin.post("/roster/import", files=build_files([LUIS]))

    assert list(response.json()["fields"]) == ["timezone"]


async def test_existing_store_without_a_region_is_put_into_the_named_one(admin):
    read_json(await import_roster(admin, MAYA + "West"))

    assert read_json(await admin.get("/stores"))[0]["region_name"] == "West"


async def test_single_store_row_decides_the_region_over_a_row_with_several_stores(admin):
    preview = await preview_roster(admin, "Ana,ana,rep,Lakeside; Bay,West", LUIS)

    assert {store["name"]: store["region_name"] for store in preview["stores"]} == {"Lakeside": "East", "Bay": "West"}


@pytest.mark.parametrize(
    "cell", ["northgate  MOTORS;Lakeside", '"Northgate Motors, lakeside"', "Northgate Motors|Lakeside."]
)
async def test_store_list_is_split_and_matched_in_any_case(admin, cell):
    preview = await preview_roster(admin, LUIS, f"Ana,ana,rep,{cell},")

    assert preview["rows"][1]["assignment_names"] == ["Northgate Motors", "Lakeside"]


async def test_existing_store_name_with_a_comma_is_one_store(floor, factory, admin):
    await factory.create_store(floor.organization, "Bay, Inc.")

    preview = await preview_roster(admin, 'Ana,ana,rep,"Bay, Inc.",')

    assert preview["rows"][0]["assignment_names"] == ["Bay, Inc."]


@pytest.mark.parametrize(
    ("line", "expected_error"),
    [
        (",ana,rep,Lakeside,", "The name is missing."),
        ("Ana,,rep,Lakeside,", "The login or e-mail is missing."),
        (f"{'x' * 81},ana,rep,Lakeside,", "Name: Use 80 characters or fewer."),
        ("Ana,ana,cashier,Lakeside,", "“cashier” isn't a role."),
        ("Ana,ana,rep,,", "This role needs at least one store."),
        ("Ana,ana,regional,,", "A regional manager needs at least one region."),
        ("Ana,LUIS,rep,Lakeside,", "Row 2 has the same login."),
        ("Ana,ana,rep,Lakeside,West", "“Lakeside” is in the region “East”, not “West”."),
        ('Ana,ana,rep,"Bay, Inc.",', "“Bay, Inc.” could be one store or several."),
        (f"Ana,ana,rep,{'x' * 81},", "A store's name is one line of up to 80 characters."),
        ("Diaz,Ana,ana,rep,Lakeside,East", "This row has more cells than the header."),
    ],
)
async def test_row_error_names_the_cause(admin, line, expected_error):
    row = (await preview_roster(admin, LUIS, line))["rows"][1]

    assert (row["row_number"], row["status"]) == (3, "error")
    assert row["error"].startswith(expected_error)


async def test_name_shared_by_two_stores_is_a_row_error(floor, factory, admin):
    await factory.create_store(floor.organization, "Northgate Motors")

    [row] = (await preview_roster(admin, MAYA))["rows"]

    assert row["error"] == "Several stores are named “Northgate Motors”. Rename one of them first."


async def test_login_of_another_organization_is_an_error_that_reveals_nothing_else(factory, admin):
    login = (await factory.create_floor()).manager.user.auth_subject

    [row] = (await preview_roster(admin, f"Ana,{login},rep,Lakeside,"))["rows"]

    assert (row["display_name"], row["error"]) == ("Ana", "This login is already in use. Choose another.")


@pytest.mark.parametrize(
    ("line", "expected_error"),
    [
        ("Ana,ana,store manager,Northgate Motors,", "Only a corporate admin can give someone this role."),
        ("Ana,ana,rep,Lakeside,", "“Lakeside” isn't one of your stores."),
    ],
)
async def test_store_managers_permissions_apply_to_each_row(floor, factory, line, expected_error):
    await factory.create_store(floor.organization, "Lakeside")

    preview = await preview_roster(floor.manager, MAYA, line)

    assert [row["error"] for row in preview["rows"]] == [None, expected_error]


async def test_one_bad_row_imports_nothing(admin):
    response = await import_roster(admin, MAYA, "Ana,ana,cashier,Lakeside,")

    assert (response.status_code, await list_names(admin)) == (422, ["A", "Admin", "B", "C", "Manager"])


async def test_second_import_changes_nothing(admin, client):
    password_rows = read_password_rows(await import_roster(admin, MAYA, LUIS))

    result = read_json(await import_roster(admin, MAYA, LUIS))

    assert result == {"created_user_count": 0, "created_store_count": 0, "password_count": 0, "passwords_file": None}
    assert (await sign_in(client, password_rows[0])).status_code == 200


async def test_simultaneous_imports_of_one_file_create_everything_once(admin):
    responses = await asyncio.gather(import_roster(admin, MAYA, LUIS), import_roster(admin, MAYA, LUIS))

    assert sorted(read_json(response)["created_user_count"] for response in responses) == [0, 2]
    assert len(read_json(await admin.get("/stores"))) == 2


async def test_reissue_replaces_a_lost_temporary_password(admin, client):
    [lost_row] = read_password_rows(await import_roster(admin, MAYA))

    [new_row] = read_password_rows(await import_roster(admin, MAYA, reissue_passwords=True))

    assert [(await sign_in(client, row)).status_code for row in (lost_row, new_row)] == [403, 200]


async def test_reissue_leaves_a_chosen_password_unchanged(floor, admin):
    line = f"A,{floor.reps['A'].user.auth_subject},rep,Northgate Motors,"

    assert read_json(await import_roster(admin, line, reissue_passwords=True))["password_count"] == 0


async def test_passwords_file_keeps_formulas_as_text(admin):
    [row] = read_password_rows(await import_roster(admin, "=1+1,@ana,rep,-Bay,"))

    assert (row["Name"], row["Login"], row["Stores or regions"]) == ("'=1+1", "'@ana", "'-Bay")


async def test_filled_in_template_is_accepted(admin):
    template = read_json(await admin.get("/roster/template"))["content"]

    preview = read_json(await admin.post("/roster/preview", files={"file": (template + MAYA).encode()}))

    assert [row["status"] for row in preview["rows"]] == ["new"]
