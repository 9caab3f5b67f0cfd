"""Model-written demo ratings, and the buyers of the sold demo listings."""

import random
from datetime import timedelta
from itertools import cycle
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.seed.accounts import Profile, Seller, build_user
from dev.seed.context import SeedContext
from sonnenplatz.accounts.models import User
from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import Listing
from sonnenplatz.ratings.models import Rating
from sonnenplatz.ratings.requests import request_rating
from sonnenplatz.ratings.schemas import CreateRatingRequest
from sonnenplatz.ratings.service import rate_purchase, update_rating_counters


class DemoSale(NamedTuple):
    listing_title: str
    buyer: str
    age_days: int
    rating_text: str | None = None


DEMO_SALES = [
    DemoSale("Sunglow, eigene NZ", "free", 4),
    DemoSale("Clown, Männchen", "plus", 9),
    DemoSale("Kornnatter, adult", "pro", 21, "Ruhiges, gut genährtes Tier. Danke für den Kaffee!"),
    DemoSale("Aufzuchtterrarium", "free", 30, "Sauber, dicht und genau wie auf den Fotos."),
]

BUYER_NAMES = [
    "Mara Lindner",
    "Felix B.",
    "Aylin Kaya",
    "Terra-Tom",
    "Svenja Peters",
    "Luca Hartmann",
    "Geckohöhle Mainz",
    "Birgit Sommer",
    "Ole Thomsen",
    "Nadja W.",
    "Kai Brandt",
    "Ivana Petrović",
]

# The number of earlier ratings with 5, 4, 3 and 2 stars.
RATING_COUNTS_BY_SELLER = {
    "pro": (34, 3, 1, 0),
    "plus": (9, 3, 0, 0),
    "aachen": (17, 3, 0, 0),
    "berlin": (41, 8, 2, 0),
    "cologne": (3, 2, 0, 0),
    "dortmund": (52, 17, 5, 2),
    "dresden": (14, 1, 0, 0),
    "frankfurt": (4, 2, 1, 1),
    "freiburg": (29, 1, 0, 0),
    "hamburg": (19, 4, 1, 0),
    "hanover": (2, 1, 0, 0),
    "leipzig": (6, 3, 1, 0),
    "munich": (44, 9, 1, 1),
}

TEXTS_BY_STARS = {
    5: [
        "Ausführliche Beratung und alle Unterlagen lagen bereit. Jederzeit wieder!",
        "Das Tier hat schon nach drei Tagen gefressen. Auf Fragen kam sofort eine Antwort.",
        "Sehr gepflegte Anlage, ich durfte mir alles in Ruhe ansehen.",
        "",
        "Alles wie beschrieben, nette Übergabe.",
        "Hat sich für mich als Anfänger richtig viel Zeit genommen.",
        "Fairer Preis, pünktlich und unkompliziert.",
    ],
    4: ["Alles in Ordnung, nur die Terminsuche hat etwas gedauert.", "Netter Kontakt.", ""],
    3: ["Wie beschrieben, aber auf Antworten musste ich tagelang warten."],
    2: ["Der Termin wurde zweimal kurzfristig verschoben."],
}


async def seed_ratings(context: SeedContext) -> None:
    buyers = await create_buyers(context)
    for key, counts in RATING_COUNTS_BY_SELLER.items():
        seller = context.users[key]
        context.session.add_all(build_earlier_ratings(seller, counts, buyers))
        await update_rating_counters(context.session, seller_id=seller.id)
    for sale in DEMO_SALES:
        await record_sale(context, sale)


async def create_buyers(context: SeedContext) -> list[User]:
    unusable_hash = str(context.users["berlin"].password_hash)
    buyers = [
        build_user(
            Seller(name, "50667", Profile("", account_age_days=960)),
            email=f"buyer-{index}@example.com",
            password_hash=unusable_hash,
        )
        for index, name in enumerate(BUYER_NAMES)
    ]
    context.session.add_all(buyers)
    await context.session.flush()
    return buyers


def build_earlier_ratings(
    seller: User, counts: tuple[int, ...], buyers: list[User]
) -> list[Rating]:
    """Spread ratings without a listing over the age of the seller's account."""
    generator = random.Random(seller.display_name)
    star_values = generator.sample(list(TEXTS_BY_STARS), sum(counts), counts=counts)
    shuffled_buyers = cycle(generator.sample(buyers, len(buyers)))
    texts = {stars: cycle(options) for stars, options in TEXTS_BY_STARS.items()}
    now = get_current_time()
    interval = (now - seller.created_at) / (len(star_values) + 1)
    return [
        Rating(
            seller_id=seller.id,
            buyer_id=next(shuffled_buyers).id,
            client_id=uuid4(),
            stars=stars,
            text=next(texts[stars]),
            created_at=now - position * interval,
        )
        for position, stars in enumerate(star_values, start=1)
    ]


async def record_sale(context: SeedContext, sale: DemoSale) -> None:
    session, buyer = context.session, context.users[sale.buyer]
    listings = await session.scalars(
        select(Listing)
        .where(Listing.title.startswith(sale.listing_title), Listing.sold_at.is_not(None))
        .options(joinedload(Listing.seller))
    )
    listing = listings.one()
    listing.buyer_id = buyer.id
    listing.sold_at = get_current_time() - timedelta(days=sale.age_days)
    if sale.rating_text is None:
        await request_rating(session, listing=listing, buyer_id=buyer.id)
    else:
        request = CreateRatingRequest(client_id=uuid4(), stars=5, text=sale.rating_text)
        await rate_purchase(session, buyer=buyer, listing_id=listing.id, request=request)
