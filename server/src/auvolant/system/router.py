from typing import Literal

from fastapi import APIRouter

from auvolant.schemas import ApiModel

router = APIRouter(tags=["system"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_liveness() -> HealthResponse:
    return HealthResponse()
