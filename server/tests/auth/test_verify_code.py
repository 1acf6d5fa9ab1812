import hmac
from collections import Counter

import pytest
from sqlalchemy import select

from pinfolio.auth.models import Account, SignInCode
from pinfolio.database import Base
from tests.api import (
    EMAIL,
    OTHER_EMAIL,
    get_account,
    get_error,
    get_incorrect_code,
    obtain_code,
    run_concurrently,
    shorten_expiry,
    sign_in,
    verify_code,
)


def test_verify_returns_token_that_authenticates_user(client, inbox):
    session = verify_code(client, obtain_code(client, inbox)).json

    assert get_account(client, session).json == {"userId": session["userId"]}


def test_user_id_ignores_case_and_whitespace_of_email(client, inbox):
    first_session = sign_in(client, inbox, "user@example.org")
    second_session = sign_in(client, inbox, " User@EXAMPLE.org ")

    assert first_session["userId"] == second_session["userId"]


def test_different_emails_have_different_user_ids(client, inbox):
    assert sign_in(client, inbox, EMAIL)["userId"] != sign_in(client, inbox, OTHER_EMAIL)["userId"]


def test_user_id_survives_secret_key_rotation(create_client, inbox):
    session = sign_in(create_client(), inbox)

    assert sign_in(create_client(secret_key="r" * 32), inbox)["userId"] == session["userId"]


def test_verify_returns_400_for_incorrect_code(client, inbox):
    code = obtain_code(client, inbox)

    assert get_error(verify_code(client, get_incorrect_code(code))) == (400, "invalid_code")


def test_verify_returns_400_for_code_of_other_email(client, inbox):
    code = obtain_code(client, inbox, OTHER_EMAIL)

    assert get_error(verify_code(client, code, EMAIL)) == (400, "invalid_code")


def test_verify_returns_400_for_used_code(client, inbox):
    code = obtain_code(client, inbox)
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


@pytest.mark.parametrize(("code", "expected_status"), [("111111", 400), ("222222", 200)])
def test_new_code_replaces_previous_code(
    client, inbox, advance_redis_time, monkeypatch, code, expected_status
):
    random_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    obtain_code(client, inbox)
    advance_redis_time(30)
    obtain_code(client, inbox)

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_10_minutes(client, inbox, database, age_minutes, expected_status):
    code = obtain_code(client, inbox)
    shorten_expiry(database, SignInCode, minutes=age_minutes)

    assert verify_code(client, code).status_code == expected_status


def test_only_one_concurrent_request_can_use_code(client, inbox):
    code = obtain_code(client, inbox)

    statuses = run_concurrently([lambda: verify_code(client, code).status_code] * 4)

    assert Counter(statuses) == {200: 1, 400: 3}


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "123456\n", 123456, None])
def test_verify_rejects_malformed_code(client, code):
    assert get_error(verify_code(client, code)) == (422, "validation_failed")


def test_account_stores_hmac_of_email(client, inbox, database):
    sign_in(client, inbox)

    expected_hash = hmac.new(b"e" * 32, b"user@example.org", "sha256").hexdigest()
    assert database.scalar(select(Account.email_hash)) == expected_hash


def test_storage_holds_no_email_code_or_token(client, inbox, database, list_redis_keys):
    token = sign_in(client, inbox)["token"]
    code = obtain_code(client, inbox)

    rows = [database.execute(select(table)).all() for table in Base.metadata.sorted_tables]
    stored_text = repr([rows, list_redis_keys()])

    assert [value for value in (EMAIL, repr(code), token) if value in stored_text] == []
