import asyncio
from collections import Counter
from contextlib import ExitStack

import pytest
from sqlalchemy import func, select
from starlette.datastructures import Address

from floorturn.auth.throttle import delete_expired_attempts, get_attempt_source
from floorturn.main import create_app
from floorturn.models import PasswordAttempt
from tests.auth.conftest import STORE_ADDRESS, Device
from tests.support.api_user import read_json


async def guess_passwords(device, guess_count, auth_subject="maria"):
    return [(await device.sign_in(auth_subject, "a wrong password")).status_code for _ in range(guess_count)]


@pytest.mark.parametrize("auth_subject", ["maria", "nobody"])
async def test_eleventh_wrong_password_gets_429_for_known_and_unknown_logins(maria, device, auth_subject):
    assert await guess_passwords(device, 11, auth_subject) == [403] * 10 + [429]


async def test_refusal_says_when_to_try_again(maria, device, clock):
    await guess_passwords(device, 10)
    clock.advance(minutes=5)

    response = await device.sign_in()

    assert response.headers["Retry-After"] == "600"
    assert response.json() == {
        "code": "too_many_attempts",
        "message": "Too many wrong passwords. Try again in 10 minutes, or ask your manager to reset your password.",
    }


async def test_refused_attempts_do_not_extend_the_limit(maria, device, clock):
    await guess_passwords(device, 10)
    clock.advance(minutes=14)
    await guess_passwords(device, 10)
    clock.advance(minutes=1)

    assert (await device.sign_in()).status_code == 200


async def test_successful_sign_in_restarts_the_count(maria, device):
    await guess_passwords(device, 9)
    read_json(await device.sign_in())

    assert await guess_passwords(device, 10) == [403] * 10


async def test_limit_holds_under_parallel_attempts_on_two_servers(maria, device, settings, clock, context):
    second_app = create_app(settings, clock=clock, password_hasher=context.password_hasher)
    async with second_app.router.lifespan_context(second_app):
        devices = [device, Device(second_app, STORE_ADDRESS)] * 12

        responses = await asyncio.gather(*(device.sign_in(password="a wrong password") for device in devices))

    assert Counter(response.status_code for response in responses) == {403: 10, 429: 14}


async def test_wrong_guesses_do_not_lock_out_others_at_the_same_address(maria, device):
    for index in range(6):
        await guess_passwords(device, 11, f"colleague{index}")

    assert (await device.sign_in()).status_code == 200


async def test_guesses_from_one_address_do_not_block_the_owner_elsewhere(maria, device, create_device):
    await guess_passwords(device, 55)

    assert (await create_device("198.51.100.7").sign_in()).status_code == 200


async def test_wrong_guesses_leave_the_owners_session_working(signed_in_device, device):
    await guess_passwords(device, 11)

    assert (await signed_in_device.refresh_session()).status_code == 200
    assert (await signed_in_device.change_password()).status_code == 200


async def test_account_allows_50_guesses_from_all_addresses_together(maria, create_device):
    for index in range(5):
        await guess_passwords(create_device(f"198.51.100.{index}"), 10)

    assert await guess_passwords(create_device("198.51.100.5"), 1) == [429]


async def test_password_reset_lifts_the_limit(maria, device, floor):
    await guess_passwords(device, 10)

    credentials = read_json(await floor.manager.post(f"/users/{maria.id}/reset-password"))

    assert (await device.sign_in(password=credentials["temporary_password"])).status_code == 200


async def test_eleventh_wrong_current_password_gets_429(signed_in_device):
    status_codes = [(await signed_in_device.change_password("a wrong password")).status_code for _ in range(11)]

    assert status_codes == [422] * 10 + [429]


@pytest.fixture
async def full_store_queue(context):
    """60 attempts from the store's address, the first of which is being hashed."""
    with ExitStack() as stack:
        queues = context.password_hasher.source_queues
        locks = [stack.enter_context(queues.join_queue(STORE_ADDRESS)) for _ in range(60)]
        async with locks[0]:
            yield


async def test_attempt_behind_60_others_from_its_address_gets_429(maria, device, full_store_queue):
    response = await device.sign_in()

    assert (response.status_code, response.json()["code"]) == (429, "sign_in_busy")


async def test_flood_from_one_address_does_not_block_another(maria, create_device, full_store_queue):
    assert (await create_device("198.51.100.7").sign_in()).status_code == 200


async def test_finished_attempts_leave_no_queue(device, context):
    await guess_passwords(device, 11)

    assert context.password_hasher.source_queues.queues == {}


async def test_job_deletes_only_expired_attempts(device, clock, context):
    await guess_passwords(device, 2)
    clock.advance(minutes=15)
    await guess_passwords(device, 1)

    await delete_expired_attempts(context)

    async with context.session_factory() as session:
        assert await session.scalar(select(func.count(PasswordAttempt.id))) == 1


@pytest.mark.parametrize(
    ("client", "expected_source"),
    [
        (Address("192.0.2.1", 1), "192.0.2.1"),
        (Address("::ffff:192.0.2.1", 1), "192.0.2.1"),
        (Address("2001:db8:0:1:aaaa::1", 1), "2001:db8:0:1::/64"),
        (Address("not an address", 1), "unknown"),
        (None, "unknown"),
    ],
)
def test_source_is_the_ipv4_address_or_the_ipv6_network(client, expected_source):
    assert get_attempt_source(client) == expected_source
