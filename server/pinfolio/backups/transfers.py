"""Streams files between a request and the storage, without holding a database connection."""

import hashlib
from collections.abc import Iterator
from uuid import UUID

from flask import Response, request
from sqlalchemy import select
from werkzeug.wsgi import wrap_file

from pinfolio.backups.models import Backup, BackupFile
from pinfolio.body_limits import set_body_limit
from pinfolio.database import db
from pinfolio.errors import ApiError, ErrorCode
from pinfolio.openapi import BINARY_MEDIA_TYPE
from pinfolio.storage.interface import CHUNK_BYTES
from pinfolio.storage.service import get_storage


def receive_file(account_id: UUID, backup_id: UUID, sha256: str) -> None:
    file = _get_file(account_id, backup_id, sha256)
    if request.content_length is not None:
        _check_size(file, request.content_length)
    set_body_limit(file.size_bytes)
    get_storage().write_file(account_id, file.storage_name, _read_verified_body(file))


def send_file(account_id: UUID, backup_id: UUID, sha256: str) -> Response:
    file = _get_file(account_id, backup_id, sha256)
    stream = get_storage().open_file(account_id, file.storage_name)
    if stream is None:
        raise ApiError(404, ErrorCode.FILE_MISSING, f"The storage has no file {sha256}")
    return Response(
        wrap_file(request.environ, stream, CHUNK_BYTES),
        headers={"Content-Length": str(file.size_bytes)},
        mimetype=BINARY_MEDIA_TYPE,
        direct_passthrough=True,
    )


def _get_file(account_id: UUID, backup_id: UUID, sha256: str) -> BackupFile:
    """Return the manifest entry, and release the database connection."""
    file = db.session.scalar(
        select(BackupFile)
        .join(Backup)
        .where(Backup.id == backup_id, Backup.account_id == account_id, BackupFile.sha256 == sha256)
    )
    db.session.close()
    if file is None:
        message = f"The account has no backup {backup_id} with file {sha256}"
        raise ApiError(404, ErrorCode.NOT_FOUND, message)
    return file


def _read_verified_body(file: BackupFile) -> Iterator[bytes]:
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


def _check_size(file: BackupFile, byte_count: int) -> None:
    if byte_count != file.size_bytes:
        message = f"The body has {byte_count} bytes; expected {file.size_bytes}"
        raise ApiError(400, ErrorCode.SIZE_MISMATCH, message)
