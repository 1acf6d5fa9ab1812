"""The Socket.IO endpoint. A client authenticates when it connects, and only receives."""

from typing import Any

from flask import Flask
from flask_socketio import SocketIO, join_room
from pydantic import Field, ValidationError
from socketio import RedisManager, exceptions
from sqlalchemy.exc import SQLAlchemyError

from pinfolio.auth.service import find_session
from pinfolio.body_limits import MAX_BODY_BYTES
from pinfolio.errors import ErrorCode
from pinfolio.events.publisher import get_channel_name, get_room_name
from pinfolio.redis_options import REDIS_TIMEOUT_SECONDS
from pinfolio.schemas import Schema
from pinfolio.settings import Settings

ENGINE_OPTIONS: dict[str, Any] = {
    "async_mode": "gevent",
    # Long polling would need sticky sessions.
    "transports": ["websocket"],
    # Disables the Origin check, which protects cookies; the credential here is a token.
    # React Native derives Origin from the URL, which need not match Host behind a proxy.
    "cors_allowed_origins": [],
    "max_http_buffer_size": MAX_BODY_BYTES,
}


class SocketCredentials(Schema):
    token: str = Field(pattern=r"^[A-Za-z0-9_-]+$")


def init_sockets(app: Flask, settings: Settings) -> None:
    client_manager = RedisManager(
        settings.redis_url,
        channel=get_channel_name(settings),
        redis_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_keepalive": True,
        },
    )
    socket_server = SocketIO(app, client_manager=client_manager, **ENGINE_OPTIONS)
    socket_server.on_event("connect", _authenticate_socket)


def _authenticate_socket(auth: object = None) -> None:
    try:
        session = find_session(SocketCredentials.model_validate(auth).token)
    except ValidationError:
        session = None
    except SQLAlchemyError as error:
        raise exceptions.ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    if session is None:
        raise exceptions.ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
    join_room(get_room_name(session.id))
