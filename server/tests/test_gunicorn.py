"""Tests of the production entry point, in a real gunicorn process."""

import socket
import subprocess
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
import urllib3

from dev.processes import SERVER_DIRECTORY, find_free_port, retry_until_timeout
from dev.production_server import build_environment, build_gunicorn_command
from tests.api import DESTINATION, EMAIL, ORIGIN, build_headers

ROUTE_PATH = f"/route?from={ORIGIN}&to={DESTINATION}"


@pytest.fixture
def server(start_gunicorn):
    base_url = start_gunicorn().base_url
    with urllib3.connection_from_url(base_url, maxsize=40, timeout=30, retries=False) as pool:
        yield pool


@retry_until_timeout
def wait_for_log(log_path, expected_text):
    log_text = log_path.read_text()
    assert expected_text in log_text
    return log_text


def test_gunicorn_exits_and_names_missing_setting(settings):
    environment = build_environment(settings)
    del environment["EMAIL_HASH_KEY"]

    result = subprocess.run(
        build_gunicorn_command(find_free_port()),
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert result.returncode != 0
    assert "EMAIL_HASH_KEY: Field required" in result.stderr


def test_logs_hold_no_email_code_token_or_coordinates(server, inbox, log_path):
    server.request("POST", "/auth/request", json={"email": EMAIL})
    code = inbox.get_last_code()
    session = server.request("POST", "/auth/verify", json={"email": EMAIL, "code": code}).json()
    server.request("GET", ROUTE_PATH)
    server.request("POST", "/auth/sign-out", headers=build_headers(session))

    log_text = wait_for_log(log_path, "POST /auth/sign-out 204")

    assert [value for value in (EMAIL, code, session["token"], "43.7") if value in log_text] == []


def test_malformed_request_is_logged_without_its_content(server, log_path):
    with socket.create_connection((server.host, server.port)) as connection:
        connection.sendall(b"GET /account HTTP/1.1\r\nAuthorization Bearer secret-token\r\n\r\n")

        assert "secret-token" not in wait_for_log(log_path, "Invalid request").lower()


def test_route_is_not_available_without_routing_url(server):
    response = server.request("GET", ROUTE_PATH)

    assert (response.status, response.json()["code"]) == (503, "route_not_available")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(16_384, 200), (16_385, 413)])
def test_chunked_body_is_limited_to_16_kib(server, byte_count, expected_status):
    body = b'{"email": "user@example.org"}'.ljust(byte_count)

    response = server.request("POST", "/auth/request", body=body, chunked=True)

    assert response.status == expected_status


def test_gevent_worker_evaluates_five_of_40_concurrent_codes(server):
    def get_status_code(number):
        body = {"email": EMAIL, "code": f"{number:06}"}
        return server.request("POST", "/auth/verify", json=body).status

    with ThreadPoolExecutor(40) as executor:
        statuses = Counter(executor.map(get_status_code, range(40)))

    assert statuses == {400: 5, 429: 35}
