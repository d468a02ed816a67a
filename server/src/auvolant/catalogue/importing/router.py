from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, UploadFile
from pydantic import TypeAdapter, ValidationError

from auvolant.auth.dependencies import MerchantCaller
from auvolant.catalogue.importing import service
from auvolant.catalogue.importing.schemas import ColumnMapping, ImportColumnsResponse, ImportReport
from auvolant.dependencies import Context, WriteSession
from auvolant.errors import InvalidFieldError

MULTIPART_OVERHEAD_BYTES = 16 * 1024

router = APIRouter(max_body_size=service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)

_MAPPING_ADAPTER = TypeAdapter[ColumnMapping](ColumnMapping)


async def _parse_mapping(
    mapping: Annotated[
        str | None,
        Query(
            max_length=500,
            description='Replaces the suggested mapping. JSON, such as {"name": 0, "price": 3}.',
        ),
    ] = None,
) -> ColumnMapping | None:
    try:
        return None if mapping is None else _MAPPING_ADAPTER.validate_json(mapping)
    except ValidationError as error:
        raise InvalidFieldError(
            "mapping", "invalid_mapping", "Expected a JSON object of column indexes by ImportField"
        ) from error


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
    mapping: Annotated[ColumnMapping | None, Depends(_parse_mapping)],
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportReport:
    """Create and update items from a CSV or XLSX file, in one transaction."""
    return await service.import_catalogue_file(
        session, caller, id, file.file, context.get_current_time(), mapping=mapping, dry_run=dry_run
    )
