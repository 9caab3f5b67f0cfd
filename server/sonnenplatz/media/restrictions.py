"""How reports and moderators' removals change who may read media."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.media.service import lock_media


async def mark_media_reported(session: AsyncSession, *, media_ids: Collection[UUID]) -> None:
    for media in await lock_media(session, media_ids):
        media.is_reported = True


async def set_media_withheld(
    session: AsyncSession, *, media_ids: Collection[UUID], is_withheld: bool
) -> None:
    for media in await lock_media(session, media_ids):
        media.is_withheld = is_withheld
