"""Turns every exception into an `ErrorResponse`."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from auvolant.errors import (
    ApiError,
    ErrorResponse,
    FieldError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

logger = structlog.get_logger()


def _build_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


def build_error_response(error: ApiError) -> JSONResponse:
    return _build_response(error.status_code, error.response, error.headers)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    fields = [
        FieldError(
            # loc[0] is the source: "body", "query", "path" or "header".
            field=".".join(str(part) for part in entry["loc"][1:]) or "body",
            code=entry["type"],
            message=entry["msg"],
        )
        for entry in error.errors()
    ]
    field_names = ", ".join(field.field for field in fields)
    return build_error_response(InvalidInputError(f"Invalid fields: {field_names}", fields=fields))


async def _handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    is_too_large = status == PayloadTooLargeError.status_code
    code = PayloadTooLargeError.code if is_too_large else status.name.lower()
    return _build_response(status, ErrorResponse(code=code, message=error.detail), error.headers)


async def _handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("database_unavailable", error=str(error))
    return build_error_response(
        ServiceUnavailableError("The database is unavailable", headers={"Retry-After": "1"})
    )


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return build_error_response(ApiError("Unexpected server error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(OperationalError)(_handle_database_outage)
    app.exception_handler(PoolTimeoutError)(_handle_database_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)
