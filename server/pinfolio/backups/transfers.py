"""Streams files between a request and the storage."""

import hashlib
from collections.abc import Iterator

from flask import Response, request
from werkzeug.wsgi import wrap_file

from pinfolio.backups.file_access import AuthorizedFile
from pinfolio.body_limits import set_body_limit
from pinfolio.errors import ApiError, ErrorCode
from pinfolio.openapi import BINARY_MEDIA_TYPE
from pinfolio.storage.interface import CHUNK_BYTES
from pinfolio.storage.service import get_storage


def receive_file(file: AuthorizedFile) -> None:
    if request.content_length is not None:
        _check_size(file, request.content_length)
    set_body_limit(file.size_bytes)
    get_storage().write_file(file.account_id, file.storage_name, _read_verified_body(file))


def send_file(file: AuthorizedFile) -> Response:
    stream = get_storage().open_file(file.account_id, file.storage_name)
    if stream is None:
        raise ApiError(404, ErrorCode.FILE_MISSING, f"The storage has no file {file.sha256}")
    return Response(
        wrap_file(request.environ, stream, CHUNK_BYTES),
        headers={"Content-Length": str(file.size_bytes)},
        mimetype=BINARY_MEDIA_TYPE,
        direct_passthrough=True,
    )


def _read_verified_body(file: AuthorizedFile) -> Iterator[bytes]:
    """Yield the request body, then raise ApiError if it differs from the manifest entry."""
    digest = hashlib.sha256()
    byte_count = 0
    while byte_count <= file.size_bytes and (chunk := request.stream.read(CHUNK_BYTES)):
        digest.update(chunk)
        byte_count += len(chunk)
        yield chunk

    # Under gunicorn, an interrupted body ends without an error.
    _check_size(file, byte_count)
    if digest.hexdigest() != file.sha256:
        message = f"The body has SHA-256 {digest.hexdigest()}; expected {file.sha256}"
        raise ApiError(400, ErrorCode.HASH_MISMATCH, message)


def _check_size(file: AuthorizedFile, byte_count: int) -> None:
    if byte_count != file.size_bytes:
        message = f"The body has {byte_count} bytes; expected {file.size_bytes}"
        raise ApiError(400, ErrorCode.SIZE_MISMATCH, message)
