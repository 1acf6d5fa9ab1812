import pytest

from tests.api import (
    EMAIL,
    OTHER_EMAIL,
    assert_delay,
    get_error,
    get_retry_after,
    obtain_code,
    request_code,
    sign_in,
    verify_code,
)


@pytest.fixture
def request_codes(client, advance_redis_time):
    def send_requests(request_count):
        for _ in range(request_count):
            assert request_code(client).status_code == 200
            advance_redis_time(30)

    return send_requests


def test_second_request_within_30_seconds_is_rejected(client):
    request_code(client)

    response = request_code(client, "USER@example.org")

    assert get_error(response) == (429, "rate_limited")
    assert_delay(get_retry_after(response), 30)


def test_resend_is_allowed_after_reported_delay(client, advance_redis_time):
    advance_redis_time(request_code(client).json["resendAfterSeconds"])

    assert request_code(client).status_code == 200


def test_request_is_allowed_after_retry_after_of_partial_second(client, advance_redis_time):
    request_code(client)
    advance_redis_time(0.55)

    advance_redis_time(get_retry_after(request_code(client)))

    assert request_code(client).status_code == 200


def test_rejected_request_keeps_previous_code_valid(client, inbox):
    code = obtain_code(client, inbox)

    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_fifth_request_reports_delay_until_end_of_hour(client, request_codes):
    request_codes(4)

    assert_delay(request_code(client).json["resendAfterSeconds"], 3480)


def test_sixth_request_in_one_hour_is_rejected(client, request_codes):
    request_codes(5)

    assert get_error(request_code(client)) == (429, "rate_limited")


def test_request_is_allowed_immediately_after_sign_in(client, inbox):
    sign_in(client, inbox)

    assert request_code(client).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_requests_are_limited_by_client_address(
    create_client, first_address, second_address, expected_status
):
    client = create_client(code_request_limit_per_address="1 per hour")
    request_code(client, EMAIL, environ_base={"REMOTE_ADDR": first_address})

    response = request_code(client, OTHER_EMAIL, environ_base={"REMOTE_ADDR": second_address})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("proxy_count", "second_forwarded_for", "expected_status"),
    [
        pytest.param(1, "192.0.2.1", 429, id="same_client"),
        pytest.param(1, "192.0.2.2", 200, id="other_client"),
        pytest.param(1, "192.0.2.2, 192.0.2.1", 429, id="entry_added_by_client"),
        pytest.param(0, "192.0.2.2", 429, id="no_trusted_proxy"),
    ],
)
def test_client_address_comes_only_from_trusted_proxies(
    create_client, proxy_count, second_forwarded_for, expected_status
):
    client = create_client(
        code_request_limit_per_address="1 per hour", trusted_proxy_count=proxy_count
    )
    request_code(client, EMAIL, headers={"X-Forwarded-For": "192.0.2.1"})

    response = request_code(client, OTHER_EMAIL, headers={"X-Forwarded-For": second_forwarded_for})

    assert response.status_code == expected_status
