"""Deletes surplus and abandoned backups, and the files that no backup references."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, and_, delete, func, or_, select, union

from pinfolio.auth.accounts import lock_account
from pinfolio.backups.limits import MAX_KEPT_BACKUPS
from pinfolio.backups.manifests import get_referenced_names
from pinfolio.backups.models import Backup, PruningRequest
from pinfolio.database import db
from pinfolio.events.publisher import Event, emit_to_account
from pinfolio.storage.service import get_storage

UNFINISHED_BACKUP_LIFETIME = timedelta(days=7)
UPLOAD_GRACE_PERIOD = timedelta(days=1)

IS_ABANDONED = and_(
    Backup.completed_at.is_(None), Backup.created_at < func.now() - UNFINISHED_BACKUP_LIFETIME
)
IS_DUE = PruningRequest.due_at <= func.now()


def select_completed_backups(account_id: UUID) -> Select[Backup]:
    """Return a query of the account's completed backups, newest first."""
    return (
        select(Backup)
        .where(Backup.account_id == account_id, Backup.completed_at.is_not(None))
        .order_by(Backup.completed_at.desc())
    )


def request_pruning(account_id: UUID) -> None:
    """Record in the current transaction that the account needs pruning."""
    db.session.add(PruningRequest(account_id=account_id, due_at=func.now()))
    # An upload that is still streaming can store its file after the first pass.
    db.session.add(PruningRequest(account_id=account_id, due_at=func.now() + UPLOAD_GRACE_PERIOD))


def find_accounts_to_prune() -> list[UUID]:
    query = union(
        select(PruningRequest.account_id).where(IS_DUE),
        select(Backup.account_id).where(IS_ABANDONED),
    )
    return list(db.session.scalars(query))


def prune_account(account_id: UUID) -> None:
    """Prune an existing or deleted account. Safe to interrupt, repeat and run concurrently."""
    request_ids = db.session.scalars(
        select(PruningRequest.id).where(PruningRequest.account_id == account_id, IS_DUE)
    ).all()

    _delete_obsolete_backups(account_id)
    _delete_unreferenced_files(account_id)

    db.session.execute(delete(PruningRequest).where(PruningRequest.id.in_(request_ids)))
    db.session.commit()


def _delete_obsolete_backups(account_id: UUID) -> None:
    lock_account(account_id)
    surplus_ids = (
        select_completed_backups(account_id).with_only_columns(Backup.id).offset(MAX_KEPT_BACKUPS)
    )
    deleted_ids = db.session.scalars(
        delete(Backup)
        .where(Backup.account_id == account_id, or_(Backup.id.in_(surplus_ids), IS_ABANDONED))
        .returning(Backup.id)
    ).all()
    if not deleted_ids:
        db.session.rollback()
        return

    request_pruning(account_id)
    db.session.commit()
    emit_to_account(Event.BACKUPS_CHANGED, account_id)


def _delete_unreferenced_files(account_id: UUID) -> None:
    # A reference is committed before its file is written. Listing before the query therefore
    # cannot mistake a file of a new backup for an unreferenced one.
    stored_names = get_storage().list_files(account_id)
    referenced_names = get_referenced_names(account_id)
    db.session.close()
    get_storage().delete_files(account_id, stored_names - referenced_names)
