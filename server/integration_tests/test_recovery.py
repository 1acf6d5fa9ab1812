"""Each test stops one dependency of a running gunicorn, and starts it again."""

import pytest
from sqlalchemy import make_url

from dev.production_server import build_environment, run_celery_worker
from integration_tests.tcp_proxy import TcpProxy
from tests.api import get_error, get_route, obtain_code, request_code, verify_code
from tests.device import DATA, IMAGE, Device
from tests.sockets import open_socket, receive_event, wait_for_subscriber
from tests.stored_files import wait_for_file_count

DEFAULT_REDIS_PORT = 6379


@pytest.fixture
def storage_url(storage_directory):
    return storage_directory.as_uri()


@pytest.fixture
def start_proxy(exit_stack):
    """Return a function that starts a proxy of a service, and returns it with its own URL."""

    def start_service_proxy(service_url, default_port=None):
        url = make_url(service_url)
        proxy = exit_stack.enter_context(TcpProxy((url.host, url.port or default_port)))
        return proxy, build_proxy_url(service_url, proxy)

    return start_service_proxy


@pytest.fixture
def database_proxy(database, exit_stack):
    server = database.connection.driver_connection.info
    is_unix_socket = server.host.startswith("/")
    socket_path = f"{server.host}/.s.PGSQL.{server.port}"
    address = socket_path if is_unix_socket else (server.host, server.port)
    return exit_stack.enter_context(TcpProxy(address))


def build_proxy_url(service_url, proxy):
    url = make_url(service_url).difference_update_query(["host", "port"])
    return url.set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)


def test_backup_resumes_after_postgresql_outage(
    start_gunicorn, database_proxy, database_url, device
):
    client = start_gunicorn(database_url=build_proxy_url(database_url, database_proxy))
    device = Device(client, device.session)
    backup_path = device.upload_backup()

    database_proxy.stop()
    outage_response = device.complete_backup(backup_path)
    database_proxy.start()

    assert get_error(outage_response) == (503, "service_unavailable")
    assert device.complete_backup(backup_path).status_code == 200


def test_sign_in_resumes_after_redis_outage(start_gunicorn, start_proxy, settings, inbox):
    proxy, redis_url = start_proxy(settings.redis_url, DEFAULT_REDIS_PORT)
    client = start_gunicorn(redis_url=redis_url)
    code = obtain_code(client, inbox)

    proxy.stop()
    outage_response = verify_code(client, code)
    proxy.start()

    assert get_error(outage_response) == (503, "service_unavailable")
    assert verify_code(client, code).status_code == 200


def test_events_resume_after_redis_outage(start_gunicorn, start_proxy, settings, device):
    proxy, redis_url = start_proxy(settings.redis_url, DEFAULT_REDIS_PORT)
    device = Device(start_gunicorn(redis_url=redis_url), device.session)

    with open_socket(device.client.base_url, device.session) as socket:
        wait_for_subscriber(settings)
        proxy.stop()
        device.create_backup()
        proxy.start()
        wait_for_subscriber(settings)
        device.send_request("POST", "/auth/sign-out")

        assert receive_event(socket) == "session_revoked"


def test_pruning_resumes_after_redis_outage(
    start_gunicorn, start_proxy, settings, device, storage_directory
):
    proxy, redis_url = start_proxy(settings.redis_url, DEFAULT_REDIS_PORT)
    device = Device(start_gunicorn(redis_url=redis_url), device.session)

    with run_celery_worker(build_environment(settings) | {"REDIS_URL": redis_url}):
        device.send_request("DELETE", device.upload_backup())
        wait_for_file_count(storage_directory, 0)
        proxy.stop()
        backup_path = device.create_backup()
        proxy.start()
        device.send_request("DELETE", backup_path)

        wait_for_file_count(storage_directory, 0)


def test_mail_resumes_after_smtp_outage(start_gunicorn, start_proxy, settings):
    proxy, _ = start_proxy(f"smtp://127.0.0.1:{settings.mail_port}")
    client = start_gunicorn(mail_port=proxy.port)

    proxy.stop()
    outage_response = request_code(client)
    proxy.start()

    assert get_error(outage_response) == (503, "mail_unavailable")
    assert request_code(client).status_code == 200


def test_routes_resume_after_valhalla_outage(start_gunicorn, start_proxy, valhalla_url):
    proxy, routing_url = start_proxy(valhalla_url)
    client = start_gunicorn(routing_url=routing_url)
    endpoints = ("0.10,10.10", "0.10,10.11")
    get_route(client, *endpoints)

    proxy.stop()
    outage_response = get_route(client, *endpoints)
    proxy.start()

    assert get_error(outage_response) == (503, "route_not_available")
    assert get_route(client, *endpoints).status_code == 200


def test_backup_resumes_after_s3_outage(
    start_gunicorn, start_proxy, s3_port, s3_url, device, monkeypatch
):
    proxy, endpoint_url = start_proxy(f"http://127.0.0.1:{s3_port}")
    monkeypatch.setenv("AWS_ENDPOINT_URL_S3", endpoint_url)
    device = Device(start_gunicorn(storage_url=s3_url), device.session)
    backup_path = device.start_backup()
    device.upload_data(backup_path)

    proxy.stop()
    outage_responses = [
        device.upload_image(backup_path),
        device.send_request("GET", f"{backup_path}/data"),
        device.complete_backup(backup_path),
    ]
    proxy.start()

    assert {get_error(response) for response in outage_responses} == {(503, "storage_unavailable")}
    assert device.restore_backup(device.create_backup()) == [DATA, IMAGE]
