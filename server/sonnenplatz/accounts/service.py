from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.clock import get_current_time

# The version that the terms and the privacy policy show. Change it whenever either changes.
CONSENT_VERSION = "2027-01"


async def lock_user(session: AsyncSession, *, user_id: UUID) -> User:
    """Lock and reload the user's row, which serialises quota checks until the transaction ends."""
    statement = (
        select(User)
        .where(User.id == user_id)
        # FOR NO KEY UPDATE does not block inserts that reference the user.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await session.scalars(statement)).one()


async def find_user_by_email(session: AsyncSession, *, email: str) -> User | None:
    return (await session.scalars(select(User).where(User.email == email))).one_or_none()


def record_adult_confirmation(user: User) -> None:
    user.adult_confirmed_at = user.adult_confirmed_at or get_current_time()
