from enum import StrEnum


class Language(StrEnum):
    GERMAN = "de"
    ENGLISH = "en"
