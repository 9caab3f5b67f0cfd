"""The error base class and the errors that belong to no domain."""

from typing import ClassVar

from pydantic import BaseModel
from typing_extensions import TypeAliasType

# The OpenAPI document turns this alias into an enum of `ApiError.classes_by_code`.
ErrorCode = TypeAliasType("ErrorCode", str)


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    fields: dict[str, ErrorCode] | None = None


class ApiError(Exception):
    """A refusal that the app translates by its `code`. Each domain declares its own subclasses.

    `message` is technical English. `field` is the camelCase name of the input field at fault.
    """

    classes_by_code: ClassVar[dict[str, type["ApiError"]]] = {}

    code: ClassVar[str]
    status_code: ClassVar[int]

    def __init_subclass__(cls) -> None:
        if cls.code in cls.classes_by_code:
            raise TypeError(f"{cls.__name__} repeats the error code {cls.code!r}")
        cls.classes_by_code[cls.code] = cls

    def __init__(self, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.fields = {field: self.code} if field else {}
        self.headers: dict[str, str] = {}

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self), fields=self.fields or None)


class BadRequestError(ApiError):
    code = "bad_request"
    status_code = 400


class UnauthorizedError(ApiError):
    code = "unauthorized"
    status_code = 401

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    code = "forbidden"
    status_code = 403


class NotFoundError(ApiError):
    code = "not_found"
    status_code = 404


class MethodNotAllowedError(ApiError):
    code = "method_not_allowed"
    status_code = 405


class PayloadTooLargeError(ApiError):
    code = "payload_too_large"
    status_code = 413


class RateLimitedError(ApiError):
    code = "rate_limited"
    status_code = 429

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(ApiError):
    code = "internal_error"
    status_code = 500


class ServiceUnavailableError(ApiError):
    """PostgreSQL or the media store failed. The same request can succeed later."""

    code = "service_unavailable"
    status_code = 503


class ValidationFailedError(ApiError):
    """The input does not match its schema. `fields` holds the codes of the classes below."""

    code = "validation_failed"
    status_code = 422

    def __init__(self, message: str, *, fields: dict[str, str]) -> None:
        super().__init__(message)
        self.fields = fields


class RequiredError(ApiError):
    code = "required"
    status_code = 422


class InvalidValueError(ApiError):
    code = "invalid_value"
    status_code = 422


class TooShortError(ApiError):
    code = "too_short"
    status_code = 422


class TooLongError(ApiError):
    code = "too_long"
    status_code = 422


class OutOfRangeError(ApiError):
    code = "out_of_range"
    status_code = 422
