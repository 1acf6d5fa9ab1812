"""Isolates the Redis keys of one development server or test from all others."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import redis

from dev.settings import DevelopmentSettings
from pinfolio.rate_limits import REDIS_TIMEOUT_SECONDS


@contextmanager
def create_temporary_key_prefix() -> Iterator[str]:
    """Yield a unique value for REDIS_KEY_PREFIX, then delete the keys that have it."""
    redis_url = DevelopmentSettings().redis_url
    with redis.Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as client:
        try:
            client.ping()
        except redis.RedisError as error:
            raise SystemExit(f"Cannot use Redis. Start it, or set REDIS_URL.\n{error}") from None

        key_prefix = f"pinfolio-temporary-{uuid4().hex}"
        try:
            yield key_prefix
        finally:
            for key in client.scan_iter(f"{key_prefix}:*", count=1000):
                client.delete(key)
