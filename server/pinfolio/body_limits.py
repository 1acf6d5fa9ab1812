"""Limits on the size and depth of request bodies."""

from typing import Any

from flask import Flask, Request
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge

MAX_BODY_BYTES = 16 * 1024


class LimitedRequest(Request):
    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        if len(self.get_data()) == self.max_content_length:
            raise RequestEntityTooLarge
        try:
            return super().get_json(force=force, silent=silent, cache=cache)
        except RecursionError as error:
            raise BadRequest from error


def init_body_limits(app: Flask) -> None:
    # Werkzeug truncates a chunked body at MAX_CONTENT_LENGTH without an error. The extra byte
    # distinguishes a truncated body from one of exactly MAX_BODY_BYTES.
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + 1
    app.request_class = LimitedRequest
