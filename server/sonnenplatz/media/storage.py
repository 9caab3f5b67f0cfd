"""The files of media in the object store.

Files are written before their row commits. Each write leaves a marker, by which
`tasks.erase_orphaned_files` finds the files of a transaction that rolled back.
"""

import logging
from collections.abc import AsyncIterable, AsyncIterator, Iterator, Mapping
from contextlib import contextmanager, suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from obstore.exceptions import BaseError

from sonnenplatz.errors import ServiceUnavailableError
from sonnenplatz.media.models import MediaSize
from sonnenplatz.resources import MediaStore

logger = logging.getLogger(__name__)

MediaFiles = dict[MediaSize, bytes]

MARKER_PREFIX = "write-markers/"
STREAM_CHUNK_BYTES = 256 * 1024


def build_file_key(media_id: UUID, size: MediaSize) -> str:
    return f"files/{media_id.hex[:2]}/{media_id}-{size}"


async def write_files(store: MediaStore, files: Mapping[MediaSize, bytes | Path]) -> UUID:
    """Write `files` under a new media id and return that id. A path is read in chunks."""
    media_id = uuid4()
    # A write raises FileNotFoundError if the bucket is missing.
    with translate_store_outage(FileNotFoundError):
        await store.put_async(f"{MARKER_PREFIX}{media_id}", b"")
        for size, content in files.items():
            await store.put_async(build_file_key(media_id, size), content)
    return media_id


async def read_file(store: MediaStore, media_id: UUID, size: MediaSize) -> bytes:
    with translate_store_outage():
        result = await store.get_async(build_file_key(media_id, size))
        return bytes(await result.bytes_async())


async def stream_file(store: MediaStore, media_id: UUID, size: MediaSize) -> AsyncIterable[bytes]:
    with translate_store_outage():
        result = await store.get_async(build_file_key(media_id, size))
    return result.stream(min_chunk_size=STREAM_CHUNK_BYTES)


async def erase_files(store: MediaStore, media_id: UUID) -> None:
    for size in MediaSize:
        await erase_object(store, build_file_key(media_id, size))


async def list_write_markers(store: MediaStore, *, before: datetime) -> AsyncIterator[list[UUID]]:
    """Yield batches of the media ids whose marker was written earlier than `before`."""
    async for markers in store.list_async(MARKER_PREFIX):
        yield [
            UUID(marker["path"].removeprefix(MARKER_PREFIX))
            for marker in markers
            if marker["last_modified"] < before
        ]


async def erase_write_marker(store: MediaStore, media_id: UUID) -> None:
    await erase_object(store, f"{MARKER_PREFIX}{media_id}")


async def erase_object(store: MediaStore, key: str) -> None:
    # A directory store raises for a missing key; S3 does not.
    with translate_store_outage(), suppress(FileNotFoundError):
        await store.delete_async(key)


@contextmanager
def translate_store_outage(*further_error_classes: type[Exception]) -> Iterator[None]:
    error_classes: tuple[type[Exception], ...] = (BaseError, *further_error_classes)
    try:
        yield
    except error_classes as error:
        logger.warning("The media store is unavailable: %s", error)
        raise ServiceUnavailableError("The media store is unavailable") from error
