"""Separates the postcode and town of a typed address from its street."""

import re
from dataclasses import dataclass

from auvolant.geocoding.text import STOP_WORDS, STREET_TYPES, build_town_key, split_words
from auvolant.geocoding.towns import Town, TownIndex

# Many villages share a name with a person or a word ("rue Gabriel Péri"; Peri is in Corsica). A
# name that neither a comma nor a postcode sets apart is read as a town only from this size.
MIN_UNDELIMITED_TOWN_POPULATION = 5000

_SEPARATORS = " ,;-\N{EN DASH}"
_DISTRICT_POSTCODE_PREFIXES = {"paris": "750", "lyon": "690", "marseille": "130"}
_DISTRICT_PATTERN = re.compile(
    r"(?<!de )\b(paris|lyon|marseille) (\d{1,2})(?: ?(?:e|er|[eè]me)\b(?: arr\w*)?|$|(?=,))",
    re.IGNORECASE | re.ASCII,
)
_POSTAL_MENTION_PATTERN = re.compile(
    r"\bc[eé]dex(?: \d{1,2}\b)?|\b(?:bp|cs) ?\d+|, ?france\b", re.IGNORECASE
)
_SPACED_POSTCODE_PATTERN = re.compile(r"(?<=\D )(\d{2}) (\d{3})\b")
_POSTCODE_PATTERN = re.compile(r"\b[0-9]{5}\b")
_WORD_PATTERN = re.compile(r"\w+")


@dataclass(frozen=True, slots=True)
class Area:
    """street_text is the query without its postcode and town, as typed."""

    street_text: str
    postcode: str | None
    towns: list[Town]


def parse_area(query: str, town_index: TownIndex, *, allow_prefix: bool) -> Area:
    text = _clean_query(query)
    postcode_match = _POSTCODE_PATTERN.search(text)
    if postcode_match:
        before, after = text[: postcode_match.start()], text[postcode_match.end() :]
        return _parse_area_around_postcode(before, postcode_match[0], after, town_index)

    street_text, towns = _split_trailing_town(text, town_index)
    if not towns and allow_prefix and not text[-1:].isdigit():
        before, _, town_prefix = text.rpartition(",")
        towns = town_index.find_by_name_prefix(town_prefix)
        street_text = before if towns else text
    return Area(street_text.strip(_SEPARATORS), None, towns)


def _clean_query(query: str) -> str:
    text = _POSTAL_MENTION_PATTERN.sub("", " ".join(query.split())).strip(_SEPARATORS)
    text = _SPACED_POSTCODE_PATTERN.sub(r"\1\2", text)
    return _DISTRICT_PATTERN.sub(
        lambda match: f"{_DISTRICT_POSTCODE_PREFIXES[match[1].lower()]}{match[2]:0>2} {match[1]}",
        text,
    )


def _parse_area_around_postcode(
    before: str, postcode: str, after: str, town_index: TownIndex
) -> Area:
    postcode_towns = town_index.find_by_postcode(postcode)
    before = before.strip(_SEPARATORS)
    remainder, named_towns = _split_leading_town(after, town_index)
    if not named_towns:
        street_text, trailing_towns = _split_trailing_town(before, town_index)
        if any(town.code[:2] == postcode[:2] or town in postcode_towns for town in trailing_towns):
            before, named_towns = street_text, trailing_towns
    street_text = (before or (remainder if named_towns else "")).strip(_SEPARATORS)

    if towns := [town for town in named_towns if town in postcode_towns]:
        return Area(street_text, postcode, towns)
    town_prefix = build_town_key(after)
    if towns := [town for town in postcode_towns if town.key.startswith(town_prefix)]:
        return Area(street_text, postcode, towns)
    # A CEDEX or mistyped postcode still names the department.
    if towns := [town for town in named_towns if town.postcodes[0][:2] == postcode[:2]]:
        return Area(street_text, None, towns)
    if named_towns and named_towns[0].population >= MIN_UNDELIMITED_TOWN_POPULATION:
        # The postcode and the town contradict each other, so either choice would be a guess.
        return Area(street_text, postcode, [])
    return Area(street_text, postcode, postcode_towns)


def _split_leading_town(text: str, town_index: TownIndex) -> tuple[str, list[Town]]:
    """Return what follows the longest town name that starts text, and the towns of that name."""
    for word in reversed(list(_WORD_PATTERN.finditer(text))):
        if towns := town_index.find_by_name(text[: word.end()]):
            return text[word.end() :], towns
    return text, []


def _split_trailing_town(text: str, town_index: TownIndex) -> tuple[str, list[Town]]:
    """Return what precedes the longest town name that ends text, and the towns of that name."""
    for word in _WORD_PATTERN.finditer(text):
        before = text[: word.start()]
        towns = town_index.find_by_name(text[word.start() :])
        if not towns:
            continue
        if not before or before.rstrip().endswith(",") or before.endswith(" - "):
            return before, towns
        if towns[0].population >= MIN_UNDELIMITED_TOWN_POPULATION and _ends_street_name(before):
            return before, towns
    return text, []


def _ends_street_name(text: str) -> bool:
    """False for "rue de " and "rue Saint-", after which a town's name belongs to the street."""
    words = split_words(text)
    if not words or not text.endswith(" ") or words[-1] in STOP_WORDS | {"saint", "sainte"}:
        return False
    return words[-1] not in STREET_TYPES or words[-2:] == ["grande", "rue"]
