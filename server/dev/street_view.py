"""A fake of Google's Street View metadata endpoint. Like Google's, it refuses with HTTP 200."""

from flask import Blueprint, request

from dev.geometry import compute_distance_meters
from pinfolio.routing.schemas import Coordinates, parse_coordinates

COVERAGE_RADIUS_METERS = 20_000
CITY_CENTERS = {
    "chicago": Coordinates(41.8781, -87.6298),
    "lisbon": Coordinates(38.7223, -9.1393),
    "london": Coordinates(51.5074, -0.1278),
    "monaco": Coordinates(43.7384, 7.4246),
    "tokyo": Coordinates(35.6812, 139.7671),
}

blueprint = Blueprint("street_view", __name__)


@blueprint.get("/dev/streetview/metadata")
def get_metadata() -> dict[str, object]:
    if not request.args.get("key"):
        return {"status": "REQUEST_DENIED", "error_message": "key is required"}
    try:
        location = parse_coordinates(request.args.get("location", ""))
    except ValueError as error:
        return {"status": "INVALID_REQUEST", "error_message": f"location: {error}"}

    for city_name, center in CITY_CENTERS.items():
        if compute_distance_meters(location, center) <= COVERAGE_RADIUS_METERS:
            return {
                "status": "OK",
                "pano_id": f"fake-{city_name}",
                "location": {"lat": location.latitude, "lng": location.longitude},
                "date": "2024-06",
                "copyright": "Pinfolio development data",
            }
    return {"status": "ZERO_RESULTS"}
