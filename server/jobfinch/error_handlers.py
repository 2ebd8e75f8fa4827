"""Turns every expected failure into a `{code, message, fieldErrors?}` response."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import InterfaceError, OperationalError
from starlette.exceptions import HTTPException

from jobfinch.errors import REDIS_ERRORS, ApiError, InvalidInputError, NotFoundError, UnavailableError
from jobfinch.logs import describe_error

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "too_large"}
# The app shows field errors to its users, so Pydantic's most common ones are reworded.
FIELD_ERROR_TEMPLATES = {
    "missing": "Fill this in.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
}

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    body: dict[str, str | Mapping[str, object]] = {"code": error.code, "message": error.message}
    if error.field_errors:
        body["fieldErrors"] = error.field_errors
    for name, resource in error.resources.items():
        body[name] = resource.model_dump(mode="json")
    return JSONResponse(body, error.status_code, error.headers)


def describe_field_error(detail: ErrorDetails) -> str:
    error_type = "missing" if detail["input"] == "" and detail["type"] == "string_too_short" else detail["type"]
    if template := FIELD_ERROR_TEMPLATES.get(error_type):
        return template.format_map(detail.get("ctx", {}))
    return detail["msg"].removeprefix("Value error, ")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {}
        for detail in error.errors():
            source, *path = detail["loc"]
            # Ids are opaque to clients, so a malformed one is an unknown one.
            if source == "path" and detail["type"].startswith("int_parsing"):
                return build_error_response(NotFoundError(path[0], detail["input"]))
            field_path = source if detail["type"] == "json_invalid" or not path else ".".join(map(str, path))
            field_errors[field_path] = describe_field_error(detail)
        message = "; ".join(f"{field_path}: {text}" for field_path, text in field_errors.items())
        return build_error_response(InvalidInputError("invalid_input", message, field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTP_ERROR_CODES.get(error.status_code, "bad_request"), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
        dependency_name = "Redis" if isinstance(error, REDIS_ERRORS) else "MySQL"
        logger.error("%s failed: %s", dependency_name, describe_error(error))
        return build_error_response(UnavailableError(dependency_name))

    for error_type in (OperationalError, InterfaceError, *REDIS_ERRORS):
        app.add_exception_handler(error_type, handle_outage)
