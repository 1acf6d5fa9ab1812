"""Creates, completes, lists and deletes backups."""

from uuid import UUID

from sqlalchemy import delete, func, select

from pinfolio.auth.accounts import lock_existing_account, select_active_session_ids
from pinfolio.backups import limits, manifests, schemas
from pinfolio.backups.models import Backup
from pinfolio.backups.pruning import request_pruning, select_completed_backups
from pinfolio.backups.tasks import enqueue_pruning
from pinfolio.database import db
from pinfolio.entitlements.service import require_active_entitlement
from pinfolio.errors import ApiError, ErrorCode
from pinfolio.events.publisher import Event, emit_to_account
from pinfolio.storage.service import get_storage


def create_backup(
    account_id: UUID, session_id: UUID, manifest: schemas.BackupManifest
) -> schemas.Backup:
    lock_existing_account(account_id)
    require_active_entitlement(account_id)
    limits.validate_manifest(manifest)

    files = {manifest.data, *manifest.images}
    backup = Backup(
        account_id=account_id,
        session_id=session_id,
        schema_version=manifest.schema_version,
        map_count=manifest.map_count,
        marker_count=manifest.marker_count,
        image_count=manifest.image_count,
        size_bytes=sum(file.size_bytes for file in files),
        data_sha256=manifest.data.sha256,
        data_size_bytes=manifest.data.size_bytes,
    )
    db.session.add(backup)
    db.session.flush()
    # In this order, the new backup inherits what earlier attempts uploaded.
    manifests.add_files(backup, files)
    _delete_earlier_attempts(backup)
    limits.check_quota(manifests.get_used_bytes(account_id))

    response = _serialize_backup(backup)
    db.session.commit()
    return response


def find_missing_files(account_id: UUID, backup_id: UUID) -> schemas.MissingFiles:
    data_sha256 = get_backup(account_id, backup_id).data_sha256
    sha256_by_name = manifests.get_sha256_by_name(backup_id)
    # The storage can be slow, so the database connection returns to the pool first.
    db.session.close()

    stored_names = get_storage().list_files(account_id)
    missing_hashes = {sha256 for name, sha256 in sha256_by_name.items() if name not in stored_names}
    return schemas.MissingFiles(
        is_data_missing=data_sha256 in missing_hashes,
        image_ids=sorted(missing_hashes - {data_sha256}),
    )


def complete_backup(account_id: UUID, backup_id: UUID) -> schemas.Backup:
    _require_all_files(account_id, backup_id)

    lock_existing_account(account_id)
    # If the backup still exists, its references have protected its files since the check.
    backup = get_backup(account_id, backup_id)
    if backup.completed_at is not None:
        return _serialize_backup(backup)

    backup.completed_at = func.clock_timestamp()
    db.session.flush()
    response = _serialize_backup(backup)
    _commit_change(account_id)
    return response


def list_backups(account_id: UUID) -> list[schemas.Backup]:
    query = select_completed_backups(account_id).limit(limits.MAX_KEPT_BACKUPS)
    return [_serialize_backup(backup) for backup in db.session.scalars(query)]


def get_latest_backup(account_id: UUID) -> schemas.Backup:
    backups = list_backups(account_id)
    if not backups:
        raise ApiError(404, ErrorCode.NOT_FOUND, "The account has no completed backup")
    return backups[0]


def delete_backup(account_id: UUID, backup_id: UUID) -> None:
    lock_existing_account(account_id)
    db.session.delete(get_backup(account_id, backup_id))
    _commit_change(account_id)


def get_backup(account_id: UUID, backup_id: UUID) -> Backup:
    backup = db.session.scalar(
        select(Backup).where(Backup.id == backup_id, Backup.account_id == account_id)
    )
    if backup is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"The account has no backup {backup_id}")
    return backup


def _delete_earlier_attempts(backup: Backup) -> None:
    """Delete the unfinished backups of the same session, and of sessions that have ended."""
    active_session_ids = select_active_session_ids(backup.account_id)
    deleted_ids = db.session.scalars(
        delete(Backup)
        .where(
            Backup.account_id == backup.account_id,
            Backup.id != backup.id,
            Backup.completed_at.is_(None),
            (Backup.session_id == backup.session_id) | Backup.session_id.not_in(active_session_ids),
        )
        .returning(Backup.id)
    ).all()
    if deleted_ids:
        request_pruning(backup.account_id)


def _require_all_files(account_id: UUID, backup_id: UUID) -> None:
    missing = find_missing_files(account_id, backup_id)
    if missing.is_data_missing:
        raise ApiError(409, ErrorCode.BACKUP_INCOMPLETE, "data.json is not uploaded")
    if missing.image_ids:
        message = f"{len(missing.image_ids)} of the images are not uploaded"
        raise ApiError(409, ErrorCode.BACKUP_INCOMPLETE, message)


def _commit_change(account_id: UUID) -> None:
    request_pruning(account_id)
    db.session.commit()
    emit_to_account(Event.BACKUPS_CHANGED, account_id)
    enqueue_pruning(account_id)


def _serialize_backup(backup: Backup) -> schemas.Backup:
    return schemas.Backup(
        id=backup.id,
        status="uploading" if backup.completed_at is None else "done",
        created_at=backup.created_at,
        completed_at=backup.completed_at,
        schema_version=backup.schema_version,
        map_count=backup.map_count,
        marker_count=backup.marker_count,
        image_count=backup.image_count,
        size_bytes=backup.size_bytes,
        data=schemas.BackupFileInfo(sha256=backup.data_sha256, size_bytes=backup.data_size_bytes),
    )
