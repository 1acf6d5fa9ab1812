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
from tests.device import IMAGE, compute_sha256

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

# A generated backupId only ever gets 404.
BACKUP_OPERATIONS = [
    (path, method) for path in schema if "backupId" in path for method in schema[path]
]


@pytest.fixture
def client(create_client):
    return create_client(
        routing_engine=FakeRoutingEngine(),
        purchase_verifier=FakePurchaseVerifier(),
        code_request_limit_per_address=HIGH_RATE_LIMIT,
        code_verify_limit_per_address=HIGH_RATE_LIMIT,
        route_limit_per_address=HIGH_RATE_LIMIT,
    )


@schema.exclude(path_regex="backupId").parametrize()
@hypothesis.settings(
    max_examples=100,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_conforms_to_schema(case, client, device):
    response = case.call(app=client.application, headers=build_headers(device.session))

    case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize(("path", "method"), BACKUP_OPERATIONS)
def test_response_for_existing_backup_conforms_to_schema(client, device, path, method):
    backup_id = device.upload_backup().removeprefix("/backups/")
    parameters = {"backupId": backup_id, "imageId": compute_sha256(IMAGE)}
    case = schema[path][method].Case(path_parameters=parameters)

    response = case.call(app=client.application, headers=build_headers(device.session))

    case.validate_response(response, checks=CHECKS)
