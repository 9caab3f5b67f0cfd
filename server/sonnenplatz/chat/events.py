from sonnenplatz.chat import conversations, messaging
from sonnenplatz.chat.responses import build_message
from sonnenplatz.chat.schemas import ReadRequest, SendMessageRequest, SentMessage, TypingRequest
from sonnenplatz.rate_limits import check_rate_limit
from sonnenplatz.realtime.server import EventContext, register_event


@register_event("message:send")
async def handle_message_send(context: EventContext, payload: SendMessageRequest) -> SentMessage:
    session, user = context.session, context.user
    await check_rate_limit(context.resources, action="message", rate="60/minute", key=str(user.id))
    message = await messaging.send_message(session, sender=user, request=payload)
    return SentMessage(
        message=build_message(message, viewer_id=user.id),
        conversation=await conversations.get_conversation(
            session, user_id=user.id, conversation_id=message.conversation_id
        ),
    )


@register_event("typing")
async def handle_typing(context: EventContext, payload: TypingRequest) -> None:
    user = context.user
    await check_rate_limit(context.resources, action="typing", rate="60/minute", key=str(user.id))
    await messaging.send_typing_signal(
        context.session, sender_id=user.id, conversation_id=payload.conversation_id
    )


@register_event("read")
async def handle_read(context: EventContext, payload: ReadRequest) -> None:
    user = context.user
    await check_rate_limit(context.resources, action="read", rate="240/minute", key=str(user.id))
    await messaging.mark_conversation_read(context.session, reader_id=user.id, request=payload)
