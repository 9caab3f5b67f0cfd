from dev.seed.context import SeedContext
from sonnenplatz.listings.models import AccessoryCategory, ListingKind
from sonnenplatz.saved_searches.schemas import SaveSearchRequest
from sonnenplatz.saved_searches.service import save_search
from sonnenplatz.sex import Sex

SEARCHES_BY_USER = {
    "free": [
        SaveSearchRequest(
            kind=ListingKind.ACCESSORY, accessory_category=AccessoryCategory.TERRARIUM, radius_km=50
        ),
        SaveSearchRequest(query="Kronengecko", max_price_cents=15_000, radius_km=100),
    ],
    "plus": [SaveSearchRequest(query="Lilly White", sex=Sex.FEMALE)],
    "pro": [SaveSearchRequest(query="Baumpython"), SaveSearchRequest(query="Rack", radius_km=100)],
}


async def seed_saved_searches(context: SeedContext) -> None:
    for key, requests in SEARCHES_BY_USER.items():
        for request in requests:
            await save_search(context.session, user=context.users[key], request=request)
