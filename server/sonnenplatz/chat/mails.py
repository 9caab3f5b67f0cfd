from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent


def build_unread_message_mail(
    language: Language, *, sender_name: str, listing_title: str
) -> MailContent:
    """Omit the message itself, which would arrive without its safety note.

    `listing_title` is empty for a removed listing.
    """
    if language == Language.ENGLISH:
        listing_label = f"“{listing_title}”" if listing_title else "a listing"
        return MailContent(
            subject=f"New message from {sender_name}",
            heading="You have a new message",
            paragraphs=[f"{sender_name} wrote to you about {listing_label}."],
            button_label="Read the message",
            footnote="You can turn these e-mails off in the app's notification settings.",
        )
    listing_label = f"„{listing_title}“" if listing_title else "einer Anzeige"
    return MailContent(
        subject=f"Neue Nachricht von {sender_name}",
        heading="Du hast eine neue Nachricht",
        paragraphs=[f"{sender_name} hat dir zu {listing_label} geschrieben."],
        button_label="Nachricht lesen",
        footnote="Diese E-Mails kannst du in deinem Konto unter „Mitteilungen“ abschalten.",
    )
