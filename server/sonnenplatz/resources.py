import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

import socketio
from celery import Celery
from fastapi import Depends, Request
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter, RateLimiter
from obstore.store import LocalStore, S3Store
from redis.asyncio import BlockingConnectionPool, Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from sonnenplatz.clock import BERLIN
from sonnenplatz.config import Settings
from sonnenplatz.database_engine import create_database_engine

REDIS_TIMEOUT_SECONDS = 2
S3_RETRY_TIMEOUT = timedelta(seconds=10)
# Holds a message of 5,000 characters even if JSON escapes each one as a surrogate pair.
MAX_SOCKET_MESSAGE_BYTES = 128 * 1024
# In `AsyncSession.info`, so that a service can put links into the mails that it queues.
PUBLIC_URL_KEY = "public_url"

MediaStore = LocalStore | S3Store


@dataclass(frozen=True)
class Resources:
    """The settings and connection pools of one process. All pools connect on first use."""

    settings: Settings
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    autocommit_session_factory: async_sessionmaker[AsyncSession]
    request_semaphore: asyncio.Semaphore
    redis: Redis
    rate_limiter: RateLimiter
    celery: Celery
    media_store: MediaStore
    socket_server: socketio.AsyncServer


def create_resources(settings: Settings) -> Resources:
    engine = create_database_engine(settings)
    redis = create_redis(settings)
    return Resources(
        settings=settings,
        engine=engine,
        session_factory=create_session_factory(settings, engine),
        autocommit_session_factory=create_session_factory(
            settings, engine.execution_options(isolation_level="AUTOCOMMIT")
        ),
        request_semaphore=asyncio.Semaphore(settings.database_pool_size),
        redis=redis,
        rate_limiter=create_rate_limiter(settings, redis),
        celery=create_celery(settings),
        media_store=create_media_store(settings),
        socket_server=create_socket_server(settings),
    )


async def close_resources(resources: Resources) -> None:
    await close_socket_server(resources.socket_server)
    await resources.engine.dispose()
    await resources.redis.aclose()
    resources.celery.close()


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    resources = create_resources(settings)
    try:
        yield resources
    finally:
        await close_resources(resources)


def create_session_factory(
    settings: Settings, engine: AsyncEngine
) -> async_sessionmaker[AsyncSession]:
    return async_sessionmaker(
        engine, expire_on_commit=False, info={PUBLIC_URL_KEY: settings.public_url}
    )


def create_redis(settings: Settings) -> Redis:
    # The default pool raises when it is full, which would let a burst skip the rate limits.
    pool = BlockingConnectionPool.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return Redis.from_pool(pool)


def create_rate_limiter(settings: Settings, redis: Redis) -> RateLimiter:
    storage = RedisStorage(
        "async+redis://",  # The address comes from `connection_pool`.
        implementation="redispy",
        key_prefix=f"{settings.redis_key_prefix}:rate-limits",
        connection_pool=redis.connection_pool,  # type: ignore[arg-type]
    )
    return MovingWindowRateLimiter(storage)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("sonnenplatz", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            # With the emulation, a worker can crash while it restores its prefetched tasks to a
            # stopped Redis. Periodic scans repeat the work of a lost task.
            "ack_emulation": False,
            # Publishing fails at once during an outage instead of delaying the response.
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        timezone=BERLIN.key,
    )
    return celery


def create_media_store(settings: Settings) -> MediaStore:
    if settings.media_store_url.startswith("file://"):
        return LocalStore.from_url(settings.media_store_url, mkdir=True, automatic_cleanup=True)
    # The default retries for 3 minutes, long after the app's request has timed out.
    return S3Store.from_url(
        settings.media_store_url,
        retry_config={"max_retries": 2, "retry_timeout": S3_RETRY_TIMEOUT},
    )


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    """The server subscribes to Redis on its first connection, so a worker only publishes."""
    manager = socketio.AsyncRedisManager(
        settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socket-events",
        redis_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_keepalive": True,
        },
    )
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # Concurrent handlers would store a socket's messages out of order.
        async_handlers=False,
        # React Native sends the public URL as its Origin, which the default check refuses behind
        # a proxy. The check protects cookies, and the handshake uses a token instead.
        cors_allowed_origins="*",
        cors_credentials=False,
    )


async def close_socket_server(server: socketio.AsyncServer) -> None:
    await server.shutdown()
    # `shutdown` leaves the manager's subscription task and its Redis connections running.
    if server.manager_initialized:
        server.manager.thread.cancel()
    if server.manager.redis:
        await server.manager.redis.aclose()


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
