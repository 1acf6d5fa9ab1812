"""The route endpoint."""

from apiflask import APIBlueprint
from flask import current_app

from pinfolio.openapi import describe_errors
from pinfolio.rate_limits import limiter
from pinfolio.routing import service
from pinfolio.routing.schemas import Route, RouteQuery

blueprint = APIBlueprint("routing", __name__)


@blueprint.get("/route")
@limiter.limit(lambda: current_app.config["ROUTE_LIMIT_PER_ADDRESS"])
@blueprint.input(RouteQuery, location="query", arg_name="query")
@blueprint.output(Route)
@blueprint.doc(operation_id="getRoute", responses=describe_errors(404, 422, 429, 503))
def get_route(query: RouteQuery) -> Route:
    """Return the driving route between two points.

    The code route_not_available has status 404 if no route exists, and 503 if the engine fails.
    """
    return service.get_route(query.origin, query.destination)
