"""Converts every exception to an ErrorResponse."""

import logging

import redis
import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from flask_limiter import RateLimitExceeded
from werkzeug.datastructures import Headers

from pinfolio.errors import ApiError, ErrorCode
from pinfolio.logs import format_redacted_traceback
from pinfolio.rate_limits import get_retry_after_seconds, limiter
from pinfolio.storage.interface import StorageError

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
    422: ErrorCode.VALIDATION_FAILED,
    500: ErrorCode.INTERNAL_ERROR,
}


def init_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _render_error)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit_error)
    app.register_error_handler(redis.RedisError, _handle_redis_error)
    app.register_error_handler(sqlalchemy.exc.OperationalError, _handle_database_error)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, _handle_database_error)
    app.register_error_handler(StorageError, _handle_storage_error)
    app.register_error_handler(Exception, _handle_unexpected_error)


def _render_error(error: ApiError) -> Response:
    response = jsonify(error.body.model_dump(mode="json", by_alias=True))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def _handle_http_error(error: HTTPError) -> Response:
    code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    message = (
        _describe_invalid_fields(error.detail)
        if code is ErrorCode.VALIDATION_FAILED
        else str(error.message)
    )
    headers = dict(Headers(error.headers))
    # Werkzeug's exceptions declare an HTML body.
    headers.pop("Content-Type", None)
    return _render_error(ApiError(error.status_code, code, message, headers))


def _describe_invalid_fields(errors_by_location: dict[str, dict[str, list[str]]]) -> str:
    return "; ".join(
        f"{field_name}: {', '.join(messages)}"
        for errors_by_field in errors_by_location.values()
        for field_name, messages in errors_by_field.items()
    )


def _handle_rate_limit_error(error: RateLimitExceeded) -> Response:
    breached = next(limit for limit in limiter.current_limits if limit.breached)
    reset_timestamp, _ = breached.window
    headers = {"Retry-After": str(get_retry_after_seconds(breached.limit, reset_timestamp))}
    message = f"The client address exceeded the limit of {error.description}"
    return _render_error(ApiError(429, ErrorCode.RATE_LIMITED, message, headers))


def _handle_redis_error(error: redis.RedisError) -> Response:
    logger.error("Redis is unavailable: %s", error)
    return _render_error(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable"))


def _handle_database_error(error: sqlalchemy.exc.SQLAlchemyError) -> Response:
    logger.error("PostgreSQL is unavailable: %s", error)
    return _render_error(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL is unavailable"))


def _handle_storage_error(error: StorageError) -> Response:
    logger.error("The storage is unavailable: %s", error)
    return _render_error(ApiError(503, ErrorCode.STORAGE_UNAVAILABLE, "The storage is unavailable"))


def _handle_unexpected_error(error: Exception) -> Response:
    logger.error(
        "Unhandled exception in %s\n%s", request.endpoint, format_redacted_traceback(error)
    )
    return _render_error(ApiError(500, ErrorCode.INTERNAL_ERROR, "Internal Server Error"))
