import pytest

from pinfolio.entitlements.models import Purchase
from tests.api import EMAIL, shorten_expiry


def run_command(client, arguments):
    return client.application.test_cli_runner().invoke(args=f"entitlements {arguments}")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(6, "active"), (7, "expired")])
def test_grant_lasts_given_days(client, free_device, database, elapsed_days, expected_status):
    run_command(client, "grant User@Example.org --days 7")

    shorten_expiry(database, Purchase, days=elapsed_days)

    assert free_device.get_entitlement()["status"] == expected_status


def test_grant_does_not_shorten_purchase(client, device):
    entitlement = device.get_entitlement()

    run_command(client, f"grant {EMAIL} --days 1")

    assert device.get_entitlement() == entitlement


def test_revoke_expires_purchase_and_grant(client, device):
    run_command(client, f"grant {EMAIL} --days 90")

    run_command(client, f"revoke {EMAIL}")

    assert device.get_entitlement()["status"] == "expired"


def test_revoke_keeps_entitlement_of_other_account(client, device, other_account_device):
    other_account_device.submit_purchase()

    run_command(client, f"revoke {EMAIL}")

    assert other_account_device.get_entitlement()["status"] == "active"


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        ("grant unknown@example.org --days 7", "No account exists for unknown@example.org"),
        ("revoke unknown@example.org", "No account exists for unknown@example.org"),
        ("grant example.org --days 7", "Invalid value for EMAIL"),
        (f"grant {EMAIL} --days 0", "Invalid value for '--days'"),
    ],
)
def test_invalid_argument_is_named(client, arguments, expected_text):
    result = run_command(client, arguments)

    assert result.exit_code != 0
    assert expected_text in result.output
