"""Gives every failed request the body of `ErrorResponse` or, in a browser, a page."""

from collections.abc import Sequence

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from fastapi.routing import APIRoute
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from sonnenplatz import errors
from sonnenplatz.web.rendering import render_page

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
TEMPLATES_BY_HTTP_STATUS = {
    404: "errors/not_found.html",
    405: "errors/not_found.html",
    422: "errors/not_found.html",
    429: "errors/rate_limited.html",
}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_api_error(request: Request, error: errors.ApiError) -> Response:
        return build_error_response(request, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        return build_error_response(request, convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, exception: HTTPException) -> Response:
        error_class = ERRORS_BY_HTTP_STATUS.get(exception.status_code, errors.BadRequestError)
        error = error_class(exception.detail)
        error.headers.update(exception.headers or {})
        return build_error_response(request, error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> Response:
        # Starlette raises the exception again after this response, and uvicorn logs it.
        return build_error_response(request, errors.InternalError("Internal server error"))


def build_error_response(request: Request, error: errors.ApiError) -> Response:
    if is_page_request(request):
        template = TEMPLATES_BY_HTTP_STATUS.get(error.status_code, "errors/unavailable.html")
        return render_page(template, status_code=error.status_code)
    body = error.build_body().model_dump(exclude_none=True)
    return JSONResponse(body, error.status_code, error.headers)


def is_page_request(request: Request) -> bool:
    route = request.scope.get("route")
    is_api_route = isinstance(route, APIRoute) and route.include_in_schema
    return not is_api_route and "text/html" in request.headers.get("Accept", "")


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
