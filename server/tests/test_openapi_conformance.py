"""Sends generated requests, valid and invalid, and checks each response against openapi.json."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH
from dev.purchases import FakePurchaseVerifier
from dev.routing import FakeRoutingEngine
from tests.api import build_headers

RANDOM_SEED = 1
HIGH_RATE_LIMIT = "10000 per minute"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=RANDOM_SEED))


@pytest.fixture
def client(create_client):
    return create_client(
        routing_engine=FakeRoutingEngine(),
        purchase_verifier=FakePurchaseVerifier(),
        code_request_limit_per_address=HIGH_RATE_LIMIT,
        code_verify_limit_per_address=HIGH_RATE_LIMIT,
        route_limit_per_address=HIGH_RATE_LIMIT,
    )


@schema.parametrize()
@hypothesis.settings(
    max_examples=100,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_conforms_to_schema(case, client, device):
    response = case.call(app=client.application, headers=build_headers(device.session))

    case.validate_response(response, checks=CHECKS)
