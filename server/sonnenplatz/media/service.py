"""What other domains do with media.

Each row that stores a media id holds one reference to it, so that a listing, its copy and an
animal can share a photo. Media is deleted when it loses its last reference. An upload that never
gains one is deleted after 7 days.
"""

from collections import Counter
from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.config import Settings
from sonnenplatz.errors import InvalidValueError, NotFoundError
from sonnenplatz.media import storage
from sonnenplatz.media.errors import MediaUnavailableError
from sonnenplatz.media.models import Media, MediaGrant, MediaPurpose, MediaSize
from sonnenplatz.media.tasks import mark_media_deleted
from sonnenplatz.resources import Resources

PHOTO_SIZES = (MediaSize.SMALL, MediaSize.MEDIUM, MediaSize.LARGE)


async def attach_media(
    session: AsyncSession,
    *,
    owner_id: UUID,
    media_ids: Collection[UUID],
    purposes: Collection[MediaPurpose],
    field: str = "photoIds",
) -> None:
    """Add one reference to each of `media_ids`, which come from a request of `owner_id`.

    Raises an error on the input `field` if an id is repeated, unknown, deleted, withheld, owned by
    another user, or of a purpose outside `purposes`.
    """
    await replace_attached_media(
        session,
        owner_id=owner_id,
        previous_ids=[],
        media_ids=media_ids,
        purposes=purposes,
        field=field,
    )


async def replace_attached_media(
    session: AsyncSession,
    *,
    owner_id: UUID,
    previous_ids: Collection[UUID],
    media_ids: Collection[UUID],
    purposes: Collection[MediaPurpose],
    field: str = "photoIds",
) -> None:
    """Move one row's references from `previous_ids` to `media_ids`.

    Only the added ids pass the checks of `attach_media`.
    """
    if len(set(media_ids)) < len(media_ids):
        raise InvalidValueError(f"{field} repeats a media id", field=field)
    added_ids = set(media_ids) - set(previous_ids)
    removed_ids = set(previous_ids) - set(media_ids)
    attachable_ids = {
        media.id
        for media in await lock_media(session, added_ids | removed_ids)
        if media.owner_id == owner_id and media.purpose in purposes and not media.is_withheld
    }
    if unavailable_ids := added_ids - attachable_ids:
        raise MediaUnavailableError(
            f"Media {min(unavailable_ids)} is not an upload of this user with a purpose in "
            f"({', '.join(sorted(purposes))})",
            field=field,
        )
    await retain_media(session, media_ids=added_ids)
    await detach_media(session, media_ids=removed_ids)


async def retain_media(session: AsyncSession, *, media_ids: Iterable[UUID]) -> None:
    """Add one reference for each entry of `media_ids`, without checks. Deleted media is skipped.

    The ids must come from a stored row, as in a report's snapshot, never from a request.
    """
    counts = Counter(media_ids)
    for media in await lock_media(session, counts.keys()):
        media.reference_count += counts[media.id]
    await session.flush()


async def detach_media(session: AsyncSession, *, media_ids: Iterable[UUID]) -> None:
    """Remove one reference for each entry of `media_ids`, and delete media that has none left."""
    counts = Counter(media_ids)
    detached_media = await lock_media(session, counts.keys())
    for media in detached_media:
        media.reference_count -= counts[media.id]
    await session.flush()
    await delete_media(
        session, media_ids=[media.id for media in detached_media if media.reference_count == 0]
    )


async def delete_media(session: AsyncSession, *, media_ids: Collection[UUID]) -> None:
    """Make `media_ids` unreadable at once, whatever references them.

    The worker erases the files after the commit, or on its periodic scan if that message is lost.
    """
    if media_ids:
        await mark_media_deleted(session, Media.id.in_(media_ids))


async def delete_owned_media(
    session: AsyncSession, *, owner_id: UUID, excluded_ids: Collection[UUID] = ()
) -> None:
    """Delete the media of `owner_id` except `excluded_ids`. Other users' copies stay."""
    await mark_media_deleted(session, Media.owner_id == owner_id, Media.id.not_in(excluded_ids))


async def grant_media_access(session: AsyncSession, *, media_id: UUID, user_id: UUID) -> None:
    """Let `user_id` read the private `media_id`. A repeated grant changes nothing."""
    await session.execute(
        insert(MediaGrant).values(media_id=media_id, user_id=user_id).on_conflict_do_nothing()
    )


async def store_file(
    session: AsyncSession,
    resources: Resources,
    *,
    owner_id: UUID,
    purpose: MediaPurpose,
    content: bytes,
    content_type: str,
) -> Media:
    """Store a document that the server made. It starts with one reference: do not attach it."""
    return await create_attached_media(
        session,
        resources,
        owner_id=owner_id,
        purpose=purpose,
        content_type=content_type,
        files={MediaSize.ORIGINAL: content},
    )


async def copy_media(
    session: AsyncSession, resources: Resources, *, media_id: UUID, new_owner_id: UUID
) -> Media:
    """Give `new_owner_id` a copy with its own id and files, which outlives the source.

    The copy starts with one reference: do not attach it.
    """
    source = await get_media(session, media_id=media_id)
    sizes = PHOTO_SIZES if source.is_photo else (MediaSize.ORIGINAL,)
    return await create_attached_media(
        session,
        resources,
        owner_id=new_owner_id,
        purpose=source.purpose,
        content_type=source.content_type,
        files={size: await read_media_file(resources, media=source, size=size) for size in sizes},
    )


async def create_attached_media(
    session: AsyncSession,
    resources: Resources,
    *,
    owner_id: UUID,
    purpose: MediaPurpose,
    content_type: str,
    files: storage.MediaFiles,
) -> Media:
    media = Media(
        id=await storage.write_files(resources.media_store, files),
        owner_id=owner_id,
        purpose=purpose,
        content_type=content_type,
        reference_count=1,
    )
    session.add(media)
    await session.flush()
    return media


async def get_media(session: AsyncSession, *, media_id: UUID) -> Media:
    """Return `media_id` unless it is deleted. It checks no read permission."""
    media = await session.scalar(
        select(Media).where(Media.id == media_id, Media.deleted_at.is_(None))
    )
    if media is None:
        raise NotFoundError(f"Media {media_id} does not exist")
    return media


async def read_media_file(
    resources: Resources, *, media: Media, size: MediaSize = MediaSize.ORIGINAL
) -> bytes:
    """Return the file of `media`, which has its `content_type`. It checks no read permission."""
    if media.is_photo and size == MediaSize.ORIGINAL:
        size = MediaSize.LARGE
    try:
        return await storage.read_file(resources.media_store, media.id, size)
    except FileNotFoundError as error:
        raise NotFoundError(f"Media {media.id} has no file of size {size}") from error


def build_media_url(settings: Settings, *, media_id: UUID, size: MediaSize) -> str:
    """Return the absolute URL for a public page or a mail. API responses carry only the id."""
    return f"{settings.public_url}/media/{media_id}/{size}"


async def lock_media(session: AsyncSession, media_ids: Collection[UUID]) -> list[Media]:
    """Lock the undeleted rows of `media_ids` in id order, which prevents deadlocks."""
    if not media_ids:
        return []
    rows = await session.scalars(
        select(Media)
        .where(Media.id.in_(media_ids), Media.deleted_at.is_(None))
        .order_by(Media.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(rows)


async def lock_public_photo(session: AsyncSession, *, photo_id: UUID | None) -> Media | None:
    """Lock `photo_id` before it is copied. Return None if it is unset, deleted or withheld."""
    photos = await lock_media(session, [photo_id] if photo_id else [])
    return next((photo for photo in photos if photo.is_public), None)
