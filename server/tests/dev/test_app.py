import polyline
import pytest

from dev.app import create_development_app
from dev.logins import reset_test_logins
from pinfolio.database import db
from tests.api import EMAIL, get_error, get_route, request_code, verify_code
from tests.device import Device


@pytest.fixture
def dev_client(settings):
    app = create_development_app(settings)
    yield app.test_client()
    with app.app_context():
        db.engine.dispose()


def get_inbox(client, email=EMAIL):
    return client.get("/dev/inbox", query_string={"email": email})


def test_inbox_returns_code_that_signs_in(dev_client):
    request_code(dev_client)

    code = get_inbox(dev_client, "User@Example.org").json["code"]

    assert verify_code(dev_client, code).status_code == 200


def test_inbox_returns_404_before_code_is_sent(dev_client):
    assert get_error(get_inbox(dev_client)) == (404, "not_found")


def test_mailer_prints_code(dev_client, capsys):
    request_code(dev_client)

    code = get_inbox(dev_client).json["code"]
    assert capsys.readouterr().out == f"Sign-in code for user@example.org: {code}\n"


@pytest.mark.parametrize(
    ("email", "expected_status"), [("free@example.org", "none"), ("plus@example.org", "active")]
)
def test_test_login_has_its_entitlement(dev_client, email, expected_status):
    reset_test_logins(dev_client.application)
    request_code(dev_client, email)

    session = verify_code(dev_client, get_inbox(dev_client, email).json["code"], email).json

    assert Device(dev_client, session).get_entitlement()["status"] == expected_status


def test_route_is_straight_line_without_routing_url(dev_client):
    route = get_route(dev_client, "0,10", "0,11").json

    assert polyline.decode(route["polyline"]) == [(0, 10), (0, 11)]
    assert route["distanceMeters"] == pytest.approx(111_200, rel=0.01)


@pytest.mark.parametrize(
    ("query", "expected_status"),
    [
        ("location=41.8826,-87.6226&key=k", "OK"),
        ("location=44.5,-100.5&key=k", "ZERO_RESULTS"),
        ("location=41.8826,-87.6226", "REQUEST_DENIED"),
        ("key=k", "INVALID_REQUEST"),
    ],
)
def test_street_view_metadata_reports_status_in_body(dev_client, query, expected_status):
    response = dev_client.get(f"/dev/streetview/metadata?{query}")

    assert (response.status_code, response.json["status"]) == (200, expected_status)


def test_street_view_metadata_identifies_panorama(dev_client):
    metadata = dev_client.get("/dev/streetview/metadata?location=35.68,139.76&key=k").json

    assert metadata["pano_id"] == "fake-tokyo"
    assert metadata["location"] == {"lat": 35.68, "lng": 139.76}


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8080", True),
        ("http://127.0.0.1:3000", True),
        ("http://localhost.example.org", False),
    ],
)
def test_cors_allows_only_loopback_origins(dev_client, origin, is_allowed):
    response = dev_client.get("/account", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_production_app_has_no_cors_headers(client):
    response = client.get("/health/live", headers={"Origin": "http://localhost:8080"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_production_app_has_no_dev_endpoints(client):
    paths = [rule.rule for rule in client.application.url_map.iter_rules()]

    assert [path for path in paths if path.startswith("/dev")] == []
