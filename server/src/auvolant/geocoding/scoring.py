"""Decides whether an imported street is the one that was typed."""

from difflib import SequenceMatcher

from auvolant.geocoding.text import StreetName

# One wrong, missing or extra letter passes in a word of six letters, but not in a shorter one.
MIN_WORD_SIMILARITY = 0.81
MIN_JOINED_SIMILARITY = 0.9
PREFIX_SIMILARITY = 0.85

SPELLING_WEIGHT = 0.6
COVERAGE_WEIGHT = 0.2
STREET_TYPE_WEIGHT = 0.2


def score_street_name(typed: StreetName, street: StreetName, *, allow_prefix: bool) -> float | None:
    """Return a score up to 1, or None if typed does not name street.

    Every typed word must be in the street's name. Leading words may be left out, as people do with
    titles and first names ("avenue Bizot"), but only when the street type does not differ.
    """
    if not typed.words or not street.words:
        return None
    word_match = _match_words(typed, street, allow_prefix) or _match_joined_words(typed, street)
    if word_match is None:
        return None
    spelling, coverage = word_match
    has_same_type = typed.street_type == street.street_type
    if typed.street_type and not has_same_type and coverage < 1:
        return None
    return (
        SPELLING_WEIGHT * spelling + COVERAGE_WEIGHT * coverage + STREET_TYPE_WEIGHT * has_same_type
    )


def _match_words(
    typed: StreetName, street: StreetName, allow_prefix: bool
) -> tuple[float, float] | None:
    """Return the mean similarity of the typed words and the share of street words they cover."""
    similarities = []
    covered_words = set()
    for index, typed_word in enumerate(typed.words):
        is_prefix = allow_prefix and index == len(typed.words) - 1
        similarity, street_word = max(
            (_compare_words(typed_word, word, is_prefix), word) for word in street.words
        )
        if similarity < MIN_WORD_SIMILARITY:
            return None
        similarities.append(similarity)
        covered_words.add(street_word)
    if not allow_prefix and street.words[-1] not in covered_words:
        return None
    return sum(similarities) / len(similarities), len(covered_words) / len(set(street.words))


def _match_joined_words(typed: StreetName, street: StreetName) -> tuple[float, float] | None:
    """Match names that are split differently, such as "Montlouis" and "Mont-Louis"."""
    similarity = SequenceMatcher(None, "".join(typed.words), "".join(street.words)).ratio()
    return (similarity, 1) if similarity >= MIN_JOINED_SIMILARITY else None


def _compare_words(typed_word: str, street_word: str, is_prefix: bool) -> float:
    if typed_word == street_word:
        return 1
    similarity = SequenceMatcher(None, typed_word, street_word).ratio()
    if is_prefix and street_word.startswith(typed_word):
        return max(similarity, PREFIX_SIMILARITY)
    return similarity
