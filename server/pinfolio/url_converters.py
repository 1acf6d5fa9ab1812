"""Types of path parameters. A path that does not match gets 404."""

from werkzeug.routing import BaseConverter


class Sha256Converter(BaseConverter):
    regex = "[0-9a-f]{64}"
