"""Limits on the size and depth of request bodies."""

from typing import Any

from flask import Flask, Request, request
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge

MAX_BODY_BYTES = 16 * 1024
# Werkzeug truncates a chunked body at its limit without an error. An extra byte distinguishes
# a truncated body from one of exactly the maximum size.
OVERFLOW_BYTES = 1


class LimitedRequest(Request):
    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        if len(self.get_data()) == self.max_content_length:
            raise RequestEntityTooLarge
        try:
            return super().get_json(force=force, silent=silent, cache=cache)
        except RecursionError as error:
            raise BadRequest from error


def init_body_limits(app: Flask) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + OVERFLOW_BYTES
    app.request_class = LimitedRequest


def set_body_limit(max_bytes: int) -> None:
    """Replace MAX_BODY_BYTES for the current request, before its body is read."""
    request.max_content_length = max_bytes + OVERFLOW_BYTES
