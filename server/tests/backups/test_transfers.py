import pytest

from tests.api import get_error
from tests.device import DATA, IMAGE, LARGE_IMAGE, OTHER_IMAGE, Device, get_image_path
from tests.stored_files import count_files, read_stored_files, wait_for_file_count


@pytest.fixture
def gunicorn_device(start_gunicorn, device):
    return Device(start_gunicorn(), device.session)


def test_files_are_restored_byte_for_byte(device, second_device):
    backup_path = device.create_backup(DATA, [IMAGE, LARGE_IMAGE])

    files = second_device.restore_backup(backup_path, [IMAGE, LARGE_IMAGE])

    assert files == [DATA, IMAGE, LARGE_IMAGE]


def test_download_declares_length_and_type(device):
    with device.send_request("GET", f"{device.create_backup(b'12345')}/data") as response:
        assert (response.content_length, response.content_type) == (5, "application/octet-stream")


def test_repeated_upload_stores_one_file(device, storage):
    backup_path = device.start_backup()
    device.upload_image(backup_path)

    assert device.upload_image(backup_path).status_code == 204
    assert read_stored_files(storage, device) == [IMAGE]


@pytest.mark.parametrize("content_type", ["application/json", "application/x-www-form-urlencoded"])
def test_upload_ignores_content_type(device, storage, content_type):
    device.send_request(
        "PUT", f"{device.start_backup()}/data", data=DATA, content_type=content_type
    )

    assert read_stored_files(storage, device) == [DATA]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (b"", "size_mismatch"),
        (IMAGE[:-1], "size_mismatch"),
        (IMAGE + b"!", "size_mismatch"),
        (IMAGE.upper(), "hash_mismatch"),
    ],
)
def test_incorrect_body_stores_nothing(device, storage_directory, body, expected_code):
    response = device.send_request("PUT", get_image_path(device.start_backup(), IMAGE), data=body)

    assert get_error(response) == (400, expected_code)
    assert count_files(storage_directory) == 0


def test_incorrect_body_does_not_replace_stored_file(device):
    backup_path = device.create_backup()

    device.send_request("PUT", get_image_path(backup_path, IMAGE), data=IMAGE.upper())

    assert device.restore_backup(backup_path) == [DATA, IMAGE]


def test_image_outside_manifest_is_refused(device):
    assert get_error(device.upload_image(device.start_backup(), OTHER_IMAGE)) == (404, "not_found")


@pytest.mark.parametrize("image_id", ["..%2Fdata", "%00", "photo.jpg"])
def test_malformed_image_id_returns_404(device, image_id):
    response = device.send_request("GET", f"{device.create_backup()}/images/{image_id}")

    assert get_error(response) == (404, "not_found")


def test_download_reports_file_that_storage_lost(device, storage):
    backup_path = device.create_backup()
    storage.delete_files(device.account_id, storage.list_files(device.account_id))

    assert get_error(device.send_request("GET", f"{backup_path}/data")) == (404, "file_missing")


def test_next_backup_repairs_file_that_storage_lost(device, storage):
    backup_path = device.create_backup()
    storage.delete_files(device.account_id, storage.list_files(device.account_id))

    device.create_backup()

    assert device.restore_backup(backup_path) == [DATA, IMAGE]


def test_gunicorn_accepts_image_of_exactly_maximum_size(gunicorn_device):
    image = bytes(20 * 1024 * 1024)

    backup_path = gunicorn_device.create_backup(DATA, [image])

    assert gunicorn_device.restore_backup(backup_path, [image]) == [DATA, image]


def test_gunicorn_refuses_chunked_body_with_extra_bytes(gunicorn_device):
    path = get_image_path(gunicorn_device.start_backup(), IMAGE)

    response = gunicorn_device.send_request("PUT", path, data=IMAGE + b"extra", chunked=True)

    assert get_error(response) == (400, "size_mismatch")


def test_gunicorn_stores_nothing_of_interrupted_upload(gunicorn_device, storage, storage_directory):
    backup_path = gunicorn_device.start_backup(DATA, [LARGE_IMAGE])

    with gunicorn_device.upload_first_half(backup_path, LARGE_IMAGE):
        wait_for_file_count(storage_directory, 1)
    wait_for_file_count(storage_directory, 0)

    assert read_stored_files(storage, gunicorn_device) == []
