"""Sign-in by emailed code, sessions and account deletion."""

import logging
import secrets
from datetime import UTC, datetime
from uuid import UUID

import redis
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from pinfolio.auth import email_limits
from pinfolio.auth.accounts import get_or_create_account_id, lock_existing_account
from pinfolio.auth.hashing import hash_code, hash_email, hash_token
from pinfolio.auth.mailer import MailDeliveryError, get_mailer
from pinfolio.auth.models import (
    CODE_LENGTH,
    CODE_LIFETIME,
    IS_SESSION_ACTIVE,
    SESSION_LIFETIME,
    Account,
    AccountSession,
    SignInCode,
)
from pinfolio.auth.schemas import SessionResponse, SignInCodeResponse
from pinfolio.backups.pruning import request_pruning
from pinfolio.backups.tasks import enqueue_pruning
from pinfolio.database import db
from pinfolio.errors import ApiError, ErrorCode
from pinfolio.events.publisher import Event, emit_to_sessions

logger = logging.getLogger(__name__)

TOKEN_BYTES = 32


def send_sign_in_code(normalized_email: str) -> SignInCodeResponse:
    email_hash = hash_email(normalized_email)
    _require_database_connection()
    email_limits.reserve_code_request(email_hash)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    try:
        get_mailer().send_sign_in_code(normalized_email, code)
    except MailDeliveryError as error:
        logger.error("SMTP delivery failed: %s", error)
        email_limits.clear_resend_interval(email_hash)
        raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error

    # After the delivery, so that retries during an SMTP outage keep the limit and the earlier code.
    email_limits.record_sent_code(email_hash)
    _replace_code(email_hash, code)
    db.session.commit()
    return SignInCodeResponse(
        resend_after_seconds=email_limits.get_resend_delay_seconds(email_hash),
        expires_in_seconds=int(CODE_LIFETIME.total_seconds()),
    )


def verify_sign_in_code(normalized_email: str, code: str) -> SessionResponse:
    email_hash = hash_email(normalized_email)
    _require_database_connection()
    email_limits.reserve_attempt(email_hash)

    if not _consume_code(email_hash, code):
        email_limits.record_failed_attempt(email_hash)
        raise ApiError(400, ErrorCode.INVALID_CODE, "code is incorrect, expired or already used")

    session = create_session(get_or_create_account_id(email_hash))
    # Before the commit, so that a Redis failure leaves the code usable.
    email_limits.clear_limits(email_hash)
    db.session.commit()
    return session


def create_session(account_id: UUID) -> SessionResponse:
    token = secrets.token_urlsafe(TOKEN_BYTES)
    expires_at = datetime.now(UTC).replace(microsecond=0) + SESSION_LIFETIME
    db.session.add(
        AccountSession(token_hash=hash_token(token), account_id=account_id, expires_at=expires_at)
    )
    return SessionResponse(token=token, user_id=account_id, expires_at=expires_at)


def find_session(token: str) -> AccountSession | None:
    return db.session.scalar(
        select(AccountSession).where(
            AccountSession.token_hash == hash_token(token), IS_SESSION_ACTIVE
        )
    )


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AccountSession).where(AccountSession.id == session_id))
    db.session.commit()
    emit_to_sessions(Event.SESSION_REVOKED, [session_id])


def delete_account(account_id: UUID) -> None:
    """Delete the account, its rows through ON DELETE CASCADE, and its files through pruning."""
    lock_existing_account(account_id)
    session_ids = db.session.scalars(
        select(AccountSession.id).where(AccountSession.account_id == account_id)
    ).all()
    email_hash = db.session.scalars(
        delete(Account).where(Account.id == account_id).returning(Account.email_hash)
    ).one()
    db.session.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))
    request_pruning(account_id)
    db.session.commit()

    emit_to_sessions(Event.SESSION_REVOKED, session_ids)
    enqueue_pruning(account_id)
    try:
        email_limits.clear_limits(email_hash)
    except redis.RedisError as error:
        logger.error("The limits of a deleted account remain until they expire: %s", error)


def _require_database_connection() -> None:
    """Fail before a limit is consumed, so that retries during an outage cause no lockout."""
    db.engine.connect().close()


def _replace_code(email_hash: str, code: str) -> None:
    values = {"code_hash": hash_code(email_hash, code), "expires_at": func.now() + CODE_LIFETIME}
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )


def _consume_code(email_hash: str, code: str) -> bool:
    """Compare and delete in one statement, so that only one concurrent request can use a code."""
    deleted_email_hash = db.session.scalar(
        delete(SignInCode)
        .where(
            SignInCode.email_hash == email_hash,
            SignInCode.code_hash == hash_code(email_hash, code),
            SignInCode.expires_at > func.now(),
        )
        .returning(SignInCode.email_hash)
    )
    return deleted_email_hash is not None
