from dataclasses import replace

from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent
from sonnenplatz.reports.models import Report

# A receipt can reach an unconfirmed address, so it contains no text that the reporter typed.
RECEIPT_MAILS = {
    Language.GERMAN: MailContent(
        subject="Deine Meldung {reference} ist eingegangen",
        heading="Danke für deine Meldung",
        paragraphs=["Unsere Moderation sieht sie sich an und teilt dir die Entscheidung mit."],
        footnote="Ist ein Tier oder ein Mensch in akuter Gefahr, ruf die Polizei unter 110.",
    ),
    Language.ENGLISH: MailContent(
        subject="We have received your report {reference}",
        heading="Thank you for your report",
        paragraphs=["Our moderators will review it and tell you their decision."],
        footnote="If an animal or a person is in immediate danger, call the police on 110.",
    ),
}


def build_receipt_mail(report: Report, language: Language) -> MailContent:
    content = RECEIPT_MAILS[language]
    return replace(content, subject=content.subject.format(reference=report.reference))
