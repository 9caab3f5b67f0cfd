"""Links demo listings to animal profiles, and shares one demo pedigree."""

from dev.seed.animals import get_demo_animal
from dev.seed.context import SeedContext
from sonnenplatz.listings.access import select_own_listings
from sonnenplatz.listings.models import Listing
from sonnenplatz.pedigrees.service import share_pedigree

LOGIN = "pro"
SHARED_ANIMAL_NAME = "KP-26-03"
ANIMAL_NAMES_BY_LISTING_TITLE = {
    "Pastel het. Clown": "KP-26-03",
    "Piebald, hoher Weißanteil": "KP-26-06",
}


async def seed_pedigrees(context: SeedContext) -> None:
    for title, name in ANIMAL_NAMES_BY_LISTING_TITLE.items():
        own_listings = select_own_listings(seller_id=context.users[LOGIN].id)
        listing = (await context.session.scalars(own_listings.where(Listing.title == title))).one()
        animal = await get_demo_animal(context, login=LOGIN, name=name)
        listing.animal_id = animal.id
        listing.birth_date = animal.birth_date
        listing.birth_date_precision = animal.birth_date_precision
    share_pedigree(await get_demo_animal(context, login=LOGIN, name=SHARED_ANIMAL_NAME))
    await context.session.flush()
