from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, UploadFile
from pydantic import Json

from auvolant.auth.dependencies import MerchantCaller
from auvolant.catalogue.importing import service
from auvolant.catalogue.importing.schemas import ColumnMapping, ImportColumnsResponse, ImportReport
from auvolant.dependencies import Context, WriteSession

MULTIPART_OVERHEAD_BYTES = 16 * 1024

router = APIRouter(max_body_size=service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)


@router.post("/shops/{id}/catalogue/import/columns")
async def read_import_columns(
    id: UUID, file: UploadFile, caller: MerchantCaller
) -> ImportColumnsResponse:
    """List the columns of a CSV or XLSX file, each with the field that its title suggests."""
    return await service.read_import_columns(caller, id, file.file)


@router.post("/shops/{id}/catalogue/import")
async def import_catalogue(
    id: UUID,
    file: UploadFile,
    caller: MerchantCaller,
    session: WriteSession,
    context: Context,
    mapping: Annotated[
        Json[ColumnMapping] | None,
        Form(description='Replaces the suggested mapping, for example {"name": 0, "price": 3}.'),
    ] = None,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportReport:
    """Create and update items from a CSV or XLSX file, in one transaction."""
    return await service.import_catalogue_file(
        session, caller, id, file.file, context.get_current_time(), mapping=mapping, dry_run=dry_run
    )
