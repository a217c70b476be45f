from functools import partialmethod

from floorturn.auth.tokens import create_access_token


class ApiUser:
    """A signed-in user. Each request gets a new access token, so a test can advance the clock freely."""

    def __init__(self, context, client, user, auth_session_id):
        self.context = context
        self.client = client
        self.user = user
        self.id = str(user.id)
        self.auth_session_id = auth_session_id

    def create_access_token(self):
        return create_access_token(self.context, self.auth_session_id)

    async def request(self, method, url, json=None, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.create_access_token()}", **(headers or {})}
        return await self.client.request(method, url, json=json, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")


def read_json(response):
    """Returns the body of a response that must have succeeded."""
    assert response.is_success, f"status_code={response.status_code}, body={response.text}"
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")
