from sonnenplatz.config import Settings
from sonnenplatz.database import open_transaction
from sonnenplatz.discovery import import_domain_modules
from sonnenplatz.resources import open_resources


async def load_product_data(settings: Settings) -> None:
    """Load the CSV files that are bundled with the domains. Safe to repeat."""
    import_domain_modules("models")
    async with open_resources(settings) as resources, open_transaction(resources) as session:
        await session.flush()
