import asyncio
import hashlib
import secrets

import jwt
import pytest
from sqlalchemy import select

from floorturn.models import AuthSession
from tests.support.api_user import read_json


async def test_access_token_expires_after_15_minutes(signed_in_device, clock):
    clock.advance(minutes=15)

    assert (await signed_in_device.get_current_user()).status_code == 401


async def test_refresh_replaces_an_expired_access_token(signed_in_device, clock):
    clock.advance(days=29)

    read_json(await signed_in_device.refresh_session())

    assert (await signed_in_device.get_current_user()).status_code == 200


async def test_session_ends_after_30_days_without_a_refresh(signed_in_device, clock):
    clock.advance(days=30)

    assert (await signed_in_device.refresh_session()).status_code == 401


async def test_refresh_extends_the_session(signed_in_device, clock):
    clock.advance(days=29)
    await signed_in_device.refresh_session()
    clock.advance(days=29)

    assert (await signed_in_device.refresh_session()).status_code == 200


async def test_refresh_token_is_stored_hashed(signed_in_device, context):
    expected_hash = hashlib.sha256(signed_in_device.session["refresh_token"].encode()).hexdigest()

    async with context.session_factory() as session:
        assert expected_hash in list(await session.scalars(select(AuthSession.refresh_token_hash)))


async def test_refresh_token_stops_working_once_its_successor_is_used(signed_in_device):
    first_token = signed_in_device.session["refresh_token"]
    read_json(await signed_in_device.refresh_session())
    read_json(await signed_in_device.refresh_session())

    assert (await signed_in_device.refresh_session(first_token)).status_code == 401


async def test_retry_of_a_refresh_whose_response_was_lost_gets_the_same_successor(signed_in_device):
    first_token = signed_in_device.session["refresh_token"]
    lost_session = read_json(await signed_in_device.refresh_session(first_token))

    retried_session = read_json(await signed_in_device.refresh_session(first_token))

    assert retried_session["refresh_token"] == lost_session["refresh_token"] != first_token


async def test_parallel_refreshes_all_get_a_working_token(signed_in_device):
    first_token = signed_in_device.session["refresh_token"]

    responses = await asyncio.gather(*(signed_in_device.refresh_session(first_token) for _ in range(5)))

    [successor] = {read_json(response)["refresh_token"] for response in responses}
    assert (await signed_in_device.refresh_session(successor)).status_code == 200


async def sign_out(device, refresh_token):
    return await device.request("POST", "/auth/logout", {"refresh_token": refresh_token})


async def test_sign_out_revokes_both_tokens(signed_in_device):
    await sign_out(signed_in_device, signed_in_device.session["refresh_token"])

    assert (await signed_in_device.get_current_user()).status_code == 401
    assert (await signed_in_device.refresh_session()).status_code == 401


async def test_sign_out_after_a_lost_refresh_response_revokes_the_successor(signed_in_device):
    first_token = signed_in_device.session["refresh_token"]
    await signed_in_device.refresh_session()

    await sign_out(signed_in_device, first_token)

    assert (await signed_in_device.refresh_session()).status_code == 401


async def test_sign_out_keeps_the_sessions_of_other_devices(signed_in_device, device):
    await device.sign_in()

    await sign_out(device, device.session["refresh_token"])

    assert (await signed_in_device.get_current_user()).status_code == 200


async def test_sign_out_with_an_unknown_token_succeeds(device):
    assert (await sign_out(device, "unknown")).status_code == 204


async def test_disabled_user_gets_401_at_the_next_request(signed_in_device, maria, floor):
    read_json(await floor.manager.patch(f"/users/{maria.id}", {"disabled": True}))

    assert (await signed_in_device.get_current_user()).status_code == 401


async def test_enabling_a_user_again_restores_no_session(signed_in_device, maria, floor):
    read_json(await floor.manager.patch(f"/users/{maria.id}", {"disabled": True}))
    read_json(await floor.manager.patch(f"/users/{maria.id}", {"disabled": False}))

    assert (await signed_in_device.refresh_session()).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load(secrets.token_hex(), "HS256"), "HS256"), (None, "none")])
async def test_access_token_without_this_servers_signature_gets_401(maria, device, key, algorithm):
    claims = {"sid": str(maria.auth_session_id), "exp": 4_000_000_000}
    device.session = {"access_token": jwt.encode(claims, key, algorithm)}

    assert (await device.get_current_user()).status_code == 401


async def test_refresh_token_is_not_an_access_token(signed_in_device):
    signed_in_device.session["access_token"] = signed_in_device.session["refresh_token"]

    assert (await signed_in_device.get_current_user()).status_code == 401
