import pytest

from tests.api import get_error, run_concurrently
from tests.device import build_manifest

DATA = b"d" * 10
QUOTA_EXCEEDED = (403, "quota_exceeded")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"backup_quota_bytes": 100})


def post_images(device, *images):
    return device.post_manifest(build_manifest(DATA, images))


def test_backup_of_exactly_quota_is_accepted(device):
    assert post_images(device, b"a" * 90).status_code == 201


def test_backup_over_quota_is_refused(device):
    assert get_error(post_images(device, b"a" * 91)) == QUOTA_EXCEEDED


def test_kept_backup_counts_toward_quota(device):
    device.create_backup(DATA, [b"a" * 60])

    assert get_error(post_images(device, b"b" * 60)) == QUOTA_EXCEEDED


def test_shared_file_counts_once(device):
    device.create_backup(DATA, [b"a" * 60])

    assert post_images(device, b"a" * 60, b"b" * 30).status_code == 201


def test_deleting_backup_frees_quota(device):
    device.send_request("DELETE", device.create_backup(DATA, [b"a" * 60]))

    assert post_images(device, b"b" * 60).status_code == 201


def test_replaced_attempt_does_not_count(device):
    device.upload_backup(DATA, [b"a" * 60])

    assert post_images(device, b"b" * 60).status_code == 201


def test_attempt_of_revoked_session_does_not_count(device, second_device):
    device.upload_backup(DATA, [b"a" * 60])
    device.send_request("POST", "/auth/sign-out")

    assert post_images(second_device, b"b" * 60).status_code == 201


def test_refused_backup_keeps_earlier_attempt(device):
    backup_path = device.upload_backup(DATA, [b"a" * 60])

    post_images(device, b"b" * 91)

    assert device.complete_backup(backup_path).status_code == 200


def test_concurrent_backups_cannot_exceed_quota(device, second_device):
    responses = run_concurrently(
        [lambda: post_images(device, b"a" * 60), lambda: post_images(second_device, b"b" * 60)]
    )

    assert sorted(response.status_code for response in responses) == [201, 403]
