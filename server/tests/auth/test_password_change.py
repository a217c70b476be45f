import pytest

from tests.support.api_user import read_json
from tests.support.factory import PASSWORD


@pytest.fixture
async def temporary_password(maria, floor):
    return read_json(await floor.manager.post(f"/users/{maria.id}/reset-password"))["temporary_password"]


async def test_temporary_password_signs_in_and_must_be_changed(temporary_password, device):
    session = read_json(await device.sign_in(password=temporary_password))

    assert session["user"]["must_change_password"] is True


@pytest.mark.parametrize("url", ["/stores", "/board?store={store_id}"])
async def test_temporary_password_opens_no_data(temporary_password, device, floor, url):
    await device.sign_in(password=temporary_password)

    response = await device.request("GET", url.format(store_id=floor.store_id))

    assert (response.status_code, response.json()["code"]) == (403, "password_change_required")


async def test_changing_the_temporary_password_opens_the_data(temporary_password, device):
    await device.sign_in(password=temporary_password)

    read_json(await device.change_password(temporary_password))

    assert (await device.request("GET", "/stores")).status_code == 200


async def test_only_the_new_password_signs_in(signed_in_device, device):
    await signed_in_device.change_password(new_password="three blue showrooms")

    assert (await device.sign_in(password=PASSWORD)).status_code == 403
    assert (await device.sign_in(password="three blue showrooms")).status_code == 200


@pytest.mark.parametrize(
    ("current_password", "new_password", "expected_fields"),
    [
        ("a wrong password", "three blue showrooms", {"current_password": "That isn't your current password."}),
        (PASSWORD, PASSWORD, {"new_password": "Choose a password that differs from the current one."}),
        (PASSWORD, "x" * 9, {"new_password": "Use 10 or more characters."}),
        (PASSWORD, "x" * 129, {"new_password": "Use 128 characters or fewer."}),
    ],
    ids=["wrong current password", "unchanged", "too short", "too long"],
)
async def test_refused_change_names_the_field(signed_in_device, current_password, new_password, expected_fields):
    response = await signed_in_device.change_password(current_password, new_password)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_change_ends_the_other_sessions(signed_in_device, device):
    await device.sign_in()

    await signed_in_device.change_password()

    assert (await device.get_current_user()).status_code == 401
    assert (await device.refresh_session()).status_code == 401


async def test_reset_ends_every_session(signed_in_device, maria, floor):
    read_json(await floor.manager.post(f"/users/{maria.id}/reset-password"))

    assert (await signed_in_device.get_current_user()).status_code == 401
    assert (await signed_in_device.refresh_session()).status_code == 401
