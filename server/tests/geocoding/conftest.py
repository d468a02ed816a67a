import pytest

from auvolant.geocoding.commands import import_address_file
from tests.support.addresses import write_address_file


@pytest.fixture
async def imported_addresses(database, database_url, tmp_path):
    await import_address_file(database_url, write_address_file(tmp_path / "adresses.csv"))


@pytest.fixture
def list_addresses(operator_client):
    async def send_request(query):
        response = await operator_client.get("/addresses", params={"query": query})
        return response.raise_for_status().json()["items"]

    return send_request
