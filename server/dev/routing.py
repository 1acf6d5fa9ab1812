"""A RoutingEngine for development without Valhalla."""

import polyline

from dev.geometry import compute_distance_meters
from pinfolio.routing.schemas import Coordinates, Route

SPEED_METERS_PER_SECOND = 10


class FakeRoutingEngine:
    """Returns the straight line between the two points."""

    def find_route(self, origin: Coordinates, destination: Coordinates) -> Route:
        distance_meters = compute_distance_meters(origin, destination)
        points = [(point.latitude, point.longitude) for point in (origin, destination)]
        return Route(
            distance_meters=round(distance_meters),
            duration_seconds=round(distance_meters / SPEED_METERS_PER_SECOND),
            polyline=polyline.encode(points),
        )
