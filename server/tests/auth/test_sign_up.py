import pytest
from sqlalchemy import func, select

from auvolant.users.models import User

SIGN_UP_BODY = {
    "lastName": "Martin",
    "firstName": "Camille",
    "phone": "01 99 00 12 34",
    "email": "client@example.com",
    "password": "correct1horse",
}


async def test_sign_up_creates_customer_with_working_token(anonymous_client):
    token = (await anonymous_client.post("/auth/signup", json=SIGN_UP_BODY)).json()["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert (response.json()["role"], response.json()["email"]) == ("customer", "client@example.com")


@pytest.mark.parametrize("email", ["client@example.com", " Client@Example.com "])
async def test_sign_up_with_duplicate_email_creates_no_account(
    anonymous_client, factory, session, email
):
    await factory.create_user(email="client@example.com")

    response = await anonymous_client.post("/auth/signup", json=SIGN_UP_BODY | {"email": email})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (409, "email")
    assert await session.scalar(select(func.count(User.id))) == 1


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        ("+33 (0)1 99 00 12 34", "+33199001234"),
        ("06 95 12 34 56", "+33695123456"),
        ("09 76 01 23 45", "+33976012345"),
        ("+262 692 00 00 00", "+262692000000"),
        ("0692 00 00 00", "+262692000000"),
        ("0269 60 12 34", "+262269601234"),
        ("0690 00 12 34", "+590690001234"),
        ("0596 30 12 34", "+596596301234"),
        ("0694 20 12 34", "+594694201234"),
        ("0032 470 12 34 56", "+32470123456"),
    ],
)
async def test_sign_up_stores_phone_in_e164_form(anonymous_client, phone, expected_phone):
    response = await anonymous_client.post("/auth/signup", json=SIGN_UP_BODY | {"phone": phone})

    assert response.json()["user"]["phone"] == expected_phone


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("firstName", "  ", "string_too_short"),
        ("lastName", "x" * 51, "string_too_long"),
        ("lastName", "Mar\x00tin", "invalid_character"),
        ("phone", "12", "invalid_phone"),
        ("phone", "+33 692 00 00 00", "invalid_phone"),
        ("email", "client@", "value_error"),
        ("password", "short1", "string_too_short"),
        ("password", "lettersonly", "weak_password"),
    ],
)
async def test_sign_up_names_invalid_field(anonymous_client, field, value, expected_code):
    response = await anonymous_client.post("/auth/signup", json=SIGN_UP_BODY | {field: value})

    assert response.status_code == 422
    assert [(error["field"], error["code"]) for error in response.json()["fields"]] == [
        (field, expected_code)
    ]


async def test_sign_up_takes_language_from_accept_language_header(anonymous_client):
    response = await anonymous_client.post(
        "/auth/signup", json=SIGN_UP_BODY, headers={"Accept-Language": "fr-FR"}
    )

    assert response.json()["user"]["language"] == "fr"


async def test_sign_up_ignores_requested_role(anonymous_client):
    response = await anonymous_client.post("/auth/signup", json=SIGN_UP_BODY | {"role": "operator"})

    assert response.json()["user"]["role"] == "customer"
