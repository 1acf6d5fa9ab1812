"""The backup endpoints. A backup of another account is indistinguishable from an absent one."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response

from pinfolio.auth.authentication import (
    SECURITY_SCHEME_NAME,
    get_current_account_id,
    get_current_session,
    token_auth,
)
from pinfolio.backups import service, transfers
from pinfolio.backups.file_access import authorize_file
from pinfolio.backups.limits import MAX_MANIFEST_BYTES
from pinfolio.backups.schemas import Backup, BackupList, BackupManifest, MissingFiles
from pinfolio.body_limits import set_body_limit
from pinfolio.openapi import BINARY_MEDIA_TYPE, BINARY_REQUEST_BODY, describe_errors

blueprint = APIBlueprint("backups", __name__, url_prefix="/backups")


@blueprint.before_request
def allow_manifest_body() -> None:
    set_body_limit(MAX_MANIFEST_BYTES)


@blueprint.post("")
@blueprint.auth_required(token_auth)
@blueprint.input(BackupManifest, arg_name="manifest")
@blueprint.output(Backup, status_code=201)
@blueprint.doc(operation_id="createBackup", responses=describe_errors(400, 401, 403, 413, 422, 503))
def create_backup(manifest: BackupManifest) -> Backup:
    """Start a backup.

    Needs an active entitlement. It replaces the session's unfinished backup, and inherits the
    files that were uploaded for it.
    """
    session = get_current_session()
    return service.create_backup(session.account_id, session.id, manifest)


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.output(BackupList)
@blueprint.doc(operation_id="listBackups", responses=describe_errors(401, 503))
def list_backups() -> BackupList:
    """List the latest three completed backups, newest first."""
    return BackupList(backups=service.list_backups(get_current_account_id()))


@blueprint.get("/latest")
@blueprint.auth_required(token_auth)
@blueprint.output(Backup)
@blueprint.doc(operation_id="getLatestBackup", responses=describe_errors(401, 404, 503))
def get_latest_backup() -> Backup:
    """Return the backup that was completed last."""
    return service.get_latest_backup(get_current_account_id())


@blueprint.delete("/<uuid:backup_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteBackup", responses=describe_errors(401, 404, 503))
def delete_backup(backup_id: UUID) -> str:
    """Delete a completed or unfinished backup."""
    service.delete_backup(get_current_account_id(), backup_id)
    return ""


@blueprint.get("/<uuid:backup_id>/missing")
@blueprint.auth_required(token_auth)
@blueprint.output(MissingFiles)
@blueprint.doc(operation_id="getMissingFiles", responses=describe_errors(401, 404, 503))
def get_missing_files(backup_id: UUID) -> MissingFiles:
    """List the files of the manifest that the storage does not hold for this account."""
    return service.find_missing_files(get_current_account_id(), backup_id)


@blueprint.post("/<uuid:backup_id>/complete")
@blueprint.auth_required(token_auth)
@blueprint.output(Backup)
@blueprint.doc(operation_id="completeBackup", responses=describe_errors(401, 404, 409, 503))
def complete_backup(backup_id: UUID) -> Backup:
    """Complete a backup that has no missing file.

    Repeating the request changes nothing.
    """
    return service.complete_backup(get_current_account_id(), backup_id)


@blueprint.put("/<uuid:backup_id>/data")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(
    operation_id="uploadBackupData",
    security=SECURITY_SCHEME_NAME,
    responses=describe_errors(400, 401, 404, 503),
    extensions=BINARY_REQUEST_BODY,
)
def upload_data(backup_id: UUID) -> str:
    """Upload data.json."""
    transfers.receive_file(authorize_file(backup_id, image_id=None))
    return ""


@blueprint.get("/<uuid:backup_id>/data")
@blueprint.output(FileSchema(), content_type=BINARY_MEDIA_TYPE)
@blueprint.doc(
    operation_id="downloadBackupData",
    security=SECURITY_SCHEME_NAME,
    responses=describe_errors(401, 404, 503),
)
def download_data(backup_id: UUID) -> Response:
    """Download data.json."""
    return transfers.send_file(authorize_file(backup_id, image_id=None))


@blueprint.put("/<uuid:backup_id>/images/<sha256:image_id>")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(
    operation_id="uploadBackupImage",
    security=SECURITY_SCHEME_NAME,
    responses=describe_errors(400, 401, 404, 503),
    extensions=BINARY_REQUEST_BODY,
)
def upload_image(backup_id: UUID, image_id: str) -> str:
    """Upload the image whose SHA-256 is imageId."""
    transfers.receive_file(authorize_file(backup_id, image_id))
    return ""


@blueprint.get("/<uuid:backup_id>/images/<sha256:image_id>")
@blueprint.output(FileSchema(), content_type=BINARY_MEDIA_TYPE)
@blueprint.doc(
    operation_id="downloadBackupImage",
    security=SECURITY_SCHEME_NAME,
    responses=describe_errors(401, 404, 503),
)
def download_image(backup_id: UUID, image_id: str) -> Response:
    """Download the image whose SHA-256 is imageId."""
    return transfers.send_file(authorize_file(backup_id, image_id))
