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

hypothesis_settings = hypothesis.settings(
    max_examples=100,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture
def client(create_client):
    return create_client(
        routing_engine=FakeRoutingEngine(),
        purchase_verifier=FakePurchaseVerifier(),
        code_request_limit_per_address=HIGH_RATE_LIMIT,
        code_verify_limit_per_address=HIGH_RATE_LIMIT,
        route_limit_per_address=HIGH_RATE_LIMIT,
    )


@pytest.fixture
def backup_id(device):
    return device.upload_backup().removeprefix("/backups/")


def assert_response_conforms(case, device):
    response = case.call(app=device.client.application, headers=build_headers(device.session))
    case.validate_response(response, checks=CHECKS)


@schema.parametrize()
@hypothesis_settings
def test_response_conforms_to_schema(case, device):
    assert_response_conforms(case, device)


@schema.include(path_regex="backupId").parametrize()
@hypothesis_settings
def test_response_for_existing_backup_conforms_to_schema(case, device, backup_id):
    # Generated identifiers match no backup, so they never get past the ownership check.
    case.path_parameters = {"backupId": backup_id, "imageId": compute_sha256(IMAGE)}

    assert_response_conforms(case, device)
