"""Records the sockets of each sign-in in Redis, so that any process can disconnect them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from redis.utils import str_if_bytes

from sonnenplatz.resources import Resources

# Removes the ids that a crashed process left behind.
SOCKET_RECORD_LIFETIME = timedelta(days=1)


async def record_socket(resources: Resources, *, sign_in_id: UUID, socket_id: str) -> None:
    key = build_sockets_key(resources, sign_in_id)
    pipeline = resources.redis.pipeline()
    pipeline.sadd(key, socket_id)
    pipeline.expire(key, SOCKET_RECORD_LIFETIME)
    await pipeline.execute()


async def delete_socket_record(resources: Resources, *, sign_in_id: UUID, socket_id: str) -> None:
    await resources.redis.srem(build_sockets_key(resources, sign_in_id), socket_id)


async def disconnect_sign_ins(resources: Resources, *, sign_in_ids: Sequence[UUID]) -> None:
    for sign_in_id in sign_in_ids:
        for socket_id in await resources.redis.smembers(build_sockets_key(resources, sign_in_id)):
            await resources.socket_server.disconnect(str_if_bytes(socket_id))


def build_sockets_key(resources: Resources, sign_in_id: UUID) -> str:
    return f"{resources.settings.redis_key_prefix}:sockets:{sign_in_id}"
