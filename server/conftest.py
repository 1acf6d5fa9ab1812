"""The fixtures that tests/ and integration_tests/ share."""

import socket
from contextlib import ExitStack

import pytest
import redis
from aiosmtpd.controller import Controller
from sqlalchemy import create_engine, delete

from dev.databases import connect_to_postgresql, create_temporary_database
from dev.processes import STARTUP_TIMEOUT_SECONDS, find_free_port
from dev.production_server import build_environment, run_production_server
from dev.purchases import FakePurchaseVerifier
from dev.redis_keys import connect_to_redis, create_temporary_key_prefix
from dev.settings import DevelopmentSettings
from pinfolio.app import create_app
from pinfolio.auth.mailer import SmtpMailer
from pinfolio.database import Base, db, parse_database_url
from pinfolio.settings import Settings
from pinfolio.storage.service import create_storage
from tests.api import OTHER_EMAIL, sign_in
from tests.device import Device
from tests.http_client import HttpClient
from tests.inbox import Inbox


def pytest_sessionstart():
    """Report an unreachable PostgreSQL or Redis once, instead of once for each test."""
    try:
        with connect_to_postgresql(), connect_to_redis():
            return
    except SystemExit as error:
        raise pytest.UsageError(error.code) from None


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def database_engine(database_url):
    engine = create_engine(
        parse_database_url(database_url), isolation_level="AUTOCOMMIT", client_encoding="utf8"
    )
    yield engine
    engine.dispose()


@pytest.fixture
def database(database_engine):
    """A connection to the empty database. It sees only what the application has committed."""
    with database_engine.connect() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(delete(table))
        yield connection


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_smtp_server(inbox, exit_stack):
    """Return a function that takes aiosmtpd options, starts a server and returns its port."""

    def start_server(**options):
        controller = Controller(
            inbox,
            hostname="127.0.0.1",
            port=find_free_port(),
            ready_timeout=STARTUP_TIMEOUT_SECONDS,
            **options,
        )
        controller.start()
        exit_stack.callback(controller.stop)
        return controller.port

    return start_server


@pytest.fixture
def storage_directory(tmp_path):
    directory = tmp_path / "storage"
    directory.mkdir()
    return directory


@pytest.fixture
def storage_url(storage_directory):
    return storage_directory.as_uri()


@pytest.fixture
def storage(storage_url):
    return create_storage(storage_url)


@pytest.fixture
def key_prefix():
    with create_temporary_key_prefix() as prefix:
        yield prefix


@pytest.fixture
def settings(database, database_url, key_prefix, start_smtp_server, storage_url):
    return Settings(
        database_url=database_url,
        redis_url=DevelopmentSettings().redis_url,
        redis_key_prefix=key_prefix,
        routing_url=None,
        storage_url=storage_url,
        secret_key="s" * 32,
        email_hash_key="e" * 32,
        trusted_proxy_count=0,
        mail_server="127.0.0.1",
        mail_port=start_smtp_server(),
        mail_use_tls=False,
        mail_default_sender="Pinfolio <sign-in@example.org>",
    )


@pytest.fixture
def redis_client(settings):
    with redis.Redis.from_url(settings.redis_url, decode_responses=True) as client:
        yield client


@pytest.fixture
def list_redis_keys(settings, redis_client):
    return lambda: list(redis_client.scan_iter(f"{settings.redis_key_prefix}:*", count=1000))


@pytest.fixture
def advance_redis_time(redis_client, list_redis_keys):
    """Return a function that shortens the time to live of this test's keys by some seconds."""

    def advance_time(seconds):
        for key in list_redis_keys():
            redis_client.pexpire(key, redis_client.pttl(key) - round(seconds * 1000))

    return advance_time


@pytest.fixture
def create_client(settings, exit_stack):
    """Return a function that creates an application with other settings, and returns its client."""

    def create_test_client(mailer=None, routing_engine=None, purchase_verifier=None, **overrides):
        app = create_app(
            settings.model_copy(update=overrides),
            mailer=mailer or SmtpMailer(),
            routing_engine=routing_engine,
            purchase_verifier=purchase_verifier,
        )
        with app.app_context():
            exit_stack.callback(db.engine.dispose)
        return app.test_client()

    return create_test_client


@pytest.fixture
def client(create_client):
    return create_client(purchase_verifier=FakePurchaseVerifier())


@pytest.fixture
def free_device(client, inbox):
    return Device(client, sign_in(client, inbox))


@pytest.fixture
def device(free_device):
    """A device whose account has an active entitlement."""
    assert free_device.submit_purchase().status_code == 200
    return free_device


@pytest.fixture
def second_device(client, inbox):
    """Another session of the same account."""
    return Device(client, sign_in(client, inbox))


@pytest.fixture
def other_account_device(client, inbox):
    return Device(client, sign_in(client, inbox, OTHER_EMAIL))


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "gunicorn.log"


@pytest.fixture
def start_gunicorn(settings, log_path, exit_stack):
    """Return a function that starts a production server with other settings, and its client."""

    def start_server(**overrides):
        environment = build_environment(settings.model_copy(update=overrides))
        return HttpClient(exit_stack.enter_context(run_production_server(environment, log_path)))

    return start_server


@pytest.fixture
def closed_port():
    """A reserved loopback port that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture(params=["closed_port", "unresponsive_port"])
def unreachable_port(request):
    return request.getfixturevalue(request.param)
