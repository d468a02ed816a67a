"""Normalisation shared by imported street names, town names and typed queries."""

import re
from dataclasses import dataclass

from anyascii import anyascii

STREET_TYPES = frozenset(
    {
        "allee", "allees", "avenue", "boulevard", "carrefour", "chaussee", "chemin", "cite",
        "cour", "cours", "esplanade", "faubourg", "galerie", "hameau", "impasse", "lotissement",
        "mail", "montee", "parvis", "passage", "place", "port", "promenade", "quai", "residence",
        "route", "rue", "ruelle", "sente", "sentier", "square", "traverse", "villa", "voie",
    }
)  # fmt: skip
STOP_WORDS = frozenset({"a", "au", "aux", "d", "de", "des", "du", "et", "l", "la", "le", "les"})

_ABBREVIATIONS = {
    "all": "allee", "av": "avenue", "ave": "avenue", "bd": "boulevard", "bld": "boulevard",
    "blvd": "boulevard", "boul": "boulevard", "bvd": "boulevard", "cdt": "commandant",
    "ch": "chemin", "che": "chemin", "crs": "cours", "dr": "docteur", "fbg": "faubourg",
    "fb": "faubourg", "fg": "faubourg", "gal": "general", "gd": "grand",
    "gde": "grande", "gen": "general",
    "imp": "impasse", "mal": "marechal", "nd": "notre dame", "pdt": "president", "pl": "place",
    "pte": "porte", "r": "rue", "res": "residence", "rte": "route", "sq": "square",
    "st": "saint", "ste": "sainte",
}  # fmt: skip
# Dates and counts are written both ways: "rue du 4 Septembre", "rue du Quatre-Septembre".
_NUMBER_WORDS = {
    "1er": "premier", "2": "deux", "3": "trois", "4": "quatre", "5": "cinq", "6": "six",
    "7": "sept", "8": "huit", "9": "neuf", "10": "dix", "11": "onze", "12": "douze",
    "13": "treize", "14": "quatorze", "15": "quinze", "16": "seize", "17": "dix sept",
    "18": "dix huit", "19": "dix neuf", "20": "vingt", "22": "vingt deux", "24": "vingt quatre",
    "25": "vingt cinq", "26": "vingt six", "29": "vingt neuf", "30": "trente",
}  # fmt: skip
_EXPANSIONS = _ABBREVIATIONS | _NUMBER_WORDS
# Paris writes "b" and "t" where other towns write "bis" and "ter".
_SUFFIX_LETTERS = {"bis": "b", "ter": "t", "quater": "q"}


@dataclass(frozen=True, slots=True)
class StreetName:
    """A street name reduced to what identifies it: "Bd de l'Hôpital" is boulevard, (hopital,)."""

    street_type: str | None
    words: tuple[str, ...]

    @property
    def key(self) -> str:
        return " ".join(self.words)


def fold_text(text: str) -> str:
    return anyascii(text).lower()


def split_words(text: str) -> list[str]:
    """Return the words of text in lower-case ASCII, with abbreviations and numbers spelled out."""
    words = re.findall(r"[a-z0-9]+", fold_text(text))
    return " ".join(_EXPANSIONS.get(word, word) for word in words).split()


def build_town_key(name: str) -> str:
    return " ".join(split_words(name))


def parse_street_name(text: str) -> StreetName:
    words = split_words(text)
    street_type = words.pop(0) if words and words[0] in STREET_TYPES else None
    return StreetName(street_type, tuple(word for word in words if word not in STOP_WORDS))


def normalise_suffix(suffix: str) -> str:
    folded_suffix = fold_text(suffix).strip()
    return _SUFFIX_LETTERS.get(folded_suffix, folded_suffix)
