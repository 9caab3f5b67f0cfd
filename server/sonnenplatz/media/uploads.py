import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select

from sonnenplatz.database import open_transaction
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.media import storage
from sonnenplatz.media.errors import FileCorruptError
from sonnenplatz.media.images import render_photo_sizes
from sonnenplatz.media.models import (
    PDF_CONTENT_TYPE,
    PHOTO_CONTENT_TYPE,
    Media,
    MediaPurpose,
    MediaSize,
)
from sonnenplatz.resources import Resources

# PDF readers skip this many bytes before the header, such as a byte order mark.
MAX_PDF_HEADER_OFFSET = 1024

# Bounds the CPU and memory that uploads take. A waiting upload stays in its temporary file.
conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media-conversion")


async def store_upload(
    resources: Resources, *, owner_id: UUID, client_id: UUID, purpose: MediaPurpose, file: BinaryIO
) -> Media:
    """Store `file` as unattached media, or return the media of an earlier `client_id`.

    It opens its own transaction after the conversion, so that no database connection waits for it.
    """
    content_type, files = await asyncio.get_running_loop().run_in_executor(
        conversion_executor, convert_upload, file, purpose
    )
    media_id = await storage.write_files(resources.media_store, files)
    async with open_transaction(resources) as session:
        owned_media = select(Media).where(Media.owner_id == owner_id)
        media = await find_replayed_row(session, owned_media, client_id=client_id)
        if media is None:
            media = Media(
                id=media_id,
                owner_id=owner_id,
                client_id=client_id,
                purpose=purpose,
                content_type=content_type,
            )
            session.add(media)
    if media.id != media_id:
        await storage.erase_files(resources.media_store, media_id)
    return media


def convert_upload(file: BinaryIO, purpose: MediaPurpose) -> tuple[str, storage.MediaFiles]:
    """Return the content type and the files to store. The content decides, not the file name."""
    content = file.read()
    if purpose == MediaPurpose.VERIFICATION and b"%PDF-" in content[:MAX_PDF_HEADER_OFFSET]:
        if b"%%EOF" not in content:
            raise FileCorruptError("file is a PDF without an end-of-file marker")
        return PDF_CONTENT_TYPE, {MediaSize.ORIGINAL: content}
    return PHOTO_CONTENT_TYPE, render_photo_sizes(content)
