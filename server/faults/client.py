"""A client on a bad network: it loses responses, and retries until it has an answer."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from random import Random
from typing import Any

import httpx2

RETRY_DELAY_S = 0.3
RESPONSE_LOSS_RATE = 0.15
DISCONNECT_TIMEOUT_S = 0.01

# Any: the run reads a few fields of many response types.
Json = Any


class ConflictError(Exception):
    pass


@dataclass
class Network:
    client: httpx2.AsyncClient
    api_urls: list[str]
    random: Random
    result_counts: Counter[str] = field(default_factory=Counter)

    async def send_once(self, method: str, path: str, body: Json, access_token: str) -> httpx2.Response:
        headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
        return await self.client.request(method, self.random.choice(self.api_urls) + path, json=body, headers=headers)

    async def send_and_lose_response(self, method: str, path: str, body: Json, access_token: str) -> None:
        # An early disconnect makes the retry race the first request. Only the requests about one up can take that: a
        # delayed break that arrives after the next check-in is a second break.
        timeout_s = self.random.choice([DISCONNECT_TIMEOUT_S, None]) if path.startswith("/ups") else None
        self.result_counts["response lost"] += 1
        await asyncio.wait_for(self.send_once(method, path, body, access_token), timeout_s)


@dataclass
class ApiUser:
    network: Network
    id: str = ""
    access_token: str = ""

    async def request(self, method: str, path: str, body: Json = None, *, is_lossy: bool = False) -> Json:
        """Raises ConflictError on 409, and httpx2.HTTPStatusError on any other error but 503."""
        network = self.network
        while True:
            try:
                if is_lossy and network.random.random() < RESPONSE_LOSS_RATE:
                    await network.send_and_lose_response(method, path, body, self.access_token)
                    continue
                response = await network.send_once(method, path, body, self.access_token)
            except TimeoutError:
                continue
            except httpx2.TransportError:
                network.result_counts["no response"] += 1
            else:
                network.result_counts[f"status {response.status_code}"] += 1
                if response.status_code == 409:
                    raise ConflictError
                if response.status_code != 503:
                    return response.raise_for_status().json()
            await asyncio.sleep(RETRY_DELAY_S)

    async def send_write(self, path: str, body: Json = None, method: str = "POST") -> Json:
        return await self.request(method, path, body, is_lossy=True)


async def activate_user(network: Network, auth_subject: str, temporary_password: str) -> ApiUser:
    credentials = {"auth_subject": auth_subject, "password": temporary_password}
    session = await ApiUser(network).request("POST", "/auth/login", credentials)
    change = {"current_password": temporary_password, "new_password": f"{temporary_password} changed"}
    session = await ApiUser(network, access_token=session["access_token"]).request("POST", "/auth/password", change)
    return ApiUser(network, session["user"]["id"], session["access_token"])
