from typing import Annotated

from fastapi import APIRouter, Query

from auvolant.auth.dependencies import MerchantOrOperatorCaller
from auvolant.dependencies import ReadSession
from auvolant.geocoding.schemas import AddressListResponse
from auvolant.geocoding.search import suggest_addresses
from auvolant.schemas import QueryText

router = APIRouter(tags=["addresses"])


@router.get("/addresses")
async def list_addresses(
    query: Annotated[QueryText, Query()], _caller: MerchantOrOperatorCaller, session: ReadSession
) -> AddressListResponse:
    return AddressListResponse(items=await suggest_addresses(session, query))
