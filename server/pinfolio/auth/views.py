"""The sign-in and account endpoints."""

from apiflask import APIBlueprint, EmptySchema
from flask import current_app

from pinfolio.auth import service
from pinfolio.auth.authentication import get_current_account_id, get_current_session, token_auth
from pinfolio.auth.schemas import (
    AccountResponse,
    SessionResponse,
    SignInCodeRequest,
    SignInCodeResponse,
    VerifyCodeRequest,
)
from pinfolio.openapi import describe_errors
from pinfolio.rate_limits import limiter

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/request")
@limiter.limit(lambda: current_app.config["CODE_REQUEST_LIMIT_PER_ADDRESS"])
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output(SignInCodeResponse)
@blueprint.doc(operation_id="requestSignInCode", responses=describe_errors(400, 413, 422, 429, 503))
def request_sign_in_code(body: SignInCodeRequest) -> SignInCodeResponse:
    """Email a sign-in code.

    The code replaces any earlier one. The response does not depend on whether an account exists.
    """
    return service.send_sign_in_code(body.email)


@blueprint.post("/auth/verify")
@limiter.limit(lambda: current_app.config["CODE_VERIFY_LIMIT_PER_ADDRESS"])
@blueprint.input(VerifyCodeRequest, arg_name="body")
@blueprint.output(SessionResponse)
@blueprint.doc(operation_id="verifySignInCode", responses=describe_errors(400, 413, 422, 429, 503))
def verify_sign_in_code(body: VerifyCodeRequest) -> SessionResponse:
    """Exchange a sign-in code for a session.

    The first sign-in creates the account.
    """
    return service.verify_sign_in_code(body.email, body.code)


@blueprint.post("/auth/sign-out")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="signOut", responses=describe_errors(401, 503))
def sign_out() -> str:
    """Revoke the token of the request."""
    service.revoke_session(get_current_session().id)
    return ""


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(AccountResponse)
@blueprint.doc(operation_id="getAccount", responses=describe_errors(401, 503))
def get_account() -> AccountResponse:
    """Return the account that the token belongs to."""
    return AccountResponse(user_id=get_current_account_id())


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteAccount", responses=describe_errors(401, 503))
def delete_account() -> str:
    """Delete the account and all of its data on the server."""
    service.delete_account(get_current_account_id())
    return ""
