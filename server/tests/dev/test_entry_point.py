import os
import signal
import subprocess
import sys

import pytest

from dev.processes import SERVER_DIRECTORY, find_free_port, wait_for_http_response

DEV_COMMAND = [sys.executable, "-m", "dev", "--temporary-database", "--no-reload"]
PYTEST_COMMAND = [sys.executable, "-m", "pytest", "--collect-only"]


@pytest.fixture
def start_process(exit_stack):
    def start_command(command, variables):
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=os.environ | variables,
            stderr=subprocess.PIPE,
            text=True,
            start_new_session=True,
        )
        exit_stack.enter_context(process)
        exit_stack.callback(process.terminate)
        return process

    return start_command


@pytest.mark.parametrize(
    ("send_signal", "signal_number"),
    [(os.killpg, signal.SIGINT), (os.kill, signal.SIGTERM)],
    ids=["ctrl_c", "sigterm"],
)
def test_signal_stops_every_process(start_process, send_signal, signal_number):
    port = find_free_port()
    process = start_process(DEV_COMMAND, {"PORT": str(port)})
    wait_for_http_response(f"http://127.0.0.1:{port}/health/ready")

    send_signal(process.pid, signal_number)
    # Every descendant inherits stderr, so the pipe closes only after all of them have exited.
    process.communicate(timeout=60)

    assert process.returncode == 0


@pytest.mark.parametrize("command", [DEV_COMMAND, PYTEST_COMMAND], ids=["dev", "pytest"])
@pytest.mark.parametrize(
    ("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_connection_failure_names_address_and_setting(
    start_process, closed_port, command, name, scheme
):
    process = start_process(command, {name: f"{scheme}://user:secret@127.0.0.1:{closed_port}"})

    _, error_output = process.communicate(timeout=60)

    assert process.returncode != 0
    assert f"{scheme}://user:***@127.0.0.1:{closed_port}. Start it, or set {name}" in error_output
