from sonnenplatz.accounts.models import Role
from sonnenplatz.accounts.service import find_user_by_email
from sonnenplatz.config import Settings
from sonnenplatz.database import open_transaction
from sonnenplatz.discovery import import_domain_modules
from sonnenplatz.errors import NotFoundError
from sonnenplatz.resources import open_resources


async def grant_role(settings: Settings, *, email: str, role: Role) -> None:
    """Set `role` on the account of `email`. It must be confirmed, since anyone can register it."""
    import_domain_modules("models")
    async with open_resources(settings) as resources, open_transaction(resources) as session:
        user = await find_user_by_email(session, email=email.strip().lower())
        if user is None or not user.is_email_confirmed:
            raise NotFoundError(f"No account has confirmed the address {email}")
        user.role = role
