"""The spreadsheet of a period's sales: one row per line sold, so that any column can be summed."""

import asyncio
from collections.abc import Iterator
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.catalogue.models import Item
from auvolant.errors import InvalidInputError
from auvolant.orders.models import Order, OrderLine
from auvolant.sales.periods import DateRange, build_range_condition
from auvolant.sales.summary import IS_SALE
from auvolant.shops.models import Shop
from auvolant.spreadsheets.writer import (
    DATETIME_FORMAT,
    EURO_FORMAT,
    NUMBER_FORMAT,
    TEXT_FORMAT,
    CellValue,
    SpreadsheetColumn,
    convert_cents_to_euros,
    write_spreadsheet,
)
from auvolant.users.models import Language, PaymentMethod

MAX_ROW_COUNT = 50_000

SHEET_NAMES = {Language.ENGLISH: "Sales", Language.FRENCH: "Ventes"}
# English title, French title, number format, width.
COLUMNS = [
    ("Date", "Date", DATETIME_FORMAT, 18),
    ("Order", "Commande", TEXT_FORMAT, 12),
    ("Payment", "Paiement", TEXT_FORMAT, 20),
    ("Reference", "Référence", TEXT_FORMAT, 14),
    ("Item", "Article", TEXT_FORMAT, 40),
    ("Quantity", "Quantité", NUMBER_FORMAT, 10),
    ("Unit price incl. tax", "Prix unitaire TTC", EURO_FORMAT, 20),
    ("Total incl. tax", "Total TTC", EURO_FORMAT, 16),
]
PAYMENT_LABELS = {
    Language.ENGLISH: {
        PaymentMethod.CARD_IN_APP: "Card in the app",
        PaymentMethod.PAY_AT_CAR: "At the car",
    },
    Language.FRENCH: {
        PaymentMethod.CARD_IN_APP: "Carte dans l’appli",
        PaymentMethod.PAY_AT_CAR: "À la voiture",
    },
}


class ExportTooLargeError(InvalidInputError):
    code = "export_too_large"

    def __init__(self) -> None:
        super().__init__(f"The period has more than {MAX_ROW_COUNT} lines; use a shorter period")


async def export_sales(
    session: AsyncSession, shop: Shop, date_range: DateRange, language: Language
) -> bytes:
    result = await session.execute(
        select(
            Order.submitted_at,
            Order.number,
            Order.payment_method,
            Item.reference,
            OrderLine.name_snapshot,
            OrderLine.accepted_qty,
            OrderLine.unit_price_cents,
        )
        .join(Order.lines)
        .join(Item, Item.id == OrderLine.item_id)
        .where(build_range_condition(shop, date_range), IS_SALE, OrderLine.accepted_qty > 0)
        .order_by(Order.submitted_at, Order.id, OrderLine.position)
        .limit(MAX_ROW_COUNT + 1)
    )
    lines = result.all()
    if len(lines) > MAX_ROW_COUNT:
        raise ExportTooLargeError
    time_zone = ZoneInfo(shop.time_zone)
    # Writing takes seconds for a large shop, during which the pool needs the connection.
    await session.close()

    def iterate_rows() -> Iterator[list[CellValue]]:
        for line in lines:
            yield [
                line.submitted_at.astimezone(time_zone),
                line.number,
                PAYMENT_LABELS[language][line.payment_method],
                line.reference,
                line.name_snapshot,
                line.accepted_qty,
                convert_cents_to_euros(line.unit_price_cents),
                convert_cents_to_euros(line.unit_price_cents * line.accepted_qty),
            ]

    columns = [
        SpreadsheetColumn(french if language is Language.FRENCH else english, number_format, width)
        for english, french, number_format, width in COLUMNS
    ]
    return await asyncio.to_thread(
        write_spreadsheet, SHEET_NAMES[language], columns, iterate_rows()
    )
