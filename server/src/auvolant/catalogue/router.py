from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response, UploadFile

from auvolant.auth.dependencies import AnyCaller, MerchantCaller
from auvolant.catalogue import categories, items, sold_out
from auvolant.catalogue.export import export_catalogue_spreadsheet
from auvolant.catalogue.importing.router import router as import_router
from auvolant.catalogue.queries import get_catalogue_body
from auvolant.catalogue.requests import (
    CategoryOrderRequest,
    CreateCategoryRequest,
    CreateItemRequest,
    ItemOrderRequest,
    UpdateCategoryRequest,
    UpdateItemRequest,
)
from auvolant.catalogue.schemas import CatalogueResponse, CategorySummaryResponse, ItemResponse
from auvolant.dependencies import Context, ReadSession, WriteSession
from auvolant.http_caching import NOT_MODIFIED_RESPONSE, build_conditional_response
from auvolant.images.service import MAX_IMAGE_UPLOAD_BYTES
from auvolant.spreadsheets.responses import SpreadsheetResponse

# Holds the ids of MAX_ITEM_COUNT items.
MAX_ITEM_ORDER_BODY_BYTES = 1024 * 1024

router = APIRouter(tags=["catalogue"])
router.include_router(import_router)


@router.get(
    "/shops/{id}/catalogue", response_model=CatalogueResponse, responses=NOT_MODIFIED_RESPONSE
)
async def get_catalogue(
    id: UUID, request: Request, caller: AnyCaller, context: Context
) -> Response:
    return build_conditional_response(
        request, await get_catalogue_body(context.database, caller, id)
    )


@router.get("/shops/{id}/catalogue/export", response_class=SpreadsheetResponse)
async def export_catalogue(
    id: UUID, caller: MerchantCaller, session: ReadSession
) -> SpreadsheetResponse:
    content = await export_catalogue_spreadsheet(session, caller, id)
    return SpreadsheetResponse(content, "catalogue.xlsx")


@router.post("/shops/{id}/categories", status_code=201)
async def create_category(
    id: UUID, body: CreateCategoryRequest, caller: MerchantCaller, session: WriteSession
) -> CategorySummaryResponse:
    category = await categories.create_category(session, caller, id, body)
    return CategorySummaryResponse.model_validate(category)


@router.put("/shops/{id}/category-order", status_code=204)
async def reorder_categories(
    id: UUID, body: CategoryOrderRequest, caller: MerchantCaller, session: WriteSession
) -> None:
    await categories.reorder_categories(session, caller, id, body.category_ids)


@router.patch("/categories/{id}")
async def update_category(
    id: UUID, body: UpdateCategoryRequest, caller: MerchantCaller, session: WriteSession
) -> CategorySummaryResponse:
    category = await categories.update_category(session, caller, id, body)
    return CategorySummaryResponse.model_validate(category)


@router.delete("/categories/{id}", status_code=204)
async def delete_category(
    id: UUID,
    caller: MerchantCaller,
    session: WriteSession,
    context: Context,
    move_items_to: Annotated[UUID | None, Query(alias="moveItemsTo")] = None,
    delete_items: Annotated[bool, Query(alias="deleteItems")] = False,
) -> None:
    """A category that has items needs `moveItemsTo` or `deleteItems`; without either it is 409."""
    await categories.delete_category(
        session,
        caller,
        id,
        context.get_current_time(),
        move_items_to=move_items_to,
        delete_items=delete_items,
    )


@router.put("/categories/{id}/item-order", status_code=204, max_body_size=MAX_ITEM_ORDER_BODY_BYTES)
async def reorder_items(
    id: UUID, body: ItemOrderRequest, caller: MerchantCaller, session: WriteSession
) -> None:
    await categories.reorder_items(session, caller, id, body.item_ids)


@router.post("/shops/{id}/items", status_code=201)
async def create_item(
    id: UUID,
    body: CreateItemRequest,
    caller: MerchantCaller,
    session: WriteSession,
    context: Context,
) -> ItemResponse:
    item = await items.create_item(session, caller, id, body, context.get_current_time())
    return ItemResponse.model_validate(item)


@router.patch("/items/{id}")
async def update_item(
    id: UUID,
    body: UpdateItemRequest,
    caller: MerchantCaller,
    session: WriteSession,
    context: Context,
) -> ItemResponse:
    item = await items.update_item(session, caller, id, body, context.get_current_time())
    return ItemResponse.model_validate(item)


@router.delete("/items/{id}", status_code=204)
async def delete_item(
    id: UUID, caller: MerchantCaller, session: WriteSession, context: Context
) -> None:
    await items.delete_item(session, caller, id, context.get_current_time())


@router.post("/items/{id}/sold-out-today")
async def mark_item_sold_out_today(
    id: UUID, caller: MerchantCaller, session: WriteSession, context: Context
) -> ItemResponse:
    """Make the item unavailable until the shop's next midnight, or until `available` is set."""
    item = await sold_out.mark_sold_out_today(session, caller, id, context.get_current_time())
    return ItemResponse.model_validate(item)


@router.put("/items/{id}/photo", max_body_size=MAX_IMAGE_UPLOAD_BYTES)
async def set_item_photo(
    id: UUID, file: UploadFile, caller: MerchantCaller, session: WriteSession
) -> ItemResponse:
    return ItemResponse.model_validate(await items.set_item_photo(session, caller, id, file.file))


@router.delete("/items/{id}/photo")
async def remove_item_photo(
    id: UUID, caller: MerchantCaller, session: WriteSession
) -> ItemResponse:
    return ItemResponse.model_validate(await items.remove_item_photo(session, caller, id))
