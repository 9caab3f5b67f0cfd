"""The statements that Articles 16(5) and 17 of the Digital Services Act require."""

from dataclasses import dataclass

from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent, MailQuote
from sonnenplatz.moderation.models import ModerationAction
from sonnenplatz.moderation.schemas import DecisionNotice


@dataclass(frozen=True, kw_only=True)
class MailTexts:
    measure_headings: dict[ModerationAction, str]
    outcomes: dict[ModerationAction, str]
    removal_outcome: str
    outcome_heading: str
    undo_heading: str
    undone_measure: str
    target: str
    reason_label: str
    basis: str
    objection: str
    button_label: str


GERMAN_TEXTS = MailTexts(
    measure_headings={
        ModerationAction.REMOVE_LISTING: "Wir haben deine Anzeige entfernt",
        ModerationAction.REMOVE_POST: "Wir haben deinen Beitrag entfernt",
        ModerationAction.REMOVE_MESSAGE: "Wir haben deine Nachricht entfernt",
        ModerationAction.REMOVE_RATING: "Wir haben deine Bewertung entfernt",
        ModerationAction.REMOVE_EVENT_ENTRY: "Wir haben dein Foto entfernt",
        ModerationAction.REVOKE_PROOF: "Wir haben deinen Herkunftsnachweis widerrufen",
        ModerationAction.SUSPEND_USER: "Wir haben dein Konto gesperrt",
    },
    outcomes={
        ModerationAction.DISMISS_REPORT: "Wir haben keinen Verstoß festgestellt.",
        ModerationAction.CLOSE_REPORT: "Der Fall ist erledigt, eine Maßnahme war nicht mehr nötig.",
        ModerationAction.REVOKE_PROOF: "Wir haben den Herkunftsnachweis widerrufen.",
        ModerationAction.SUSPEND_USER: "Wir haben das Konto gesperrt.",
        ModerationAction.WITHDRAW_BADGE: "Wir haben dem Konto das Siegel entzogen.",
    },
    removal_outcome="Wir haben den gemeldeten Inhalt entfernt.",
    outcome_heading="Wir haben deine Meldung {reference} geprüft",
    undo_heading="Wir haben eine Maßnahme aufgehoben",
    undone_measure="Unsere Mitteilung „{heading}“ gilt nicht mehr.",
    button_label="Entscheidung ansehen",
    target="Es geht um: „{label}“",
    reason_label="Begründung",
    basis="Das hat ein Mensch nach einer Meldung entschieden. Grundlage sind unsere"
    " Nutzungsbedingungen. Die Maßnahme gilt unbefristet.",
    objection="Du kannst sechs Monate lang kostenlos widersprechen: Schreib an {email} und nenn"
    " die Nummer {reference}. Der Weg zu einer Streitbeilegungsstelle nach Art. 21 DSA und zu den"
    " Gerichten bleibt dir offen.",
)

ENGLISH_TEXTS = MailTexts(
    measure_headings={
        ModerationAction.REMOVE_LISTING: "We have removed your listing",
        ModerationAction.REMOVE_POST: "We have removed your post",
        ModerationAction.REMOVE_MESSAGE: "We have removed your message",
        ModerationAction.REMOVE_RATING: "We have removed your rating",
        ModerationAction.REMOVE_EVENT_ENTRY: "We have removed your photo",
        ModerationAction.REVOKE_PROOF: "We have revoked your proof of origin",
        ModerationAction.SUSPEND_USER: "We have suspended your account",
    },
    outcomes={
        ModerationAction.DISMISS_REPORT: "We found no violation.",
        ModerationAction.CLOSE_REPORT: "The case is settled, so no measure was needed.",
        ModerationAction.REVOKE_PROOF: "We have revoked the proof of origin.",
        ModerationAction.SUSPEND_USER: "We have suspended the account.",
        ModerationAction.WITHDRAW_BADGE: "We have withdrawn the account's seal.",
    },
    removal_outcome="We have removed the reported content.",
    outcome_heading="We have reviewed your report {reference}",
    undo_heading="We have lifted a measure",
    undone_measure="Our notice “{heading}” no longer applies.",
    button_label="View decision",
    target="This is about: “{label}”",
    reason_label="Reason",
    basis="A person decided this after a report, under our terms of use."
    " The measure has no end date.",
    objection="You can object free of charge for six months: write to {email} and quote the number"
    " {reference}. You can also turn to a dispute settlement body under Article 21 DSA or to the"
    " courts.",
)

TEXTS_BY_LANGUAGE = {Language.GERMAN: GERMAN_TEXTS, Language.ENGLISH: ENGLISH_TEXTS}


def build_measure_mail(notice: DecisionNotice, language: Language) -> MailContent:
    """Return the mail about a measure or, if `notice` is undone, about its end."""
    texts = TEXTS_BY_LANGUAGE[language]
    heading = texts.measure_headings[notice.action]
    target = [texts.target.format(label=notice.target_label)] if notice.target_label else []
    if notice.undone_at:
        return MailContent(
            subject=texts.undo_heading,
            heading=texts.undo_heading,
            button_label=texts.button_label,
            paragraphs=[texts.undone_measure.format(heading=heading), *target],
            quote=MailQuote(texts.reason_label, notice.undo_reason),
        )
    return MailContent(
        subject=heading,
        heading=heading,
        button_label=texts.button_label,
        paragraphs=[*target, texts.basis],
        quote=MailQuote(texts.reason_label, notice.reason),
        footnote=texts.objection.format(email=notice.objection_email, reference=notice.reference),
    )


def build_outcome_mail(notice: DecisionNotice, language: Language) -> MailContent:
    texts = TEXTS_BY_LANGUAGE[language]
    heading = texts.outcome_heading.format(reference=notice.reference)
    return MailContent(
        subject=heading,
        heading=heading,
        button_label=texts.button_label,
        paragraphs=[texts.outcomes.get(notice.action, texts.removal_outcome)],
        quote=MailQuote(texts.reason_label, notice.reason) if notice.reason else None,
        footnote=texts.objection.format(email=notice.objection_email, reference=notice.reference),
    )
