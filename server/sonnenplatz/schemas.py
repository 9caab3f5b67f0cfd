import re
import unicodedata
from collections.abc import Callable
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    GetPydanticSchema,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

# Soft hyphens, zero-width spaces and direction marks come along with pasted text.
INVISIBLE_PATTERN = re.compile(r"[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")
# NFC takes quadratic time for a long run of combining marks, so it is applied to single letters.
DECOMPOSED_LETTER_PATTERN = re.compile(r"\w[\u0300-\u033f]{1,3}")
LINE_BREAK_PATTERN = re.compile(r"\r\n?|[\u2028\u2029]")
# Longer input exceeds the limit of every field, cleaned or not.
MAX_CLEANED_LENGTH = 20_000


class ApiModel(BaseModel):
    """The base of every request and response: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def compose_letters(text: str) -> str:
    return DECOMPOSED_LETTER_PATTERN.sub(lambda match: unicodedata.normalize("NFC", match[0]), text)


def clean_text(text: str) -> str:
    """Return pasted `text` as if it was typed."""
    return compose_letters(LINE_BREAK_PATTERN.sub("\n", INVISIBLE_PATTERN.sub("", text))).strip()


def clean_line(text: str) -> str:
    return " ".join(clean_text(text).split())


def build_cleaner(clean: Callable[[str], str]) -> BeforeValidator:
    def clean_value(value: object) -> object:
        if isinstance(value, str) and len(value) <= MAX_CLEANED_LENGTH:
            # Stored rows are validated again, and a name of invisible characters must still pass.
            return clean(value) or value
        return value

    return BeforeValidator(clean_value)


def constrain_text(
    *, max_length: int, min_length: int = 0, is_single_line: bool = False
) -> GetPydanticSchema:
    """Clean the text, then check its length.

    PostgreSQL stores neither NUL, which the pattern refuses, nor lone surrogates, which Pydantic
    refuses in every constrained string.
    """
    constraints = StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )
    cleaner = build_cleaner(clean_line if is_single_line else clean_text)
    return GetPydanticSchema(
        lambda _, handler: handler.generate_schema(Annotated[str, constraints, cleaner])
    )


ShortText = Annotated[str, constrain_text(max_length=100, is_single_line=True)]
OptionalShortText = Annotated[ShortText | None, AfterValidator(lambda text: text or None)]
RequiredShortText = Annotated[
    str, constrain_text(min_length=1, max_length=100, is_single_line=True)
]
LongText = Annotated[str, constrain_text(max_length=5000)]
RequiredLongText = Annotated[str, constrain_text(min_length=1, max_length=5000)]
