"""Sends events to sockets. Call these functions after the commit, because the app refetches."""

import logging
from collections.abc import Sequence
from enum import StrEnum, auto
from uuid import UUID

from flask import Flask, current_app
from socketio import RedisManager
from sqlalchemy.exc import SQLAlchemyError

from pinfolio.auth.accounts import select_active_session_ids
from pinfolio.database import db
from pinfolio.redis_options import REDIS_TIMEOUT_OPTIONS
from pinfolio.settings import Settings

logger = logging.getLogger(__name__)


class Event(StrEnum):
    ENTITLEMENT_CHANGED = auto()
    SESSION_REVOKED = auto()
    BACKUPS_CHANGED = auto()


def init_publisher(app: Flask, settings: Settings) -> None:
    # Not the socket server's own manager: its idle subscription cannot have a read timeout.
    app.extensions["event_publisher"] = RedisManager(
        settings.redis_url,
        channel=get_channel_name(settings),
        write_only=True,
        logger=logger,
        redis_options=REDIS_TIMEOUT_OPTIONS,
    )


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:socketio"


def get_room_name(session_id: UUID) -> str:
    return f"session:{session_id}"


def emit_to_account(event: Event, account_id: UUID) -> None:
    # There is no room per account: a socket would stay in it after its session ended.
    query = select_active_session_ids(account_id)
    try:
        with db.engine.connect() as connection:
            session_ids = connection.scalars(query).all()
    except SQLAlchemyError as error:
        logger.error("Cannot emit %s: %s", event, error)
        return
    emit_to_sessions(event, session_ids)


def emit_to_sessions(event: Event, session_ids: Sequence[UUID]) -> None:
    # Socket.IO treats an empty list of rooms as a broadcast.
    if not session_ids:
        return
    publisher: RedisManager = current_app.extensions["event_publisher"]
    # RedisManager logs a Redis failure and does not raise it.
    publisher.emit(event, data=None, to=[get_room_name(session_id) for session_id in session_ids])
