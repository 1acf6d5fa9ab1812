import os
import signal
import subprocess
import sys

import pytest

from dev.processes import SERVER_DIRECTORY, find_free_port, wait_for_http_response

COMMAND = [sys.executable, "-m", "dev", "--temporary-database", "--no-reload"]


@pytest.fixture
def start_entry_point(exit_stack):
    def start_process(**variables):
        process = subprocess.Popen(
            COMMAND,
            cwd=SERVER_DIRECTORY,
            env=os.environ | variables,
            stderr=subprocess.PIPE,
            text=True,
            start_new_session=True,
        )
        exit_stack.enter_context(process)
        exit_stack.callback(process.terminate)
        return process

    return start_process


@pytest.mark.parametrize(
    ("send_signal", "signal_number"),
    [(os.killpg, signal.SIGINT), (os.kill, signal.SIGTERM)],
    ids=["ctrl_c", "sigterm"],
)
def test_signal_stops_every_process(start_entry_point, send_signal, signal_number):
    port = find_free_port()
    process = start_entry_point(PORT=str(port))
    wait_for_http_response(f"http://127.0.0.1:{port}/health/ready")

    send_signal(process.pid, signal_number)
    # Every descendant inherits stderr, so the pipe closes only after all of them have exited.
    process.communicate(timeout=60)

    assert process.returncode == 0


@pytest.mark.parametrize(
    ("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_connection_failure_names_setting_and_address(start_entry_point, closed_port, name, scheme):
    process = start_entry_point(**{name: f"{scheme}://127.0.0.1:{closed_port}"})

    _, error_output = process.communicate(timeout=60)

    assert f"set {name}" in error_output
    assert f"127.0.0.1:{closed_port}" in error_output
