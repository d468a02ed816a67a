from pydantic import Field

from auvolant.adapters.payment_gateway import DeclineReason
from auvolant.schemas import ApiModel
from auvolant.users.models import PaymentMethod


class ConfigResponse(ApiModel):
    payment_methods: list[PaymentMethod]
    minimum_card_amount_cents: int | None = Field(description="Null without `card_in_app`.")


class PaymentDeclinedDetails(ApiModel):
    """The `details` of `payment_declined` and `capture_declined`."""

    reason: DeclineReason
