import pytest

from floorturn.auth.passwords import LOW_COST
from floorturn.models import Role
from tests.support.api_user import read_json
from tests.support.factory import PASSWORD

NOT_AUTHORIZED = {"code": "account_not_authorized", "message": "Account not authorized"}


async def test_sign_in_returns_the_user_and_a_working_token(maria, device):
    session = read_json(await device.sign_in())

    assert session["user"]["id"] == maria.id
    assert read_json(await device.get_current_user()) == session["user"]


@pytest.mark.parametrize("auth_subject", ["MARIA", "  Maria ", "maria\n"])
async def test_login_is_trimmed_and_case_folded(maria, device, auth_subject):
    assert (await device.sign_in(auth_subject)).status_code == 200


async def test_login_is_unique_across_organizations(maria, factory):
    admin = await factory.create_user(await factory.create_organization("Harbor Group"), Role.CORPORATE)

    response = await admin.post("/users", {"auth_subject": " MARIA", "display_name": "Maria", "role": "corporate"})

    assert response.json()["fields"] == {"auth_subject": "This login is already in use. Choose another."}


@pytest.mark.parametrize(
    ("auth_subject", "password"),
    [("nobody", PASSWORD), ("former", PASSWORD), ("maria", "a wrong password"), ("maria", PASSWORD.upper())],
    ids=["unknown account", "disabled account", "wrong password", "password in another case"],
)
async def test_every_refusal_gets_the_same_403(maria, factory, floor, device, auth_subject, password):
    await factory.create_user(floor.organization, Role.REP, auth_subject="former", disabled=True)

    response = await device.sign_in(auth_subject, password)

    assert (response.status_code, response.json()) == (403, NOT_AUTHORIZED)


async def test_accented_password_matches_in_either_unicode_form(signed_in_device, device):
    read_json(await signed_in_device.change_password(new_password="caf\u00e9 on the corner"))

    assert (await device.sign_in(password="cafe\u0301 on the corner")).status_code == 200


async def test_password_reset_during_verification_refuses_the_old_password(maria, floor, device, context, monkeypatch):
    async def verify_during_reset(password, password_hash):
        read_json(await floor.manager.post(f"/users/{maria.id}/reset-password"))
        return LOW_COST.verify(password, password_hash)

    monkeypatch.setattr(context.password_hasher, "verify_password", verify_during_reset)

    assert (await device.sign_in()).json() == NOT_AUTHORIZED
