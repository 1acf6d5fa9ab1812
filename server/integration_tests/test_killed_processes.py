import os
import re
import signal

import pytest

from dev.processes import retry_until_timeout
from dev.production_server import build_environment, run_celery_worker
from pinfolio.backups.models import Backup
from tests.api import send_scheduled_task, wait_for_row_count
from tests.device import DATA, IMAGE, LARGE_IMAGE, Device, compute_sha256
from tests.stored_files import read_stored_files, wait_for_file_count


@retry_until_timeout
def wait_for_stored_files(storage, device, expected_files):
    assert read_stored_files(storage, device) == expected_files


@pytest.mark.parametrize("storage_url", ["directory"], indirect=True)
def test_backup_resumes_after_gunicorn_worker_is_killed_during_upload(
    start_gunicorn, device, log_path, storage_directory
):
    device = Device(start_gunicorn(), device.session)
    [worker_pid] = re.findall(r"Booting worker with pid: (\d+)", log_path.read_text())
    backup_path = device.start_backup(DATA, [LARGE_IMAGE])
    device.upload_data(backup_path)

    with device.upload_first_half(backup_path, LARGE_IMAGE):
        wait_for_file_count(storage_directory / "partial", 1)
        os.kill(int(worker_pid), signal.SIGKILL)
    missing = device.get_missing_files(backup_path)
    retry_path = device.create_backup(DATA, [LARGE_IMAGE])

    assert missing == {"isDataMissing": False, "imageIds": [compute_sha256(LARGE_IMAGE)]}
    assert device.restore_backup(retry_path, [LARGE_IMAGE]) == [DATA, LARGE_IMAGE]


@pytest.mark.parametrize("storage_url", ["s3"], indirect=True)
def test_pruning_resumes_after_celery_is_killed(
    client, device, settings, database, storage, unresponsive_port
):
    for data in (b"1", b"2", b"3", b"4"):
        device.create_backup(data, [IMAGE])
    environment = build_environment(settings)
    # This worker deletes the oldest backup's rows, and then blocks before it deletes any file.
    blocking_endpoint = {"AWS_ENDPOINT_URL_S3": f"http://127.0.0.1:{unresponsive_port}"}

    with run_celery_worker(environment | blocking_endpoint) as worker:
        wait_for_row_count(database, Backup, 3)
        worker.kill()
    client.application.extensions["celery"].control.purge()
    send_scheduled_task(client, "enqueue-due-pruning")

    with run_celery_worker(environment):
        wait_for_stored_files(storage, device, [b"2", b"3", b"4", IMAGE])
