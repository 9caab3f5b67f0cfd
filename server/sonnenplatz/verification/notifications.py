from dataclasses import replace

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent, MailQuote
from sonnenplatz.notifications.payloads import VerificationDecisionPayload
from sonnenplatz.notifications.service import notify_user, send_notification_mail
from sonnenplatz.verification.models import VerificationRequest, VerificationStatus

GERMAN_OBJECTION_TEXT = "Du kannst widersprechen: Schreib an die Adresse in unserem Impressum."
ENGLISH_OBJECTION_TEXT = "To object, write to the address in our legal notice."

DECISION_MAILS = {
    (VerificationStatus.APPROVED, Language.GERMAN): MailContent(
        subject="Du bist jetzt verifiziert",
        heading="Dein Siegel ist da",
        paragraphs=["Es steht ab sofort an deinem Profil und deinen Anzeigen."],
        footnote="Deine Dokumente haben wir gelöscht.",
    ),
    (VerificationStatus.APPROVED, Language.ENGLISH): MailContent(
        subject="You are now verified",
        heading="Your seal is here",
        paragraphs=["It now shows on your profile and your listings."],
        footnote="We have deleted your documents.",
    ),
    (VerificationStatus.REJECTED, Language.GERMAN): MailContent(
        subject="Wir konnten dich nicht verifizieren",
        heading="Antrag abgelehnt",
        paragraphs=["Deine Dokumente haben wir gelöscht. Du kannst einen neuen Antrag stellen."],
        footnote=GERMAN_OBJECTION_TEXT,
    ),
    (VerificationStatus.REJECTED, Language.ENGLISH): MailContent(
        subject="We could not verify you",
        heading="Application rejected",
        paragraphs=["We have deleted your documents. You can apply again."],
        footnote=ENGLISH_OBJECTION_TEXT,
    ),
    (VerificationStatus.WITHDRAWN, Language.GERMAN): MailContent(
        subject="Wir haben dein Siegel entzogen",
        heading="Siegel entzogen",
        paragraphs=["Du erscheinst nicht mehr als verifizierter Züchter."],
        footnote=GERMAN_OBJECTION_TEXT,
    ),
    (VerificationStatus.WITHDRAWN, Language.ENGLISH): MailContent(
        subject="We have withdrawn your seal",
        heading="Seal withdrawn",
        paragraphs=["You no longer appear as a verified breeder."],
        footnote=ENGLISH_OBJECTION_TEXT,
    ),
}

BUTTON_LABELS = {Language.GERMAN: "Verifizierung ansehen", Language.ENGLISH: "View verification"}
NOTE_LABELS = {Language.GERMAN: "Hinweis der Moderation", Language.ENGLISH: "Moderator's note"}


async def notify_applicant(session: AsyncSession, *, request: VerificationRequest) -> None:
    user = request.user
    payload = VerificationDecisionPayload.model_validate(request)
    content = replace(
        DECISION_MAILS[request.status, user.language],
        quote=MailQuote(NOTE_LABELS[user.language], request.note) if request.note else None,
        button_label=BUTTON_LABELS[user.language],
    )
    await notify_user(session, user_id=user.id, payload=payload, excerpt=request.note)
    await send_notification_mail(session, user=user, payload=payload, content=content)
