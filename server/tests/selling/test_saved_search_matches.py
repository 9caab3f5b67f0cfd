import pytest
from sqlalchemy import delete

from sonnenplatz.notifications.models import Notification
from sonnenplatz.saved_searches.schemas import SaveSearchRequest
from sonnenplatz.saved_searches.service import save_search
from sonnenplatz.saved_searches.tasks import delete_expired_scan_marks, notify_saved_search_matches
from tests.factories.accounts import create_user
from tests.factories.blocks import create_block
from tests.factories.listings import create_listing
from tests.factories.species import get_species_by_name
from tests.support.responses import fetch_all_ids, get_ids
from tests.support.rows import list_notification_payloads


async def create_search(session, user, **criteria):
    await save_search(session, user=user, request=SaveSearchRequest.model_validate(criteria))


@pytest.fixture
def run_scan(resources, session, user):
    """`await run_scan()` returns the ids of the listings that `user` has notifications about."""

    async def run_scan():
        await notify_saved_search_matches(resources)
        return [payload["listingId"] for payload in await list_notification_payloads(session, user)]

    return run_scan


@pytest.mark.parametrize(
    ("criteria", "is_match"),
    [
        ({"query": "Koenigspython nachzucht"}, True),
        ({"query": "konigs"}, True),
        ({"query": "python albino"}, False),
        ({"query": "p.thon"}, False),
        ({"query": "100% [a+ \\"}, False),
        ({"kind": "animal", "sex": "female"}, True),
        ({"kind": "animal", "sex": "male"}, False),
        ({"accessoryCategory": "terrarium"}, False),
        ({"group": ["gecko", "snake"]}, True),
        ({"group": ["gecko"]}, False),
        ({"minPriceCents": 24000, "maxPriceCents": 24000}, True),
        ({"maxPriceCents": 0}, False),
        ({"radiusKm": 50}, True),
        ({"radiusKm": 20}, False),
        ({"radiusKm": 10, "postcode": "53111"}, True),
    ],
)
async def test_search_matches_what_the_feed_shows(
    client, session, user, seller, run_scan, criteria, is_match
):
    await create_search(session, user, **criteria)
    listing = await create_listing(session, seller=seller)
    expected_ids = get_ids(listing) if is_match else []

    assert await run_scan() == await fetch_all_ids(client, **criteria) == expected_ids


async def test_species_search_ignores_other_species(session, user, seller, run_scan):
    species = await get_species_by_name(session, "Python regius")
    await create_search(session, user, speciesId=species.id)
    python = await create_listing(session, seller=seller)
    await create_listing(session, seller=seller, scientific_name="Pogona vitticeps")

    assert await run_scan() == get_ids(python)


async def test_two_matching_searches_notify_once(session, user, seller, run_scan):
    await create_search(session, user, query="Python")
    await create_search(session, user, sex="female")
    listing = await create_listing(session, seller=seller)

    assert await run_scan() == get_ids(listing)


async def test_later_scan_does_not_repeat_a_match(resources, session, user, seller, run_scan):
    await create_search(session, user, query="Python")
    await create_listing(session, seller=seller)
    await run_scan()
    await session.execute(delete(Notification))
    await delete_expired_scan_marks(resources)

    assert await run_scan() == []


async def test_listing_older_than_the_search_is_no_match(session, user, seller, run_scan):
    await create_listing(session, seller=seller)
    await create_search(session, user, query="Python")

    assert await run_scan() == []


async def test_own_listing_is_no_match(session, user, run_scan):
    await create_search(session, user, query="Python")
    await create_listing(session, seller=user)

    assert await run_scan() == []


async def test_blocked_sellers_listing_is_no_match(session, user, seller, run_scan):
    await create_search(session, user, query="Python")
    await create_block(session, blocker=seller, blocked=user)
    await create_listing(session, seller=seller)

    assert await run_scan() == []


async def test_query_count_is_independent_of_the_search_count(
    resources, session, seller, executed_statements
):
    query_counts = []
    for added_search_count in (1, 10):
        for index in range(added_search_count):
            await create_search(session, await create_user(session), minPriceCents=index)
        await create_listing(session, seller=seller)
        executed_statements.clear()
        await notify_saved_search_matches(resources)
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]
