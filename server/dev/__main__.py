"""Prepares the development database, then runs the API and Celery until interrupted."""

import argparse
import os
import signal
import sys
import time
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Event

from dev.app import create_development_app
from dev.databases import create_temporary_database, prepare_development_database
from dev.logins import reset_test_logins
from dev.processes import POLL_INTERVAL_SECONDS, run_process
from dev.redis_keys import create_temporary_key_prefix
from dev.settings import DevelopmentSettings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1", help="interface to listen on")
    parser.add_argument("--port", type=int, default=os.environ.get("PORT") or 8000)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database and storage directory, and delete both on exit",
    )
    parser.add_argument(
        "--reload",
        action=argparse.BooleanOptionalAction,
        default=True,
        help="restart the API when a source file changes",
    )
    return parser.parse_args()


def build_api_command(host: str, port: int, reload: bool) -> list[str]:
    # One worker, because ConsoleMailer keeps codes in memory.
    options = [f"--bind={host}:{port}", "--workers=1", "--graceful-timeout=2"]
    if reload:
        options.append("--reload")
    return [sys.executable, "-m", "gunicorn", *options, "dev.wsgi:app"]


def build_celery_command(schedule_directory: str) -> list[str]:
    options = ["--beat", f"--schedule={schedule_directory}/schedule", "--concurrency=1"]
    return [
        sys.executable,
        "-m",
        "celery",
        "--quiet",
        "--app=dev.wsgi:celery_app",
        "worker",
        *options,
    ]


def create_shutdown_event() -> Event:
    """Return an event that termination signals set, so that no signal interrupts the cleanup."""
    event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: event.set())
    return event


def main() -> None:
    arguments = parse_arguments()
    shutdown_event = create_shutdown_event()

    with ExitStack() as stack:
        os.environ["REDIS_KEY_PREFIX"] = stack.enter_context(create_temporary_key_prefix())
        if arguments.temporary_database:
            os.environ["STORAGE_URL"] = Path(stack.enter_context(TemporaryDirectory())).as_uri()
            os.environ["DATABASE_URL"] = stack.enter_context(create_temporary_database())
        else:
            prepare_development_database()
        reset_test_logins(create_development_app(DevelopmentSettings()))

        commands = {
            "Celery": build_celery_command(stack.enter_context(TemporaryDirectory())),
            "gunicorn": build_api_command(arguments.host, arguments.port, arguments.reload),
        }
        processes = {
            name: stack.enter_context(run_process(command)) for name, command in commands.items()
        }

        while not shutdown_event.is_set():
            for name, process in processes.items():
                if process.poll() is not None:
                    raise SystemExit(f"{name} exited with status {process.returncode}")
            time.sleep(POLL_INTERVAL_SECONDS)


if __name__ == "__main__":
    main()
