"""Rate limits, counted in Redis. While Redis is unreachable, every limited request fails."""

import math
import time
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import RateLimitItem

from pinfolio.redis_options import REDIS_TIMEOUT_OPTIONS
from pinfolio.settings import Settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
# The TTL command of Redis rounds to the nearest second.
MAX_TTL_ERROR_SECONDS = 0.5


def get_client_key() -> str:
    """Return the client's IPv4 address, or its IPv6 /64 network, all of which one host can use."""
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except AddressValueError:
        return remote_address
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


limiter = Limiter(get_client_key, swallow_errors=False, in_memory_fallback_enabled=False)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "key_prefix": f"{settings.redis_key_prefix}:limits",
        **REDIS_TIMEOUT_OPTIONS,
    }
    limiter.init_app(app)


def get_retry_after_seconds(rate: RateLimitItem, reset_timestamp: float) -> int:
    """Return a delay after which the current window of rate has certainly ended."""
    delay_seconds = math.ceil(reset_timestamp - time.time() + MAX_TTL_ERROR_SECONDS)
    return max(1, min(delay_seconds, rate.get_expiry()))
