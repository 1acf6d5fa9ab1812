"""Finds routes with the application's RoutingEngine."""

import logging

from flask import Flask, current_app

from pinfolio.errors import ApiError, ErrorCode
from pinfolio.routing.engine import RoutingEngine, RoutingEngineError
from pinfolio.routing.schemas import Coordinates, Route

logger = logging.getLogger(__name__)


def init_routing(app: Flask, engine: RoutingEngine | None) -> None:
    app.extensions["routing_engine"] = engine


def get_route(origin: Coordinates, destination: Coordinates) -> Route:
    engine: RoutingEngine | None = current_app.extensions["routing_engine"]
    if engine is None:
        raise _create_route_error(503, "ROUTING_URL is not set")

    try:
        route = engine.find_route(origin, destination)
    except RoutingEngineError as error:
        logger.error("The routing engine failed: %s", error)
        raise _create_route_error(503, "the routing engine failed") from error

    if route is None:
        raise _create_route_error(404, "no road connects the two points")
    return route


def _create_route_error(status_code: int, reason: str) -> ApiError:
    return ApiError(status_code, ErrorCode.ROUTE_NOT_AVAILABLE, f"Route not available: {reason}")
