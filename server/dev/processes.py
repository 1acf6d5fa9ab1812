"""Child processes of the development server, tests and benchmarks."""

import socket
import subprocess
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, nullcontext
from pathlib import Path

import urllib3
from tenacity import retry, stop_after_delay, wait_fixed

SERVER_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 60
SHUTDOWN_TIMEOUT_SECONDS = 15
POLL_INTERVAL_SECONDS = 0.1

retry_until_timeout = retry(
    stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS),
    wait=wait_fixed(POLL_INTERVAL_SECONDS),
    reraise=True,
)


@contextmanager
def run_process(
    command: Sequence[str | Path],
    environment: Mapping[str, str] | None = None,
    log_path: Path | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run command until the context exits. Without log_path, it inherits stdout and stderr."""
    with log_path.open("ab") if log_path else nullcontext() as log_file:
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file
        )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@retry_until_timeout
def wait_for_http_response(url: str) -> None:
    urllib3.request("GET", url, retries=False, timeout=5, headers={"Connection": "close"})
