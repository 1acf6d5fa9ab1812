"""Creates, migrates and drops PostgreSQL databases for development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import flask_migrate
import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import URL

from dev.app import create_development_app
from dev.settings import DevelopmentSettings
from pinfolio.database import CONNECT_TIMEOUT_SECONDS, db, parse_database_url


def prepare_database(database_url: str) -> None:
    """Create the database at database_url if it is absent, and apply all migrations."""
    url = parse_database_url(database_url)
    with _connect_to_server(url) as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database])
        if rows.fetchone() is None:
            connection.execute(SQL("CREATE DATABASE {}").format(_get_database_identifier(url)))

    with create_development_app(DevelopmentSettings(database_url=database_url)).app_context():
        flask_migrate.upgrade()
        db.engine.dispose()


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, then drop it."""
    server_url = parse_database_url(DevelopmentSettings().database_url)
    url = server_url.set(database=f"pinfolio_temporary_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with _connect_to_server(url) as connection:
            statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(_get_database_identifier(url)))


def _get_database_identifier(url: URL) -> Identifier:
    if not url.database:
        raise SystemExit(f"DATABASE_URL has no database name: {url}")
    return Identifier(url.database)


@contextmanager
def _connect_to_server(url: URL) -> Iterator[psycopg.Connection]:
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
