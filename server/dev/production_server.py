"""Runs the production entry point under gunicorn, for tests and benchmarks."""

import os
import secrets
import sys
from collections.abc import Iterator, Mapping
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path
from subprocess import Popen

from dev.processes import find_free_port, run_process, wait_for_http_response
from pinfolio.settings import Settings

PRODUCTION_APP_NAME = "pinfolio.wsgi:app"


def build_environment(settings: Settings) -> dict[str, str]:
    """Return settings as environment variables, with random keys of production length."""
    variables = {name.upper(): "" if value is None else str(value) for name, value in settings}
    keys = {"SECRET_KEY": secrets.token_hex(), "EMAIL_HASH_KEY": secrets.token_hex()}
    return os.environ | variables | keys


def build_gunicorn_command(port: int, app_name: str = PRODUCTION_APP_NAME) -> list[str]:
    options = [f"--bind=127.0.0.1:{port}", "--graceful-timeout=0"]
    return [sys.executable, "-m", "gunicorn", *options, app_name]


def run_celery_worker(environment: Mapping[str, str]) -> AbstractContextManager[Popen[bytes]]:
    # The solo pool runs tasks in the worker's own process, so killing that process ends them.
    options = ["--pool=solo", "--without-mingle"]
    command = [sys.executable, "-m", "celery", "--app=pinfolio.wsgi:celery_app", "worker", *options]
    return run_process(command, environment)


@contextmanager
def run_production_server(
    environment: Mapping[str, str], log_path: Path, app_name: str = PRODUCTION_APP_NAME
) -> Iterator[str]:
    """Yield the base URL of a server that is ready for requests."""
    port = find_free_port()
    with run_process(build_gunicorn_command(port, app_name), environment, log_path):
        base_url = f"http://127.0.0.1:{port}"
        wait_for_http_response(f"{base_url}/health/live")
        yield base_url
