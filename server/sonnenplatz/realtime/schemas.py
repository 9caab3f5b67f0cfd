from typing import Annotated, Any

from pydantic import BaseModel, create_model
from pydantic.alias_generators import to_pascal

from sonnenplatz.discovery import import_domain_modules
from sonnenplatz.errors import ErrorCode
from sonnenplatz.realtime.server import ServerEvent, client_events_by_name
from sonnenplatz.schemas import ApiModel, constrain_text


class SocketHandshake(ApiModel):
    token: Annotated[str, constrain_text(max_length=1000)]


class ErrorAcknowledgement(ApiModel):
    """Refuses an event or a handshake. `status` is the HTTP status of the same error."""

    error: ErrorCode
    status: int
    message: str
    fields: dict[str, ErrorCode]


def build_socket_models() -> list[type[BaseModel]]:
    """Build the models that describe every socket event by its name, for the OpenAPI document."""
    import_domain_modules("events")
    server_fields: dict[str, Any] = {
        event_class.event_name: event_class for event_class in ServerEvent.__subclasses__()
    }
    client_fields: dict[str, Any] = {
        event_name: create_model(
            f"{to_pascal(event_name.replace(':', '_'))}Exchange",
            payload=event.payload_class,
            result=event.result_type,
        )
        for event_name, event in client_events_by_name.items()
    }
    return [
        SocketHandshake,
        ErrorAcknowledgement,
        create_model("ServerEvents", **dict(sorted(server_fields.items()))),
        create_model("ClientEvents", **dict(sorted(client_fields.items()))),
    ]
