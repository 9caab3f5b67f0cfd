import pytest

from tests.settings import override_settings


@pytest.mark.parametrize("page", ["imprint", "privacy", "terms", "ranking", "licenses"])
async def test_page_needs_no_sign_in(client, page):
    assert (await client.get(f"/legal/{page}")).status_code == 200


async def test_imprint_shows_the_operator_as_text(app, client, resources):
    app.state.resources = override_settings(resources, operator_name="Işık & Łąka <GbR>")

    assert "Işık &amp; Łąka &lt;GbR&gt;" in (await client.get("/legal/imprint")).text


@pytest.mark.parametrize("page", ["privacy", "terms"])
async def test_page_shows_the_version_that_users_accept(client, user, page):
    assert f"Fassung {user.consent_version}" in (await client.get(f"/legal/{page}")).text


@pytest.mark.parametrize("path", ["/legal/imprint", "/legal/privacy", "/legal/terms", "/report"])
async def test_footer_of_a_public_page_has_the_link(client, path):
    assert f'href="{path}"' in (await client.get("/confirm-email/unknown")).text
