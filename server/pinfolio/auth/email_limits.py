"""Limits per email address: how often a code is sent, and how many codes are evaluated."""

from dataclasses import dataclass

from limits import RateLimitItem, parse

from pinfolio.errors import ApiError, ErrorCode
from pinfolio.rate_limits import get_retry_after_seconds, limiter


@dataclass(frozen=True)
class EmailLimit:
    name: str
    rate: RateLimitItem


RESEND_INTERVAL = EmailLimit("resend", parse("1 per 30 seconds"))
HOURLY_CODES = EmailLimit("hourly_codes", parse("5 per hour"))
REQUEST_LIMITS = (RESEND_INTERVAL, HOURLY_CODES)

RECENT_ATTEMPTS = EmailLimit("recent_attempts", parse("5 per 15 minutes"))
DAILY_ATTEMPTS = EmailLimit("daily_attempts", parse("20 per day"))
# The window of RECENT_ATTEMPTS starts at the first failure; this one starts at the fifth.
LOCKOUT = EmailLimit("lockout", parse("1 per 15 minutes"))
ATTEMPT_LIMITS = (RECENT_ATTEMPTS, DAILY_ATTEMPTS, LOCKOUT)


def reserve_code_request(email_hash: str) -> None:
    """Start the resend interval, which excludes concurrent requests, or raise a 429 ApiError."""
    if _is_exhausted(HOURLY_CODES, email_hash) or not _consume_limit(RESEND_INTERVAL, email_hash):
        headers = {"Retry-After": str(get_resend_delay_seconds(email_hash))}
        raise ApiError(429, ErrorCode.RATE_LIMITED, "Too many code requests for email", headers)


def record_sent_code(email_hash: str) -> None:
    _consume_limit(HOURLY_CODES, email_hash)


def get_resend_delay_seconds(email_hash: str) -> int:
    return _get_delay_seconds(REQUEST_LIMITS, email_hash)


def clear_resend_interval(email_hash: str) -> None:
    _clear_limit(RESEND_INTERVAL, email_hash)


def reserve_attempt(email_hash: str) -> None:
    """Count an attempt before its code is evaluated, or raise a 429 ApiError.

    Counting only after a failure would let concurrent requests exceed the limit.
    """
    is_allowed = (
        not _is_exhausted(LOCKOUT, email_hash)
        and _consume_limit(RECENT_ATTEMPTS, email_hash)
        and _consume_limit(DAILY_ATTEMPTS, email_hash)
    )
    if not is_allowed:
        headers = {"Retry-After": str(_get_delay_seconds(ATTEMPT_LIMITS, email_hash))}
        raise ApiError(429, ErrorCode.SIGN_IN_LOCKED, "Too many failed attempts for email", headers)


def record_failed_attempt(email_hash: str) -> None:
    if _is_exhausted(RECENT_ATTEMPTS, email_hash):
        _consume_limit(LOCKOUT, email_hash)


def clear_limits(email_hash: str) -> None:
    for limit in (*REQUEST_LIMITS, *ATTEMPT_LIMITS):
        _clear_limit(limit, email_hash)


def _consume_limit(limit: EmailLimit, email_hash: str) -> bool:
    return limiter.limiter.hit(limit.rate, limit.name, email_hash)


def _is_exhausted(limit: EmailLimit, email_hash: str) -> bool:
    return not limiter.limiter.test(limit.rate, limit.name, email_hash)


def _clear_limit(limit: EmailLimit, email_hash: str) -> None:
    limiter.limiter.clear(limit.rate, limit.name, email_hash)


def _get_delay_seconds(limits: tuple[EmailLimit, ...], email_hash: str) -> int:
    """Return the seconds until all of limits allow a request, and at least 1."""
    delays = []
    for limit in limits:
        window = limiter.limiter.get_window_stats(limit.rate, limit.name, email_hash)
        if window.remaining == 0:
            delays.append(get_retry_after_seconds(limit.rate, window.reset_time))
    return max(delays, default=1)
