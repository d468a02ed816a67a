from datetime import UTC, datetime, timedelta

import pytest

from auvolant.shops.models import PauseReason

TUESDAY_NOON = datetime(2027, 3, 2, 11, tzinfo=UTC)
MORNING = {"day": 2, "open": "07:00", "close": "13:00"}
AFTERNOON = {"day": 2, "open": "15:30", "close": "19:30"}


@pytest.fixture
def patch_shop(merchant_client, shop):
    return lambda **body: merchant_client.patch(f"/shops/{shop.id}", json=body)


def get_field_errors(response):
    return [(field["field"], field["code"]) for field in response.json()["fields"]]


async def test_switching_orders_off_closes_shop_for_customers(patch_shop, customer_client, shop):
    await patch_shop(acceptingOrders=False)

    response = await customer_client.get(f"/shops/{shop.id}")

    assert response.json()["closedReason"] == "not_accepting"


async def test_omitted_fields_keep_their_values(patch_shop, factory, shop):
    await factory.update(shop, phone="+33199001234", max_open_orders=5)

    updated_shop = (await patch_shop(preparationMinutes=20)).json()

    assert updated_shop["preparationMinutes"] == 20
    assert (updated_shop["phone"], updated_shop["maxOpenOrders"]) == ("+33199001234", 5)


@pytest.mark.parametrize(
    ("field", "value"),
    [("phone", "+33199001234"), ("maxOpenOrders", 5), ("pickupInstructions", "Side door")],
)
async def test_null_clears_optional_setting(patch_shop, field, value):
    assert (await patch_shop(**{field: value})).json()[field] == value

    assert (await patch_shop(**{field: None})).json()[field] is None


async def test_null_keeps_required_setting(patch_shop):
    assert (await patch_shop(name=None)).json()["name"] == "Maison Garnier"


async def test_hours_with_midday_break_are_stored_in_order(patch_shop):
    assert (await patch_shop(hours=[AFTERNOON, MORNING])).json()["hours"] == [MORNING, AFTERNOON]


async def test_overlapping_hours_are_refused(patch_shop):
    response = await patch_shop(hours=[MORNING, AFTERNOON | {"open": "12:00"}])

    assert get_field_errors(response) == [("hours", "hours_overlap")]


async def test_pause_closes_shop_for_its_duration(patch_shop, clock):
    updated_shop = (await patch_shop(pauseMinutes=30)).json()

    assert updated_shop["closedReason"] == "paused"
    expected_time = clock.get_current_time() + timedelta(minutes=30)
    assert datetime.fromisoformat(updated_shop["nextChangeAt"]) == expected_time


@pytest.mark.parametrize("body", [{"pauseMinutes": None}, {"acceptingOrders": True}])
async def test_resuming_ends_pause(patch_shop, body):
    await patch_shop(pauseMinutes=60)

    assert (await patch_shop(**body)).json()["isOpen"]


async def test_switching_orders_on_ends_automatic_pause(patch_shop, factory, shop):
    await factory.update(shop, accepting_orders=False, pause_reason=PauseReason.EXPIRED_ORDERS)

    updated_shop = (await patch_shop(acceptingOrders=True)).json()

    assert (updated_shop["isOpen"], updated_shop["pauseReason"]) == (True, None)


async def test_closure_closes_shop_through_its_last_day(patch_shop, clock):
    clock.set_current_time(TUESDAY_NOON)

    response = await patch_shop(closures=[{"startDate": "2027-03-01", "endDate": "2027-03-02"}])

    assert response.json()["closedReason"] == "holiday"


async def test_ended_closure_is_dropped(patch_shop, clock):
    clock.set_current_time(TUESDAY_NOON)

    response = await patch_shop(closures=[{"startDate": "2027-02-01", "endDate": "2027-03-01"}])

    assert response.json()["closures"] == []


@pytest.mark.parametrize(
    ("end_date", "expected_error"),
    [
        ("2027-07-31", ("closures.0", "closure_reversed")),
        ("9999-12-31", ("closures.0.endDate", "closure_too_late")),
    ],
)
async def test_closure_with_invalid_end_is_refused(patch_shop, end_date, expected_error):
    response = await patch_shop(closures=[{"startDate": "2027-08-01", "endDate": end_date}])

    assert get_field_errors(response) == [expected_error]


async def test_new_address_is_geocoded(patch_shop):
    updated_shop = (await patch_shop(address="3 rue Mercière, 69002 Lyon")).json()

    assert (updated_shop["lat"], updated_shop["lng"]) == pytest.approx((45.75, 4.83), abs=0.02)


async def test_unchanged_address_keeps_placed_pin(patch_shop, shop):
    assert (await patch_shop(address=shop.address)).json()["lat"] == shop.lat


async def test_unknown_address_changes_nothing(patch_shop, factory, shop):
    response = await patch_shop(address="1 rue Haute, Xyzville", acceptingOrders=False)

    assert get_field_errors(response) == [("address", "address_not_found")]
    stored_shop = await factory.reload(shop)
    assert (stored_shop.address, stored_shop.accepting_orders) == (shop.address, True)


async def test_latitude_without_longitude_is_refused(patch_shop):
    assert (await patch_shop(lat=48.85)).status_code == 422


async def test_stopping_point_may_differ_from_door(patch_shop):
    updated_shop = (await patch_shop(pickupLat=48.8545, pickupLng=2.3712)).json()

    assert (updated_shop["pickupLat"], updated_shop["lat"]) == (48.8545, 48.8541)


async def test_distant_stopping_point_is_refused(patch_shop):
    response = await patch_shop(pickupLat=48.87, pickupLng=2.3712)

    assert get_field_errors(response) == [("pickupLat", "pickup_too_far")]


async def test_moving_to_another_town_resets_stopping_point(patch_shop, factory, shop):
    await factory.update(shop, pickup_lat=48.8545, pickup_lng=2.3712)

    assert (await patch_shop(address="69002 Lyon")).json()["pickupLat"] is None


async def test_staff_of_another_shop_cannot_change_shop(create_client, factory, shop):
    other_client = await create_client(await factory.create_merchant(await factory.create_shop()))

    response = await other_client.patch(f"/shops/{shop.id}", json={"acceptingOrders": False})

    assert response.status_code == 404
    assert (await factory.reload(shop)).accepting_orders


async def test_operator_can_rename_shop(operator_client, shop):
    response = await operator_client.patch(f"/shops/{shop.id}", json={"name": "Chez Louis"})

    assert response.json()["name"] == "Chez Louis"
