from uuid import uuid4

from sonnenplatz.ratings.models import Rating
from sonnenplatz.ratings.service import update_rating_counters
from tests.factories.listings import create_listing


async def create_purchase(session, *, seller, buyer, **overrides):
    """Create a listing that `seller` has just sold to `buyer`."""
    defaults = {"status": "sold", "buyer_id": buyer.id}
    return await create_listing(session, seller=seller, **defaults | overrides)


async def create_rating(session, *, seller, buyer, **overrides):
    listing = await create_purchase(session, seller=seller, buyer=buyer)
    defaults = {"client_id": uuid4(), "stars": 5, "text": "Alles bestens."}
    rating = Rating(
        listing_id=listing.id, seller_id=seller.id, buyer_id=buyer.id, **defaults | overrides
    )
    session.add(rating)
    await update_rating_counters(session, seller_id=seller.id)
    await session.flush()
    return rating
