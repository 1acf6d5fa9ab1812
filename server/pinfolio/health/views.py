"""Probes for a load balancer or an orchestrator."""

from typing import Literal

import redis
from apiflask import APIBlueprint
from sqlalchemy import select

from pinfolio.database import db
from pinfolio.openapi import describe_errors
from pinfolio.rate_limits import limiter
from pinfolio.schemas import Schema

blueprint = APIBlueprint("health", __name__, url_prefix="/health")


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/live")
@blueprint.output(Health)
@blueprint.doc(operation_id="getLiveness")
def get_liveness() -> Health:
    """Check that the process responds."""
    return Health(status="ok")


@blueprint.get("/ready")
@blueprint.output(Health)
@blueprint.doc(operation_id="getReadiness", responses=describe_errors(503))
def get_readiness() -> Health:
    """Check that PostgreSQL and Redis respond."""
    db.session.execute(select(1))
    if not limiter.storage.check():
        raise redis.ConnectionError("No response to PING")
    return Health(status="ok")
