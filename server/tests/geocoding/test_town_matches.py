import pytest

from auvolant.geocoding.search import geocode_address


async def test_address_matches_its_town_when_no_street_is_imported(list_addresses):
    assert await list_addresses("3 rue Mercière, 69002 Lyon") == [
        {
            "label": "3 rue Mercière, 69002 Lyon",
            "lat": pytest.approx(45.75, abs=0.02),
            "lng": pytest.approx(4.83, abs=0.02),
            "matchPrecision": "town",
        }
    ]


async def test_town_name_matches_without_accents_or_hyphens(list_addresses):
    assert (await list_addresses("st etienne"))[0]["label"].startswith("Saint-Étienne")


async def test_town_prefix_suggests_largest_town_first(list_addresses):
    assert (await list_addresses("Bord"))[0]["label"] == "Bordeaux"


async def test_village_without_position_is_postcode_match(list_addresses):
    matches = await list_addresses("01400 L'Abergement-Clémenciat")

    assert [match["matchPrecision"] for match in matches] == ["postcode"]


async def test_towns_of_same_name_show_their_department(list_addresses):
    labels = [match["label"] for match in await list_addresses("Saint-Denis")]

    assert {"Saint-Denis (93)", "Saint-Denis (974)"} <= set(labels)


async def test_name_of_two_large_towns_is_not_geocoded(session):
    assert await geocode_address(session, "1 rue Haute, Saint-Denis") is None


@pytest.mark.parametrize(
    "query",
    ["", "%", "zzzz qqqq", "1 rue Haute 99999", "1 rue Haute, 75011 Lyon", "12 rue Gabriel Péri"],
)
async def test_unknown_or_contradictory_place_has_no_match(list_addresses, query):
    assert await list_addresses(query) == []


@pytest.mark.parametrize("query", ["a" * 201, "Paris\x00"])
async def test_overlong_or_nul_query_is_refused(operator_client, query):
    assert (await operator_client.get("/addresses", params={"query": query})).status_code == 422
