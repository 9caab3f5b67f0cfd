"""Who may call which route. A route is written as "METHOD /path"."""

import re

from sonnenplatz.openapi import build_openapi_document

PLACEHOLDER_PATTERN = re.compile(r"\{[\w.]+\}")

ALL_ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in build_openapi_document()["paths"].items()
    for method in operations
]

MODERATION_ROUTES = [route for route in ALL_ROUTES if " /moderation/" in route]

PUBLIC_ROUTES = [
    "GET /health",
    "GET /media/{media_id}/{size}",
    "GET /postcodes/nearest",
    "GET /postcodes/{postcode}",
    "GET /public/pedigree/{token}",
    "GET /public/proof/{token}",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/password-reset",
    "POST /auth/refresh",
    "POST /auth/register",
]

# Every signed-in user may read the resource in the path, or add a row of their own to it.
SHARED_ROUTES = [
    "GET /channels/{channel_id}",
    "GET /channels/{channel_id}/past-photo-events",
    "GET /channels/{channel_id}/posts",
    "GET /expos/{expo_id}",
    "GET /photo-events/{event_id}",
    "GET /photo-events/{event_id}/entries",
    "GET /posts/{post_id}",
    "GET /posts/{post_id}/replies",
    "GET /species/{species_id}",
    "GET /species/{species_id}/protection",
    "GET /users/{user_id}",
    "GET /users/{user_id}/ratings",
    "POST /channels/{channel_id}/posts",
    "POST /posts/{post_id}/replies",
]
