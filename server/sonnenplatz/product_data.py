from sonnenplatz.channels.product_data import load_channels
from sonnenplatz.config import Settings
from sonnenplatz.database import open_transaction
from sonnenplatz.discovery import import_domain_modules
from sonnenplatz.geo.product_data import load_postcodes
from sonnenplatz.resources import open_resources
from sonnenplatz.species.product_data import load_species


async def load_product_data(settings: Settings) -> None:
    """Load the CSV files that are bundled with the domains. Safe to repeat."""
    import_domain_modules("models")
    async with open_resources(settings) as resources, open_transaction(resources) as session:
        await load_postcodes(session)
        await load_species(session)
        await load_channels(session)
