from http import HTTPStatus

from auvolant.adapters.payment_gateway import DeclineReason
from auvolant.errors import ApiError, ServiceUnavailableError
from auvolant.payments.schemas import PaymentDeclinedDetails


class AuthorisationDeclinedError(ApiError):
    status_code = HTTPStatus.PAYMENT_REQUIRED
    code = "payment_declined"

    def __init__(self, reason: DeclineReason) -> None:
        super().__init__(
            f"The authorisation was declined with reason={reason}",
            details=PaymentDeclinedDetails(reason=reason),
        )


class AuthorisationTimeoutError(ApiError):
    status_code = HTTPStatus.PAYMENT_REQUIRED
    code = "payment_timeout"

    def __init__(self) -> None:
        super().__init__("The authorisation did not complete in time; any hold is released")


class CaptureDeclinedError(ApiError):
    status_code = HTTPStatus.PAYMENT_REQUIRED
    code = "capture_declined"

    def __init__(self, reason: DeclineReason) -> None:
        super().__init__(
            f"The capture was declined with reason={reason}",
            details=PaymentDeclinedDetails(reason=reason),
        )


class CapturePendingError(ServiceUnavailableError):
    code = "capture_pending"

    def __init__(self) -> None:
        super().__init__("The result of the capture is unknown; the server retries it")
