from uuid import uuid4

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.passwords import hash_password
from sonnenplatz.accounts.service import CONSENT_VERSION
from sonnenplatz.accounts.sign_ins import create_sign_in
from sonnenplatz.clock import get_current_time
from tests.settings import BASE_SETTINGS

PASSWORD = "correct horse battery"


async def create_user(session, *, password=PASSWORD, **overrides):
    """Create a free user in Köln whose e-mail address and age are confirmed."""
    now = get_current_time()
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "password_hash": await hash_password(BASE_SETTINGS, password),
        "display_name": "Lena Hoffmann",
        "postcode": "50667",
        "consent_version": CONSENT_VERSION,
        "consent_accepted_at": now,
        "email_confirmed_at": now,
        "adult_confirmed_at": now,
    }
    user = User(**defaults | overrides)
    session.add(user)
    await session.flush()
    return user


async def create_tokens(session, user):
    return await create_sign_in(session, BASE_SETTINGS, user=user)


async def create_auth_headers(session, user):
    """Sign `user` in and return the Authorization header."""
    tokens = await create_tokens(session, user)
    return build_auth_headers(tokens.access_token)


def build_auth_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


def build_register_body(**overrides):
    defaults = {
        "email": "lena@example.com",
        "password": PASSWORD,
        "displayName": "Lena Hoffmann",
        "postcode": "50667",
        "consentAccepted": True,
    }
    return defaults | overrides
