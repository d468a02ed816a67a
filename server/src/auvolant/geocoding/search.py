"""Turns a typed address into positions, from imported streets or else from the bundled towns."""

import asyncio
import re
from collections import defaultdict
from dataclasses import dataclass

from sqlalchemy import Select, any_, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.geocoding.area import Area, parse_area
from auvolant.geocoding.models import HouseNumber, Street
from auvolant.geocoding.positions import Position
from auvolant.geocoding.schemas import AddressMatch, MatchPrecision
from auvolant.geocoding.scoring import score_street_name
from auvolant.geocoding.street_query import StreetQuery, parse_street_query
from auvolant.geocoding.text import normalise_suffix, parse_street_name
from auvolant.geocoding.towns import Town, TownIndex, load_town_index

MAX_SUGGESTION_COUNT = 6
MAX_CANDIDATE_COUNT = 20
HOUSE_NUMBER_BONUS = 0.1
POSTCODE_BONUS = 0.05
# Of two equally good matches, the larger town wins only if it is this many times larger.
DOMINANT_POPULATION_RATIO = 10

_PARTIAL_POSTCODE_PATTERN = re.compile(r"(?<=\D)[ ,]+\d{1,4}$")


@dataclass(frozen=True, slots=True)
class _Candidate:
    match: AddressMatch
    score: float
    town_code: str
    town_population: int


@dataclass(frozen=True, slots=True)
class _House:
    number: int
    suffix: str
    position: Position


async def suggest_addresses(session: AsyncSession, query: str) -> list[AddressMatch]:
    """Return the best matches for a query whose last word may be incomplete."""
    candidates = await _find_candidates(session, query, allow_prefix=True)
    return [candidate.match for candidate in candidates[:MAX_SUGGESTION_COUNT]]


async def geocode_address(session: AsyncSession, address: str) -> AddressMatch | None:
    """Return the match for a complete address, or None if it has none or could be in two towns."""
    candidates = await _find_candidates(session, address, allow_prefix=False)
    if not candidates:
        return None
    best = candidates[0]
    is_ambiguous = any(
        other.score == best.score
        and other.town_code != best.town_code
        and other.match.lat != best.match.lat
        and other.town_population * DOMINANT_POPULATION_RATIO > best.town_population
        for other in candidates[1:]
    )
    return None if is_ambiguous else best.match


async def _find_candidates(
    session: AsyncSession, query: str, *, allow_prefix: bool
) -> list[_Candidate]:
    # The first call reads the bundled file, which must not block the event loop.
    town_index = await asyncio.to_thread(load_town_index)
    area = parse_area(query, town_index, allow_prefix=allow_prefix)
    if area.towns:
        candidates = await _search_towns(session, area, allow_prefix)
        candidates = candidates or _match_towns(area, town_index)
    elif allow_prefix and area.postcode is None and not _has_unknown_town(area):
        candidates = await _search_country(session, area)
        candidates = candidates or await _search_unfinished_town(session, area, town_index)
    else:
        candidates = []
    return sorted(candidates, key=lambda candidate: (-candidate.score, -candidate.town_population))


def _has_unknown_town(area: Area) -> bool:
    """True for "1 rue Haute, Atlantis", which must not suggest the rue Haute of another town."""
    before, _, last_part = area.street_text.rpartition(",")
    return bool(parse_street_query(before).name.words) and not last_part.strip().isdigit()


async def _search_towns(session: AsyncSession, area: Area, allow_prefix: bool) -> list[_Candidate]:
    street_query = parse_street_query(area.street_text)
    if not street_query.name.words:
        return []
    # A street name followed by its postcode is complete, whereas a query may end inside the name.
    allow_prefix = allow_prefix and area.postcode is None
    statement = (
        select(Street)
        .where(Street.town_code.in_([town.code for town in area.towns]))
        .where(Street.name_key.like(any_(array(_build_fragment_patterns(street_query)))))
        .order_by(func.similarity(Street.name_key, street_query.name.key).desc(), Street.id)
    )
    if area.postcode:
        in_postcode = statement.where(Street.postcode == area.postcode)
        candidates = await _match_streets(session, in_postcode, street_query, area, allow_prefix)
        if any(_is_exact(candidate, street_query) for candidate in candidates):
            return candidates
    # People often give the postcode of the next district, so the whole town is searched too.
    return await _match_streets(session, statement, street_query, area, allow_prefix)


def _build_fragment_patterns(street_query: StreetQuery) -> list[str]:
    """LIKE is far cheaper than similarity(), and one typo leaves a word's start or end intact."""
    words = street_query.name.words
    return [f"%{fragment}%" for word in words for fragment in (word[:3], word[-3:])]


def _is_exact(candidate: _Candidate, street_query: StreetQuery) -> bool:
    has_house_number = candidate.match.match_precision is MatchPrecision.HOUSE_NUMBER
    return candidate.score >= 1 and (has_house_number or street_query.number is None)


async def _search_country(session: AsyncSession, area: Area) -> list[_Candidate]:
    """Read one range of the name index, which costs the same however many streets exist."""
    street_query = parse_street_query(_PARTIAL_POSTCODE_PATTERN.sub("", area.street_text))
    key = street_query.name.key
    if not key:
        return []
    statement = (
        select(Street)
        .where(Street.name_key >= key, Street.name_key < key + "~")
        .order_by(Street.name_key, Street.town_population.desc())
    )
    return await _match_streets(session, statement, street_query, area, allow_prefix=True)


async def _search_unfinished_town(
    session: AsyncSession, area: Area, town_index: TownIndex
) -> list[_Candidate]:
    """Read the last word as the start of a town's name: "12 rue de la Roquette Pa"."""
    street_text, _, town_prefix = area.street_text.rpartition(" ")
    towns = town_index.find_by_name_prefix(town_prefix)
    return await _search_towns(session, Area(street_text, None, towns), allow_prefix=False)


async def _match_streets(
    session: AsyncSession,
    statement: Select[Street],
    street_query: StreetQuery,
    area: Area,
    allow_prefix: bool,
) -> list[_Candidate]:
    scored_streets = []
    for street in await session.scalars(statement.limit(MAX_CANDIDATE_COUNT)):
        name = parse_street_name(street.name)
        score = score_street_name(street_query.name, name, allow_prefix=allow_prefix)
        if score is not None:
            scored_streets.append(
                (street, score + POSTCODE_BONUS * (street.postcode == area.postcode))
            )
    scored_streets.sort(key=lambda scored_street: -scored_street[1])
    del scored_streets[MAX_SUGGESTION_COUNT:]
    houses = await _load_houses(session, [street.id for street, _ in scored_streets])
    return [
        _locate_on_street(street, score, houses[street.id], street_query)
        for street, score in scored_streets
    ]


async def _load_houses(session: AsyncSession, street_ids: list[int]) -> dict[int, list[_House]]:
    rows = await session.execute(
        select(
            HouseNumber.street_id,
            HouseNumber.number,
            HouseNumber.suffix,
            HouseNumber.lat,
            HouseNumber.lng,
        )
        .where(HouseNumber.street_id.in_(street_ids))
        .order_by(HouseNumber.number, HouseNumber.suffix)
    )
    houses = defaultdict(list)
    for street_id, number, suffix, lat, lng in rows:
        houses[street_id].append(_House(number, suffix, Position(lat, lng)))
    return houses


def _locate_on_street(
    street: Street, score: float, houses: list[_House], street_query: StreetQuery
) -> _Candidate:
    """Use the typed number, else the nearest one, else the middle of the street."""
    number, suffix = street_query.number, normalise_suffix(street_query.suffix)
    if number is None:
        house = houses[len(houses) // 2]
    else:
        house = min(houses, key=lambda house: _rank_house(house, number, suffix))
    is_exact = (house.number, house.suffix) == (number, suffix)
    street_line = " ".join(filter(None, [str(number or ""), street_query.suffix, street.name]))
    match = AddressMatch(
        label=_format_label(street_line, street.postcode, street.town_name),
        lat=house.position.lat,
        lng=house.position.lng,
        match_precision=MatchPrecision.HOUSE_NUMBER if is_exact else MatchPrecision.STREET,
    )
    score += HOUSE_NUMBER_BONUS * (house.number == number)
    return _Candidate(match, score, street.town_code, street.town_population)


def _rank_house(house: _House, number: int, suffix: str) -> tuple[int, bool]:
    """The two sides of a street are numbered apart, so the opposite side counts as farther."""
    opposite_side_penalty = 10 * ((house.number - number) % 2)
    return abs(house.number - number) + opposite_side_penalty, house.suffix != suffix


def _match_towns(area: Area, town_index: TownIndex) -> list[_Candidate]:
    candidates = []
    for town in area.towns:
        postcode = area.postcode or (town.postcodes[0] if len(town.postcodes) == 1 else None)
        position, precision = _locate_town(town, postcode, town_index)
        needs_department = postcode is None and len(town_index.find_by_name(town.name)) > 1
        town_name = f"{town.name} ({town.department})" if needs_department else town.name
        if position:
            match = AddressMatch(
                label=_format_label(area.street_text, postcode, town_name),
                lat=position.lat,
                lng=position.lng,
                match_precision=precision,
            )
            candidates.append(_Candidate(match, 0, town.code, town.population))
    return candidates


def _locate_town(
    town: Town, postcode: str | None, town_index: TownIndex
) -> tuple[Position | None, MatchPrecision]:
    position = town_index.find_district_position(postcode or "") or town.position
    if position:
        return position, MatchPrecision.TOWN
    neighbours = town_index.find_by_postcode(postcode or town.postcodes[0])
    positions = (neighbour.position for neighbour in neighbours if neighbour.position)
    return next(positions, None), MatchPrecision.POSTCODE


def _format_label(street_line: str, postcode: str | None, town_name: str) -> str:
    town_line = f"{postcode} {town_name}" if postcode else town_name
    return f"{street_line}, {town_line}" if street_line else town_line
