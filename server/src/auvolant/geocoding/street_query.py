"""Finds the house number and street name among whatever else was typed."""

import re
from dataclasses import dataclass

from auvolant.geocoding.text import (
    STREET_TYPES,
    StreetName,
    fold_text,
    parse_street_name,
    split_words,
)

# "12", "12 bis", "12B", and the first number of "12-14", "12/14" or "12 et 14".
# A lone "r" is "rue", not a suffix.
_HOUSE_NUMBER_PATTERN = re.compile(
    r"\b(?P<number>\d{1,4}) ?(?P<suffix>bis|ter|quater|[a-qs-z])?\b(?!')"
    r"(?:(?: ?[-/&] ?| et | a | )\d{1,4} ?(?:bis|ter)?\b)*[ ,]*"
)
# Where a street name ends and details such as "bât. A" or "(face au 55)" begin.
_DETAIL_PATTERN = re.compile(
    r"[,;()]|(?<!saint) [-/] "
    r"| (?:angle|appt|bat|batiment|devant|en face|face|local|lot|rdc|za|zac|zi)\b"
    r"| \d+ ?(?:e|er|eme) etage"
)
_WORD_PATTERN = re.compile(r"\w+")


@dataclass(frozen=True, slots=True)
class StreetQuery:
    name: StreetName
    number: int | None = None
    suffix: str = ""


def parse_street_query(street_text: str) -> StreetQuery:
    text = fold_text(street_text)
    number_match = _find_house_number(text)
    if number_match is None:
        return StreetQuery(_read_street_name(_skip_to_street_type(text)))
    name = _read_street_name(text[number_match.end() :])
    return StreetQuery(name, int(number_match["number"]), number_match["suffix"] or "")


def _find_house_number(text: str) -> re.Match[str] | None:
    """Prefer a number before a street type: "Marché 2000, 12 rue Haute", "rue du 8 Mai"."""
    for match in _HOUSE_NUMBER_PATTERN.finditer(text):
        if _starts_with_street_type(text[match.end() :]):
            return match
    return _HOUSE_NUMBER_PATTERN.match(text)


def _starts_with_street_type(text: str) -> bool:
    words = split_words(text)
    return len(words) > 1 and words[0] in STREET_TYPES


def _skip_to_street_type(text: str) -> str:
    for word in _WORD_PATTERN.finditer(text):
        if _starts_with_street_type(text[word.start() :]):
            return text[word.start() :]
    return text


def _read_street_name(text: str) -> StreetName:
    """Read up to the first detail that follows at least one word of the name."""
    for detail in _DETAIL_PATTERN.finditer(text):
        name = parse_street_name(text[: detail.start()])
        if name.words:
            return name
    return parse_street_name(text)
