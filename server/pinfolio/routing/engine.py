"""The interface between the API and a routing engine."""

from typing import Protocol

from pinfolio.routing.schemas import Coordinates, Route


class RoutingEngineError(Exception):
    """The engine is unreachable or its response is invalid. The exception's text is safe to log."""


class RoutingEngine(Protocol):
    def find_route(self, origin: Coordinates, destination: Coordinates) -> Route | None:
        """Return the driving route, or None if there is none. May raise RoutingEngineError."""
