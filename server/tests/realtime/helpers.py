import asyncio
import socket
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from urllib.parse import urlsplit

import uvicorn

from sonnenplatz.cli import UVICORN_OPTIONS
from sonnenplatz.database import open_transaction
from sonnenplatz.main import create_app
from sonnenplatz.notifications.schemas import NotificationsClearedEvent
from sonnenplatz.realtime.gateway import SocketGateway
from sonnenplatz.realtime.server import emit_to_user
from sonnenplatz.resources import Resources
from tests.support.socket_clients import TIMEOUT_SECONDS

EXAMPLE_EVENT = ("notification:cleared", {"notificationIds": []})


@dataclass(frozen=True)
class Api:
    url: str
    resources: Resources
    gateway: SocketGateway


@asynccontextmanager
async def run_api(settings):
    """Serve the release app on loopback. Two of them share only PostgreSQL and Redis."""
    app = create_app(settings)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, **UVICORN_OPTIONS))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
        server_task = asyncio.create_task(server.serve([listener]))
        yield Api(f"http://{host}:{port}", app.state.resources, app.state.socket_gateway)
        server.should_exit = True
        await server_task


class RedisProxy:
    """Forwards connections to the tests' Redis, so that a test can interrupt them."""

    def __init__(self, redis_url):
        self.target = urlsplit(redis_url)
        self.is_available = True
        self.writers = []

    def build_url(self, port):
        credentials, separator, _address = self.target.netloc.rpartition("@")
        return self.target._replace(netloc=f"{credentials}{separator}127.0.0.1:{port}").geturl()

    def begin_outage(self):
        self.is_available = False
        for writer in self.writers:
            writer.close()

    def end_outage(self):
        self.is_available = True

    async def handle_connection(self, reader, writer):
        if not self.is_available:
            writer.close()
            return
        redis_reader, redis_writer = await asyncio.open_connection(
            self.target.hostname, self.target.port or 6379
        )
        self.writers += [writer, redis_writer]
        await asyncio.gather(copy_stream(reader, redis_writer), copy_stream(redis_reader, writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()


async def emit_example_event(resources, user):
    async with open_transaction(resources) as session:
        emit_to_user(session, user_id=user.id, event=NotificationsClearedEvent(notification_ids=[]))


async def wait_for_subscriber_count(resources, expected_count):
    """An API subscribes to Redis in the background, after its first connection."""
    channel = resources.socket_server.manager.channel
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (await resources.redis.pubsub_numsub(channel))[0][1] != expected_count:  # noqa: ASYNC110
            await asyncio.sleep(0.02)
