"""Routes that inspect and steer the stand-ins. They answer loopback clients only."""

from datetime import timedelta
from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request
from pydantic import Field

from auvolant.dependencies import Context
from auvolant.errors import ForbiddenError
from auvolant.jobs import run_jobs_once
from auvolant.schemas import ApiModel, RequestModel
from dev.stand_ins import PushMessage, StandIns
from tests.fakes.payment_gateway import GatewayFault


class RecordedEmail(ApiModel):
    to: str
    subject: str
    text: str


class RecordedPayment(ApiModel):
    reference: str
    status: str
    amount_cents: int


class ClockAdvanceRequest(RequestModel):
    seconds: float = Field(ge=0, le=10 * 365 * 24 * 3600)


class FaultsRequest(RequestModel):
    """A true field makes that call fail until the next request."""

    push: bool = False
    capture: bool = False
    release: bool = False
    decline_capture: bool = False


async def _require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError("The /dev routes answer loopback clients only")


def create_dev_router(stand_ins: StandIns) -> APIRouter:
    router = APIRouter(
        prefix="/dev", include_in_schema=False, dependencies=[Depends(_require_loopback_client)]
    )

    @router.get("/push-messages")
    async def list_push_messages() -> list[PushMessage]:
        return stand_ins.push_sender.messages

    @router.get("/emails")
    async def list_emails() -> list[RecordedEmail]:
        return [RecordedEmail.model_validate(email) for email in stand_ins.email_sender.emails]

    @router.get("/payments")
    async def list_payments() -> list[RecordedPayment]:
        entries = await stand_ins.payment_gateway.list_entries()
        return [RecordedPayment.model_validate(entry) for entry in entries]

    @router.post("/clock/advance", status_code=204)
    async def advance_clock(body: ClockAdvanceRequest, context: Context) -> None:
        stand_ins.clock.advance(timedelta(seconds=body.seconds))
        await run_jobs_once(context)

    @router.put("/faults", status_code=204)
    async def set_faults(body: FaultsRequest) -> None:
        stand_ins.push_sender.should_fail = body.push
        gateway_faults = stand_ins.payment_gateway.faults
        gateway_faults.clear()
        if body.capture:
            gateway_faults["capture"] = GatewayFault.LOST_REQUEST
        if body.decline_capture:
            gateway_faults["capture"] = GatewayFault.DECLINE
        if body.release:
            gateway_faults["release"] = GatewayFault.LOST_REQUEST

    return router
