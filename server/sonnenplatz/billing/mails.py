from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent

SUBSCRIPTION_ENDED_MAILS = {
    Language.GERMAN: MailContent(
        subject="Dein Abo ist beendet",
        heading="Dein Abo ist beendet",
        paragraphs=[
            "Wir haben nichts gelöscht. Anzeigen über dem Limit deines jetzigen Tarifs sind "
            "pausiert, und Tierprofile über dem Limit bleiben lesbar.",
        ],
        button_label="Tarif ansehen",
    ),
    Language.ENGLISH: MailContent(
        subject="Your subscription has ended",
        heading="Your subscription has ended",
        paragraphs=[
            "Nothing was deleted. Listings over the limit of your current plan are paused, and "
            "animal profiles over the limit stay readable.",
        ],
        button_label="View your plan",
    ),
}
