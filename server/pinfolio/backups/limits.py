"""Limits on backups. All are checked against the manifest, before any file is uploaded."""

from flask import current_app

from pinfolio.backups.schemas import BackupManifest
from pinfolio.errors import ApiError, ErrorCode

MEBIBYTE = 1024 * 1024
MAX_KEPT_BACKUPS = 3
MAX_IMAGES_PER_BACKUP = 50_000
MAX_MANIFEST_BYTES = 8 * MEBIBYTE
MAX_IMAGE_BYTES = 20 * MEBIBYTE
MAX_DATA_BYTES = 256 * MEBIBYTE


def validate_manifest(manifest: BackupManifest) -> None:
    if manifest.map_count == 0:
        raise ApiError(422, ErrorCode.BACKUP_EMPTY, "mapCount is 0")

    if len(manifest.images) > MAX_IMAGES_PER_BACKUP:
        message = f"images has {len(manifest.images)} entries; maximum is {MAX_IMAGES_PER_BACKUP}"
        raise ApiError(413, ErrorCode.TOO_MANY_IMAGES, message)

    if manifest.data.size_bytes > MAX_DATA_BYTES:
        message = f"data has {manifest.data.size_bytes} bytes; maximum is {MAX_DATA_BYTES}"
        raise ApiError(413, ErrorCode.DATA_TOO_LARGE, message)

    size_by_sha256 = {manifest.data.sha256: manifest.data.size_bytes}
    for image in manifest.images:
        if image.size_bytes > MAX_IMAGE_BYTES:
            message = f"{image.sha256} has {image.size_bytes} bytes; maximum is {MAX_IMAGE_BYTES}"
            raise ApiError(413, ErrorCode.IMAGE_TOO_LARGE, message)
        if size_by_sha256.setdefault(image.sha256, image.size_bytes) != image.size_bytes:
            message = f"images: {image.sha256} is listed with two values of sizeBytes"
            raise ApiError(422, ErrorCode.VALIDATION_FAILED, message)


def check_quota(required_bytes: int) -> None:
    quota_bytes = current_app.config["BACKUP_QUOTA_BYTES"]
    if required_bytes > quota_bytes:
        message = f"The account's backups would use {required_bytes} bytes; quota is {quota_bytes}"
        raise ApiError(403, ErrorCode.QUOTA_EXCEEDED, message)
