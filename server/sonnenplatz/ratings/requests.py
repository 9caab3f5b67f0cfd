"""Asks a buyer for a rating."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.languages import Language
from sonnenplatz.listings.models import Listing
from sonnenplatz.mail.service import MailContent
from sonnenplatz.notifications.links import build_notification_url
from sonnenplatz.notifications.payloads import RatingRequestPayload
from sonnenplatz.notifications.service import notify_user, send_notification_mail
from sonnenplatz.ratings.purchases import RATING_PERIOD


async def request_rating(session: AsyncSession, *, listing: Listing, buyer_id: UUID) -> None:
    buyer = await session.get_one(User, buyer_id)
    payload = RatingRequestPayload(listing_id=listing.id)
    await notify_user(
        session, user_id=buyer.id, payload=payload, actor=listing.seller, excerpt=listing.title
    )
    content = _build_mail_content(listing, buyer.language)
    await send_notification_mail(
        session,
        user=buyer,
        category=payload.category,
        content=content,
        button_url=build_notification_url(session, payload),
    )


def _build_mail_content(listing: Listing, language: Language) -> MailContent:
    seller_name = listing.seller.display_name
    if language == Language.ENGLISH:
        return MailContent(
            subject="How was your purchase?",
            heading="Rate your purchase",
            paragraphs=[
                f"{seller_name} marked “{listing.title}” as sold to you.",
                "Your rating helps other keepers to know whom they can trust.",
            ],
            button_label="Rate the purchase",
            footnote=f"You can rate for {RATING_PERIOD.days} days.",
        )
    return MailContent(
        subject="Wie war dein Kauf?",
        heading="Bewerte deinen Kauf",
        paragraphs=[
            f"{seller_name} hat „{listing.title}“ als an dich verkauft markiert.",
            "Deine Bewertung zeigt anderen Haltern, wem sie vertrauen können.",
        ],
        button_label="Kauf bewerten",
        footnote=f"Du hast dafür {RATING_PERIOD.days} Tage Zeit.",
    )
