"""A PurchaseVerifier for the tokens that the app's FakeBilling issues."""

import re
from datetime import UTC, datetime, timedelta

from pinfolio.entitlements.verifier import VerifiedPurchase

TOKEN_PATTERN = re.compile(r"fake-purchase-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
PRODUCT_ID = "pinfolio_plus_monthly"
BILLING_PERIOD = timedelta(days=30)


class FakePurchaseVerifier:
    def verify_purchase(self, purchase_token: str) -> VerifiedPurchase | None:
        if not TOKEN_PATTERN.fullmatch(purchase_token):
            return None
        return VerifiedPurchase(purchase_token, PRODUCT_ID, datetime.now(UTC) + BILLING_PERIOD)
