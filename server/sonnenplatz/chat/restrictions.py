from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.errors import BlockedError
from sonnenplatz.blocks.service import BlockPair
from sonnenplatz.blocks.visibility import VIEWER_ID, select_blocked_user_ids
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
    parameters = {"viewer_id": sender_id, "recipient_id": recipient_id}
    recipient = (await session.execute(_select_recipient_state(), parameters)).one()
    if recipient.has_block:
        raise BlockedError(f"A block exists between the sender and user {recipient_id}")
    if recipient.deleted_at or recipient.suspended_at:
        raise ChatPartnerUnavailableError(f"User {recipient_id} is deleted or suspended")


@cache
def _select_recipient_state() -> Executable:
    has_block = User.id.in_(select_blocked_user_ids(viewer_id=VIEWER_ID)).label("has_block")
    return select(has_block, User.deleted_at, User.suspended_at).where(
        User.id == bindparam("recipient_id")
    )
