"""The size of a catalogue, which is always read whole."""

from auvolant.errors import ConflictError

MAX_ITEM_COUNT = 20_000
MAX_CATEGORY_COUNT = 500


class CatalogueFullError(ConflictError):
    code = "catalogue_full"


def check_item_count(item_count: int) -> None:
    if item_count > MAX_ITEM_COUNT:
        raise CatalogueFullError(f"item_count={item_count} exceeds {MAX_ITEM_COUNT}")


def check_category_count(category_count: int) -> None:
    if category_count > MAX_CATEGORY_COUNT:
        raise CatalogueFullError(f"category_count={category_count} exceeds {MAX_CATEGORY_COUNT}")
