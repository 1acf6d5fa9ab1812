"""Parameters and response body of the route endpoint."""

import re
from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import Field, PlainValidator, WithJsonSchema

from pinfolio.schemas import Schema

# JavaScript formats numbers below 1e-6 with an exponent.
DEGREES_PATTERN = r"-?[0-9]{1,3}(?:\.[0-9]{1,30})?(?:e-[0-9]{1,3})?"
COORDINATES_PATTERN = f"^{DEGREES_PATTERN},{DEGREES_PATTERN}$"


@dataclass(frozen=True)
class Coordinates:
    latitude: float
    longitude: float


def parse_coordinates(text: str) -> Coordinates:
    if not re.fullmatch(COORDINATES_PATTERN, text):
        raise ValueError("expected latitude,longitude in decimal degrees")
    latitude, longitude = map(float, text.split(","))
    if not -90 <= latitude <= 90:
        raise ValueError("latitude must be between -90 and 90")
    if not -180 <= longitude <= 180:
        raise ValueError("longitude must be between -180 and 180")
    return Coordinates(latitude, longitude)


CoordinatesParameter = Annotated[
    Coordinates,
    PlainValidator(parse_coordinates),
    WithJsonSchema(
        {
            "type": "string",
            "pattern": COORDINATES_PATTERN,
            "description": "latitude,longitude in decimal degrees.",
            "examples": ["43.7394,7.4275"],
        }
    ),
]


class RouteQuery(Schema):
    origin: CoordinatesParameter = Field(alias="from")
    destination: CoordinatesParameter = Field(alias="to")
    mode: Literal["driving"] = "driving"


class Route(Schema):
    distance_meters: float = Field(ge=0)
    duration_seconds: float = Field(ge=0)
    polyline: str = Field(description="Encoded polyline with a precision of 5 decimal digits.")
