"""Asks a buyer for a rating."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.listings.models import Listing
from sonnenplatz.notifications.payloads import RatingRequestPayload
from sonnenplatz.notifications.service import notify_user, send_notification_mail
from sonnenplatz.ratings.mails import build_rating_request_mail


async def request_rating(session: AsyncSession, *, listing: Listing, buyer_id: UUID) -> None:
    buyer = await session.get_one(User, buyer_id)
    payload = RatingRequestPayload(listing_id=listing.id)
    await notify_user(
        session, user_id=buyer.id, payload=payload, actor=listing.seller, excerpt=listing.title
    )
    content = build_rating_request_mail(listing, buyer.language)
    await send_notification_mail(session, user=buyer, payload=payload, content=content)
