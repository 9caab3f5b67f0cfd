"""The feed's SQL. Building a statement takes longer than running it, so each one is cached.

A page reads the listings of its keys in order, and checks seller and search text, until it is full.
"""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    or_,
    select,
    true,
)

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.visibility import VIEWER_ID, build_visible_user_condition
from sonnenplatz.listings.feed_keys import (
    IS_CANDIDATE,
    IS_FEATURED,
    KEY_LIMIT,
    build_key_order,
    select_page_keys,
)
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.schemas import ListingSort
from sonnenplatz.listings.search import MATCHES_QUERY
from sonnenplatz.species.models import Species

ROW_LIMIT = bindparam("row_limit", type_=Integer)
IS_MATCH = and_(MATCHES_QUERY, build_visible_user_condition(Listing.seller_id, viewer_id=VIEWER_ID))

CARD_COLUMNS: list[SQLColumnExpression[Any]] = [
    Listing.id,
    Listing.kind,
    Listing.title,
    Listing.sex,
    Listing.accessory_category,
    Listing.price_cents,
    Listing.is_negotiable,
    Listing.is_reserved,
    Listing.postcode,
    Listing.city,
    Listing.lat,
    Listing.lng,
    Listing.published_at,
    Listing.species_id,
    Listing.photo_ids[1].label("cover_photo_id"),
    IS_FEATURED.is_(True).label("is_featured"),
    User.verified.label("is_seller_verified"),
    Species.german_name,
    Species.english_name,
    Species.scientific_name,
    Species.group,
]


@cache
def build_page_statement(
    sort: ListingSort, cursor_segment: int | None, index_condition: ColumnElement[bool] | None
) -> Executable:
    """Select one page of cards. `cursor_segment` is None for the first page.

    The row whose `key_number` is `key_limit` is returned even if it is no match. It tells the
    caller that the keys ran out.
    """
    keys = select_page_keys(sort, cursor_segment, index_condition)
    key_number = func.row_number().over(order_by=build_key_order(keys, sort)).label("key_number")
    keys = select(keys, key_number).order_by(*build_key_order(keys, sort)).subquery()
    # The limit keeps PostgreSQL from joining all keys at once.
    card = (
        select(*CARD_COLUMNS)
        .join_from(Listing, User, User.id == Listing.seller_id)
        .outerjoin(Species, Species.id == Listing.species_id)
        .where(Listing.id == keys.c.id, or_(IS_MATCH, keys.c.key_number == KEY_LIMIT))
        .limit(1)
        .correlate(keys)
        .lateral("card")
    )
    return (
        select(card, keys.c.segment, keys.c.sort_key, keys.c.key_number)
        .join_from(keys, card, true())
        .order_by(*build_key_order(keys, sort))
        .limit(ROW_LIMIT)
    )


@cache
def build_count_statement(index_condition: ColumnElement[bool] | None) -> Select[int]:
    """Count the matches, up to `row_limit`."""
    matches = select(Listing.id).where(IS_CANDIDATE, IS_MATCH).limit(ROW_LIMIT)
    if index_condition is not None:
        matches = matches.where(index_condition)
    return select(func.count()).select_from(matches.subquery())
