import polyline
import pytest

from dev.app import create_development_app
from dev.redis_keys import create_temporary_key_prefix
from dev.settings import DevelopmentSettings
from tests.api import get_error, get_route

ONE_WAY_START = "0.10,10.10"
ONE_WAY_END = "0.10,10.11"


@pytest.fixture(scope="module")
def client(valhalla_url):
    with create_temporary_key_prefix() as key_prefix:
        settings = DevelopmentSettings(routing_url=valhalla_url, redis_key_prefix=key_prefix)
        yield create_development_app(settings).test_client()


def test_route_follows_one_way_street_in_its_direction(client):
    route = get_route(client, ONE_WAY_START, ONE_WAY_END).json

    assert polyline.decode(route["polyline"], precision=5) == [(0.10, 10.10), (0.10, 10.11)]


def test_route_avoids_one_way_street_against_its_direction(client):
    route = get_route(client, ONE_WAY_END, ONE_WAY_START).json

    points = polyline.decode(route["polyline"], precision=5)
    assert points == [(0.10, 10.11), (0.11, 10.11), (0.11, 10.10), (0.10, 10.10)]


def test_distance_is_in_meters(client):
    route = get_route(client, ONE_WAY_START, ONE_WAY_END).json

    assert route["distanceMeters"] == pytest.approx(1113, rel=0.01)


def test_duration_is_in_seconds(client):
    route = get_route(client, ONE_WAY_START, ONE_WAY_END).json

    assert route["durationSeconds"] == pytest.approx(111, rel=0.1)


def test_identical_points_have_distance_zero(client):
    route = get_route(client, "0.11,10.105", "0.11,10.105").json

    assert route["distanceMeters"] == 0


def test_point_950_meters_from_road_snaps_to_road(client):
    route = get_route(client, ONE_WAY_START, "0.09145,10.105").json

    assert polyline.decode(route["polyline"])[-1] == (0.10, 10.105)


@pytest.mark.parametrize(
    "destination",
    [
        pytest.param("0.09055,10.105", id="1050_meters_from_road"),
        pytest.param("0.10,10.205", id="unconnected_road"),
        pytest.param("5,15", id="outside_extract"),
        pytest.param("35.68,139.76", id="beyond_maximum_distance"),
    ],
)
def test_route_is_not_available(client, destination):
    response = get_route(client, ONE_WAY_START, destination)

    assert get_error(response) == (404, "route_not_available")
