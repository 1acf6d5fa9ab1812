from collections import Counter

from tests.api import (
    OTHER_EMAIL,
    assert_delay,
    get_account,
    get_error,
    get_incorrect_code,
    get_retry_after,
    obtain_code,
    run_concurrently,
    sign_in,
    verify_code,
)

MINUTE_SECONDS = 60
HOUR_SECONDS = 3600


def fail_attempts(client, attempt_count, incorrect_code="000000"):
    for _ in range(attempt_count):
        assert verify_code(client, incorrect_code).status_code == 400


def test_correct_code_is_accepted_after_four_failures(client, inbox):
    code = obtain_code(client, inbox)
    fail_attempts(client, 4, get_incorrect_code(code))

    assert verify_code(client, code).status_code == 200


def test_correct_code_is_rejected_after_five_failures(client, inbox):
    code = obtain_code(client, inbox)
    fail_attempts(client, 5, get_incorrect_code(code))

    assert get_error(verify_code(client, code)) == (429, "sign_in_locked")


def test_lockout_lasts_15_minutes_from_fifth_failure(client, advance_redis_time):
    fail_attempts(client, 4)
    advance_redis_time(10 * MINUTE_SECONDS)
    fail_attempts(client, 1)
    advance_redis_time(10 * MINUTE_SECONDS)

    response = verify_code(client, "000000")

    assert_delay(get_retry_after(response), 5 * MINUTE_SECONDS)


def test_rejected_attempts_do_not_extend_lockout(client, inbox, advance_redis_time):
    fail_attempts(client, 5)
    advance_redis_time(14 * MINUTE_SECONDS)
    for _ in range(20):
        verify_code(client, "000000")
    advance_redis_time(MINUTE_SECONDS)

    assert verify_code(client, obtain_code(client, inbox)).status_code == 200


def test_20_failures_lock_email_for_rest_of_day(client, inbox, advance_redis_time):
    for _ in range(4):
        fail_attempts(client, 5)
        advance_redis_time(HOUR_SECONDS)

    response = verify_code(client, obtain_code(client, inbox))

    assert get_error(response) == (429, "sign_in_locked")
    assert_delay(get_retry_after(response), 20 * HOUR_SECONDS)


def test_five_of_40_concurrent_incorrect_codes_are_evaluated(client, inbox):
    incorrect_code = get_incorrect_code(obtain_code(client, inbox))

    statuses = run_concurrently([lambda: verify_code(client, incorrect_code).status_code] * 40)

    assert Counter(statuses) == {400: 5, 429: 35}


def test_new_code_does_not_reset_failure_count(client, inbox):
    fail_attempts(client, 4)
    code = obtain_code(client, inbox)
    fail_attempts(client, 1, get_incorrect_code(code))

    assert verify_code(client, code).status_code == 429


def test_sign_in_resets_failure_count(client, inbox):
    fail_attempts(client, 4)
    sign_in(client, inbox)
    fail_attempts(client, 4)

    assert verify_code(client, obtain_code(client, inbox)).status_code == 200


def test_existing_session_works_during_lockout(client, inbox):
    session = sign_in(client, inbox)
    fail_attempts(client, 5)

    assert get_account(client, session).status_code == 200


def test_lockout_does_not_affect_other_email(client, inbox):
    fail_attempts(client, 5)
    code = obtain_code(client, inbox, OTHER_EMAIL)

    assert verify_code(client, code, OTHER_EMAIL).status_code == 200


def test_attempts_across_emails_are_limited_by_client_address(create_client):
    client = create_client(code_verify_limit_per_address="2 per hour")
    fail_attempts(client, 2)

    assert get_error(verify_code(client, "000000", OTHER_EMAIL)) == (429, "rate_limited")
