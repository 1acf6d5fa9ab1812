from pathlib import Path
from uuid import uuid4

import osmium
import pytest

from dev.valhalla import run_valhalla
from integration_tests.seaweedfs import BUCKET, CREDENTIAL_VARIABLES, run_seaweedfs

STREET_NETWORK_PATH = Path(__file__).with_name("street_network.osm")


@pytest.fixture(scope="session")
def valhalla_url(tmp_path_factory):
    extract_path = tmp_path_factory.mktemp("osm") / "street_network.osm.pbf"
    with osmium.SimpleWriter(extract_path) as writer:
        osmium.apply(STREET_NETWORK_PATH, writer)

    with run_valhalla(extract_path) as url:
        yield url


@pytest.fixture(scope="session")
def s3_port(tmp_path_factory):
    with run_seaweedfs(tmp_path_factory.mktemp("seaweedfs")) as port:
        yield port


@pytest.fixture
def s3_url(s3_port, monkeypatch):
    """The STORAGE_URL of an empty prefix. This process and its children use the local S3 only."""
    variables = CREDENTIAL_VARIABLES | {
        "AWS_ENDPOINT_URL_S3": f"http://127.0.0.1:{s3_port}",
        "AWS_DEFAULT_REGION": "us-east-1",
        "AWS_EC2_METADATA_DISABLED": "true",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return f"s3://{BUCKET}/{uuid4().hex}"


@pytest.fixture(params=["directory", "s3"])
def storage_url(request, storage_directory):
    """Runs a test on both stores. Parametrize it indirectly to choose one."""
    if request.param == "s3":
        return request.getfixturevalue("s3_url")
    return storage_directory.as_uri()
