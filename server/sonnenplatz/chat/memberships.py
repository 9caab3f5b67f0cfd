"""Checks in one statement that a user belongs to a conversation. Other conversations answer 404."""

from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Executable, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.blocks.visibility import VIEWER_ID
from sonnenplatz.chat.models import ChatRestriction, Conversation, ConversationMember
from sonnenplatz.chat.restrictions import select_restriction
from sonnenplatz.errors import NotFoundError


class Membership(NamedTuple):
    conversation_id: UUID
    last_sequence: int
    partner_id: UUID
    restriction: ChatRestriction | None


async def get_membership(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID, for_update: bool = False
) -> Membership:
    """`for_update` locks the conversation, which serialises sending and reading in it."""
    parameters = {"viewer_id": user_id, "conversation_id": conversation_id}
    row = (await session.execute(_select_membership(for_update=for_update), parameters)).first()
    if row is None:
        raise NotFoundError(f"Conversation {conversation_id} does not exist")
    return Membership(*row)


@cache
def _select_membership(*, for_update: bool) -> Executable:
    partner_id = ConversationMember.partner_id
    restriction = select_restriction(partner_id=partner_id)
    statement = (
        select(Conversation.id, Conversation.last_sequence, partner_id, restriction)
        .join_from(Conversation, ConversationMember)
        .where(
            Conversation.id == bindparam("conversation_id"), ConversationMember.user_id == VIEWER_ID
        )
    )
    return statement.with_for_update(of=Conversation, key_share=True) if for_update else statement
