from fastapi import APIRouter

from auvolant.dependencies import Context
from auvolant.payments.schemas import ConfigResponse
from auvolant.users.models import PaymentMethod

router = APIRouter(tags=["payments"])


@router.get("/config")
async def get_config(context: Context) -> ConfigResponse:
    gateway = context.adapters.payment_gateway
    return ConfigResponse(
        payment_methods=list(PaymentMethod) if gateway else [PaymentMethod.PAY_AT_CAR],
        minimum_card_amount_cents=gateway.minimum_amount_cents if gateway else None,
    )
