import pytest

from pinfolio.auth.models import AccountSession
from pinfolio.entitlements.models import Purchase
from tests.api import get_error, shorten_expiry
from tests.device import DATA, IMAGE, get_image_path

BACKUP_OPERATIONS = [
    ("DELETE", ""),
    ("GET", "/missing"),
    ("POST", "/complete"),
    ("GET", "/data"),
    ("PUT", "/data"),
    ("GET", get_image_path("", IMAGE)),
    ("PUT", get_image_path("", IMAGE)),
]


@pytest.mark.parametrize(("method", "path_suffix"), BACKUP_OPERATIONS)
def test_backup_of_other_account_is_not_found(device, other_account_device, method, path_suffix):
    response = other_account_device.send_request(method, device.create_backup() + path_suffix)

    assert get_error(response) == (404, "not_found")


def test_backup_of_other_account_is_not_listed(device, other_account_device):
    device.create_backup()

    assert other_account_device.list_backup_paths() == []


def test_every_operation_needs_token(client, device):
    backup_path = device.create_backup()
    operations = [("POST", "/backups"), ("GET", "/backups"), ("GET", "/backups/latest")]
    operations += [(method, backup_path + suffix) for method, suffix in BACKUP_OPERATIONS]

    assert {client.open(path, method=method).status_code for method, path in operations} == {401}


def test_every_operation_refuses_expired_session(device, database):
    backup_path = device.create_backup()
    shorten_expiry(database, AccountSession, days=91)

    errors = {
        get_error(device.send_request(method, backup_path + suffix))
        for method, suffix in BACKUP_OPERATIONS
    }

    assert errors == {(401, "unauthorized")}


def test_expired_account_can_restore_backup(device, database):
    device.create_backup()
    shorten_expiry(database, Purchase, days=30)

    [backup_path] = device.list_backup_paths()

    assert device.restore_backup(backup_path) == [DATA, IMAGE]


def test_expired_account_can_delete_backup(device, database):
    backup_path = device.create_backup()
    shorten_expiry(database, Purchase, days=30)

    assert device.send_request("DELETE", backup_path).status_code == 204
    assert device.list_backup_paths() == []
