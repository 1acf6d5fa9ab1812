"""A RoutingEngine that calls Valhalla's HTTP service."""

from http import HTTPStatus
from urllib.parse import urlsplit

import urllib3
from pydantic import BaseModel, NonNegativeFloat, ValidationError

from pinfolio.routing.engine import RoutingEngineError
from pinfolio.routing.schemas import Coordinates, Route

ROUTING_TIMEOUT_SECONDS = 10
MAX_IDLE_CONNECTIONS = 16
# With Valhalla's default of 35 km, a route can end kilometres from the requested point.
MAX_ROAD_DISTANCE_METERS = 1000
NO_ROUTE_CODES = {"NoSegment", "NoRoute", "DistanceExceeded"}


class OsrmRoute(BaseModel):
    distance: NonNegativeFloat
    duration: NonNegativeFloat
    geometry: str


class OsrmResponse(BaseModel):
    code: str
    routes: list[OsrmRoute] = []


def build_route_request(origin: Coordinates, destination: Coordinates) -> dict[str, object]:
    return {
        "locations": [
            {
                "lat": point.latitude,
                "lon": point.longitude,
                "search_cutoff": MAX_ROAD_DISTANCE_METERS,
            }
            for point in (origin, destination)
        ],
        "costing": "auto",
        "directions_type": "none",
        # shape_format applies only to the OSRM format; the native format always has precision 6.
        "format": "osrm",
        "shape_format": "polyline5",
    }


class ValhallaEngine:
    def __init__(self, base_url: str, timeout_seconds: float = ROUTING_TIMEOUT_SECONDS) -> None:
        self._route_path = f"{urlsplit(base_url).path.rstrip('/')}/route"
        self._connection_pool = urllib3.connection_from_url(
            base_url,
            maxsize=MAX_IDLE_CONNECTIONS,
            retries=False,
            timeout=urllib3.Timeout(total=timeout_seconds),
        )

    def find_route(self, origin: Coordinates, destination: Coordinates) -> Route | None:
        try:
            response = self._connection_pool.request(
                "POST", self._route_path, json=build_route_request(origin, destination)
            )
        except urllib3.exceptions.HTTPError as error:
            raise RoutingEngineError(type(error).__name__) from None

        try:
            body = OsrmResponse.model_validate_json(response.data)
        except ValidationError:
            raise RoutingEngineError(f"HTTP {response.status} with an invalid body") from None

        if body.code in NO_ROUTE_CODES:
            return None
        if response.status != HTTPStatus.OK or not body.routes:
            raise RoutingEngineError(f"HTTP {response.status} with code {body.code}")
        route = body.routes[0]
        return Route(
            distance_meters=route.distance, duration_seconds=route.duration, polyline=route.geometry
        )
