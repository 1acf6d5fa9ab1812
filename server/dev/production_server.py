"""Runs the production entry point under gunicorn, for tests and benchmarks."""

import os
import secrets
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

from dev.processes import find_free_port, run_process, wait_for_http_response
from pinfolio.settings import Settings


def build_environment(settings: Settings) -> dict[str, str]:
    """Return settings as environment variables, with random keys of production length."""
    variables = {name.upper(): "" if value is None else str(value) for name, value in settings}
    keys = {"SECRET_KEY": secrets.token_hex(), "EMAIL_HASH_KEY": secrets.token_hex()}
    return os.environ | variables | keys


def build_gunicorn_command(port: int) -> list[str]:
    options = [f"--bind=127.0.0.1:{port}", "--graceful-timeout=0"]
    return [sys.executable, "-m", "gunicorn", *options, "pinfolio.wsgi:app"]


@contextmanager
def run_production_server(environment: Mapping[str, str], log_path: Path) -> Iterator[str]:
    """Yield the base URL of a server that is ready for requests."""
    port = find_free_port()
    with run_process(build_gunicorn_command(port), environment, log_path):
        base_url = f"http://127.0.0.1:{port}"
        wait_for_http_response(f"{base_url}/health/live")
        yield base_url
