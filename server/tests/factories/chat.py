from uuid import uuid4

from sonnenplatz.chat.models import Message
from sonnenplatz.chat.storage import append_message, insert_conversation
from sonnenplatz.clock import get_current_time


async def create_conversation(session, *, listing, buyer, **message_overrides):
    """Create a conversation with one unread message from `buyer`."""
    conversation = await insert_conversation(session, listing=listing, buyer_id=buyer.id)
    await create_message(session, conversation=conversation, sender=buyer, **message_overrides)
    return conversation


async def create_message(session, *, conversation, sender, sent_at=None, **overrides):
    """Append an unread message, without any check, event or notification."""
    defaults = {"sender_id": sender.id, "client_id": uuid4(), "text": "Noch verfügbar?"}
    message = Message(**defaults | overrides)
    await append_message(
        session, conversation=conversation, message=message, sent_at=sent_at or get_current_time()
    )
    return message
