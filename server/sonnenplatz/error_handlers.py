"""Gives every failed request the body of `ErrorResponse`."""

from collections.abc import Sequence

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from sonnenplatz import errors

ERRORS_BY_HTTP_STATUS: dict[int, type[errors.ApiError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.PayloadTooLargeError,
}

ERRORS_BY_PYDANTIC_TYPE: dict[str, type[errors.ApiError]] = {
    "missing": errors.RequiredError,
    "string_too_short": errors.TooShortError,
    "too_short": errors.TooShortError,
    "string_too_long": errors.TooLongError,
    "too_long": errors.TooLongError,
    "greater_than": errors.OutOfRangeError,
    "greater_than_equal": errors.OutOfRangeError,
    "less_than": errors.OutOfRangeError,
    "less_than_equal": errors.OutOfRangeError,
}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_api_error(_: Request, error: errors.ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, exception: HTTPException) -> JSONResponse:
        error_class = ERRORS_BY_HTTP_STATUS.get(exception.status_code, errors.BadRequestError)
        error = error_class(exception.detail)
        error.headers.update(exception.headers or {})
        return build_error_response(error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and uvicorn logs it.
        return build_error_response(errors.InternalError("Internal server error"))


def build_error_response(error: errors.ApiError) -> JSONResponse:
    body = error.build_body().model_dump(exclude_none=True)
    return JSONResponse(body, error.status_code, error.headers)


def convert_validation_errors(details: Sequence[ErrorDetails]) -> errors.ValidationFailedError:
    fields = {}
    messages = []
    for detail in details:
        messages.append(f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}")
        match detail["loc"]:
            case (_source, str(field), *_):
                error_class = ERRORS_BY_PYDANTIC_TYPE.get(detail["type"], errors.InvalidValueError)
                fields[field] = error_class.code
    return errors.ValidationFailedError("; ".join(messages), fields=fields)
