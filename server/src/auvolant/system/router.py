import secrets
from typing import Annotated, Literal

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST
from sqlalchemy import select

from auvolant.dependencies import Context, ReadSession
from auvolant.errors import NotFoundError, ServiceUnavailableError
from auvolant.schemas import ApiModel
from auvolant.system.metrics import render_metrics

router = APIRouter(tags=["system"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_liveness() -> HealthResponse:
    return HealthResponse()


@router.get("/ready", include_in_schema=False)
async def check_readiness(session: ReadSession, context: Context) -> HealthResponse:
    await session.execute(select(1))
    if not context.event_broker.listening.is_set():
        raise ServiceUnavailableError("The event listener has no database connection")
    return HealthResponse()


@router.get("/metrics", include_in_schema=False)
async def get_metrics(context: Context, authorization: Annotated[str, Header()] = "") -> Response:
    token = context.settings.metrics_token
    if token is None or not secrets.compare_digest(
        authorization.encode(), f"Bearer {token.get_secret_value()}".encode()
    ):
        raise NotFoundError("Not Found")
    return Response(render_metrics(), media_type=CONTENT_TYPE_LATEST)
