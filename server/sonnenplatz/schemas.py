from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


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


def constrain_text(*, max_length: int, min_length: int = 0) -> StringConstraints:
    """Strip surrounding whitespace, then check the length.

    PostgreSQL stores neither NUL, which the pattern refuses, nor lone surrogates, which Pydantic
    refuses in every constrained string.
    """
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


ShortText = Annotated[str, constrain_text(max_length=100)]
OptionalShortText = Annotated[ShortText | None, AfterValidator(lambda text: text or None)]
RequiredShortText = Annotated[str, constrain_text(min_length=1, max_length=100)]
LongText = Annotated[str, constrain_text(max_length=5000)]
RequiredLongText = Annotated[str, constrain_text(min_length=1, max_length=5000)]
