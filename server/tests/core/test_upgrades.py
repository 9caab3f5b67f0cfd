"""The rows of an earlier release after the upgrade to the newest schema."""

from pathlib import Path

import pytest
from sqlalchemy import NullPool, create_engine, select, text
from sqlalchemy.orm import Session, joinedload

from dev import databases
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.search_text import build_listing_search_text
from sonnenplatz.migrations import upgrade_database
from sonnenplatz.saved_searches.models import SavedSearch

RELEASED_ROWS = Path(__file__).with_name("rows_at_revision_0002.sql").read_text(encoding="utf-8")


@pytest.fixture
def upgraded_session(settings):
    name = f"{databases.get_database_name(settings.database_url)}_upgrade"
    database_url = databases.replace_database_name(settings.database_url, name)
    databases.create_database_if_missing(database_url)
    engine = create_engine(database_url, poolclass=NullPool)
    upgrade_database(database_url, revision="0002")
    with engine.begin() as connection:
        connection.execute(text(RELEASED_ROWS))
    upgrade_database(database_url)
    with Session(engine) as session:
        yield session
    databases.drop_test_database(database_url)


def test_listing_has_the_search_terms_of_a_new_one(upgraded_session):
    listing = upgraded_session.scalars(select(Listing).options(joinedload(Listing.species))).one()

    assert listing.search_text == build_listing_search_text(listing)


def test_saved_search_for_a_plural_matches_the_singular(upgraded_session):
    assert upgraded_session.scalars(select(SavedSearch.query_patterns)).one() == ["%gecko%"]
