async def test_account_that_was_never_issued_is_not_authorized(client):
    response = await client.post("/auth/login", json={"auth_subject": "stranger", "password": "a long password"})

    assert response.status_code == 403
    assert response.json() == {"code": "account_not_authorized", "message": "Account not authorized"}


async def test_board_is_not_visible_without_signing_in(client, floor):
    response = await client.get("/board", params={"store": floor.store_id})

    assert response.status_code == 401


async def test_user_cannot_be_created_without_signing_in(client):
    response = await client.post("/users", json={"auth_subject": "stranger", "display_name": "Sam", "role": "rep"})

    assert response.status_code == 401
