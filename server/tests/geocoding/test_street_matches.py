import pytest

from auvolant.geocoding.search import geocode_address

pytestmark = pytest.mark.usefixtures("imported_addresses")

ROQUETTE_MATCH = {
    "label": "12 Rue de la Roquette, 75011 Paris",
    "lat": 48.8532,
    "lng": 2.3702,
    "matchPrecision": "houseNumber",
}


@pytest.mark.parametrize(
    "query",
    [
        "12 rue de la Roquette, 75011 Paris",
        "12,RUE DE LA ROQUETTE 75011",
        "12 rue de la Roquette Paris",
        "12 rue de la Roquette, Paris 11e",
        "12 rue de la Roquette, 75 011 Paris, France",
        "75011 Paris, 12 rue de la Roquette",
        "12-14 rue Roquette 75011",
        "12 r de la Roquete 75011",
        "Maison Garnier, 12 rue de la Roquette bât. A, 75011 Paris",
        "12 rue de la Roquette, 75012 Paris",
        "12 rue de la Roquette, BP 40012, 75544 Paris Cedex 11",
    ],
)
async def test_complete_address_matches_house_number(list_addresses, query):
    assert (await list_addresses(query))[0] == ROQUETTE_MATCH


@pytest.mark.parametrize(
    "query",
    [
        "12 rue de la Roq",
        "12 rue de la Roquette",
        "12 rue de la Roquette 750",
        "12 rue de la Roquette, Pa",
        "12 rue de la Roquette Pa",
    ],
)
async def test_unfinished_address_suggests_house_number(list_addresses, query):
    assert (await list_addresses(query))[0] == ROQUETTE_MATCH


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("27 bd st martin 75003", "27 Boulevard Saint-Martin, 75003 Paris"),
        ("10 rue du 4 septembre 75002", "10 Rue du Quatre-Septembre, 75002 Paris"),
        ("72 av Bizot 75012", "72 Avenue du Général Michel Bizot, 75012 Paris"),
        ("12 cite de la roquette 75011", "12 Cité de la Roquette, 75011 Paris"),
        ("8 rue de Rennes", "8 Rue de Rennes, 75006 Paris"),
        ("1 grande rue, Neuville-les-Dames", "1 Grande Rue, 01400 Neuville-les-Dames"),
    ],
)
async def test_street_matches_under_another_spelling(list_addresses, query, expected_label):
    assert (await list_addresses(query))[0]["label"] == expected_label


@pytest.mark.parametrize("number", ["12 bis", "12BIS", "12b"])
async def test_suffix_selects_its_own_entrance(list_addresses, number):
    match = (await list_addresses(f"{number} rue de la Roquette 75011"))[0]

    assert (match["lat"], match["matchPrecision"]) == (48.8533, "houseNumber")


async def test_unknown_suffix_is_street_match_at_same_number(list_addresses):
    match = (await list_addresses("12 z rue de la Roquette 75011"))[0]

    assert (match["lat"], match["matchPrecision"]) == (48.8532, "street")


async def test_unknown_number_gives_nearest_number_on_same_side(list_addresses):
    match = (await list_addresses("14 rue de la Roquette 75011"))[0]

    assert (match["lat"], match["matchPrecision"]) == (48.8532, "street")


async def test_street_without_number_is_street_match(list_addresses):
    assert (await list_addresses("rue de la Roquette 75011"))[0]["matchPrecision"] == "street"


@pytest.mark.parametrize("street", ["3 rue Victor Hugo", "3 rue Victor", "27 rue Martin"])
async def test_street_that_shares_only_some_words_is_town_match(list_addresses, street):
    matches = await list_addresses(f"{street}, 75011 Paris")

    assert [match["matchPrecision"] for match in matches] == ["town"]


async def test_unknown_town_does_not_match_street_of_another_town(list_addresses):
    assert await list_addresses("12 rue de la Roquette, Xyzville") == []


async def test_address_without_town_is_not_geocoded(session):
    assert await geocode_address(session, "12 rue de la Roquette") is None


async def test_street_in_two_towns_of_postcode_is_not_geocoded(session):
    assert await geocode_address(session, "1 Grande Rue 01400") is None
