"""The texts and formats that pages, mails and PDFs share."""

from datetime import date
from typing import NamedTuple

from babel import dates

from sonnenplatz.birth_dates import DatePrecision
from sonnenplatz.languages import Language
from sonnenplatz.sex import SEX_NOTATIONS, Sex


class BilingualText(NamedTuple):
    german: str
    english: str


SEX_TEXTS = {
    Sex.MALE: BilingualText(f"{SEX_NOTATIONS[Sex.MALE]} Männlich", "male"),
    Sex.FEMALE: BilingualText(f"{SEX_NOTATIONS[Sex.FEMALE]} Weiblich", "female"),
    Sex.UNKNOWN: BilingualText(f"{SEX_NOTATIONS[Sex.UNKNOWN]} Unbestimmt", "undetermined"),
}
DATE_FORMATS = {DatePrecision.DAY: "long", DatePrecision.MONTH: "MMMM y", DatePrecision.YEAR: "y"}
LOCALES_BY_LANGUAGE = {Language.GERMAN: "de", Language.ENGLISH: "en_GB"}


def format_date(
    value: date, precision: DatePrecision | None = None, *, language: Language = Language.GERMAN
) -> str:
    """Return "13. Juli 2026", "Juli 2026" or "2026"."""
    date_format = DATE_FORMATS[precision or DatePrecision.DAY]
    return dates.format_date(value, date_format, locale=LOCALES_BY_LANGUAGE[language])
