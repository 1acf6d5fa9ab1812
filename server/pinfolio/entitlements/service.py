"""Records purchases and grants, and derives each account's entitlement from them."""

import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask import Flask, current_app
from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from pinfolio.auth.accounts import lock_existing_account
from pinfolio.database import db
from pinfolio.entitlements.models import Purchase
from pinfolio.entitlements.schemas import Entitlement
from pinfolio.entitlements.verifier import PurchaseVerifier, PurchaseVerifierError, VerifiedPurchase
from pinfolio.errors import ApiError, ErrorCode
from pinfolio.events.publisher import Event, emit_to_account

logger = logging.getLogger(__name__)

GRANT_PRODUCT_ID = "operator_grant"


def init_entitlements(app: Flask, verifier: PurchaseVerifier | None) -> None:
    app.extensions["purchase_verifier"] = verifier


def get_entitlement(account_id: UUID) -> Entitlement:
    row = db.session.execute(
        select(Purchase.product_id, Purchase.expires_at, Purchase.expires_at > func.now())
        .where(Purchase.account_id == account_id)
        .order_by(Purchase.expires_at.desc())
    ).first()
    if row is None:
        return Entitlement(status="none", product_id=None, expires_at=None)
    product_id, expires_at, is_active = row
    return Entitlement(
        status="active" if is_active else "expired", product_id=product_id, expires_at=expires_at
    )


def require_active_entitlement(account_id: UUID) -> None:
    if get_entitlement(account_id).status != "active":
        raise ApiError(403, ErrorCode.ENTITLEMENT_REQUIRED, "The entitlement is not active")


def submit_purchase(account_id: UUID, purchase_token: str) -> Entitlement:
    return _save_purchase(account_id, _verify_purchase(purchase_token))


def grant_entitlement(account_id: UUID, duration: timedelta) -> Entitlement:
    """Make the entitlement active for at least duration from now."""
    grant = VerifiedPurchase(f"grant:{account_id}", GRANT_PRODUCT_ID, datetime.now(UTC) + duration)
    return _save_purchase(account_id, grant)


def revoke_entitlement(account_id: UUID) -> None:
    """Expire every purchase and grant. The purchases still belong to the account."""
    db.session.execute(
        update(Purchase)
        .where(Purchase.account_id == account_id, Purchase.expires_at > func.now())
        .values(expires_at=func.now())
    )
    db.session.commit()
    emit_to_account(Event.ENTITLEMENT_CHANGED, account_id)


def _verify_purchase(purchase_token: str) -> VerifiedPurchase:
    verifier: PurchaseVerifier | None = current_app.extensions["purchase_verifier"]
    if verifier is None:
        raise ApiError(503, ErrorCode.PURCHASES_UNAVAILABLE, "The server has no PurchaseVerifier")

    try:
        purchase = verifier.verify_purchase(purchase_token)
    except PurchaseVerifierError as error:
        logger.error("The purchase verifier failed: %s", error)
        raise ApiError(503, ErrorCode.PURCHASES_UNAVAILABLE, "The store is unavailable") from error

    if purchase is None:
        raise ApiError(400, ErrorCode.PURCHASE_INVALID, "The store rejected purchaseToken")
    return purchase


def _save_purchase(account_id: UUID, purchase: VerifiedPurchase) -> Entitlement:
    lock_existing_account(account_id)
    previous_entitlement = get_entitlement(account_id)
    if not _claim_purchase(account_id, purchase):
        message = "The purchase belongs to another account"
        raise ApiError(409, ErrorCode.PURCHASE_ALREADY_CLAIMED, message)
    entitlement = get_entitlement(account_id)
    db.session.commit()

    if entitlement != previous_entitlement:
        emit_to_account(Event.ENTITLEMENT_CHANGED, account_id)
    return entitlement


def _claim_purchase(account_id: UUID, purchase: VerifiedPurchase) -> bool:
    """Check the owner and write in one statement, so that only one concurrent claim succeeds."""
    purchase_id = db.session.scalar(
        insert(Purchase)
        .values(
            id=purchase.id,
            account_id=account_id,
            product_id=purchase.product_id,
            expires_at=purchase.expires_at,
        )
        .on_conflict_do_update(
            index_elements=[Purchase.id],
            # A token from an earlier billing period must not undo a renewal.
            set_={"expires_at": func.greatest(Purchase.expires_at, purchase.expires_at)},
            where=Purchase.account_id == account_id,
        )
        .returning(Purchase.id)
    )
    return purchase_id is not None
