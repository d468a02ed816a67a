import re

import httpx

from tests.support.factories import PASSWORD

NEW_PASSWORD = "another2horse"


def create_client_at(app, client_address):
    """Return an in-process client that the application sees as coming from `client_address`."""
    transport = httpx.ASGITransport(app, client=(client_address, 40000))
    return httpx.AsyncClient(transport=transport, base_url="http://test")


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/signin", json={"email": email, "password": password})


async def request_reset_code(client, stand_ins, email):
    await client.post("/auth/forgot", json={"email": email})
    return re.search(r"\d{8}", stand_ins.email_sender.emails[-1].text).group()


async def reset_password(client, email, code, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return await client.post("/auth/reset", json=body)
