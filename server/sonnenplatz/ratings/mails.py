from sonnenplatz.languages import Language
from sonnenplatz.listings.models import Listing
from sonnenplatz.mail.service import MailContent
from sonnenplatz.ratings.purchases import RATING_PERIOD


def build_rating_request_mail(listing: Listing, language: Language) -> MailContent:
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
