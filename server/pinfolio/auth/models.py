"""Accounts and their credentials. No column holds an email address, a code or a token."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String, func
from sqlalchemy.orm import Mapped, mapped_column

from pinfolio.database import Base

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
SESSION_LIFETIME = timedelta(days=90)
SHA256_HEX_LENGTH = 64


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_hash: Mapped[str] = mapped_column(String(SHA256_HEX_LENGTH), unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SignInCode(Base):
    """The latest code sent to an email address, which may not have an account yet."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(String(SHA256_HEX_LENGTH), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(SHA256_HEX_LENGTH))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AccountSession(Base):
    __tablename__ = "account_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    token_hash: Mapped[str] = mapped_column(String(SHA256_HEX_LENGTH), unique=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)


IS_SESSION_ACTIVE = AccountSession.expires_at > func.now()
