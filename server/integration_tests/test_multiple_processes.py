from functools import partial
from itertools import cycle
from random import Random

import pytest

from tests.api import run_concurrently, sign_in
from tests.device import DATA, IMAGE, Device

ACCOUNT_COUNT = 50


class RoundRobinClient:
    def __init__(self, clients):
        self._clients = cycle(clients)

    def open(self, path, **options):
        return next(self._clients).open(path, **options)


@pytest.fixture
def settings(settings, storage_url):
    return settings.model_copy(update={"code_request_limit_per_address": "100 per hour"})


@pytest.fixture
def api_clients(start_gunicorn):
    return [start_gunicorn(), start_gunicorn()]


def test_one_backup_spans_two_processes(api_clients, device):
    balanced_device = Device(RoundRobinClient(api_clients), device.session)
    images = [Random(index).randbytes(500_000) for index in range(4)]

    backup_path = balanced_device.create_backup(DATA, images)

    assert balanced_device.restore_backup(backup_path, images) == [DATA, *images]


def test_50_concurrent_backups_restore_byte_for_byte(api_clients, client, inbox):
    sessions = [
        sign_in(client, inbox, f"user{index}@example.org") for index in range(ACCOUNT_COUNT)
    ]
    for session in sessions:
        Device(client, session).submit_purchase()

    def is_backup_restored(session):
        device = Device(RoundRobinClient(api_clients), session)
        random = Random(session["userId"])
        data = random.randbytes(10_000)
        images = [IMAGE, random.randbytes(500_000), random.randbytes(500_000)]
        device.create_backup(data, images)
        [backup_path] = device.list_backup_paths()
        return device.restore_backup(backup_path, images) == [data, *images]

    results = run_concurrently([partial(is_backup_restored, session) for session in sessions])

    assert results == [True] * ACCOUNT_COUNT
