import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from auvolant.users.models import Vehicle
from auvolant.users.schemas import MAX_VEHICLE_COUNT
from tests.support.orders import create_order, get_field_errors

CLIO = {"plate": "AB-123-CD", "colour": "blue", "model": "Clio"}


@pytest.fixture
async def full_plate_list(factory, customer, clock):
    """The plates of a customer who has reached the limit, least recently used first."""
    plates = [f"ZZ-{index:03}-ZZ" for index in range(MAX_VEHICLE_COUNT)]
    for plate in plates:
        await factory.create_vehicle(customer, plate=plate)
        clock.advance(timedelta(seconds=1))
    return plates


def list_plates(response):
    return [vehicle["plate"] for vehicle in response.json()["vehicles"]]


async def get_stored_plates(session):
    return set(await session.scalars(select(Vehicle.plate)))


@pytest.mark.parametrize(
    ("plate", "expected_plate"),
    [("ab123cd", "AB-123-CD"), (" ab 123 cd ", "AB-123-CD"), ("1234 ab 75", "1234 AB 75")],
)
async def test_plate_is_normalized(customer_client, plate, expected_plate):
    response = await customer_client.put("/me/vehicle", json=CLIO | {"plate": plate})

    assert response.json()["vehicle"]["plate"] == expected_plate


@pytest.mark.parametrize(
    ("plate", "expected_code"),
    [("", "string_too_short"), ("A" * 13, "string_too_long"), ("<b>", "invalid_plate")],
)
async def test_invalid_plate_is_field_error(customer_client, plate, expected_code):
    response = await customer_client.post("/me/vehicles", json=CLIO | {"plate": plate})

    assert get_field_errors(response) == [("plate", expected_code)]


async def test_saving_known_plate_updates_vehicle(customer_client, factory, customer):
    vehicle = await factory.create_vehicle(customer, colour="red")

    response = await customer_client.put("/me/vehicle", json=CLIO)

    assert response.json()["vehicles"] == [CLIO | {"id": str(vehicle.id)}]


async def test_added_vehicle_comes_first(customer_client, factory, customer, clock):
    await factory.create_vehicle(customer, plate="AA-111-AA")
    clock.advance(timedelta(seconds=1))

    response = await customer_client.post("/me/vehicles", json=CLIO)

    assert list_plates(response) == ["AB-123-CD", "AA-111-AA"]


async def test_adding_known_plate_is_field_error(customer_client, factory, customer):
    await factory.create_vehicle(customer)

    response = await customer_client.post("/me/vehicles", json=CLIO)

    assert get_field_errors(response) == [("plate", "plate_taken")]


async def test_adding_beyond_limit_is_refused(customer_client, full_plate_list, session):
    response = await customer_client.post("/me/vehicles", json=CLIO)

    assert (response.status_code, response.json()["code"]) == (409, "vehicle_limit_reached")
    assert await get_stored_plates(session) == set(full_plate_list)


async def test_concurrent_additions_stop_at_limit(customer_client):
    responses = await asyncio.gather(
        *(
            customer_client.post("/me/vehicles", json=CLIO | {"plate": f"CAR {index}"})
            for index in range(MAX_VEHICLE_COUNT + 3)
        )
    )

    assert sum(response.is_success for response in responses) == MAX_VEHICLE_COUNT


async def test_new_plate_in_full_list_replaces_least_recently_used(
    customer_client, full_plate_list, session
):
    await customer_client.put("/me/vehicle", json=CLIO)

    assert await get_stored_plates(session) == {*full_plate_list[1:], "AB-123-CD"}


async def test_vehicle_of_order_stays_within_limit(customer_client, item, full_plate_list, session):
    await create_order(customer_client, item, vehicle=CLIO)

    assert await get_stored_plates(session) == {*full_plate_list[1:], "AB-123-CD"}


async def test_known_plate_in_full_list_replaces_nothing(customer_client, full_plate_list, session):
    await customer_client.put("/me/vehicle", json=CLIO | {"plate": full_plate_list[3]})

    assert await get_stored_plates(session) == set(full_plate_list)


async def test_edit_changes_plate_of_same_vehicle(customer_client, factory, customer):
    vehicle = await factory.create_vehicle(customer, plate="AA-111-AA")

    await customer_client.put(f"/me/vehicles/{vehicle.id}", json=CLIO)

    assert (await customer_client.get("/me")).json()["vehicles"] == [CLIO | {"id": str(vehicle.id)}]


async def test_edit_to_plate_of_another_vehicle_is_field_error(customer_client, factory, customer):
    await factory.create_vehicle(customer)
    vehicle = await factory.create_vehicle(customer, plate="AA-111-AA")

    response = await customer_client.put(f"/me/vehicles/{vehicle.id}", json=CLIO)

    assert get_field_errors(response) == [("plate", "plate_taken")]


async def test_deleting_only_vehicle_leaves_none_preselected(customer_client, factory, customer):
    vehicle = await factory.create_vehicle(customer)

    response = await customer_client.delete(f"/me/vehicles/{vehicle.id}")

    assert (response.json()["vehicle"], response.json()["vehicles"]) == (None, [])


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_vehicle_of_another_customer_is_not_found(customer_client, factory, session, method):
    vehicle = await factory.create_vehicle(await factory.create_user(), plate="AA-111-AA")

    response = await customer_client.request(method, f"/me/vehicles/{vehicle.id}", json=CLIO)

    assert response.status_code == 404
    assert await get_stored_plates(session) == {"AA-111-AA"}
