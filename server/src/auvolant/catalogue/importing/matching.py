"""Decides which existing item, if any, each row stands for."""

from collections import Counter, defaultdict
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from typing import Self

from anyascii import anyascii

from auvolant.catalogue.importing.rows import ItemValues
from auvolant.catalogue.schemas import ItemResponse


def normalize_barcode(barcode: str | None) -> str | None:
    """Excel drops leading zeros, and UPC-A, EAN-13 and GTIN-14 differ by them alone."""
    return barcode.lstrip("0") if barcode else None


@dataclass(frozen=True)
class ProductIdentity:
    reference: str | None
    barcode: str | None
    name: str
    category_name: str | None

    @classmethod
    def from_values(cls, values: ItemValues | ItemResponse, category_name: str | None) -> Self:
        return cls(
            reference=values.reference.casefold() if values.reference else None,
            barcode=normalize_barcode(values.barcode),
            name=values.name.casefold(),
            category_name=category_name.casefold() if category_name else None,
        )


KeyFunction = Callable[[ProductIdentity], Hashable | None]


def _get_primary_key(identity: ProductIdentity) -> Hashable:
    if identity.reference:
        return ("reference", identity.reference)
    if identity.barcode:
        return ("barcode", identity.barcode)
    return ("name", identity.name, identity.category_name)


def find_duplicate_rows(
    rows: dict[int, ProductIdentity], items: list[ProductIdentity]
) -> dict[int, int]:
    """Map the number of each repeated row to that of the last row for its product, which wins.

    Items that already share a key keep one row each, so that their export imports back.
    """
    item_counts = Counter(map(_get_primary_key, items))
    row_numbers_by_key = defaultdict(list)
    for row_number, identity in rows.items():
        row_numbers_by_key[_get_primary_key(identity)].append(row_number)
    return {
        row_number: row_numbers[-1]
        for key, row_numbers in row_numbers_by_key.items()
        for row_number in row_numbers[: -max(1, item_counts[key])]
    }


def _accept_any_item(_row: ProductIdentity, _item: ProductIdentity) -> bool:
    return True


def _can_match_by_name(row: ProductIdentity, item: ProductIdentity) -> bool:
    """Tills give one abbreviated name to several products, which their identifiers tell apart."""
    has_other_reference = row.reference and item.reference and row.reference != item.reference
    has_other_barcode = row.barcode and item.barcode and row.barcode != item.barcode
    # "ECLAIR" is "Éclair" from a till without accents, but "Pâte" is not "Pâté".
    has_other_accents = row.name != item.name and not (row.name.isascii() or item.name.isascii())
    return not (has_other_reference or has_other_barcode or has_other_accents)


# From the strongest evidence to the weakest.
_MATCH_RULES: list[tuple[KeyFunction, Callable[[ProductIdentity, ProductIdentity], bool]]] = [
    (lambda identity: identity, _accept_any_item),
    (lambda identity: identity.reference, _accept_any_item),
    (lambda identity: identity.barcode, _accept_any_item),
    (lambda identity: (identity.name, identity.category_name), _can_match_by_name),
    (lambda identity: identity.name, _can_match_by_name),
    (lambda identity: anyascii(identity.name), _can_match_by_name),
]
# Keeps the comparison linear when thousands of products share a name.
MAX_CANDIDATE_COUNT = 50


def match_rows(rows: dict[int, ProductIdentity], items: list[ProductIdentity]) -> dict[int, int]:
    """Map row numbers to indexes in `items`. An item matches one row at most."""
    matches: dict[int, int] = {}
    for get_key, can_match in _MATCH_RULES:
        matched_indexes = set(matches.values())
        candidates_by_key = defaultdict(list)
        for index, item in enumerate(items):
            if index not in matched_indexes and (key := get_key(item)):
                candidates_by_key[key].append(index)
        for row_number, row in rows.items():
            if row_number in matches:
                continue
            candidates = candidates_by_key.get(get_key(row), [])
            for index in candidates[:MAX_CANDIDATE_COUNT]:
                if can_match(row, items[index]):
                    matches[row_number] = index
                    candidates.remove(index)
                    break
    return matches
