"""Runs a temporary Valhalla service for the integration tests and the benchmark."""

import os
import shutil
import signal
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.processes import find_free_port, wait_for_http_response

SERVICE_STAGES = ("loki", "thor", "odin", "meili")


@contextmanager
def run_valhalla(osm_extract_path: Path) -> Iterator[str]:
    """Build tiles from osm_extract_path, serve them on loopback, and yield the base URL."""
    if shutil.which("valhalla_service") is None:
        raise SystemExit("valhalla_service is not on PATH. See docs/server.md.")

    port = find_free_port()
    with TemporaryDirectory() as directory:
        config_path = _write_config(Path(directory), port)
        subprocess.run(
            ["valhalla_build_tiles", "--config", config_path, osm_extract_path],
            check=True,
            stdout=subprocess.DEVNULL,
        )
        with subprocess.Popen(
            ["valhalla_service", config_path, "1"],
            stdout=subprocess.DEVNULL,
            start_new_session=True,
        ) as process:
            try:
                base_url = f"http://127.0.0.1:{port}"
                wait_for_http_response(f"{base_url}/status")
                yield base_url
            finally:
                # pyvalhalla's launcher does not forward signals to the service, its child.
                os.killpg(process.pid, signal.SIGKILL)


def _write_config(directory: Path, port: int) -> Path:
    # By default Valhalla listens on every interface, and all instances share sockets in /tmp.
    options = [
        f"--httpd-service-listen=tcp://127.0.0.1:{port}",
        f"--httpd-service-loopback=ipc://{directory}/loopback",
        f"--httpd-service-interrupt=ipc://{directory}/interrupt",
        *(f"--{stage}-service-proxy=ipc://{directory}/{stage}" for stage in SERVICE_STAGES),
        f"--mjolnir-tile-dir={directory}/tiles",
        f"--mjolnir-tile-extract={directory}/tiles.tar",
    ]
    config_path = directory / "valhalla.json"
    config_path.write_bytes(subprocess.check_output(["valhalla_build_config", *options]))
    return config_path
