import pytest

from sonnenplatz.web.rendering import render_page


def test_page_escapes_user_text():
    response = render_page("accounts/confirm_email.html", email="<b>@example.com")

    assert b"&lt;b&gt;@example.com" in response.body


def test_page_forbids_scripts_and_outside_requests():
    policy = render_page("accounts/invalid_link.html").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'")
    assert "script-src" not in policy


def test_page_keeps_its_url_out_of_referrers_and_caches():
    headers = render_page("accounts/invalid_link.html").headers

    assert (headers["Referrer-Policy"], headers["Cache-Control"]) == ("no-referrer", "no-store")


@pytest.mark.parametrize(
    "path", ["base.css", "mark.svg", "fonts/solway-700.ttf", "fonts/solway-800.ttf"]
)
async def test_server_serves_the_assets_of_its_pages(client, path):
    assert (await client.get(f"/static/{path}")).status_code == 200
