import pytest

from floorturn.models import User
from tests.support.pushes import wait_for_gateway_calls


async def register_token(user, token):
    response = await user.put("/users/me/push-token", {"token": token})
    assert response.status_code == 204


async def get_tokens(context, user):
    """Returns the stored token and the gateway's."""
    await wait_for_gateway_calls(context)
    async with context.session_factory() as session:
        stored_user = await session.get(User, user.user.id)
    return stored_user.push_token, context.push_dispatcher.gateway.tokens[stored_user.id]


async def test_token_is_stored_and_registered_with_the_gateway(floor, context):
    await register_token(floor.reps["A"], "device-1")

    assert await get_tokens(context, floor.reps["A"]) == ("device-1", "device-1")


async def test_null_unregisters_the_token(floor, context):
    await register_token(floor.reps["A"], "device-1")

    await register_token(floor.reps["A"], None)

    assert await get_tokens(context, floor.reps["A"]) == (None, None)


async def test_shared_device_alerts_only_the_user_who_registered_last(floor, context):
    await register_token(floor.reps["A"], "device-1")

    await register_token(floor.reps["B"], "device-1")

    assert await get_tokens(context, floor.reps["A"]) == (None, None)
    assert await get_tokens(context, floor.reps["B"]) == ("device-1", "device-1")


@pytest.mark.parametrize("token", ["", "x" * 1025, "a\x00b"], ids=["empty", "too long", "NUL"])
async def test_invalid_token_returns_422(floor, token):
    assert (await floor.reps["A"].put("/users/me/push-token", {"token": token})).status_code == 422
