"""The entitlement endpoints."""

from apiflask import APIBlueprint

from pinfolio.auth.authentication import get_current_account_id, token_auth
from pinfolio.entitlements import service
from pinfolio.entitlements.schemas import Entitlement, PurchaseRequest
from pinfolio.openapi import describe_errors

blueprint = APIBlueprint("entitlements", __name__, url_prefix="/entitlement")


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.output(Entitlement)
@blueprint.doc(operation_id="getEntitlement", responses=describe_errors(401, 503))
def get_entitlement() -> Entitlement:
    """Return the account's entitlement."""
    return service.get_entitlement(get_current_account_id())


@blueprint.post("/purchases")
@blueprint.auth_required(token_auth)
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output(Entitlement)
@blueprint.doc(
    operation_id="submitPurchase", responses=describe_errors(400, 401, 409, 413, 422, 503)
)
def submit_purchase(body: PurchaseRequest) -> Entitlement:
    """Verify a purchase with its store, and link it to the account.

    Submitting a purchase again restores it, or records its renewal.
    """
    return service.submit_purchase(get_current_account_id(), body.purchase_token)
