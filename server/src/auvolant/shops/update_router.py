from uuid import UUID

from fastapi import APIRouter, UploadFile

from auvolant.auth.dependencies import MerchantOrOperatorCaller
from auvolant.dependencies import Context, WriteSession
from auvolant.images.service import MAX_IMAGE_UPLOAD_BYTES
from auvolant.shops import updates
from auvolant.shops.queries import build_shop_response
from auvolant.shops.schemas import ShopResponse
from auvolant.shops.update_schemas import ShopPhotoKind, UpdateShopRequest

router = APIRouter(tags=["shops"])


@router.patch("/shops/{id}")
async def update_shop(
    id: UUID,
    body: UpdateShopRequest,
    caller: MerchantOrOperatorCaller,
    session: WriteSession,
    context: Context,
) -> ShopResponse:
    current_time = context.get_current_time()
    shop = await updates.update_shop(session, caller, id, body, current_time)
    return build_shop_response(shop, current_time)


@router.put("/shops/{id}/photos/{kind}", max_body_size=MAX_IMAGE_UPLOAD_BYTES)
async def upload_shop_photo(
    id: UUID,
    kind: ShopPhotoKind,
    file: UploadFile,
    caller: MerchantOrOperatorCaller,
    session: WriteSession,
    context: Context,
) -> ShopResponse:
    shop = await updates.replace_shop_photo(session, caller, id, kind, file.file)
    return build_shop_response(shop, context.get_current_time())


@router.delete("/shops/{id}/photos/{kind}")
async def delete_shop_photo(
    id: UUID,
    kind: ShopPhotoKind,
    caller: MerchantOrOperatorCaller,
    session: WriteSession,
    context: Context,
) -> ShopResponse:
    shop = await updates.replace_shop_photo(session, caller, id, kind, None)
    return build_shop_response(shop, context.get_current_time())
