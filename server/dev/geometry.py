"""Distances for the fakes."""

from osmium.geom import Coordinates as OsmiumCoordinates
from osmium.geom import haversine_distance

from pinfolio.routing.schemas import Coordinates


def compute_distance_meters(start: Coordinates, end: Coordinates) -> float:
    return haversine_distance(
        OsmiumCoordinates(start.longitude, start.latitude),
        OsmiumCoordinates(end.longitude, end.latitude),
    )
