import httpx
import pytest
from fastapi import FastAPI

from dev.routes import create_dev_router
from tests.support.orders import CARD_PAYMENT, create_order, post_action


@pytest.fixture
async def dev_client(stand_ins):
    dev_app = FastAPI()
    dev_app.include_router(create_dev_router(stand_ins))
    transport = httpx.ASGITransport(dev_app)
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        yield client


@pytest.fixture
async def card_order(customer_client, item):
    return await create_order(customer_client, item, **CARD_PAYMENT)


async def test_dev_payments_lists_ledger(dev_client, card_order):
    assert (await dev_client.get("/dev/payments")).json() == [
        {"reference": card_order["paymentRef"], "status": "authorised", "amountCents": 900}
    ]


@pytest.mark.parametrize(
    ("fault", "code"), [("capture", "capture_pending"), ("declineCapture", "capture_declined")]
)
async def test_capture_fault_fails_acceptance(dev_client, merchant_client, card_order, fault, code):
    await dev_client.put("/dev/faults", json={fault: True})

    response = await post_action(merchant_client, card_order, "accept")

    assert response.json()["code"] == code


async def test_release_fault_keeps_hold(dev_client, customer_client, card_order):
    await dev_client.put("/dev/faults", json={"release": True})

    response = await post_action(customer_client, card_order, "cancel")

    assert response.json()["paymentStatus"] == "authorised"
