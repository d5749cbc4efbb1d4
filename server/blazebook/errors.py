"""Converts every failure to the one error body, `{code, message, fields?}`, or to an error page for a browser."""

import errno
import logging

from flask import Flask, Response, request
from pydantic import Field, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from blazebook.pages.errors import is_page_request, render_error_page
from blazebook.schemas import ApiModel, create_json_response

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {
    400: "bad_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    415: "unsupported_media_type",
    429: "rate_limited",
    500: "internal_error",
}


class ErrorBody(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = Field(default=None, description="A message for each invalid field.")


class ApiError(Exception):
    def __init__(self, status: int, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody(code=code, message=message, fields=fields)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class InvalidFieldsError(ApiError):
    def __init__(self, fields: dict[str, str]) -> None:
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        super().__init__(422, "validation_failed", message, fields)


class QueueUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "service_unavailable", "The job queue is unavailable; retry later.")


def convert_validation_error(error: ValidationError) -> InvalidFieldsError:
    return InvalidFieldsError(
        {
            ".".join(str(part) for part in detail["loc"]) or "body": detail["msg"].removeprefix("Value error, ")
            for detail in error.errors(include_input=False, include_url=False)
        }
    )


def handle_api_error(error: ApiError) -> Response:
    if is_page_request():
        return render_error_page(error.status)
    return create_json_response(error.body, error.status, exclude_none=True)


def handle_validation_error(error: ValidationError) -> Response:
    return handle_api_error(convert_validation_error(error))


def handle_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = CODES_BY_STATUS.get(status, "http_error")
    response = handle_api_error(ApiError(status, code, error.description or error.name))
    response.headers.extend((name, value) for name, value in error.get_headers() if name == "Allow")
    return response


def handle_oversized_body(error: RequestEntityTooLarge) -> Response:
    message = f"body: must be at most {request.max_content_length} bytes"
    return handle_api_error(ApiError(413, "payload_too_large", message))


def handle_database_outage(error: OperationalError | PoolTimeoutError) -> Response:
    logger.error("Database unavailable in %s: %s", request.endpoint, error)
    return handle_api_error(ApiError(503, "service_unavailable", "The database is unavailable; retry later."))


def handle_os_error(error: OSError) -> Response:
    if error.errno not in (errno.ENOSPC, errno.EDQUOT):
        raise error
    logger.error("No disk space left in %s", request.endpoint)
    return handle_api_error(ApiError(507, "storage_full", "The server has no disk space left; retry later."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(OSError, handle_os_error)
