"""The PostgreSQL connection and the base class of all models."""

from datetime import datetime
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, MetaData, make_url
from sqlalchemy.orm import DeclarativeBase, registry

from pinfolio.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECT_TIMEOUT_SECONDS = 3
POOL_SIZE = 10
# A burst of uploads queues here. The app allows 30 seconds for a response.
POOL_TIMEOUT_SECONDS = 20
STATEMENT_TIMEOUT_MS = 10_000
# Releases the account locks of an API host that vanished in the middle of a transaction.
IDLE_TRANSACTION_TIMEOUT_MS = 60_000
KEEPALIVE_INTERVAL_SECONDS = 5


class Base(DeclarativeBase):
    """Replaces db.Model, which mypy cannot check."""

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    registry = registry(metadata=metadata, type_annotation_map={datetime: DateTime(timezone=True)})


db = SQLAlchemy(metadata=Base.metadata)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "hide_parameters": True,
        "pool_pre_ping": True,
        "pool_size": POOL_SIZE,
        # An overflow connection is closed after use, and reconnecting slows a burst further.
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # On a cluster created in the C locale, psycopg would otherwise return text as bytes.
            "client_encoding": "utf8",
            "options": (
                f"-c statement_timeout={STATEMENT_TIMEOUT_MS} "
                f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_MS}"
            ),
            # The server enforces statement_timeout, so it has no effect during a network partition.
            "tcp_user_timeout": STATEMENT_TIMEOUT_MS,
            # Without keepalive probes, tcp_user_timeout does not cover the wait for a result.
            "keepalives_idle": KEEPALIVE_INTERVAL_SECONDS,
            "keepalives_interval": KEEPALIVE_INTERVAL_SECONDS,
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
