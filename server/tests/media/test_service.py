import asyncio
from uuid import uuid4

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.errors import InvalidValueError
from sonnenplatz.media import service
from sonnenplatz.media.errors import MediaUnavailableError
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.media.tasks import erase_deleted_media
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.media import PDF_CONTENT, create_media, create_stored_photo


async def attach_photos(session, owner, *media_ids):
    await service.attach_media(
        session, owner_id=owner.id, media_ids=media_ids, purposes=[MediaPurpose.LISTING]
    )


async def get_download_status(client, media):
    return (await client.get(f"/media/{media.id}/small")).status_code


@pytest.fixture
async def photo(session, resources, user):
    return await create_stored_photo(session, resources, owner=user)


@pytest.fixture
async def proof(session, resources, user):
    return await service.store_file(
        session,
        resources,
        owner_id=user.id,
        purpose=MediaPurpose.PROOF,
        content=PDF_CONTENT,
        content_type="application/pdf",
    )


async def test_media_of_another_user_cannot_be_attached(session, photo):
    with pytest.raises(MediaUnavailableError):
        await attach_photos(session, await create_user(session), photo.id)


async def test_media_of_another_purpose_cannot_be_attached(session, user):
    document = await create_media(session, owner=user, purpose=MediaPurpose.VERIFICATION)

    with pytest.raises(MediaUnavailableError):
        await attach_photos(session, user, document.id)


async def test_deleted_media_cannot_be_attached(session, user):
    deleted = await create_media(session, owner=user, deleted_at=get_current_time())

    with pytest.raises(MediaUnavailableError):
        await attach_photos(session, user, deleted.id)


async def test_withheld_media_cannot_be_attached(session, user):
    withheld_photo = await create_media(session, owner=user, is_withheld=True)

    with pytest.raises(MediaUnavailableError):
        await attach_photos(session, user, withheld_photo.id)


async def test_unknown_media_is_an_error_of_the_input_field(session, user):
    with pytest.raises(MediaUnavailableError) as raised:
        await attach_photos(session, user, uuid4())

    assert raised.value.fields == {"photoIds": "media_unavailable"}


async def test_repeated_id_is_refused(session, user, photo):
    with pytest.raises(InvalidValueError):
        await attach_photos(session, user, photo.id, photo.id)


async def test_shared_photo_survives_one_detach(client, session, user, photo):
    await attach_photos(session, user, photo.id)
    await attach_photos(session, user, photo.id)

    await service.detach_media(session, media_ids=[photo.id])

    assert await get_download_status(client, photo) == 200


async def test_photo_is_deleted_with_its_last_reference(client, session, user, photo):
    await attach_photos(session, user, photo.id)
    await service.retain_media(session, media_ids=[photo.id])

    await service.detach_media(session, media_ids=[photo.id, photo.id])

    assert await get_download_status(client, photo) == 404


async def test_replace_changes_only_the_added_and_removed_references(session, user):
    removed, kept, added = [await create_media(session, owner=user) for _ in range(3)]
    await attach_photos(session, user, removed.id, kept.id)

    await service.replace_attached_media(
        session,
        owner_id=user.id,
        previous_ids=[removed.id, kept.id],
        media_ids=[added.id, kept.id],
        purposes=[MediaPurpose.LISTING],
    )

    assert [media.reference_count for media in (removed, kept, added)] == [0, 1, 1]


@pytest.mark.real_commits
async def test_parallel_attachments_are_all_counted(session, resources, user, photo):
    await session.commit()

    async def attach_in_transaction():
        async with open_transaction(resources) as own_session:
            await attach_photos(own_session, user, photo.id)

    await asyncio.gather(*(attach_in_transaction() for _ in range(8)))

    await session.refresh(photo)
    assert photo.reference_count == 8


async def test_deleted_media_is_unreadable_despite_its_references(client, session, user, photo):
    await attach_photos(session, user, photo.id)

    await service.delete_media(session, media_ids=[photo.id])

    assert await get_download_status(client, photo) == 404


async def test_copy_outlives_the_media_of_its_first_owner(client, session, resources, user, photo):
    buyer = await create_user(session)
    copy = await service.copy_media(session, resources, media_id=photo.id, new_owner_id=buyer.id)

    await service.delete_owned_media(session, owner_id=user.id)
    await erase_deleted_media(resources)

    assert [await get_download_status(client, media) for media in (photo, copy)] == [404, 200]


async def test_new_owner_reads_the_copy_of_a_document(client, session, resources, proof):
    buyer = await create_user(session)
    copy = await service.copy_media(session, resources, media_id=proof.id, new_owner_id=buyer.id)

    response = await client.get(
        f"/media/{copy.id}/original", headers=await create_auth_headers(session, buyer)
    )

    assert response.content == PDF_CONTENT


async def test_document_has_no_photo_sizes(client, auth_headers, proof):
    assert (await client.get(f"/media/{proof.id}/small", headers=auth_headers)).status_code == 404
