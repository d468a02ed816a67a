"""Compares valid rows with a catalogue. The preview and the import run the same comparison."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from auvolant.catalogue.importing.matching import (
    ProductIdentity,
    find_duplicate_rows,
    match_rows,
    normalize_barcode,
)
from auvolant.catalogue.importing.rows import FIELDS_BY_ATTRIBUTE, ItemValues, ValidRow
from auvolant.catalogue.importing.schemas import (
    AcceptedRow,
    ChangedRow,
    ImportField,
    ImportReport,
    RejectedRow,
    RejectionCause,
)
from auvolant.catalogue.limits import check_category_count, check_item_count
from auvolant.catalogue.schemas import CatalogueResponse, CategoryResponse, ItemResponse

ColumnValues = dict[str, Any]

# French whatever the importing user's language, since the shop's customers read it.
DEFAULT_CATEGORY_NAME = "Divers"
_ITEM_ATTRIBUTES = FIELDS_BY_ATTRIBUTE.keys() - {"category_name"}
_NEW_ITEM_DEFAULTS = {"description": "", "available": True, "age_restricted": False}


@dataclass
class ImportPlan:
    """The rows to write. All those of one list have the same keys."""

    report: ImportReport = field(default_factory=ImportReport)
    new_categories: list[ColumnValues] = field(default_factory=list)
    new_items: list[ColumnValues] = field(default_factory=list)
    changed_items: list[ColumnValues] = field(default_factory=list)


@dataclass
class TargetCategory:
    id: UUID
    name: str
    next_item_sort: int


def _get_cell_values(values: ItemValues) -> ColumnValues:
    return values.model_dump(include=_ITEM_ATTRIBUTES, exclude_none=True, by_alias=False)


def _find_changes(values: ItemValues, item: ItemResponse) -> ColumnValues:
    cell_values = _get_cell_values(values)
    if normalize_barcode(values.barcode) == normalize_barcode(item.barcode):
        cell_values.pop("barcode", None)
    return {name: value for name, value in cell_values.items() if value != getattr(item, name)}


class PlanBuilder:
    def __init__(self, shop_id: UUID, catalogue: CatalogueResponse) -> None:
        self.plan = ImportPlan()
        self._shop_id = shop_id
        self._next_category_sort = (
            max((entry.sort for entry in catalogue.categories), default=-1) + 1
        )
        # Reversed, so that the first of two categories with one name receives new items.
        self._categories_by_name = {
            category.name.casefold(): TargetCategory(
                category.id,
                category.name,
                next_item_sort=max((item.sort for item in category.items), default=-1) + 1,
            )
            for category in reversed(catalogue.categories)
        }

    def _get_or_add_category(self, name: str) -> TargetCategory:
        if name.casefold() not in self._categories_by_name:
            category = TargetCategory(uuid4(), name, next_item_sort=0)
            self._categories_by_name[name.casefold()] = category
            sort = self._next_category_sort + len(self.plan.new_categories)
            self.plan.new_categories.append(
                {"id": category.id, "shop_id": self._shop_id, "name": name, "sort": sort}
            )
        return self._categories_by_name[name.casefold()]

    def _allocate_position(self, category_name: str) -> ColumnValues:
        """Return the columns that put an item at the end of the named category."""
        category = self._get_or_add_category(category_name)
        category.next_item_sort += 1
        return {"category_id": category.id, "sort": category.next_item_sort - 1}

    def add_new_item(self, row: ValidRow) -> None:
        category_name = row.values.category_name or DEFAULT_CATEGORY_NAME
        self.plan.new_items.append(
            dict.fromkeys(_ITEM_ATTRIBUTES)
            | _NEW_ITEM_DEFAULTS
            | _get_cell_values(row.values)
            | self._allocate_position(category_name)
            | {"id": uuid4(), "shop_id": self._shop_id}
        )
        self.plan.report.new.append(_describe_row(row, category_name))

    def add_matched_item(
        self, row: ValidRow, item: ItemResponse, category: CategoryResponse
    ) -> None:
        changes = _find_changes(row.values, item)
        changed_fields = {FIELDS_BY_ATTRIBUTE[attribute] for attribute in changes}
        category_name = row.values.category_name or category.name
        if category_name.casefold() != category.name.casefold():
            changes |= self._allocate_position(category_name)
            changed_fields.add(ImportField.CATEGORY)
        if "available" in changes:
            changes["sold_out_until"] = None
        accepted_row = _describe_row(row, category_name)
        if not changes:
            self.plan.report.unchanged.append(accepted_row)
            return
        written_attributes = [*_ITEM_ATTRIBUTES, "id", "category_id", "sort", "sold_out_until"]
        current_values = {attribute: getattr(item, attribute) for attribute in written_attributes}
        self.plan.changed_items.append(current_values | changes)
        self.plan.report.changed.append(
            ChangedRow(
                **dict(accepted_row),
                previous_price_cents=item.price_cents,
                changed_fields=[entry for entry in ImportField if entry in changed_fields],
            )
        )


def _describe_row(row: ValidRow, category_name: str) -> AcceptedRow:
    return AcceptedRow(
        row_number=row.number,
        name=row.values.name,
        price_cents=row.values.price_cents,
        category_name=category_name,
    )


def _reject_duplicate(row: ValidRow, kept_row_number: int) -> RejectedRow:
    return RejectedRow(
        row_number=row.number,
        name=row.values.name,
        cause=RejectionCause.DUPLICATE,
        duplicate_row_number=kept_row_number,
    )


def build_plan(
    shop_id: UUID,
    catalogue: CatalogueResponse,
    valid_rows: list[ValidRow],
    rejected_rows: list[RejectedRow],
) -> ImportPlan:
    items = [(item, category) for category in catalogue.categories for item in category.items]
    item_identities = [ProductIdentity.from_values(item, category.name) for item, category in items]
    row_identities = {
        row.number: ProductIdentity.from_values(row.values, row.values.category_name)
        for row in valid_rows
    }
    duplicates = find_duplicate_rows(row_identities, item_identities)
    for row_number in duplicates:
        del row_identities[row_number]
    matches = match_rows(row_identities, item_identities)

    builder = PlanBuilder(shop_id, catalogue)
    plan = builder.plan
    for row in valid_rows:
        if row.number in duplicates:
            plan.report.rejected.append(_reject_duplicate(row, duplicates[row.number]))
        elif row.number in matches:
            builder.add_matched_item(row, *items[matches[row.number]])
        else:
            builder.add_new_item(row)
    plan.report.rejected.extend(rejected_rows)
    plan.report.rejected.sort(key=lambda rejection: rejection.row_number)

    check_item_count(len(items) + len(plan.new_items))
    check_category_count(len(catalogue.categories) + len(plan.new_categories))
    return plan
