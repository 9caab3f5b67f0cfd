"""Authenticates the sockets of one API process and dispatches their events."""

import asyncio
import logging
from contextlib import suppress
from typing import Any
from uuid import UUID

import socketio
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy import ARRAY, Uuid, any_, func, literal, select

from sonnenplatz import errors
from sonnenplatz.accounts.models import SignIn
from sonnenplatz.accounts.sign_ins import get_signed_in_user
from sonnenplatz.accounts.tokens import TokenClaims, TokenKind, decode_token
from sonnenplatz.database import open_read_session, open_transaction
from sonnenplatz.discovery import import_domain_modules
from sonnenplatz.error_handlers import convert_validation_errors
from sonnenplatz.realtime.schemas import ErrorAcknowledgement, SocketHandshake
from sonnenplatz.realtime.server import EventContext, build_user_room, client_events_by_name
from sonnenplatz.resources import Resources
from sonnenplatz.schemas import ApiModel
from sonnenplatz.sockets import delete_socket_record, record_socket

logger = logging.getLogger(__name__)

REVOCATION_CHECK_INTERVAL_SECONDS = 30


class SocketGateway:
    def __init__(self, resources: Resources) -> None:
        import_domain_modules("events")
        self.resources = resources
        self.server = resources.socket_server
        self.sign_in_ids_by_socket_id: dict[str, UUID] = {}
        self.server.on("connect", self.handle_connect)
        self.server.on("disconnect", self.handle_disconnect)
        self.server.on("*", self.handle_event)

    def is_established(self, socket_id: str) -> bool:
        """Tell a client's event named "connect" or "disconnect" from the real change of state."""
        return bool(self.server.manager.is_connected(socket_id, "/"))

    async def handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        if self.is_established(socket_id):
            return
        try:
            claims = await self.authenticate_handshake(auth)
        except Exception as error:
            refusal = build_error_acknowledgement(error)
            raise socketio.exceptions.ConnectionRefusedError(refusal["message"], refusal) from error
        self.sign_in_ids_by_socket_id[socket_id] = claims.sign_in_id
        await self.server.enter_room(socket_id, build_user_room(claims.user_id))
        # `disconnect_revoked_sockets` covers a socket without a record.
        with suppress(RedisError):
            await record_socket(self.resources, sign_in_id=claims.sign_in_id, socket_id=socket_id)

    async def authenticate_handshake(self, auth: object) -> TokenClaims:
        try:
            handshake = SocketHandshake.model_validate(auth)
        except ValidationError as error:
            raise errors.UnauthorizedError("The handshake's auth holds no token") from error
        claims = decode_token(self.resources.settings, handshake.token, TokenKind.ACCESS)
        async with open_read_session(self.resources) as session:
            await get_signed_in_user(session, sign_in_id=claims.sign_in_id)
        return claims

    async def handle_disconnect(self, socket_id: str, _reason: str) -> None:
        if self.is_established(socket_id):
            return
        sign_in_id = self.sign_in_ids_by_socket_id.pop(socket_id)
        with suppress(RedisError):
            await delete_socket_record(self.resources, sign_in_id=sign_in_id, socket_id=socket_id)

    async def handle_event(
        self, event_name: str, socket_id: str, data: object = None, *_: object
    ) -> dict[str, Any]:
        """Return the acknowledgement. Socket.IO would send none if this raised."""
        try:
            result = await self.run_handler(event_name, socket_id, data)
        except Exception as error:  # noqa: BLE001
            return build_error_acknowledgement(error)
        return {"data": result.model_dump(mode="json") if result else None}

    async def run_handler(self, event_name: str, socket_id: str, data: object) -> ApiModel | None:
        event = client_events_by_name.get(event_name)
        if event is None:
            raise errors.NotFoundError(f"Event {event_name!r} does not exist")
        payload = parse_payload(event.payload_class, data)
        sign_in_id = self.sign_in_ids_by_socket_id[socket_id]
        async with open_transaction(self.resources) as session:
            user = await get_signed_in_user(session, sign_in_id=sign_in_id)
            return await event.handler(EventContext(session, self.resources, user), payload)

    async def disconnect_revoked_sockets(self) -> None:
        connections = dict(self.sign_in_ids_by_socket_id)
        sign_in_ids = literal(list(connections.values()), ARRAY(Uuid))
        statement = select(func.unnest(sign_in_ids)).except_(
            select(SignIn.id).where(SignIn.id == any_(sign_in_ids))
        )
        async with open_read_session(self.resources) as session:
            revoked_ids = set(await session.scalars(statement))
        for socket_id, sign_in_id in connections.items():
            if sign_in_id in revoked_ids:
                await self.server.disconnect(socket_id, ignore_queue=True)

    async def run_revocation_checks(self) -> None:
        """Catch the revocations that did not reach this process, as during a Redis outage."""
        while True:
            await asyncio.sleep(REVOCATION_CHECK_INTERVAL_SECONDS)
            try:
                await self.disconnect_revoked_sockets()
            except Exception:
                logger.exception("The check for revoked sockets failed")


def parse_payload(payload_class: type[ApiModel], data: object) -> ApiModel:
    try:
        return payload_class.model_validate(data)
    except ValidationError as error:
        details = error.errors()
        for detail in details:
            detail["loc"] = ("payload", *detail["loc"])
        raise convert_validation_errors(details) from error


def build_error_acknowledgement(error: Exception) -> dict[str, Any]:
    if not isinstance(error, errors.ApiError):
        logger.error("A socket handler failed", exc_info=error)
        error = errors.InternalError("Internal server error")
    return ErrorAcknowledgement(
        error=error.code, status=error.status_code, message=str(error), fields=error.fields
    ).model_dump()
