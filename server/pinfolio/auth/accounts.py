"""Queries of accounts and sessions that several packages use."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from pinfolio.auth.models import IS_SESSION_ACTIVE, Account, AccountSession
from pinfolio.database import db
from pinfolio.errors import ApiError, ErrorCode


def find_account_id(email_hash: str) -> UUID | None:
    return db.session.scalar(select(Account.id).where(Account.email_hash == email_hash))


def get_or_create_account_id(email_hash: str) -> UUID:
    # ON CONFLICT DO NOTHING would return no row for an existing account.
    return db.session.scalars(
        insert(Account)
        .values(email_hash=email_hash)
        .on_conflict_do_update(index_elements=[Account.email_hash], set_={"email_hash": email_hash})
        .returning(Account.id)
    ).one()


def select_active_session_ids(account_id: UUID) -> Select[UUID]:
    return select(AccountSession.id).where(
        AccountSession.account_id == account_id, IS_SESSION_ACTIVE
    )


def lock_account(account_id: UUID) -> bool:
    """Serialize changes to the account until the transaction ends. Return whether it exists."""
    query = select(Account.id).where(Account.id == account_id).with_for_update(key_share=True)
    return db.session.scalar(query) is not None


def lock_existing_account(account_id: UUID) -> None:
    """Lock the account, or raise a 401 ApiError if it was deleted since authentication."""
    if not lock_account(account_id):
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The account was deleted")
