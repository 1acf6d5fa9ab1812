"""The purchases from which an account's entitlement is derived."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pinfolio.database import Base


class Purchase(Base):
    """A store subscription, or an operator's grant."""

    __tablename__ = "purchases"

    id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    product_id: Mapped[str]
    expires_at: Mapped[datetime]
