from dev.seed.accounts import seed_accounts
from dev.seed.context import SeedContext

# Each function may use the rows of those before it.
SEED_FUNCTIONS = [
    seed_accounts,
]


async def seed_demo_data(context: SeedContext) -> None:
    for seed_domain in SEED_FUNCTIONS:
        await seed_domain(context)
