"""The catalogue as a spreadsheet that the import reads back unchanged."""

import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.catalogue.queries import load_catalogue
from auvolant.catalogue.schemas import ItemResponse
from auvolant.catalogue.vocabulary import (
    ALLERGEN_LABELS,
    NO_ALLERGEN_LABEL,
    NO_LABEL,
    YES_LABEL,
    Label,
)
from auvolant.shops.access import require_shop_staff
from auvolant.spreadsheets.writer import (
    EURO_FORMAT,
    CellValue,
    SpreadsheetColumn,
    convert_cents_to_euros,
    write_spreadsheet,
)
from auvolant.users.models import Language


def _build_columns(language: Language) -> list[SpreadsheetColumn]:
    def translate(english: str, french: str) -> str:
        return Label(english, french).translate(language)

    return [
        SpreadsheetColumn(translate("Name", "Nom"), width=40),
        SpreadsheetColumn(translate("Price incl. tax", "Prix TTC"), EURO_FORMAT),
        SpreadsheetColumn(translate("Category", "Catégorie"), width=24),
        SpreadsheetColumn(translate("Reference", "Référence")),
        SpreadsheetColumn(translate("Barcode", "Code-barres")),
        SpreadsheetColumn(translate("Available", "Disponible")),
        SpreadsheetColumn(translate("Net quantity", "Quantité nette")),
        SpreadsheetColumn(translate("Allergens", "Allergènes"), width=30),
        SpreadsheetColumn("18+"),
        SpreadsheetColumn("Description", width=60),
    ]


def _format_boolean(value: bool, language: Language) -> str:
    return (YES_LABEL if value else NO_LABEL).translate(language)


def _format_net_quantity(item: ItemResponse, language: Language) -> str | None:
    if item.net_quantity is None:
        return None
    text = f"{item.net_quantity:.15g} {item.net_quantity_unit}"
    return text.replace(".", ",") if language == Language.FRENCH else text


def _format_allergens(item: ItemResponse, language: Language) -> str | None:
    if item.allergens is None:
        return None
    labels = [ALLERGEN_LABELS[allergen] for allergen in item.allergens] or [NO_ALLERGEN_LABEL]
    return ", ".join(label.translate(language) for label in labels)


def _build_row(item: ItemResponse, category_name: str, language: Language) -> list[CellValue]:
    return [
        item.name,
        convert_cents_to_euros(item.price_cents),
        category_name,
        item.reference,
        item.barcode,
        # Empty when sold out today, or a later import would make the item unavailable for good.
        None if item.sold_out_until else _format_boolean(item.available, language),
        _format_net_quantity(item, language),
        _format_allergens(item, language),
        _format_boolean(item.age_restricted, language),
        item.description or None,
    ]


async def export_catalogue_spreadsheet(
    session: AsyncSession, caller: Caller, shop_id: UUID
) -> bytes:
    require_shop_staff(caller, shop_id)
    catalogue = await load_catalogue(session, shop_id)
    # Returns the connection to its pool before the slow part.
    await session.close()
    rows = (
        _build_row(item, category.name, caller.language)
        for category in catalogue.categories
        for item in category.items
    )
    return await asyncio.to_thread(
        write_spreadsheet, "Catalogue", _build_columns(caller.language), rows
    )
