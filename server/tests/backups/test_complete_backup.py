from pinfolio.entitlements.models import Purchase
from tests.api import get_error, run_concurrently, shorten_expiry

BACKUP_INCOMPLETE = (409, "backup_incomplete")


def test_completed_backup_is_latest(device):
    device.create_backup()

    backup = device.complete_backup(device.upload_backup()).json

    assert backup["status"] == "done"
    assert device.send_request("GET", "/backups/latest").json == backup


def test_complete_refuses_missing_image(device):
    backup_path = device.start_backup()
    device.upload_data(backup_path)

    assert get_error(device.complete_backup(backup_path)) == BACKUP_INCOMPLETE


def test_complete_refuses_missing_data(device):
    backup_path = device.start_backup()
    device.upload_image(backup_path)

    assert get_error(device.complete_backup(backup_path)) == BACKUP_INCOMPLETE


def test_repeated_complete_keeps_order_of_backups(device):
    older_path, newer_path = device.create_backup(), device.create_backup()

    assert device.complete_backup(older_path).status_code == 200
    assert device.list_backup_paths() == [newer_path, older_path]


def test_concurrent_requests_complete_backup_once(device):
    backup_path = device.upload_backup()

    responses = run_concurrently([lambda: device.complete_backup(backup_path)] * 8)

    assert len({response.json["completedAt"] for response in responses}) == 1


def test_backup_can_complete_after_entitlement_expires(device, database):
    backup_path = device.upload_backup()
    shorten_expiry(database, Purchase, days=30)

    assert device.complete_backup(backup_path).status_code == 200


def test_unfinished_backup_is_not_latest(device):
    device.upload_backup()

    assert get_error(device.send_request("GET", "/backups/latest")) == (404, "not_found")


def test_list_has_latest_three_backups_before_pruning(device):
    paths = [device.create_backup() for _ in range(4)]

    assert device.list_backup_paths() == [paths[3], paths[2], paths[1]]
