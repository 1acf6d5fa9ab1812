"""Each test runs other requests in the middle of an operation, just before it calls the storage."""

from datetime import timedelta

import pytest
from sqlalchemy import update

from pinfolio.backups.models import PruningRequest
from tests.api import count_rows, get_error, run_concurrently, sign_in
from tests.device import DATA, IMAGE, OTHER_IMAGE, Device, build_manifest
from tests.stored_files import read_stored_files


@pytest.fixture
def run_before_storage_call(client, monkeypatch):
    """Return a function that runs callback once, before the next call of a storage method."""
    storage = client.application.extensions["storage"]

    def register_callback(method_name, callback):
        method = getattr(storage, method_name)

        def call_method(*arguments):
            monkeypatch.setattr(storage, method_name, method)
            callback()
            return method(*arguments)

        monkeypatch.setattr(storage, method_name, call_method)

    return register_callback


@pytest.mark.parametrize("method_name", ["list_files", "delete_files"])
def test_backup_created_during_pruning_of_same_content_is_intact(
    device, run_before_storage_call, run_due_pruning, method_name
):
    device.send_request("DELETE", device.create_backup())
    run_before_storage_call(method_name, device.create_backup)

    run_due_pruning()

    [backup_path] = device.list_backup_paths()
    assert device.restore_backup(backup_path) == [DATA, IMAGE]


def test_backup_deleted_during_complete_stays_deleted(device, run_before_storage_call):
    backup_path = device.upload_backup()
    run_before_storage_call("list_files", lambda: device.send_request("DELETE", backup_path))

    assert get_error(device.complete_backup(backup_path)) == (404, "not_found")


def test_account_deleted_during_complete_returns_401(device, run_before_storage_call):
    backup_path = device.upload_backup()
    run_before_storage_call("list_files", lambda: device.send_request("DELETE", "/account"))

    assert get_error(device.complete_backup(backup_path)) == (401, "unauthorized")


def test_file_stored_after_account_deletion_is_pruned_next_day(
    device, storage, database, run_before_storage_call, run_due_pruning
):
    def delete_account_and_prune():
        device.send_request("DELETE", "/account")
        run_due_pruning()

    run_before_storage_call("write_file", delete_account_and_prune)
    device.upload_image(device.start_backup())
    database.execute(
        update(PruningRequest).values(due_at=PruningRequest.due_at - timedelta(days=1))
    )

    run_due_pruning()

    assert read_stored_files(storage, device) == []
    assert count_rows(database, PruningRequest) == 0


def test_backups_created_during_account_deletion_cause_no_server_error(device):
    requests = [lambda: device.post_manifest(build_manifest())] * 6

    responses = run_concurrently([*requests, lambda: device.send_request("DELETE", "/account")])

    assert {response.status_code for response in responses} <= {201, 204, 401}


def test_concurrent_backups_deletions_and_pruning_keep_three_intact_backups(
    client, inbox, device, run_due_pruning
):
    images = [IMAGE, OTHER_IMAGE]
    sessions = [sign_in(client, inbox) for _ in range(5)]

    def replace_backup():
        concurrent_device = Device(client, sessions.pop())
        concurrent_device.send_request("DELETE", concurrent_device.upload_backup(DATA, images))
        run_due_pruning()
        concurrent_device.create_backup(DATA, images)
        run_due_pruning()

    run_concurrently([replace_backup] * 5)

    restored_files = [device.restore_backup(path, images) for path in device.list_backup_paths()]
    assert restored_files == [[DATA, *images]] * 3
