import pytest
from httpx2 import ASGITransport, AsyncClient

SCRIPT = "console.log('Floorturn');\n" * 100
NAVIGATION_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def settings(settings, tmp_path):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets/index-D_2Rwwfb.js").write_text(SCRIPT)
    (tmp_path / "index.html").write_text("<title>Floorturn</title>")
    return settings.model_copy(update={"web_build_directory": tmp_path})


@pytest.mark.parametrize("url", ["/", "/app"])
async def test_root_redirects_to_the_web_build(client, url):
    assert (await client.get(url)).headers["Location"] == "/app/"


@pytest.mark.parametrize("url", ["/app/", "/app/dashboard/stores"])
async def test_page_is_revalidated_and_has_the_security_headers(client, url):
    response = await client.get(url, headers=NAVIGATION_HEADERS)

    assert response.text == "<title>Floorturn</title>"
    assert response.headers["Cache-Control"] == "no-cache"
    assert response.headers["Content-Security-Policy"].startswith("default-src 'self';")
    assert response.headers["X-Frame-Options"] == "DENY"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


async def test_hashed_asset_is_compressed_and_immutable(client):
    response = await client.get("/app/assets/index-D_2Rwwfb.js", headers={"Accept-Encoding": "gzip"})

    assert response.text == SCRIPT
    assert response.headers["Content-Encoding"] == "gzip"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("headers", [{}, NAVIGATION_HEADERS])
async def test_missing_asset_is_not_cached(client, headers):
    response = await client.get("/app/assets/index-missing.js", headers=headers)

    assert response.headers["Cache-Control"] == "no-cache"


@pytest.mark.parametrize("url", ["/users/me", "/no-such-route"])
async def test_api_response_is_not_stored(floor, url):
    assert (await floor.manager.get(url)).headers["Cache-Control"] == "no-store"


async def test_board_may_be_stored_and_revalidated(floor):
    response = await floor.manager.get("/board", params={"store": floor.store_id})

    assert response.headers["Cache-Control"] == "private, no-cache"


async def test_unexpected_error_has_the_api_format_and_the_server_time(app):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError

    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False)) as client:
        response = await client.get("http://testserver/failure")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert response.headers["X-Server-Time"] == "2027-01-13T16:00:00.000+00:00"
