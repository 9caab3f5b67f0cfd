"""Why one user may not write to another."""

from uuid import UUID

from sqlalchemy import Enum, ScalarSelect, SQLColumnExpression, case, exists, select, type_coerce
from sqlalchemy.orm import aliased

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.errors import BlockedError
from sonnenplatz.blocks.models import Block
from sonnenplatz.blocks.visibility import VIEWER_ID
from sonnenplatz.chat.errors import ChatPartnerUnavailableError
from sonnenplatz.chat.models import ChatRestriction

BLOCK_RESTRICTIONS = {ChatRestriction.BLOCKED_BY_VIEWER, ChatRestriction.BLOCKED_BY_PARTNER}

Partner = aliased(User, name="partner")


def select_restriction(
    *, partner_id: UUID | SQLColumnExpression[UUID]
) -> ScalarSelect[ChatRestriction | None]:
    """Select the restriction between `VIEWER_ID` and `partner_id`, or null."""
    has_block = exists().correlate(Partner)
    is_blocked_by_viewer = has_block.where(
        Block.blocker_id == VIEWER_ID, Block.blocked_id == Partner.id
    )
    is_blocked_by_partner = has_block.where(
        Block.blocker_id == Partner.id, Block.blocked_id == VIEWER_ID
    )
    restriction_name = case(
        (is_blocked_by_viewer, ChatRestriction.BLOCKED_BY_VIEWER.name),
        (is_blocked_by_partner, ChatRestriction.BLOCKED_BY_PARTNER.name),
        (Partner.deleted_at.is_not(None), ChatRestriction.PARTNER_DELETED.name),
        (Partner.suspended_at.is_not(None), ChatRestriction.PARTNER_SUSPENDED.name),
    )
    return (
        select(type_coerce(restriction_name, Enum(ChatRestriction)))
        .where(Partner.id == partner_id)
        .correlate_except(Partner)
        .scalar_subquery()
    )


def check_restriction(restriction: ChatRestriction | None, *, partner_id: UUID) -> None:
    if restriction in BLOCK_RESTRICTIONS:
        raise BlockedError(f"A block exists between the sender and user {partner_id}")
    if restriction:
        raise ChatPartnerUnavailableError(f"User {partner_id} is deleted or suspended")
