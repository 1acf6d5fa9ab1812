import pytest

from pinfolio.routing.valhalla import ValhallaEngine
from tests.api import assert_delay, get_error, get_retry_after, get_route

VALHALLA_RESPONSE = {
    "code": "Ok",
    "routes": [{"distance": 613.382, "duration": 46.812, "geometry": "_p~iF~ps|U_ulLnnqC"}],
}


@pytest.fixture
def valhalla_handler(httpserver):
    return httpserver.expect_request("/route", method="POST")


@pytest.fixture
def client(create_client, httpserver):
    return create_client(routing_engine=ValhallaEngine(httpserver.url_for("/")))


def test_route_returns_distance_duration_and_polyline(client, valhalla_handler):
    valhalla_handler.respond_with_json(VALHALLA_RESPONSE)

    assert get_route(client).json == {
        "distanceMeters": 613.382,
        "durationSeconds": 46.812,
        "polyline": "_p~iF~ps|U_ulLnnqC",
    }


def test_valhalla_request_sets_search_cutoff_and_precision(client, valhalla_handler, httpserver):
    valhalla_handler.respond_with_json(VALHALLA_RESPONSE)

    get_route(client, "1.5,2.5", "-3.5,-4.5")

    [(request, _)] = httpserver.log
    assert request.json == {
        "locations": [
            {"lat": 1.5, "lon": 2.5, "search_cutoff": 1000},
            {"lat": -3.5, "lon": -4.5, "search_cutoff": 1000},
        ],
        "costing": "auto",
        "directions_type": "none",
        "format": "osrm",
        "shape_format": "polyline5",
    }


@pytest.mark.parametrize("point", ["90,180", "-90,-180", "0,0", "5e-7,-0.0000012345678901234567"])
def test_route_accepts_valid_coordinates(client, valhalla_handler, point):
    valhalla_handler.respond_with_json(VALHALLA_RESPONSE)

    assert get_route(client, origin=point).status_code == 200


@pytest.mark.parametrize("parameter", ["origin", "destination"])
@pytest.mark.parametrize("point", ["90.1,0", "43.7,367", "nan,inf", "43,7,7,4", "43.7", None])
def test_route_rejects_invalid_coordinates(client, parameter, point):
    assert get_error(get_route(client, **{parameter: point})) == (422, "validation_failed")


def test_route_rejects_unsupported_mode(client):
    assert get_error(get_route(client, mode="walking")) == (422, "validation_failed")


@pytest.mark.parametrize("code", ["NoSegment", "NoRoute", "DistanceExceeded"])
def test_route_returns_404_when_valhalla_finds_none(client, valhalla_handler, code):
    valhalla_handler.respond_with_json({"code": code}, status=400)

    assert get_error(get_route(client)) == (404, "route_not_available")


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (502, "Bad Gateway"),
        (400, '{"code": "InvalidValue"}'),
        (200, '{"code": "Ok", "routes": []}'),
        (200, '{"code": "Ok", "routes": [{"distance": 1}]}'),
    ],
)
def test_route_returns_503_when_valhalla_fails(client, valhalla_handler, status, body):
    valhalla_handler.respond_with_data(body, status=status)

    assert get_error(get_route(client)) == (503, "route_not_available")


def test_route_returns_503_when_valhalla_is_unreachable(create_client, unreachable_port):
    engine = ValhallaEngine(f"http://127.0.0.1:{unreachable_port}", timeout_seconds=0.1)
    client = create_client(routing_engine=engine)

    assert get_error(get_route(client)) == (503, "route_not_available")


def test_route_returns_503_without_engine(create_client):
    assert get_error(get_route(create_client(routing_engine=None))) == (503, "route_not_available")


def test_route_is_limited_by_client_address(create_client):
    client = create_client(route_limit_per_address="1 per minute")
    get_route(client)

    response = get_route(client)

    assert get_error(response) == (429, "rate_limited")
    assert_delay(get_retry_after(response), 60)
