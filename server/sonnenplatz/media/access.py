from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import Role, User
from sonnenplatz.media.models import Media, MediaGrant, MediaPurpose


async def can_read_media(session: AsyncSession, *, media: Media, reader: User | None) -> bool:
    """`reader` is None for a request without a bearer token."""
    if media.is_public:
        return True
    if reader is None:
        return False
    if media.is_withheld:
        return reader.role == Role.MODERATOR
    if reader.id == media.owner_id:
        return True
    is_under_review = media.is_reported or media.purpose == MediaPurpose.VERIFICATION
    if reader.role == Role.MODERATOR and is_under_review:
        return True
    return await session.get(MediaGrant, (media.id, reader.id)) is not None
