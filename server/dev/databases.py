"""Creates, migrates and drops PostgreSQL databases for development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import flask_migrate
import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.app import create_development_app
from dev.settings import DevelopmentSettings
from pinfolio.database import CONNECT_TIMEOUT_SECONDS, db


@contextmanager
def connect_to_postgresql() -> Iterator[psycopg.Connection]:
    """Yield a connection to the server of DATABASE_URL. Exit if it fails or refuses a statement."""
    url = make_url(DevelopmentSettings().database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        with psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            yield connection
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at {url}. Start it, or set DATABASE_URL. "
            f"The role needs CREATEDB.\n{error}"
        ) from None


def prepare_development_database() -> None:
    """Create the database of DATABASE_URL if it is absent, and apply all migrations."""
    database_url = DevelopmentSettings().database_url
    name = make_url(database_url).database
    if not name:
        raise SystemExit(f"DATABASE_URL has no database name: {make_url(database_url)}")
    _create_database_if_absent(name)
    _migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, then drop it."""
    name = f"pinfolio_temporary_{uuid4().hex}"
    url = make_url(DevelopmentSettings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    _create_database_if_absent(name)
    try:
        _migrate_database(database_url)
        yield database_url
    finally:
        _drop_database(name)


def _create_database_if_absent(name: str) -> None:
    with connect_to_postgresql() as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if rows.fetchone() is None:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


def _migrate_database(database_url: str) -> None:
    with create_development_app(DevelopmentSettings(database_url=database_url)).app_context():
        flask_migrate.upgrade()
        db.engine.dispose()


def _drop_database(name: str) -> None:
    with connect_to_postgresql() as connection:
        # WITH (FORCE) needs a superuser while autovacuum is connected to the database.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(SQL("DROP DATABASE {}").format(Identifier(name)))
