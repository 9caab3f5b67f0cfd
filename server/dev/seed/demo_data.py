from sqlalchemy import delete

from dev.seed.accounts import seed_accounts
from dev.seed.animals import seed_animals
from dev.seed.billing import seed_billing
from dev.seed.breeding import seed_breeding
from dev.seed.chat import seed_chat
from dev.seed.community import seed_community
from dev.seed.context import SeedContext
from dev.seed.expos import seed_expos
from dev.seed.favorites import seed_favorites
from dev.seed.listings import seed_listings
from dev.seed.moderation import seed_moderation
from dev.seed.notifications import seed_notifications
from dev.seed.pedigrees import seed_pedigrees
from dev.seed.photo_events import seed_photo_events
from dev.seed.proofs import seed_proofs
from dev.seed.ratings import seed_ratings
from dev.seed.records import seed_records
from dev.seed.saved_searches import seed_saved_searches
from dev.seed.verification import seed_verification
from sonnenplatz.mail.models import OutgoingMail

# Each function may use the rows of those before it.
SEED_FUNCTIONS = [
    seed_accounts,
    seed_billing,
    seed_listings,
    seed_animals,
    seed_pedigrees,
    seed_breeding,
    seed_chat,
    seed_ratings,
    seed_favorites,
    seed_saved_searches,
    seed_proofs,
    seed_community,
    seed_photo_events,
    seed_expos,
    seed_verification,
    seed_moderation,
    seed_notifications,
    seed_records,
]


async def seed_demo_data(context: SeedContext) -> None:
    for seed_domain in SEED_FUNCTIONS:
        await seed_domain(context)
    # The seeded events lie in the past, so their mails are not sent.
    await context.session.execute(delete(OutgoingMail))
