import re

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


async def test_server_serves_the_fonts_of_its_stylesheet(client):
    font_paths = re.findall(r'url\("(.+)"\)', (await client.get("/static/base.css")).text)

    responses = [await client.get(f"/static/{path}") for path in font_paths]

    assert {response.status_code for response in responses} == {200}


async def test_home_page_links_to_the_imprint(client):
    assert 'href="/legal/imprint"' in (await client.get("/")).raise_for_status().text
