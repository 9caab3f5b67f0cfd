from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.resources import Resources


@dataclass(frozen=True)
class SeedContext:
    """What the seed functions share. All of them run in the one transaction of `session`.

    `users` holds the logins "free", "plus", "pro" and "moderator", and the sellers without a
    login, keyed by their city (see `dev.seed.accounts`).
    """

    session: AsyncSession
    resources: Resources
    users: dict[str, User] = field(default_factory=dict)
