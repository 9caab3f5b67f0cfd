from sonnenplatz.accounts.pages import router as account_pages_router
from sonnenplatz.accounts.router import router as accounts_router
from sonnenplatz.geo.router import router as geo_router
from sonnenplatz.health import router as health_router
from sonnenplatz.listings.router import router as listings_router
from sonnenplatz.media.router import router as media_router
from sonnenplatz.species.router import router as species_router

ROUTERS = [
    health_router,
    accounts_router,
    account_pages_router,
    geo_router,
    species_router,
    media_router,
    listings_router,
]
