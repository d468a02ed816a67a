"""Gives each request an identifier, a log line and a duration metric."""

import secrets
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from auvolant.system.metrics import REQUEST_DURATION

logger = structlog.get_logger()


def _record_response(scope: Scope, status_code: int, duration_seconds: float) -> None:
    # The route's template, since a path or a query string can hold personal data.
    route = scope.get("route")
    route_path = route.path if route else "unmatched"
    REQUEST_DURATION.labels(scope["method"], route_path, status_code).observe(duration_seconds)
    logger.info(
        "request",
        method=scope["method"],
        route=route_path,
        status=status_code,
        duration_ms=round(duration_seconds * 1000, 1),
    )


class RequestMonitoringMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"].append((b"x-request-id", request_id.encode()))
                _record_response(scope, int(message["status"]), time.perf_counter() - start_time)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            # The outermost middleware sends the 500 response, and Uvicorn logs the stack.
            _record_response(scope, 500, time.perf_counter() - start_time)
            raise
