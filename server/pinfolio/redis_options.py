"""The connection options that all Redis clients share."""

REDIS_TIMEOUT_SECONDS = 2
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
