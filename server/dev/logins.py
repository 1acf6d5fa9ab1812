"""The development server's test logins. They sign in with a random code, like any account."""

from flask import Flask

from dev.purchases import BILLING_PERIOD
from pinfolio.auth.accounts import get_or_create_account_id
from pinfolio.auth.hashing import hash_email
from pinfolio.database import db
from pinfolio.entitlements.service import grant_entitlement, revoke_entitlement

FREE_EMAIL = "free@example.org"
PLUS_EMAIL = "plus@example.org"


def reset_test_logins(app: Flask) -> None:
    with app.app_context():
        revoke_entitlement(get_or_create_account_id(hash_email(FREE_EMAIL)))
        grant_entitlement(get_or_create_account_id(hash_email(PLUS_EMAIL)), BILLING_PERIOD)
        db.engine.dispose()
