"""Backups and their manifests. Only the storage records whether a file has been uploaded."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, String, func, text
from sqlalchemy.orm import Mapped, mapped_column

from pinfolio.auth.models import SHA256_HEX_LENGTH
from pinfolio.database import Base


class Backup(Base):
    __tablename__ = "backups"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("completed_at IS NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    # No foreign key, because a backup outlives the session that created it.
    session_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    completed_at: Mapped[datetime | None]
    schema_version: Mapped[int]
    map_count: Mapped[int]
    marker_count: Mapped[int]
    image_count: Mapped[int]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    data_sha256: Mapped[str] = mapped_column(String(SHA256_HEX_LENGTH))
    data_size_bytes: Mapped[int]


class BackupFile(Base):
    """A backup's reference to its data.json or to one of its images."""

    __tablename__ = "backup_files"

    backup_id: Mapped[UUID] = mapped_column(
        ForeignKey("backups.id", ondelete="CASCADE"), primary_key=True
    )
    sha256: Mapped[str] = mapped_column(String(SHA256_HEX_LENGTH), primary_key=True)
    size_bytes: Mapped[int]
    # The SHA-256 and a random suffix, shared by the account's references to the same content.
    # Once a name has no reference it is never used again, so deleting its file needs no lock.
    storage_name: Mapped[str]


class PruningRequest(Base):
    """Pruning that is still to be done. Unlike a Celery message, it commits with its cause."""

    __tablename__ = "pruning_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # No foreign key, because the files of a deleted account are pruned too.
    account_id: Mapped[UUID] = mapped_column(index=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
