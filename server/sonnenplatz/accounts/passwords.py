"""Hashes passwords off the event loop. Unlike plain bcrypt, bcrypt_sha256 reads past byte 72."""

import asyncio
import logging
from functools import cache

from passlib.context import CryptContext

from sonnenplatz.config import Settings
from sonnenplatz.schemas import compose_letters

# passlib logs a harmless traceback when it cannot read the version of bcrypt 4.1 or newer.
logging.getLogger("passlib.handlers.bcrypt").setLevel(logging.ERROR)


async def hash_password(settings: Settings, password: str) -> str:
    return await asyncio.to_thread(get_crypt_context(settings).hash, compose_letters(password))


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Without a `password_hash`, take as long as a real check and return False."""
    verify = get_crypt_context(settings).verify
    # A hash that release 0.1.0 stored is of the password as it was sent.
    for spelling in dict.fromkeys([compose_letters(password), password]):
        if await asyncio.to_thread(verify, spelling, password_hash):
            return True
    return False


@cache
def get_crypt_context(settings: Settings) -> CryptContext:
    return CryptContext(
        ["bcrypt_sha256"], bcrypt_sha256__default_rounds=settings.password_hash_rounds
    )
