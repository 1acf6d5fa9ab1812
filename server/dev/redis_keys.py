"""Isolates the Redis keys of one development server or test from all others."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import redis
from sqlalchemy import make_url

from dev.settings import DevelopmentSettings
from pinfolio.redis_options import REDIS_TIMEOUT_SECONDS


@contextmanager
def connect_to_redis() -> Iterator[redis.Redis]:
    """Yield a client of the server at REDIS_URL, or exit if the server does not respond."""
    redis_url = DevelopmentSettings().redis_url
    with redis.Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as client:
        try:
            client.ping()
        except redis.RedisError as error:
            # make_url masks the password.
            raise SystemExit(
                f"Cannot use Redis at {make_url(redis_url)}. Start it, or set REDIS_URL.\n{error}"
            ) from None
        yield client


@contextmanager
def create_temporary_key_prefix() -> Iterator[str]:
    """Yield a unique value for REDIS_KEY_PREFIX, then delete the keys that have it."""
    key_prefix = f"pinfolio-temporary-{uuid4().hex}"
    with connect_to_redis() as client:
        try:
            yield key_prefix
        finally:
            for key in client.scan_iter(f"{key_prefix}:*", count=1000):
                client.delete(key)
