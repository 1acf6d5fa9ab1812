"""Bearer token authentication, for @blueprint.auth_required(token_auth)."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask import request

from pinfolio.auth.models import AccountSession
from pinfolio.auth.service import find_session
from pinfolio.database import db

SECURITY_SCHEME_NAME = "BearerAuth"

token_auth = HTTPTokenAuth(
    security_scheme_name=SECURITY_SCHEME_NAME,
    description="The token that POST /auth/verify returns.",
)


def _authenticate_token(token: str) -> AccountSession | None:
    session = find_session(token)
    # The request body is read next, and slow clients would otherwise exhaust the connection pool.
    db.session.close()
    return session


token_auth.verify_token(_authenticate_token)


def get_bearer_token() -> str:
    """Return the unverified token of the request, or an empty string."""
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer":
        return ""
    return authorization.token or ""


def get_current_session() -> AccountSession:
    """Return the session of the request. Valid only in a view that requires token_auth."""
    return cast(AccountSession, token_auth.current_user)


def get_current_account_id() -> UUID:
    return get_current_session().account_id
