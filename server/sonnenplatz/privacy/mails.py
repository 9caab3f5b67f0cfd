from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent
from sonnenplatz.privacy.models import EXPORT_LIFETIME

EXPORT_READY_MAILS = {
    Language.GERMAN: MailContent(
        subject="Dein Datenexport ist fertig",
        heading="Dein Archiv liegt bereit",
        paragraphs=[
            "Du kannst es jetzt in der App herunterladen, im Konto unter „Daten exportieren“.",
            f"Nach {EXPORT_LIFETIME.days} Tagen löschen wir es.",
        ],
        button_label="Zum Archiv",
        footnote="Du hast keinen Export angefordert? Dann ändere bitte dein Passwort.",
    ),
    Language.ENGLISH: MailContent(
        subject="Your data export is ready",
        heading="Your archive is ready",
        paragraphs=[
            "You can now download it in the app, under “Export data” in your account.",
            f"We delete it after {EXPORT_LIFETIME.days} days.",
        ],
        button_label="Open the archive",
        footnote="If you did not ask for an export, please change your password.",
    ),
}

ACCOUNT_DELETED_MAILS = {
    Language.GERMAN: MailContent(
        subject="Dein Konto ist gelöscht",
        heading="Danke für deine Zeit bei uns",
        paragraphs=[
            "Wir haben dein Profil, deine Tiere, Anzeigen, Beiträge und Dateien gelöscht.",
            "Mit dieser Adresse kannst du dich jederzeit neu registrieren.",
        ],
        footnote="Ein laufendes Abo musst du selbst im App Store oder bei Google Play kündigen.",
    ),
    Language.ENGLISH: MailContent(
        subject="Your account is deleted",
        heading="Thank you for your time with us",
        paragraphs=[
            "We have deleted your profile, animals, listings, posts and files.",
            "You can sign up again with this address at any time.",
        ],
        footnote="If you have a subscription, cancel it in the App Store or on Google Play.",
    ),
}
