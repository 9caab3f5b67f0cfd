"""Encodes and decodes the JSON Web Tokens of a sign-in."""

from datetime import timedelta
from enum import StrEnum
from functools import cache
from uuid import UUID

import jwt
from pydantic import BaseModel

from sonnenplatz.accounts.models import SignIn
from sonnenplatz.accounts.schemas import TokenPair
from sonnenplatz.clock import get_current_time
from sonnenplatz.config import Settings
from sonnenplatz.errors import UnauthorizedError

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {TokenKind.ACCESS: timedelta(minutes=15), TokenKind.REFRESH: timedelta(days=90)}


class TokenClaims(BaseModel):
    sign_in_id: UUID
    user_id: UUID
    refresh_count: int


def encode_token_pair(settings: Settings, sign_in: SignIn) -> TokenPair:
    return TokenPair(
        access_token=encode_token(settings, sign_in, TokenKind.ACCESS),
        refresh_token=encode_token(settings, sign_in, TokenKind.REFRESH),
    )


def encode_token(settings: Settings, sign_in: SignIn, kind: TokenKind) -> str:
    claims = TokenClaims(
        sign_in_id=sign_in.id, user_id=sign_in.user_id, refresh_count=sign_in.refresh_count
    )
    expires_at = get_current_time() + TOKEN_LIFETIMES[kind]
    payload = {"aud": kind, "exp": expires_at, **claims.model_dump(mode="json")}
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_token(settings: Settings, token: str, kind: TokenKind) -> TokenClaims:
    key = load_signing_key(settings)
    try:
        return TokenClaims.model_validate(jwt.decode(token, key, [ALGORITHM], audience=kind))
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {kind} token is invalid or expired") from error


@cache
def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
