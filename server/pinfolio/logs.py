"""Keeps email addresses, codes, tokens and coordinates out of the logs."""

import logging
import re
import traceback

QUERY_STRING_PATTERN = re.compile(r"\?\S+")
INVALID_REQUEST_PATTERN = re.compile(r"(Invalid request) from .*", re.DOTALL)


def configure_logging() -> None:
    logging.basicConfig(format="[%(asctime)s] [%(levelname)s] %(name)s: %(message)s")


def format_redacted_traceback(error: BaseException) -> str:
    """Format the frames and types of error and its causes. Messages can quote request data."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    description = f"{frames}{type(error).__module__}.{type(error).__qualname__}"
    if error.__cause__ is None:
        return description
    return f"{description}\nCaused by:\n{format_redacted_traceback(error.__cause__)}"


def redact_request_data(record: logging.LogRecord) -> bool:
    """Filter gunicorn's error log, which quotes malformed requests and the URIs of failed ones."""
    message = INVALID_REQUEST_PATTERN.sub(r"\1", record.getMessage())
    record.msg = QUERY_STRING_PATTERN.sub("", message)
    record.args = None
    return True
