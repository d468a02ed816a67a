from fastapi import Response


class SpreadsheetResponse(Response):
    """An XLSX download. `file_name` is written into a header, so it must hold no user text."""

    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

    def __init__(self, content: bytes, file_name: str, status_code: int = 200) -> None:
        headers = {
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "no-store",
        }
        super().__init__(content, status_code, headers)
