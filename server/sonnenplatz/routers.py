from sonnenplatz.accounts.pages import router as accounts_pages_router
from sonnenplatz.accounts.router import router as accounts_router
from sonnenplatz.accounts.settings_router import router as accounts_settings_router
from sonnenplatz.animals.router import router as animals_router
from sonnenplatz.billing.router import router as billing_router
from sonnenplatz.blocks.router import router as blocks_router
from sonnenplatz.breeding.router import router as breeding_router
from sonnenplatz.chat.router import router as chat_router
from sonnenplatz.community.router import router as community_router
from sonnenplatz.expos.router import router as expos_router
from sonnenplatz.favorites.router import router as favorites_router
from sonnenplatz.geo.router import router as geo_router
from sonnenplatz.health import router as health_router
from sonnenplatz.legal.pages import router as legal_pages_router
from sonnenplatz.listings.router import router as listings_router
from sonnenplatz.map.router import router as map_router
from sonnenplatz.media.router import router as media_router
from sonnenplatz.moderation.channel_router import router as moderation_channel_router
from sonnenplatz.moderation.expo_router import router as moderation_expo_router
from sonnenplatz.moderation.notice_router import router as moderation_notice_router
from sonnenplatz.moderation.photo_event_router import router as moderation_photo_event_router
from sonnenplatz.moderation.router import router as moderation_router
from sonnenplatz.moderation.species_router import router as moderation_species_router
from sonnenplatz.moderation.verification_router import router as moderation_verification_router
from sonnenplatz.notifications.links import router as notifications_links_router
from sonnenplatz.notifications.router import router as notifications_router
from sonnenplatz.pedigrees.pages import router as pedigrees_pages_router
from sonnenplatz.pedigrees.router import router as pedigrees_router
from sonnenplatz.photo_events.router import router as photo_events_router
from sonnenplatz.privacy.pages import router as privacy_pages_router
from sonnenplatz.privacy.router import router as privacy_router
from sonnenplatz.profiles.router import router as profiles_router
from sonnenplatz.proofs.pages import router as proofs_pages_router
from sonnenplatz.proofs.router import router as proofs_router
from sonnenplatz.ratings.router import router as ratings_router
from sonnenplatz.records.router import router as records_router
from sonnenplatz.reports.pages import router as reports_pages_router
from sonnenplatz.reports.router import router as reports_router
from sonnenplatz.sales.router import router as sales_router
from sonnenplatz.saved_searches.router import router as saved_searches_router
from sonnenplatz.sellers.router import router as sellers_router
from sonnenplatz.sharing.app_links import router as sharing_app_links_router
from sonnenplatz.sharing.pages import router as sharing_pages_router
from sonnenplatz.species.router import router as species_router
from sonnenplatz.transfers.router import router as transfers_router
from sonnenplatz.verification.router import router as verification_router

ROUTERS = [
    accounts_pages_router,
    accounts_router,
    accounts_settings_router,
    animals_router,
    billing_router,
    blocks_router,
    breeding_router,
    chat_router,
    community_router,
    expos_router,
    favorites_router,
    geo_router,
    health_router,
    legal_pages_router,
    listings_router,
    map_router,
    media_router,
    moderation_channel_router,
    moderation_expo_router,
    moderation_notice_router,
    moderation_photo_event_router,
    moderation_router,
    moderation_species_router,
    moderation_verification_router,
    notifications_links_router,
    notifications_router,
    pedigrees_pages_router,
    pedigrees_router,
    photo_events_router,
    privacy_pages_router,
    privacy_router,
    profiles_router,
    proofs_pages_router,
    proofs_router,
    ratings_router,
    records_router,
    reports_pages_router,
    reports_router,
    sales_router,
    saved_searches_router,
    sellers_router,
    sharing_app_links_router,
    sharing_pages_router,
    species_router,
    transfers_router,
    verification_router,
]
