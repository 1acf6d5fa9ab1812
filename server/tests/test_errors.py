import pytest

from tests.api import get_error, get_route


def post_body(client, body):
    return client.post("/auth/request", data=body, content_type="application/json")


def test_unknown_path_returns_json_error(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "Not Found"}


def test_unsupported_method_returns_allowed_methods(client):
    response = client.get("/auth/request")

    assert get_error(response) == (405, "method_not_allowed")
    assert set(response.allow) == {"OPTIONS", "POST"}


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff", pytest.param(b"[" * 5000, id="deeply_nested")],
)
def test_malformed_json_returns_400(client, body):
    assert get_error(post_body(client, body)) == (400, "bad_request")


def test_validation_error_names_field(client):
    response = get_route(client, destination="0,367")

    assert response.json["message"] == "to: Value error, longitude must be between -180 and 180"


def test_body_of_exactly_16_kib_is_accepted(client):
    assert post_body(client, '{"email": "user@example.org"}'.rjust(16_384)).status_code == 200


def test_body_over_16_kib_returns_413(client):
    response = post_body(client, '{"email": "user@example.org"}'.rjust(16_385))

    assert get_error(response) == (413, "body_too_large")


def test_unhandled_exception_returns_500_without_details(client):
    client.application.add_url_rule("/failure", "failure", lambda: 1 / 0)

    response = client.get("/failure")

    assert response.status_code == 500
    assert response.json == {"code": "internal_error", "message": "Internal Server Error"}
