"""A request that waits for a client or for another service must hold no database connection."""

import io
from unittest.mock import Mock

import pytest

from pinfolio.database import db
from tests.api import request_code
from tests.device import DATA, LARGE_IMAGE, Device, get_image_path


class RecordingBody(io.BytesIO):
    """A request body that records the number of connections in use at each read."""

    def __init__(self, content):
        super().__init__(content)
        self.connection_counts = set()

    def readinto(self, buffer):
        self.connection_counts.add(count_connections_in_use())
        return super().readinto(buffer)


def count_connections_in_use():
    return db.engine.pool.checkedout()


@pytest.mark.parametrize("path", ["/backups", "/entitlement/purchases"])
def test_no_connection_is_held_while_json_body_is_read(device, path):
    body = RecordingBody(b"{}")

    device.send_request("POST", path, input_stream=body, content_type="application/json")

    assert body.connection_counts == {0}


def test_no_connection_is_held_during_upload(device):
    body = RecordingBody(DATA)

    device.send_request("PUT", f"{device.start_backup()}/data", input_stream=body)

    assert body.connection_counts == {0}


def test_no_connection_is_held_during_download(client, device):
    image_path = get_image_path(device.create_backup(DATA, [LARGE_IMAGE]), LARGE_IMAGE)

    with device.send_request("GET", image_path) as response, client.application.app_context():
        counts = {count_connections_in_use() for _ in response.iter_encoded()}

    assert counts == {0}


def test_no_connection_is_held_during_purchase_verification(create_client, free_device):
    counts = []
    verifier = Mock(verify_purchase=lambda _: counts.append(count_connections_in_use()))

    Device(create_client(purchase_verifier=verifier), free_device.session).submit_purchase()

    assert counts == [0]


def test_no_connection_is_held_during_mail_delivery(create_client):
    counts = []
    mailer = Mock(send_sign_in_code=lambda *_: counts.append(count_connections_in_use()))

    request_code(create_client(mailer=mailer))

    assert counts == [0]
