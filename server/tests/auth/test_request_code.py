from unittest.mock import ANY

import pytest

from pinfolio.auth.models import Account
from tests.api import EMAIL, OTHER_EMAIL, assert_delay, count_rows, get_error, request_code, sign_in


def test_request_emails_code_from_configured_sender(client, inbox):
    request_code(client)

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("Pinfolio <sign-in@example.org>", EMAIL)


def test_code_keeps_leading_zeros(client, inbox, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)

    request_code(client)

    assert inbox.get_last_code() == "000042"


def test_request_returns_resend_delay_and_code_lifetime(client):
    response = request_code(client)

    assert_delay(response.json["resendAfterSeconds"], 30)
    assert response.json["expiresInSeconds"] == 600


@pytest.mark.parametrize("email", [EMAIL, OTHER_EMAIL], ids=["existing_account", "no_account"])
def test_request_does_not_reveal_whether_account_exists(client, inbox, email):
    sign_in(client, inbox, EMAIL)

    response = request_code(client, email)

    assert response.status_code == 200
    assert response.json == {"resendAfterSeconds": ANY, "expiresInSeconds": 600}
    assert_delay(response.json["resendAfterSeconds"], 30)


def test_request_creates_no_account(client, database):
    request_code(client)

    assert count_rows(database, Account) == 0


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("  User@Example.ORG\n", "user@example.org"),
        ("o'brien+maps@example.org", "o'brien+maps@example.org"),
        ("user@bücher.example.org", "user@xn--bcher-kva.example.org"),
    ],
)
def test_request_sends_to_normalized_email(client, inbox, email, expected_recipient):
    request_code(client, email)

    assert inbox.messages[0]["To"] == expected_recipient


@pytest.mark.parametrize(
    "email",
    [
        "",
        "user",
        "user@example",
        "user@example.org, other@example.org",
        "user@example.org\r\nBcc: other@example.org",
        "User <user@example.org>",
        "üser@example.org",
        "u" * 250 + "@example.org",
        pytest.param("\ud800@example.org", id="lone_surrogate"),
        None,
    ],
)
def test_request_rejects_invalid_email(client, email):
    assert get_error(request_code(client, email)) == (422, "validation_failed")
