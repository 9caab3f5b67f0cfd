from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.ratings import purchases, service
from sonnenplatz.ratings.schemas import CreateRatingRequest, OwnRating, Purchase

router = APIRouter(tags=["ratings"])


@router.get("/account/purchases")
async def list_purchases(
    session: SessionDependency, user: CurrentUser, page: PageDependency
) -> Page[Purchase]:
    return await purchases.fetch_purchases_page(session, buyer_id=user.id, page=page)


@router.get("/account/purchases/{listing_id}")
async def get_purchase(listing_id: UUID, session: SessionDependency, user: CurrentUser) -> Purchase:
    return await purchases.get_purchase(session, buyer_id=user.id, listing_id=listing_id)


@router.post("/listings/{listing_id}/rating", status_code=201)
async def rate_purchase(
    listing_id: UUID, body: CreateRatingRequest, session: SessionDependency, user: CurrentUser
) -> OwnRating:
    rating = await service.rate_purchase(session, buyer=user, listing_id=listing_id, request=body)
    return OwnRating.model_validate(rating)
