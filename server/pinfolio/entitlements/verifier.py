"""The interface between the API and an app store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedPurchase:
    # Unique across stores, and the same for every renewal of one subscription.
    id: str
    product_id: str
    expires_at: datetime


class PurchaseVerifierError(Exception):
    """The store is unreachable or its response is invalid. The exception's text is safe to log."""


class PurchaseVerifier(Protocol):
    def verify_purchase(self, purchase_token: str) -> VerifiedPurchase | None:
        """Return None if the store rejects purchase_token. May raise PurchaseVerifierError."""
