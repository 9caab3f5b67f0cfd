from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.errors import BlockedError
from sonnenplatz.blocks.service import BlockPair, find_block_pairs
from sonnenplatz.chat.errors import ChatPartnerUnavailableError
from sonnenplatz.chat.schemas import ChatRestriction


def find_restriction(
    *, viewer_id: UUID, partner: User, block_pairs: Collection[BlockPair]
) -> ChatRestriction | None:
    if BlockPair(blocker_id=viewer_id, blocked_id=partner.id) in block_pairs:
        return ChatRestriction.BLOCKED_BY_VIEWER
    if BlockPair(blocker_id=partner.id, blocked_id=viewer_id) in block_pairs:
        return ChatRestriction.BLOCKED_BY_PARTNER
    if partner.is_deleted:
        return ChatRestriction.PARTNER_DELETED
    if partner.suspended_at:
        return ChatRestriction.PARTNER_SUSPENDED
    return None


async def check_recipient(session: AsyncSession, *, sender_id: UUID, recipient_id: UUID) -> None:
    """Raise unless `sender_id` may write to `recipient_id`."""
    if await find_block_pairs(session, user_id=sender_id, other_user_ids=[recipient_id]):
        raise BlockedError(f"A block exists between the sender and user {recipient_id}")
    recipient = await session.get_one(User, recipient_id)
    if recipient.is_deleted or recipient.suspended_at:
        raise ChatPartnerUnavailableError(f"User {recipient_id} is deleted or suspended")
