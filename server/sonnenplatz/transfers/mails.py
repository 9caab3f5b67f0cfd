from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent


def build_offer_mail(seller_name: str, animal_name: str, language: Language) -> MailContent:
    if language == Language.ENGLISH:
        return MailContent(
            subject="An animal profile is waiting for you",
            heading="Take over the profile",
            paragraphs=[
                f"{seller_name} offers you the profile of “{animal_name}”,"
                " with photos, history and pedigree.",
            ],
            button_label="View the profile",
        )
    return MailContent(
        subject="Ein Tierprofil wartet auf dich",
        heading="Übernimm das Profil",
        paragraphs=[
            f"{seller_name} übergibt dir das Profil von „{animal_name}“,"
            " mit Fotos, Verlauf und Stammbaum.",
        ],
        button_label="Profil ansehen",
    )
