"""Authenticates a file transfer and checks its ownership.

A backup makes one request per image, so one query outside a transaction replaces token_auth and
a second query. No database connection is held during the transfer.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select

from pinfolio.auth.authentication import get_bearer_token
from pinfolio.auth.hashing import hash_token
from pinfolio.auth.models import IS_SESSION_ACTIVE, AccountSession
from pinfolio.backups.models import Backup, BackupFile
from pinfolio.database import db
from pinfolio.errors import ApiError, ErrorCode

IS_OWN_BACKUP = and_(
    Backup.id == bindparam("backup_id"), Backup.account_id == AccountSession.account_id
)
IS_REQUESTED_FILE = and_(
    BackupFile.backup_id == Backup.id,
    BackupFile.sha256 == func.coalesce(bindparam("image_id"), Backup.data_sha256),
)
FILE_QUERY = (
    select(Backup.account_id, BackupFile.sha256, BackupFile.size_bytes, BackupFile.storage_name)
    .select_from(AccountSession)
    .outerjoin(Backup, IS_OWN_BACKUP)
    .outerjoin(BackupFile, IS_REQUESTED_FILE)
    .where(AccountSession.token_hash == bindparam("token_hash"), IS_SESSION_ACTIVE)
)


@dataclass(frozen=True)
class AuthorizedFile:
    account_id: UUID
    sha256: str
    size_bytes: int
    storage_name: str


def authorize_file(backup_id: UUID, image_id: str | None) -> AuthorizedFile:
    """Return an image, or data.json if image_id is None. Raise a 401 or 404 ApiError."""
    token_hash = hash_token(get_bearer_token())
    parameters = {"token_hash": token_hash, "backup_id": backup_id, "image_id": image_id}
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        row = connection.execute(FILE_QUERY, parameters).one_or_none()

    if row is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "Unauthorized", {"WWW-Authenticate": "Bearer"})
    if row.sha256 is None:
        message = f"The account has no backup {backup_id} with {image_id or 'data.json'}"
        raise ApiError(404, ErrorCode.NOT_FOUND, message)
    return AuthorizedFile(*row)
