from sonnenplatz.breeding.models import Clutch
from sonnenplatz.breeding.schemas import HatchWindow
from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent
from sonnenplatz.wording import format_date


def build_reminder_mail(clutch: Clutch, window: HatchWindow, language: Language) -> MailContent:
    female_name = clutch.mating.female_name
    start = format_date(window.start, language=language)
    end = format_date(window.end, language=language)
    if language == Language.ENGLISH:
        return MailContent(
            subject=f"Clutch {clutch.code} hatches soon",
            heading="Almost time",
            paragraphs=[
                f"Clutch {clutch.code} from {female_name} is expected to hatch between "
                f"{start} and {end}.",
                "Now is a good time to prepare the rearing boxes.",
            ],
            button_label="View the clutch",
            footnote="The dates are an estimate. Temperature and humidity can move them.",
        )
    return MailContent(
        subject=f"Gelege {clutch.code} schlüpft bald",
        heading="Bald ist es so weit",
        paragraphs=[
            f"Das Gelege {clutch.code} von {female_name} schlüpft voraussichtlich zwischen dem "
            f"{start} und dem {end}.",
            "Jetzt ist ein guter Zeitpunkt, die Aufzuchtboxen vorzubereiten.",
        ],
        button_label="Gelege ansehen",
        footnote="Der Zeitraum ist geschätzt. Temperatur und Feuchtigkeit können ihn verschieben.",
    )
