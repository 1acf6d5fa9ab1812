"""A Socket.IO client that connects as the app does."""

from contextlib import contextmanager

import redis
import socketio

from dev.processes import retry_until_timeout

SOCKET_TIMEOUT_SECONDS = 60


@contextmanager
def open_socket(base_url, session, origin=None):
    options = {"reconnection": False, "websocket_extra_options": {"origin": origin}}
    with socketio.SimpleClient(**options) as socket:
        socket.connect(
            base_url,
            auth={"token": session["token"]},
            transports=["websocket"],
            wait_timeout=SOCKET_TIMEOUT_SECONDS,
        )
        yield socket


def receive_event(socket):
    [event_name] = socket.receive(SOCKET_TIMEOUT_SECONDS)
    return event_name


@retry_until_timeout
def wait_for_subscriber(settings):
    """An API process subscribes in the background, after its first socket connects."""
    with redis.Redis.from_url(settings.redis_url) as client:
        assert client.pubsub_channels(f"{settings.redis_key_prefix}:socketio")
