from collections import Counter
from datetime import UTC, datetime, timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from pinfolio.entitlements.models import Purchase
from pinfolio.entitlements.verifier import PurchaseVerifier, PurchaseVerifierError, VerifiedPurchase
from tests.api import get_error, run_concurrently, shorten_expiry, sign_in
from tests.device import Device, create_purchase_token

FIRST_PERIOD = VerifiedPurchase("store:1", "monthly", datetime(2100, 1, 1, tzinfo=UTC))
SECOND_PERIOD = VerifiedPurchase("store:1", "monthly", datetime(2100, 2, 1, tzinfo=UTC))


@pytest.fixture
def verifier():
    return Mock(spec=PurchaseVerifier)


@pytest.fixture
def store_device(create_client, verifier, free_device):
    return Device(create_client(purchase_verifier=verifier), free_device.session)


def get_expiry(device):
    return datetime.fromisoformat(device.get_entitlement()["expiresAt"])


def test_new_account_has_no_entitlement(free_device):
    assert free_device.get_entitlement() == {"status": "none", "productId": None, "expiresAt": None}


def test_purchase_is_active_on_second_device(free_device, second_device):
    free_device.submit_purchase()

    assert second_device.get_entitlement()["status"] == "active"


def test_fake_purchase_lasts_30_days(device):
    remaining_time = get_expiry(device) - datetime.now(UTC)

    assert timedelta(days=29, hours=23) < remaining_time <= timedelta(days=30)


def test_entitlement_expires(device, database):
    shorten_expiry(database, Purchase, days=30)

    assert device.get_entitlement()["status"] == "expired"


@pytest.mark.parametrize("purchase_token", ["active", "fake-purchase-", "fake-purchase-\0"])
def test_rejected_token_grants_nothing(free_device, purchase_token):
    assert get_error(free_device.submit_purchase(purchase_token)) == (400, "purchase_invalid")
    assert free_device.get_entitlement()["status"] == "none"


def test_production_entry_point_refuses_fake_purchase(start_gunicorn, free_device):
    response = Device(start_gunicorn(), free_device.session).submit_purchase()

    assert get_error(response) == (503, "purchases_unavailable")


def test_store_failure_returns_503(store_device, verifier):
    verifier.verify_purchase.side_effect = PurchaseVerifierError("timeout")

    assert get_error(store_device.submit_purchase()) == (503, "purchases_unavailable")


@pytest.mark.parametrize("periods", [(FIRST_PERIOD, SECOND_PERIOD), (SECOND_PERIOD, FIRST_PERIOD)])
def test_renewal_sets_expiry_in_either_order(store_device, verifier, periods):
    verifier.verify_purchase.side_effect = periods

    store_device.submit_purchase()
    store_device.submit_purchase()

    assert get_expiry(store_device) == SECOND_PERIOD.expires_at


def test_second_account_cannot_claim_purchase(free_device, other_account_device):
    purchase_token = create_purchase_token()
    free_device.submit_purchase(purchase_token)

    response = other_account_device.submit_purchase(purchase_token)

    assert get_error(response) == (409, "purchase_already_claimed")
    assert other_account_device.get_entitlement()["status"] == "none"


def test_one_of_eight_concurrent_claims_succeeds(client, inbox):
    sessions = [sign_in(client, inbox, f"user{index}@example.org") for index in range(8)]
    purchase_token = create_purchase_token()

    responses = run_concurrently(
        [partial(Device(client, session).submit_purchase, purchase_token) for session in sessions]
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 7}


def test_purchase_of_deleted_account_can_be_restored(free_device, other_account_device):
    purchase_token = create_purchase_token()
    free_device.submit_purchase(purchase_token)
    free_device.send_request("DELETE", "/account")

    assert other_account_device.submit_purchase(purchase_token).json["status"] == "active"
