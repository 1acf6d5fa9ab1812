"""Request and response bodies of the entitlement endpoints."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from pinfolio.schemas import Schema


class PurchaseRequest(Schema):
    purchase_token: str = Field(min_length=1, description="The store's proof of the purchase.")


class Entitlement(Schema):
    status: Literal["none", "active", "expired"]
    product_id: str | None
    expires_at: datetime | None
