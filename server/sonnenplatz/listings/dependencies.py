from typing import Annotated
from uuid import UUID

from fastapi import Depends

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.listings import access
from sonnenplatz.listings.models import Listing


async def get_visible_listing(
    listing_id: UUID, session: SessionDependency, user: CurrentUser
) -> Listing:
    return await access.get_visible_listing(session, viewer_id=user.id, listing_id=listing_id)


VisibleListing = Annotated[Listing, Depends(get_visible_listing)]


async def lock_own_listing(
    listing_id: UUID, session: SessionDependency, user: CurrentUser
) -> Listing:
    return await access.lock_own_listing(session, seller_id=user.id, listing_id=listing_id)


LockedOwnListing = Annotated[Listing, Depends(lock_own_listing)]
