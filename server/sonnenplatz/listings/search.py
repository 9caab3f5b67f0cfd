"""The feed's search text as SQL. Its statements are executed with `build_search_parameters`."""

import re
from functools import cache

from sqlalchemy import ColumnElement, String, Text, and_, bindparam, cast, true
from sqlalchemy.dialects.postgresql import ARRAY

from sonnenplatz.listings.filters import build_optional_condition
from sonnenplatz.listings.models import CATEGORY_VALUES, SHORT_SUBSTRINGS, Listing
from sonnenplatz.listings.schemas import ListingFilter
from sonnenplatz.text_search import ALL_QUERY_PATTERNS, build_like_pattern, list_search_terms

TRIGRAM_PATTERN = re.compile(r"[a-z0-9]{3}")
# Further terms hardly narrow the lookup, and each count has its own cached statements.
MAX_TRIGRAM_TERM_COUNT = 4
CATEGORY_FIELDS = ("kind", "species_id", "accessory_category", "sex")

MATCHES_QUERY = Listing.search_text.like(ALL_QUERY_PATTERNS)


def get_index_condition(query: str) -> ColumnElement[bool]:
    """Return a condition that the search index serves and every match meets."""
    terms = list_search_terms(query)
    return _build_index_condition(len(_list_trigram_terms(terms))) if terms else true()


def build_search_parameters(listing_filter: ListingFilter) -> dict[str, object]:
    terms = list_search_terms(listing_filter.query)
    category_values = (getattr(listing_filter, field) for field in CATEGORY_FIELDS)
    parameters: dict[str, object] = {
        "query_patterns": [build_like_pattern(term) for term in terms],
        "short_substrings": [
            term[index : index + 2] for term in terms for index in range(max(len(term) - 1, 1))
        ],
        # A lookup of the empty array would read the whole index.
        "category_values": [str(value) for value in category_values if value] or None,
    }
    for index, term in enumerate(_list_trigram_terms(terms)):
        parameters[f"trigram_pattern_{index}"] = build_like_pattern(term)
    return parameters


def _list_trigram_terms(terms: list[str]) -> list[str]:
    return [term for term in terms if TRIGRAM_PATTERN.search(term)][:MAX_TRIGRAM_TERM_COUNT]


@cache
def _build_index_condition(trigram_term_count: int) -> ColumnElement[bool]:
    trigram_conditions: list[ColumnElement[bool]] = [
        Listing.search_text.like(bindparam(f"trigram_pattern_{index}"))
        for index in range(trigram_term_count)
    ]
    # For a term without a trigram, LIKE would read the whole index.
    has_short_substrings = SHORT_SUBSTRINGS.contains(bindparam("short_substrings"))
    has_category_values = CATEGORY_VALUES.contains(bindparam("category_values"))
    groups = cast(bindparam("groups", type_=ARRAY(String)), ARRAY(Text))
    return and_(
        *(trigram_conditions or [has_short_substrings]),
        build_optional_condition("category_values", has_category_values),
        build_optional_condition("groups", CATEGORY_VALUES.overlap(groups)),
    )
