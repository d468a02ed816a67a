from dataclasses import replace


async def test_config_offers_card_with_gateway(anonymous_client):
    assert (await anonymous_client.get("/config")).json() == {
        "paymentMethods": ["card_in_app", "pay_at_car"],
        "minimumCardAmountCents": 50,
    }


async def test_config_omits_card_without_gateway(anonymous_client, app, context):
    app.state.context = replace(context, adapters=replace(context.adapters, payment_gateway=None))

    assert (await anonymous_client.get("/config")).json()["paymentMethods"] == ["pay_at_car"]
