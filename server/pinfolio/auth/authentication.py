"""Bearer token authentication, for @blueprint.auth_required(token_auth)."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth

from pinfolio.auth.models import AccountSession
from pinfolio.auth.service import find_session

token_auth = HTTPTokenAuth(description="The token that POST /auth/verify returns.")
token_auth.verify_token(find_session)


def get_current_session() -> AccountSession:
    """Return the session of the request. Valid only in a view that requires token_auth."""
    return cast(AccountSession, token_auth.current_user)


def get_current_account_id() -> UUID:
    return get_current_session().account_id
