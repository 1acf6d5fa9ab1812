from unittest.mock import ANY

import pytest

from pinfolio.backups.models import Backup
from pinfolio.entitlements.models import Purchase
from tests.api import count_rows, get_error, shorten_expiry
from tests.device import DATA, IMAGE, OTHER_IMAGE, build_manifest, compute_sha256, describe_file

MEBIBYTE = 1024 * 1024


def build_file_entries(count, size_bytes=1):
    return [{"sha256": f"{index:064x}", "sizeBytes": size_bytes} for index in range(count)]


def test_create_returns_backup_with_manifest_values(device):
    response = device.post_manifest(build_manifest(b"12345", [b"abc", b"abc", b"de"]))

    assert response.json == {
        "id": ANY,
        "status": "uploading",
        "createdAt": ANY,
        "completedAt": None,
        "schemaVersion": 1,
        "mapCount": 2,
        "markerCount": 3,
        "imageCount": 3,
        "sizeBytes": 10,
        "data": describe_file(b"12345"),
    }


def test_free_account_cannot_create_backup(free_device):
    assert get_error(free_device.post_manifest(build_manifest())) == (403, "entitlement_required")


def test_expired_account_cannot_create_backup(device, database):
    shorten_expiry(database, Purchase, days=30)

    assert get_error(device.post_manifest(build_manifest())) == (403, "entitlement_required")


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"mapCount": 0}, (422, "backup_empty")),
        ({"images": build_file_entries(50_001)}, (413, "too_many_images")),
        ({"images": build_file_entries(1, 20 * MEBIBYTE + 1)}, (413, "image_too_large")),
        ({"data": build_file_entries(1, 256 * MEBIBYTE + 1)[0]}, (413, "data_too_large")),
        ({"padding": " " * 8 * MEBIBYTE}, (413, "body_too_large")),
        ({"markerCount": 2**31}, (422, "validation_failed")),
        ({"images": build_file_entries(1, size_bytes=0)}, (422, "validation_failed")),
        ({"images": [{"sha256": "../data.json", "sizeBytes": 1}]}, (422, "validation_failed")),
        (
            {"images": build_file_entries(1, 1) + build_file_entries(1, 2)},
            (422, "validation_failed"),
        ),
    ],
)
def test_invalid_manifest_creates_nothing(device, database, overrides, expected_error):
    assert get_error(device.post_manifest(build_manifest() | overrides)) == expected_error
    assert count_rows(database, Backup) == 0


@pytest.mark.parametrize(
    "overrides",
    [
        {"images": build_file_entries(50_000, 500_000)},
        {"images": build_file_entries(1, 20 * MEBIBYTE)},
        {"data": build_file_entries(1, 256 * MEBIBYTE)[0]},
        {"mapCount": 1, "markerCount": 0, "imageCount": 0, "images": []},
    ],
)
def test_manifest_at_limit_is_accepted(device, overrides):
    assert device.post_manifest(build_manifest() | overrides).status_code == 201


def test_every_file_of_first_backup_is_missing(device):
    missing = device.get_missing_files(device.start_backup())

    assert missing == {"isDataMissing": True, "imageIds": [compute_sha256(IMAGE)]}


def test_files_of_earlier_backup_are_not_missing(device, second_device):
    device.create_backup()

    missing = second_device.get_missing_files(
        second_device.start_backup(DATA, [IMAGE, OTHER_IMAGE])
    )

    assert missing == {"isDataMissing": False, "imageIds": [compute_sha256(OTHER_IMAGE)]}


def test_files_of_other_account_are_missing(device, other_account_device):
    other_account_device.submit_purchase()
    other_account_device.create_backup()

    missing = device.get_missing_files(device.start_backup())

    assert missing == {"isDataMissing": True, "imageIds": [compute_sha256(IMAGE)]}


def test_retry_inherits_uploaded_files(device):
    device.upload_image(device.start_backup(DATA, [IMAGE, OTHER_IMAGE]), IMAGE)

    missing = device.get_missing_files(device.start_backup(DATA, [IMAGE, OTHER_IMAGE]))

    assert missing["imageIds"] == [compute_sha256(OTHER_IMAGE)]


def test_retry_in_new_session_inherits_uploaded_files(device, second_device, run_due_pruning):
    device.upload_backup()
    device.send_request("POST", "/auth/sign-out")

    backup_path = second_device.start_backup()
    run_due_pruning()

    assert second_device.get_missing_files(backup_path) == {"isDataMissing": False, "imageIds": []}


def test_retry_replaces_unfinished_backup_of_session(device):
    earlier_path = device.upload_backup()

    device.start_backup()

    assert get_error(device.complete_backup(earlier_path)) == (404, "not_found")


def test_backup_keeps_unfinished_backup_of_second_device(device, second_device):
    backup_path = second_device.upload_backup()

    device.start_backup()

    assert second_device.complete_backup(backup_path).status_code == 200
