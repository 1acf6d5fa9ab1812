"""Runs a temporary SeaweedFS with its S3 gateway, on loopback."""

import os
import shutil
from contextlib import contextmanager

import boto3
import pytest
from botocore.config import Config

from dev.processes import find_free_port, retry_until_timeout, run_process

BUCKET = "pinfolio"
ACCESS_KEY_ID = "test-access-key"
SECRET_ACCESS_KEY = "test-secret-key"
CREDENTIAL_VARIABLES = {
    "AWS_ACCESS_KEY_ID": ACCESS_KEY_ID,
    "AWS_SECRET_ACCESS_KEY": SECRET_ACCESS_KEY,
}
SERVICES = ("master", "volume", "filer", "s3")


@contextmanager
def run_seaweedfs(directory):
    """Yield the port of an S3 service that has BUCKET and accepts CREDENTIAL_VARIABLES."""
    if shutil.which("weed") is None:
        pytest.fail("weed is not on PATH. See docs/server-development.md.")

    ports = {service: find_free_port() for service in SERVICES}
    command = [
        "weed",
        "server",
        "-s3",
        f"-dir={directory}",
        "-ip=127.0.0.1",
        "-ip.bind=127.0.0.1",
        "-s3.ip.bind=127.0.0.1",
        "-s3.port.iceberg=0",
        "-master.telemetry=false",
        "-master.volumeSizeLimitMB=128",
        "-master.raftHashicorp",
        "-master.electionTimeout=1s",
        "-volume.max=20",
        *(f"-{service}.port={port}" for service, port in ports.items()),
        *(f"-{service}.port.grpc={find_free_port()}" for service in SERVICES),
    ]
    with run_process(command, os.environ | CREDENTIAL_VARIABLES, directory / "weed.log") as process:
        _create_bucket(ports["s3"])
        yield ports["s3"]
        # A graceful shutdown takes over ten seconds.
        process.kill()


@retry_until_timeout
def _create_bucket(port):
    client = boto3.client(
        "s3",
        endpoint_url=f"http://127.0.0.1:{port}",
        aws_access_key_id=ACCESS_KEY_ID,
        aws_secret_access_key=SECRET_ACCESS_KEY,
        config=Config(region_name="us-east-1", retries={"total_max_attempts": 1}),
    )
    client.create_bucket(Bucket=BUCKET)
