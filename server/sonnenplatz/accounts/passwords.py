"""Hashes passwords off the event loop. Unlike plain bcrypt, bcrypt_sha256 reads past byte 72."""

import asyncio
import logging
from functools import cache

from passlib.context import CryptContext

from sonnenplatz.config import Settings

# passlib logs a harmless traceback when it cannot read the version of bcrypt 4.1 or newer.
logging.getLogger("passlib.handlers.bcrypt").setLevel(logging.ERROR)


async def hash_password(settings: Settings, password: str) -> str:
    return await asyncio.to_thread(get_crypt_context(settings).hash, password)


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Without a `password_hash`, take as long as a real check and return False."""
    return await asyncio.to_thread(get_crypt_context(settings).verify, password, password_hash)


@cache
def get_crypt_context(settings: Settings) -> CryptContext:
    return CryptContext(
        ["bcrypt_sha256"], bcrypt_sha256__default_rounds=settings.password_hash_rounds
    )
