"""Services that belong to one test, so that it can interrupt them."""

import asyncio
import socket
from contextlib import asynccontextmanager, contextmanager

from psycopg.sql import SQL, Identifier

from dev import databases


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class RedisServer:
    """A redis-server without persistence, so a restart loses every key and queued task."""

    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}"

    async def start(self):
        self.process = await asyncio.create_subprocess_exec(
            *("redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""),
            cwd=self.directory,
            stdout=asyncio.subprocess.PIPE,
        )
        await self.process.stdout.readuntil(b"Ready to accept connections")

    async def stop(self):
        self.process.kill()
        await self.process.wait()


class SmtpServer:
    def __init__(self, mail_sink):
        self.mail_sink = mail_sink
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"

    async def start(self):
        self.server = await self.mail_sink.start_server(self.port)

    async def stop(self):
        self.server.close()


@asynccontextmanager
async def interrupt_server(server):
    await server.stop()
    try:
        yield
    finally:
        await server.start()


def drop_database_connections(settings):
    """Terminate the connections to the test's own database, and no others."""
    with databases.connect_to_server(settings.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [databases.get_database_name(settings.database_url)],
        )


@contextmanager
def interrupt_database(settings):
    name = Identifier(databases.get_database_name(settings.database_url))
    with databases.connect_to_server(settings.database_url) as connection:
        connection.execute(SQL("ALTER DATABASE {} ALLOW_CONNECTIONS false").format(name))
        try:
            drop_database_connections(settings)
            yield
        finally:
            connection.execute(SQL("ALTER DATABASE {} ALLOW_CONNECTIONS true").format(name))


@contextmanager
def interrupt_media_store(directory):
    """Replace `directory` with a file. Unlike a permission change, this also stops root."""
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    try:
        yield
    finally:
        directory.unlink()
        moved_directory.rename(directory)
