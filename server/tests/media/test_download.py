from uuid import uuid4

import pytest

from sonnenplatz.media.service import build_media_url, grant_media_access
from tests.factories.accounts import build_auth_headers, create_auth_headers, create_user
from tests.factories.media import create_stored_photo


async def download_as(client, session, reader, media):
    headers = await create_auth_headers(session, reader)
    return await client.get(f"/media/{media.id}/small", headers=headers)


@pytest.fixture
async def chat_photo(session, resources, user):
    return await create_stored_photo(session, resources, owner=user, purpose="message")


@pytest.mark.parametrize("purpose", ["listing", "animal", "post", "event", "avatar"])
async def test_public_photo_is_cached_as_immutable(client, session, resources, user, purpose):
    photo = await create_stored_photo(session, resources, owner=user, purpose=purpose)

    response = await client.get(f"/media/{photo.id}/medium")

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("size", ["small", "medium", "large", "original"])
async def test_media_url_serves_each_size(client, session, resources, user, size):
    photo = await create_stored_photo(session, resources, owner=user)

    response = await client.get(build_media_url(resources.settings, media_id=photo.id, size=size))

    assert response.headers["Content-Type"] == "image/webp"


async def test_unknown_media_is_not_found(client):
    assert (await client.get(f"/media/{uuid4()}/small")).status_code == 404


@pytest.mark.parametrize("purpose", ["message", "verification", "proof", "export"])
async def test_private_media_is_not_found_without_a_token(
    client, session, resources, user, purpose
):
    photo = await create_stored_photo(session, resources, owner=user, purpose=purpose)

    assert (await client.get(f"/media/{photo.id}/small")).status_code == 404


async def test_owner_reads_private_media_without_caching(client, session, user, chat_photo):
    response = await download_as(client, session, user, chat_photo)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "private, no-store")


async def test_granted_user_reads_private_media(client, session, chat_photo):
    reader = await create_user(session)
    await grant_media_access(session, media_id=chat_photo.id, user_id=reader.id)

    assert (await download_as(client, session, reader, chat_photo)).status_code == 200


async def test_grant_does_not_extend_to_other_users(client, session, chat_photo):
    reader, other_user = await create_user(session), await create_user(session)
    await grant_media_access(session, media_id=chat_photo.id, user_id=reader.id)

    assert (await download_as(client, session, other_user, chat_photo)).status_code == 404


@pytest.mark.parametrize(
    ("role", "purpose", "expected_status"),
    [
        ("moderator", "verification", 200),
        ("moderator", "message", 404),
        ("moderator", "proof", 404),
        ("user", "verification", 404),
    ],
)
async def test_moderator_role_opens_only_verification_documents(
    client, session, resources, user, role, purpose, expected_status
):
    media = await create_stored_photo(session, resources, owner=user, purpose=purpose)
    reader = await create_user(session, role=role)

    assert (await download_as(client, session, reader, media)).status_code == expected_status


async def test_invalid_token_is_unauthorized_so_that_the_app_refreshes_it(client, chat_photo):
    headers = build_auth_headers("expired")

    assert (await client.get(f"/media/{chat_photo.id}/small", headers=headers)).status_code == 401
