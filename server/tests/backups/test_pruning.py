import os
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from dev.production_server import build_environment, run_celery_worker
from pinfolio.backups.models import Backup
from pinfolio.backups.tasks import delete_partial_files
from pinfolio.storage.interface import StorageError
from tests.api import count_rows, send_scheduled_task
from tests.device import DATA, IMAGE, OTHER_IMAGE, Device
from tests.stored_files import read_stored_files, wait_for_file_count


def backdate_backups(database, days):
    database.execute(update(Backup).values(created_at=Backup.created_at - timedelta(days=days)))


def test_pruning_keeps_only_files_of_latest_three_backups(device, storage, run_due_pruning):
    for data in (b"1", b"2", b"3", b"4"):
        device.create_backup(data, [IMAGE])

    run_due_pruning()

    assert read_stored_files(storage, device) == [b"2", b"3", b"4", IMAGE]


def test_unfinished_backup_evicts_nothing(device, run_due_pruning):
    paths = [device.create_backup() for _ in range(3)]
    device.upload_backup()

    run_due_pruning()

    assert device.list_backup_paths() == paths[::-1]


def test_pruning_keeps_files_that_running_backup_needs(device, run_due_pruning):
    deleted_path, running_path = device.create_backup(), device.start_backup()
    device.send_request("DELETE", deleted_path)

    run_due_pruning()

    assert device.restore_backup(running_path) == [DATA, IMAGE]


def test_pruning_deletes_file_that_retry_does_not_need(device, storage, run_due_pruning):
    device.upload_backup(DATA, [IMAGE, OTHER_IMAGE])
    device.start_backup(DATA, [IMAGE])

    run_due_pruning()

    assert read_stored_files(storage, device) == [DATA, IMAGE]


@pytest.mark.parametrize(("age_days", "expected_files"), [(6, [DATA, IMAGE]), (8, [])])
def test_unfinished_backup_is_abandoned_after_seven_days(
    device, database, storage, run_due_pruning, age_days, expected_files
):
    device.upload_backup()
    backdate_backups(database, age_days)

    run_due_pruning()

    assert read_stored_files(storage, device) == expected_files


def test_completed_backup_is_never_abandoned(device, database, run_due_pruning):
    device.create_backup()
    backdate_backups(database, days=1000)

    run_due_pruning()

    assert count_rows(database, Backup) == 1


def test_account_deletion_keeps_identical_files_of_other_account(
    device, other_account_device, run_due_pruning
):
    other_account_device.submit_purchase()
    backup_path = other_account_device.create_backup()
    device.create_backup()
    device.send_request("DELETE", "/account")

    run_due_pruning()

    assert other_account_device.restore_backup(backup_path) == [DATA, IMAGE]


def test_pruning_is_repeated_after_storage_failure(
    device, storage, storage_directory, run_due_pruning
):
    device.send_request("DELETE", device.create_backup())
    moved_directory = storage_directory.rename(storage_directory.with_name("unmounted"))
    with pytest.raises(StorageError):
        run_due_pruning()
    moved_directory.rename(storage_directory)

    run_due_pruning()

    assert read_stored_files(storage, device) == []


def test_account_deleted_during_broker_outage_loses_its_files(
    client, create_client, device, closed_port, settings, storage_directory
):
    device.upload_backup()
    failing_client = create_client(redis_url=f"redis://127.0.0.1:{closed_port}")

    response = Device(failing_client, device.session).send_request("DELETE", "/account")
    send_scheduled_task(client, "enqueue-due-pruning")

    assert response.status_code == 204
    with run_celery_worker(build_environment(settings)):
        wait_for_file_count(storage_directory, 0)


@pytest.mark.usefixtures("client")
@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_partial_file_is_deleted_after_one_day(storage_directory, age_hours, is_kept):
    partial_path = storage_directory / "partial" / "interrupted"
    partial_path.parent.mkdir()
    partial_path.touch()
    timestamp = (datetime.now(UTC) - timedelta(hours=age_hours)).timestamp()
    os.utime(partial_path, (timestamp, timestamp))

    delete_partial_files()

    assert partial_path.exists() == is_kept
