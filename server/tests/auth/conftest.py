import pytest
from httpx2 import ASGITransport, AsyncClient

from floorturn.models import Role
from tests.support.api_user import read_json
from tests.support.factory import PASSWORD

STORE_ADDRESS = "192.0.2.1"


class Device:
    """Calls the auth routes from one IP address, and keeps the latest session as the app does."""

    def __init__(self, app, address):
        self.transport = ASGITransport(app, client=(address, 50000))
        self.session = None

    async def request(self, method, url, json=None):
        headers = {"Authorization": f"Bearer {self.session['access_token']}"} if self.session else {}
        async with AsyncClient(transport=self.transport, base_url="http://testserver") as client:
            return await client.request(method, url, json=json, headers=headers)

    async def request_session(self, url, body):
        response = await self.request("POST", url, body)
        if response.is_success:
            self.session = response.json()
        return response

    async def sign_in(self, auth_subject="maria", password=PASSWORD):
        return await self.request_session("/auth/login", {"auth_subject": auth_subject, "password": password})

    async def change_password(self, current_password=PASSWORD, new_password="three blue showrooms"):
        body = {"current_password": current_password, "new_password": new_password}
        return await self.request_session("/auth/password", body)

    async def refresh_session(self, refresh_token=None):
        body = {"refresh_token": refresh_token or self.session["refresh_token"]}
        return await self.request_session("/auth/refresh", body)

    async def get_current_user(self):
        return await self.request("GET", "/users/me")


@pytest.fixture
def create_device(app):
    return lambda address=STORE_ADDRESS: Device(app, address)


@pytest.fixture
def device(create_device):
    return create_device()


@pytest.fixture
async def maria(factory, floor):
    return await factory.create_user(floor.organization, Role.REP, "Maria", stores=[floor.store], auth_subject="maria")


@pytest.fixture
async def signed_in_device(maria, create_device):
    device = create_device()
    read_json(await device.sign_in())
    return device
