import pytest
from sqlalchemy import text

from tests.api import (
    get_account,
    get_error,
    get_route,
    obtain_code,
    request_code,
    sign_in,
    verify_code,
)
from tests.device import DATA, Device

SERVICE_UNAVAILABLE = (503, "service_unavailable")


def build_redis_url(port):
    return f"redis://127.0.0.1:{port}"


def build_database_url(port):
    return f"postgresql://127.0.0.1:{port}/pinfolio"


def test_correct_code_is_not_evaluated_without_redis(
    client, create_client, inbox, unreachable_port
):
    code = obtain_code(client, inbox)
    failing_client = create_client(redis_url=build_redis_url(unreachable_port))

    assert get_error(verify_code(failing_client, code)) == SERVICE_UNAVAILABLE


def test_incorrect_code_is_not_evaluated_without_redis(create_client, closed_port):
    client = create_client(redis_url=build_redis_url(closed_port))

    assert get_error(verify_code(client, "000000")) == SERVICE_UNAVAILABLE


def test_no_code_is_sent_without_redis(create_client, inbox, closed_port):
    client = create_client(redis_url=build_redis_url(closed_port))

    assert get_error(request_code(client)) == SERVICE_UNAVAILABLE
    assert inbox.messages == []


def test_route_returns_503_without_redis(create_client, closed_port):
    client = create_client(redis_url=build_redis_url(closed_port))

    assert get_error(get_route(client)) == SERVICE_UNAVAILABLE


def test_existing_session_works_without_redis(client, create_client, inbox, closed_port):
    session = sign_in(client, inbox)
    failing_client = create_client(redis_url=build_redis_url(closed_port))

    assert get_account(failing_client, session).status_code == 200


def test_readiness_fails_without_redis(create_client, closed_port):
    client = create_client(redis_url=build_redis_url(closed_port))

    assert get_error(client.get("/health/ready")) == SERVICE_UNAVAILABLE


def test_readiness_fails_without_database(create_client, closed_port):
    client = create_client(database_url=build_database_url(closed_port))

    assert get_error(client.get("/health/ready")) == SERVICE_UNAVAILABLE


def test_liveness_needs_neither_redis_nor_database(create_client, closed_port):
    client = create_client(
        redis_url=build_redis_url(closed_port), database_url=build_database_url(closed_port)
    )

    assert client.get("/health/live").status_code == 200


def test_request_returns_503_without_database(create_client, unreachable_port):
    client = create_client(database_url=build_database_url(unreachable_port))

    assert get_error(request_code(client)) == SERVICE_UNAVAILABLE


def test_token_check_returns_503_instead_of_401_without_database(create_client, closed_port):
    client = create_client(database_url=build_database_url(closed_port))

    assert get_error(get_account(client, {"token": "unverified"})) == SERVICE_UNAVAILABLE


def test_attempts_without_database_cause_no_lockout(client, create_client, inbox, closed_port):
    code = obtain_code(client, inbox)
    failing_client = create_client(database_url=build_database_url(closed_port))
    for _ in range(5):
        verify_code(failing_client, code)

    assert verify_code(client, code).status_code == 200


def test_api_reconnects_after_database_closes_connections(client, inbox, database):
    session = sign_in(client, inbox)

    database.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = current_user "
            "AND pid <> pg_backend_pid()"
        )
    )

    assert get_account(client, session).status_code == 200


def test_backup_completes_without_redis(create_client, device, unreachable_port):
    failing_client = create_client(redis_url=build_redis_url(unreachable_port))

    backup_path = Device(failing_client, device.session).create_backup()

    assert device.list_backup_paths() == [backup_path]


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [("PUT", "/data"), ("GET", "/data"), ("GET", "/missing"), ("POST", "/complete")],
)
def test_request_returns_503_without_storage_directory(
    device, storage_directory, method, path_suffix
):
    storage_directory.rmdir()

    response = device.send_request(method, device.start_backup() + path_suffix, data=DATA)

    assert get_error(response) == (503, "storage_unavailable")
