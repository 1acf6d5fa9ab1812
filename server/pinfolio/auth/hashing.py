"""The digests that are stored instead of email addresses, codes and tokens."""

import hashlib
import hmac

from flask import current_app


def hash_email(normalized_email: str) -> str:
    return _compute_hmac(current_app.config["EMAIL_HASH_KEY"], normalized_email)


def hash_code(email_hash: str, code: str) -> str:
    return _compute_hmac(current_app.config["SECRET_KEY"], f"{email_hash}:{code}")


def hash_token(token: str) -> str:
    # A token has 256 random bits, so it needs no key, and sessions survive SECRET_KEY rotation.
    return hashlib.sha256(token.encode()).hexdigest()


def _compute_hmac(key: str, message: str) -> str:
    return hmac.new(key.encode(), message.encode(), hashlib.sha256).hexdigest()
