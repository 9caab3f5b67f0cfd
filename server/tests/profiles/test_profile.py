import pytest

from sonnenplatz.media.models import MediaPurpose
from tests.factories.accounts import create_user
from tests.factories.media import create_media

PROFILE = {
    "displayName": "Elbtal-Geckos",
    "postcode": "01067",
    "avatarId": None,
    "bio": "Kronengeckos seit 2015.",
    "sellerType": "commercial",
    "imprint": "Elbtal-Geckos GbR\nMusterstraße 1\n01067 Dresden",
}


@pytest.fixture
def save_profile(client, auth_headers):
    async def save_profile(**overrides):
        response = await client.put(
            "/account/profile", json=PROFILE | overrides, headers=auth_headers
        )
        return response.json()

    return save_profile


async def test_profile_is_stored(client, auth_headers, save_profile):
    await save_profile()

    account = (await client.get("/account", headers=auth_headers)).json()
    assert {name: account[name] for name in PROFILE} == PROFILE


async def test_commercial_seller_needs_an_imprint(save_profile):
    assert (await save_profile(imprint="  "))["fields"] == {"imprint": "required"}


async def test_private_seller_keeps_no_imprint(save_profile):
    assert (await save_profile(sellerType="private"))["imprint"] == ""


async def test_unknown_postcode_is_a_field_error(save_profile):
    assert (await save_profile(postcode="00000"))["fields"] == {"postcode": "postcode_unknown"}


async def test_removed_picture_is_deleted(session, user, save_profile):
    picture = await create_media(session, owner=user, purpose=MediaPurpose.AVATAR)
    await save_profile(avatarId=str(picture.id))

    await save_profile(avatarId=None)

    await session.refresh(picture)
    assert picture.deleted_at is not None


async def test_picture_of_another_user_is_refused(session, save_profile):
    owner = await create_user(session)
    picture = await create_media(session, owner=owner, purpose=MediaPurpose.AVATAR)

    body = await save_profile(avatarId=str(picture.id))

    assert body["fields"] == {"avatarId": "media_unavailable"}


async def test_mails_follow_the_chosen_language(client, user, auth_headers, deliver_mails):
    await client.put("/account/language", json={"language": "en"}, headers=auth_headers)

    await client.post("/auth/password-reset", json={"email": user.email})

    assert (await deliver_mails())[0].subject == "Reset your password"
