"""The errors that services raise, and the one response shape that they take."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any

from auvolant.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    code: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: list[FieldError] | None = None
    details: dict[str, Any] | None = None


class ApiError(Exception):
    """Subclasses set `status_code` and a stable `code`, which the app translates."""

    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"

    def __init__(
        self,
        message: str,
        *,
        fields: Sequence[FieldError] = (),
        details: ApiModel | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.headers = headers
        self.response = ErrorResponse(
            code=self.code,
            message=message,
            fields=list(fields) or None,
            details=details.model_dump(mode="json") if details else None,
        )


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validation_error"


class InvalidFieldError(InvalidInputError):
    """A rule that only a service can check, reported like a schema error on `field`."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__(message, fields=[FieldError(field=field, code=code, message=message)])


class TooManyRequestsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_requests"


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
