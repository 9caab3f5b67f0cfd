"""Detects the wording with which marketplace fraud usually starts, in German and English."""

import re
from enum import StrEnum


class SafetyNote(StrEnum):
    PREPAYMENT = "prepayment"
    OTHER_MESSENGER = "other_messenger"


PAYMENT = r"(?:\b(?:be)?zahl(?:e|st|t|ung)|(?:ü|ue?)berw(?:eis|ies)|\bpay|\bgeld\b|\btransfer)"
IN_ADVANCE = r"\b(?:vorab|vorher|voraus|zuerst|in advance|up ?front|first)\b"
SAME_SENTENCE = r"[^.!?\n]{0,60}"

PREPAYMENT_PATTERNS = [
    r"\bvor(?:aus|ab)?-?(?:kasse|zahl|(?:ü|ue?)berweis)",
    r"\ban(?:zu|ge)?zahl(?:ung|en|t)",
    r"\b(?:pre-?pay|deposit\b|down ?payment)",
    r"\b(?:freunde?|friends?) ?(?:und|and|&|\+|/|u\.) ?famil",
    r"\bpaypal (?:an )?(?:freunde|friends|f ?& ?f)",
    r"\b(?:western ?union|moneygram|paysafe|gutscheinkarte|gift ?card)",
    r"\biban\b",
    r"\bde\d{2}(?:\s?\d){18}\b",
    f"{IN_ADVANCE}{SAME_SENTENCE}{PAYMENT}",
    f"{PAYMENT}{SAME_SENTENCE}{IN_ADVANCE}",
]
OTHER_MESSENGER_PATTERNS = [
    r"\b(?:what['’]?s[ -]?app?|telegramm?|threema|viber|wechat|snapchat)",
    r"\b(?:per|via|auf|(?:ü|ue)ber|bei|on) (?:signal|messenger|insta(?:gram)?|sms)\b",
]

PATTERNS_BY_NOTE = {
    SafetyNote.PREPAYMENT: re.compile("|".join(PREPAYMENT_PATTERNS), re.IGNORECASE),
    SafetyNote.OTHER_MESSENGER: re.compile("|".join(OTHER_MESSENGER_PATTERNS), re.IGNORECASE),
}


def find_safety_note(text: str) -> SafetyNote | None:
    return next((note for note, pattern in PATTERNS_BY_NOTE.items() if pattern.search(text)), None)
