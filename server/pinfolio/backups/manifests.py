"""Queries of the files that backups reference."""

import secrets
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, insert, select

from pinfolio.backups.models import Backup, BackupFile
from pinfolio.backups.schemas import BackupFileInfo
from pinfolio.database import db

NAME_SUFFIX_BYTES = 8


def add_files(backup: Backup, files: Collection[BackupFileInfo]) -> None:
    """Reference files from backup. The account must be locked, so that no reused name is pruned."""
    rows = db.session.execute(
        select(BackupFile.sha256, BackupFile.size_bytes, BackupFile.storage_name)
        .join(Backup)
        .where(Backup.account_id == backup.account_id)
        .distinct()
    )
    existing_names = {(sha256, size_bytes): name for sha256, size_bytes, name in rows}
    suffix = secrets.token_hex(NAME_SUFFIX_BYTES)
    db.session.execute(
        insert(BackupFile),
        [
            {
                "backup_id": backup.id,
                "sha256": file.sha256,
                "size_bytes": file.size_bytes,
                "storage_name": existing_names.get(
                    (file.sha256, file.size_bytes), f"{file.sha256}.{suffix}"
                ),
            }
            for file in files
        ],
    )


def get_used_bytes(account_id: UUID) -> int:
    """Return the size of the account's distinct files, uploaded or not."""
    files = (
        select(BackupFile.storage_name, BackupFile.size_bytes)
        .join(Backup)
        .where(Backup.account_id == account_id)
        .distinct()
        .subquery()
    )
    return db.session.scalar(select(func.sum(files.c.size_bytes))) or 0


def get_referenced_names(account_id: UUID) -> set[str]:
    query = select(BackupFile.storage_name).join(Backup).where(Backup.account_id == account_id)
    return set(db.session.scalars(query))


def get_sha256_by_name(backup_id: UUID) -> dict[str, str]:
    rows = db.session.execute(
        select(BackupFile.storage_name, BackupFile.sha256).where(BackupFile.backup_id == backup_id)
    )
    return {row.storage_name: row.sha256 for row in rows}
