import pytest

from pinfolio.auth.models import AccountSession
from tests.api import build_headers, get_account, get_error, shorten_expiry, sign_in


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/account"), ("DELETE", "/account"), ("POST", "/auth/sign-out")]
)
def test_endpoint_requires_token(client, method, path):
    assert get_error(client.open(path, method=method)) == (401, "unauthorized")


@pytest.mark.parametrize(
    "authorization", ["Bearer unknown", "Bearer", "Bearer a=b", "Bearer é", "Basic dTpw", ""]
)
def test_invalid_authorization_header_returns_401(client, authorization):
    response = client.get("/account", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 401)])
def test_session_expires_after_90_days(client, inbox, database, age_days, expected_status):
    session = sign_in(client, inbox)
    shorten_expiry(database, AccountSession, days=age_days)

    assert get_account(client, session).status_code == expected_status


def test_session_survives_secret_key_rotation(create_client, inbox):
    session = sign_in(create_client(), inbox)

    assert get_account(create_client(secret_key="r" * 32), session).status_code == 200


def test_sign_out_revokes_token(client, inbox):
    session = sign_in(client, inbox)

    response = client.post("/auth/sign-out", headers=build_headers(session))

    assert response.status_code == 204
    assert get_account(client, session).status_code == 401


def test_sign_out_keeps_other_sessions(client, inbox):
    session, other_session = sign_in(client, inbox), sign_in(client, inbox)

    client.post("/auth/sign-out", headers=build_headers(session))

    assert get_account(client, other_session).status_code == 200
