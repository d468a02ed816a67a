"""Reads the optional cells of a product row. Each function raises ValueError on a bad value."""

import html
import re

from auvolant.catalogue.models import Allergen, QuantityUnit
from auvolant.catalogue.requests import (
    MAX_CATEGORY_NAME_LENGTH,
    MAX_DESCRIPTION_LENGTH,
    collapse_whitespace,
)
from auvolant.catalogue.vocabulary import ALLERGEN_LABELS, NO_ALLERGEN_LABEL, normalize_words

_TRUE_WORDS = {"1", "oui", "o", "vrai", "yes", "y", "true", "x"}
_FALSE_WORDS = {"0", "non", "n", "faux", "no", "false"}
# What Square and Shopify call the only variant of a product.
_DEFAULT_VARIANT_NAMES = {"regular", "standard", "article de base", "default title"}
_NET_QUANTITY_PATTERN = re.compile(r"([0-9]+(?:[.,][0-9]+)?)\s*([a-z]+)")
_SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?e\+[0-9]+", re.IGNORECASE)
_HTML_MARKER_PATTERN = re.compile(r"</(p|div|span|ul|li|strong|em|h[1-6])>|<br ?/?>")
_HTML_TAG_PATTERN = re.compile(r"<[^<>]*>")


def _normalize_allergen(text: str) -> str:
    return " ".join(word.removesuffix("s") for word in normalize_words(text).split())


_ALLERGENS_BY_NAME = {
    _normalize_allergen(name): allergen
    for allergen, label in ALLERGEN_LABELS.items()
    for name in (label.english, label.french)
}


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def parse_boolean(text: str) -> bool:
    word = normalize_words(text)
    if word not in _TRUE_WORDS | _FALSE_WORDS:
        raise ValueError(f"{text!r} is neither yes nor no")
    return word in _TRUE_WORDS


def parse_net_quantity(text: str) -> tuple[float, QuantityUnit]:
    match = _NET_QUANTITY_PATTERN.fullmatch(text.lower())
    if not match:
        raise ValueError(f"{text!r} is not a number followed by a unit")
    return float(match[1].replace(",", ".")), QuantityUnit(match[2])


def parse_allergens(text: str) -> list[Allergen]:
    if normalize_words(text) in {NO_ALLERGEN_LABEL.english, NO_ALLERGEN_LABEL.french}:
        return []
    names = {_normalize_allergen(name) for name in re.split(r"[,;/|\n]| et | and ", text)} - {""}
    if not names or not names <= _ALLERGENS_BY_NAME.keys():
        raise ValueError(f"{text!r} is not a list of the 14 regulated allergens")
    return [_ALLERGENS_BY_NAME[name] for name in names]


def parse_identifier(text: str) -> str | None:
    """Return None for a value that Excel rounded, as "3,01762E+12" stands for many products."""
    if _SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        return None
    # Shopify writes an apostrophe before digits to keep their leading zeros in Excel.
    return text[1:] if text.startswith("'") and text[1:].isdigit() else text


def parse_variant(text: str) -> str | None:
    return None if normalize_words(text) in _DEFAULT_VARIANT_NAMES else text


def parse_category_name(text: str) -> str:
    return _truncate_text(collapse_whitespace(text), MAX_CATEGORY_NAME_LENGTH)


def parse_description(text: str) -> str:
    if _HTML_MARKER_PATTERN.search(text):
        text = collapse_whitespace(html.unescape(_HTML_TAG_PATTERN.sub(" ", text)))
    return _truncate_text(text, MAX_DESCRIPTION_LENGTH)
