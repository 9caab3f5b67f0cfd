"""What a domain needs to emit socket events and, in its `events.py`, to receive them."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, ClassVar, TypeVar, get_type_hints
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.database import register_after_commit_callback
from sonnenplatz.resources import REDIS_TIMEOUT_SECONDS, Resources
from sonnenplatz.schemas import ApiModel


class ServerEvent(ApiModel):
    """The payload of an event to the app. Each direct subclass appears in the OpenAPI document."""

    event_name: ClassVar[str]


@dataclass(frozen=True)
class EventContext:
    session: AsyncSession
    resources: Resources
    user: User


EventHandler = Callable[[EventContext, Any], Awaitable[ApiModel | None]]
EventHandlerT = TypeVar("EventHandlerT", bound=EventHandler)


@dataclass(frozen=True)
class ClientEvent:
    handler: EventHandler
    payload_class: type[ApiModel]
    result_type: Any


client_events_by_name: dict[str, ClientEvent] = {}


def register_event(event_name: str) -> Callable[[EventHandlerT], EventHandlerT]:
    """Declare `async def handler(context, payload: Model) -> Model | None` for `event_name`.

    It runs in one transaction, and its result or `ApiError` becomes the acknowledgement. The
    function is returned unchanged, so a test awaits it directly.
    """

    def add_to_registry(handler: EventHandlerT) -> EventHandlerT:
        hints = get_type_hints(handler)
        client_events_by_name[event_name] = ClientEvent(handler, hints["payload"], hints["return"])
        return handler

    return add_to_registry


def emit_to_user(session: AsyncSession, *, user_id: UUID, event: ServerEvent) -> None:
    """Send `event` to every connected device of `user_id` after `session` commits.

    A disconnected device misses the event, so its content must also be readable over HTTP.
    """
    data = event.model_dump(mode="json")

    async def emit_event(resources: Resources) -> None:
        # The manager's own retry would double the wait for a Redis that does not answer.
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            await resources.socket_server.emit(event.event_name, data, to=build_user_room(user_id))

    register_after_commit_callback(session, emit_event)


def build_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"
