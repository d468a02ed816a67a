"""Starlette's request body limit, with its plain-text refusal replaced by the API's error shape."""

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from auvolant.error_handlers import build_error_response
from auvolant.errors import PayloadTooLargeError

# Upload routes set a larger limit of their own.
MAX_BODY_BYTES = 256 * 1024


def _is_plain_text_refusal(message: Message) -> bool:
    return (
        message.get("status") == PayloadTooLargeError.status_code
        and (b"content-type", b"application/json") not in message["headers"]
    )


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            is_refused = is_refused or _is_plain_text_refusal(message)
            if not is_refused:
                await send(message)

        await self._app(scope, receive, send_unless_refused)
        if is_refused:
            error = PayloadTooLargeError("The request body exceeds this route's size limit")
            await build_error_response(error)(scope, receive, send)
