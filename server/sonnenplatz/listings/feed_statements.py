"""The feed's SQL. Building a statement takes longer than running it, so each one is cached.

A page reads the listings of its keys in order, and checks seller and search text, until it is full.
"""

from functools import cache

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Numeric,
    Select,
    Text,
    bindparam,
    func,
    or_,
    select,
    true,
)

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.visibility import (
    VIEWER_ID,
    build_visible_account_condition,
    build_visible_user_condition,
)
from sonnenplatz.database_json import build_json_expression
from sonnenplatz.geo.distance import build_distance_km_expression
from sonnenplatz.listings.feed_keys import (
    IS_CANDIDATE,
    IS_FEATURED,
    KEY_LIMIT,
    build_key_order,
    select_page_keys,
)
from sonnenplatz.listings.filters import ORIGIN
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.schemas import ListingCard, ListingSort
from sonnenplatz.listings.search import MATCHES_QUERY
from sonnenplatz.species.models import Species
from sonnenplatz.species.schemas import SpeciesSummary

ROW_LIMIT = bindparam("row_limit", type_=Integer)

SPECIES_JSON = (
    select(build_json_expression(SpeciesSummary, Species))
    .where(Species.id == Listing.species_id)
    .scalar_subquery()
)
DISTANCE_KM = build_distance_km_expression(ORIGIN, lat=Listing.lat, lng=Listing.lng)
CARD_JSON = build_json_expression(
    ListingCard,
    Listing,
    species=SPECIES_JSON,
    is_featured=IS_FEATURED.is_(True),
    cover_photo_id=Listing.photo_ids[1],
    distance_km=DISTANCE_KM.cast(Numeric(6, 1)),
    is_seller_verified=User.verified,
    is_own=Listing.seller_id == VIEWER_ID,
)


@cache
def build_page_statement(
    sort: ListingSort, cursor_segment: int | None, index_condition: ColumnElement[bool] | None
) -> Executable:
    """Select one page of cards. `cursor_segment` is None for the first page.

    Without an `index_condition`, it scans an index in sort order. With one, it sorts all matches.
    The row whose `key_number` is `key_limit` is returned even if it is no match. It tells the
    caller that the keys ran out.
    """
    keys = select_page_keys(sort, cursor_segment, index_condition)
    key_number = func.row_number().over(order_by=build_key_order(keys, sort)).label("key_number")
    keys = select(keys, key_number).order_by(*build_key_order(keys, sort)).subquery()
    is_last_key = keys.c.key_number == KEY_LIMIT
    # The limit keeps PostgreSQL from joining all keys at once.
    card = (
        select(CARD_JSON.cast(Text).label("card_json"))
        .join_from(Listing, User, User.id == Listing.seller_id)
        .where(
            Listing.id == keys.c.id,
            or_(MATCHES_QUERY, is_last_key),
            or_(build_visible_account_condition(User, viewer_id=VIEWER_ID), is_last_key),
        )
        .limit(1)
        .correlate(keys)
        .lateral("card")
    )
    return (
        select(card, keys)
        .join_from(keys, card, true())
        .order_by(*build_key_order(keys, sort))
        .limit(ROW_LIMIT)
    )


@cache
def build_count_statement(index_condition: ColumnElement[bool]) -> Select[int]:
    """Count the matches, up to `row_limit`."""
    is_visible = build_visible_user_condition(Listing.seller_id, viewer_id=VIEWER_ID)
    matches = select(Listing.id).where(IS_CANDIDATE, index_condition, MATCHES_QUERY, is_visible)
    return select(func.count()).select_from(matches.limit(ROW_LIMIT).subquery())
