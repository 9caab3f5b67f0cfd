from uuid import uuid4

from sonnenplatz.chat.storage import append_message, insert_conversation
from sonnenplatz.clock import get_current_time


async def create_conversation(session, *, listing, buyer, **message_overrides):
    """Create a conversation with one unread message from `buyer`."""
    conversation = await insert_conversation(session, listing=listing, buyer_id=buyer.id)
    await create_message(session, conversation=conversation, sender=buyer, **message_overrides)
    return conversation


async def create_message(session, *, conversation, sender, removed_at=None, **overrides):
    """Append an unread message, without any check, event or notification."""
    defaults = {"text": "Noch verfügbar?", "image_id": None, "sent_at": get_current_time()}
    message = await append_message(
        session,
        conversation_id=conversation.id,
        sender_id=sender.id,
        client_id=uuid4(),
        **defaults | overrides,
    )
    message.removed_at = removed_at
    await session.flush()
    return message
