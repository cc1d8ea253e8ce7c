"""Domain errors, and the handlers that give every failure the same body."""

import logging
from http import HTTPStatus
from typing import Literal

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from jalon.schemas import Schema

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 100

ErrorCode = Literal[
    "bad_request",
    "unauthorized",
    "account_deleted",
    "invalid_code",
    "forbidden",
    "not_found",
    "method_not_allowed",
    "conflict",
    "payload_too_large",
    "validation_failed",
    "limit_exceeded",
    "rate_limited",
    "mail_unavailable",
    "service_unavailable",
]

STATUS_BY_CODE: dict[ErrorCode, HTTPStatus] = {
    "bad_request": HTTPStatus.BAD_REQUEST,
    "unauthorized": HTTPStatus.UNAUTHORIZED,
    "account_deleted": HTTPStatus.UNAUTHORIZED,
    "invalid_code": HTTPStatus.UNAUTHORIZED,
    "forbidden": HTTPStatus.FORBIDDEN,
    "not_found": HTTPStatus.NOT_FOUND,
    "method_not_allowed": HTTPStatus.METHOD_NOT_ALLOWED,
    "conflict": HTTPStatus.CONFLICT,
    "payload_too_large": HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    "validation_failed": HTTPStatus.UNPROCESSABLE_ENTITY,
    "limit_exceeded": HTTPStatus.UNPROCESSABLE_ENTITY,
    "rate_limited": HTTPStatus.TOO_MANY_REQUESTS,
    "mail_unavailable": HTTPStatus.SERVICE_UNAVAILABLE,
    "service_unavailable": HTTPStatus.SERVICE_UNAVAILABLE,
}

CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "payload_too_large",
}


class FieldError(Schema):
    path: str
    code: str


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: list[FieldError] | None = None


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: list[FieldError] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, fields=fields)
        self.headers = headers

    def to_response(self) -> JSONResponse:
        content = self.body.model_dump(exclude_none=True)
        return JSONResponse(content, STATUS_BY_CODE[self.body.code], self.headers)


def _format_path(location: tuple[str | int, ...]) -> str:
    # An unknown field's name is user input, and may hold a lone surrogate.
    path = ".".join(str(part)[:80] for part in location[1:])
    return path.encode(errors="replace").decode()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, "bad_request")
        return ApiError(code, error.detail, headers=dict(error.headers or {})).to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()[:MAX_FIELD_ERROR_COUNT]
        fields = [FieldError(path=_format_path(item["loc"]), code=item["type"]) for item in details]
        reason = details[0]["msg"].encode(errors="replace").decode()
        message = f"{fields[0].path or 'request'}: {reason}"
        return ApiError("validation_failed", message, fields=fields).to_response()

    @app.exception_handler(ValidationError)
    async def handle_invalid_stored_data(request: Request, error: ValidationError) -> JSONResponse:
        # No message and no traceback: both quote the invalid value, which may be a letter's text.
        failures = [(item["loc"], item["type"]) for item in error.errors()]
        logger.error("Invalid stored data in %s %s: %s", request.method, request.url.path, failures)
        return ApiError("service_unavailable", "stored data failed validation").to_response()

    @app.exception_handler(DBAPIError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        # The first line only, and no traceback: PostgreSQL's DETAIL quotes the student's row.
        summary = str(error).partition("\n")[0]
        logger.error("Database error in %s %s: %s", request.method, request.url.path, summary)
        return ApiError("service_unavailable", "the database is unavailable").to_response()
