from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.ratings.schemas import SellerRating
from sonnenplatz.ratings.service import fetch_ratings_page
from sonnenplatz.sellers import service
from sonnenplatz.sellers.schemas import SellerProfile

router = APIRouter(tags=["sellers"])


@router.get("/users/{user_id}")
async def get_seller_profile(
    user_id: UUID, session: SessionDependency, user: CurrentUser
) -> SellerProfile:
    seller = await service.get_visible_seller(session, viewer_id=user.id, user_id=user_id)
    return await service.build_seller_profile(session, seller=seller)


@router.get("/users/{user_id}/ratings")
async def list_seller_ratings(
    user_id: UUID, session: SessionDependency, user: CurrentUser, page: PageDependency
) -> Page[SellerRating]:
    seller = await service.get_visible_seller(session, viewer_id=user.id, user_id=user_id)
    return await fetch_ratings_page(session, seller_id=seller.id, page=page)
