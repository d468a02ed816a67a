"""Conditional and compressed responses for large, rarely changing JSON bodies."""

import gzip
import hashlib
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response

NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {
    304: {"description": "The body matches the If-None-Match header."}
}


@dataclass(frozen=True)
class EncodedBody:
    content: bytes
    gzip_content: bytes
    etag: str


def encode_body(content: bytes) -> EncodedBody:
    return EncodedBody(
        content=content,
        gzip_content=gzip.compress(content, compresslevel=4),
        etag=f'W/"{hashlib.sha256(content).hexdigest()[:32]}"',
    )


def build_conditional_response(request: Request, body: EncodedBody) -> Response:
    headers = {"ETag": body.etag, "Cache-Control": "private, no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(body.gzip_content, media_type="application/json", headers=headers)
    return Response(body.content, media_type="application/json", headers=headers)
