from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_BODY_BYTES = MEGABYTE
MAX_UPLOAD_BYTES = 25 * MEGABYTE


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length or, if chunked, as it is received.

    FastAPI's `max_body_size` answers in plain text, without the `code` that the app translates.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = limit_received_bytes(scope, receive)
        await self.app(scope, receive, send)


def limit_received_bytes(scope: Scope, receive: Receive) -> Receive:
    is_upload = (scope["method"], scope["path"]) == ("POST", "/media")
    max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_BODY_BYTES
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_body_size(declared_bytes, max_bytes)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_body_size(received_bytes, max_bytes)
        return message

    return receive_within_limit


def check_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI's body parser turns every other exception type into a 400.
        raise HTTPException(413, f"Request body exceeds {max_bytes} bytes")
