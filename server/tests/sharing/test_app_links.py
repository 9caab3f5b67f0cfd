import pytest

from tests.settings import override_settings

FINGERPRINT = ":".join(["AB"] * 32)


async def test_apple_file_lets_the_team_app_open_share_links(app, client, resources):
    app.state.resources = override_settings(resources, apple_team_id="A1B2C3D4E5")

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["A1B2C3D4E5.app.sonnenplatz"], "components": [{"/": "/share/*"}]}
    ]


async def test_android_file_names_the_signing_certificate(app, client, resources):
    app.state.resources = override_settings(
        resources, android_certificate_fingerprints=(FINGERPRINT,)
    )

    response = await client.get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "app.sonnenplatz",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
async def test_file_is_absent_without_its_setting(client, file_name):
    assert (await client.get(f"/.well-known/{file_name}")).status_code == 404
