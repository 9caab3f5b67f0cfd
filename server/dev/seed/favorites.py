from sqlalchemy import select

from dev.seed.context import SeedContext
from sonnenplatz.favorites.service import add_favorite
from sonnenplatz.listings.models import Listing

# Oldest first. Some of these listings are paused or sold.
LISTING_TITLES_BY_USER = {
    "free": [
        "Clown, Männchen",
        "Bold Stripe",
        "Piebald, hoher Weißanteil",
        "Ambilobe, 8 Monate",
        "Kronengecko Harlequin",
    ],
    "plus": ["Black Pastel", "Gespenst-Plattschwanzgecko", "Großer Taggecko"],
    "pro": ["Transportbox aus Styropor", "Grüner Hundskopfschlinger", "Hakennatter, Weibchen"],
}


async def seed_favorites(context: SeedContext) -> None:
    listings = await context.session.scalars(select(Listing))
    listings_by_title = {listing.title: listing for listing in listings}
    for key, titles in LISTING_TITLES_BY_USER.items():
        for title in titles:
            await add_favorite(
                context.session, user_id=context.users[key].id, listing=listings_by_title[title]
            )
