"""Sockets connect to gunicorn, and this process emits, so every event passes through Redis."""

import pytest
import socketio
from sqlalchemy import select

from dev.production_server import build_environment, run_celery_worker, run_production_server
from dev.purchases import FakePurchaseVerifier
from dev.redis_keys import create_temporary_key_prefix
from dev.settings import DevelopmentSettings
from pinfolio.auth.hashing import hash_token
from pinfolio.auth.models import AccountSession
from pinfolio.events.publisher import emit_to_sessions
from tests.api import EMAIL, shorten_expiry
from tests.http_client import HttpClient
from tests.sockets import open_socket, receive_event, wait_for_subscriber

SENTINEL_EVENT = "sentinel"


@pytest.fixture(scope="module")
def key_prefix():
    with create_temporary_key_prefix() as prefix:
        yield prefix


@pytest.fixture(scope="module")
def base_url(database_url, key_prefix, tmp_path_factory):
    settings = DevelopmentSettings(database_url=database_url, redis_key_prefix=key_prefix)
    log_path = tmp_path_factory.mktemp("sockets") / "gunicorn.log"
    with run_production_server(build_environment(settings), log_path) as url:
        yield url


@pytest.fixture
def client(create_client):
    return create_client(
        purchase_verifier=FakePurchaseVerifier(), code_request_limit_per_address="100 per hour"
    )


@pytest.fixture
def connect_socket(base_url, settings, exit_stack):
    def connect_device(device, origin=None):
        socket = exit_stack.enter_context(open_socket(base_url, device.session, origin))
        wait_for_subscriber(settings)
        return socket

    return connect_device


@pytest.fixture
def record_events(connect_socket, client, database):
    """Return a function that connects a device, and returns a function that lists its events."""

    def start_recording(device):
        socket = connect_socket(device)
        token_hash = hash_token(device.session["token"])
        session_id = database.scalar(select(AccountSession.id).filter_by(token_hash=token_hash))

        def list_events():
            # Events arrive in order, so none is in transit after the sentinel.
            with client.application.app_context():
                emit_to_sessions(SENTINEL_EVENT, [session_id])
            return list(iter(lambda: receive_event(socket), SENTINEL_EVENT))

        return list_events

    return start_recording


def get_connection_errors(base_url, auth):
    socket, errors = socketio.Client(), []
    socket.on("connect_error", errors.append)
    with pytest.raises(socketio.exceptions.ConnectionError):
        socket.connect(base_url, auth=auth, transports=["websocket"], wait_timeout=30)
    return errors


def test_purchase_notifies_second_device(free_device, second_device, record_events):
    list_events = record_events(second_device)

    free_device.submit_purchase()

    assert list_events() == ["entitlement_changed"]


@pytest.mark.parametrize("arguments", [f"grant {EMAIL} --days 90", f"revoke {EMAIL}"])
def test_command_notifies_device(client, device, record_events, arguments):
    list_events = record_events(device)

    client.application.test_cli_runner().invoke(args=f"entitlements {arguments}")

    assert list_events() == ["entitlement_changed"]


def test_completed_backup_notifies_second_device(device, second_device, record_events):
    list_events = record_events(second_device)

    device.create_backup()

    assert list_events() == ["backups_changed"]


def test_deleted_backup_notifies_second_device(device, second_device, record_events):
    backup_path = device.create_backup()
    list_events = record_events(second_device)

    device.send_request("DELETE", backup_path)

    assert list_events() == ["backups_changed"]


def test_celery_worker_notifies_device_of_pruning(device, connect_socket, settings):
    for _ in range(4):
        device.create_backup()
    socket = connect_socket(device)

    with run_celery_worker(build_environment(settings)):
        assert receive_event(socket) == "backups_changed"


def test_other_account_receives_nothing(free_device, other_account_device, record_events):
    list_events = record_events(other_account_device)

    free_device.submit_purchase()
    free_device.create_backup()
    free_device.send_request("DELETE", "/account")

    assert list_events() == []


def test_event_of_account_without_sessions_is_not_broadcast(
    client, device, other_account_device, record_events
):
    device.send_request("POST", "/auth/sign-out")
    list_events = record_events(other_account_device)

    client.application.test_cli_runner().invoke(args=f"entitlements revoke {EMAIL}")

    assert list_events() == []


def test_session_revoked_is_last_event(free_device, second_device, record_events):
    list_events = record_events(free_device)

    free_device.send_request("POST", "/auth/sign-out")
    second_device.submit_purchase()

    assert list_events() == ["session_revoked"]


def test_sign_out_does_not_notify_second_device(free_device, second_device, record_events):
    list_events = record_events(second_device)

    free_device.send_request("POST", "/auth/sign-out")

    assert list_events() == []


def test_account_deletion_notifies_second_device(free_device, second_device, record_events):
    list_events = record_events(second_device)

    free_device.send_request("DELETE", "/account")

    assert list_events() == ["session_revoked"]


def test_expired_session_receives_nothing(client, device, record_events, database):
    list_events = record_events(device)
    shorten_expiry(database, AccountSession, days=91)

    client.application.test_cli_runner().invoke(args=f"entitlements revoke {EMAIL}")

    assert list_events() == []


@pytest.mark.parametrize(
    "origin",
    [
        pytest.param("https://api.example.org", id="react_native_through_proxy"),
        pytest.param("http://localhost:8090", id="browser_preview"),
    ],
)
def test_origin_need_not_match_host(free_device, connect_socket, origin):
    assert connect_socket(free_device, origin).connected


@pytest.mark.parametrize(
    "auth", [None, "token", {"token": 1}, {"token": "unknown"}, {"token": "\ud800"}]
)
def test_connection_without_valid_token_is_refused(base_url, auth):
    assert get_connection_errors(base_url, auth) == [{"message": "unauthorized"}]


def test_database_outage_is_not_reported_as_unauthorized(start_gunicorn, closed_port):
    client = start_gunicorn(database_url=f"postgresql://127.0.0.1:{closed_port}/pinfolio")

    errors = get_connection_errors(client.base_url, {"token": "unverified"})

    assert errors == [{"message": "service_unavailable"}]


def test_long_polling_is_refused(base_url):
    assert HttpClient(base_url).get("/socket.io/?EIO=4&transport=polling").status_code == 400
