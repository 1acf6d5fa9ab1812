"""The requests of a signed-in app. Files are bytes, and a backup is identified by its path."""

import hashlib
from contextlib import closing
from http.client import HTTPConnection
from random import Random
from urllib.parse import urlsplit
from uuid import UUID, uuid4

from tests.api import build_headers

DATA = '{"maps": [{"name": "Lisbon 🌍"}]}'.encode()
IMAGE = b"\xff\xd8 first image"
OTHER_IMAGE = b"\xff\xd8 other image"
# Half of it exceeds the write buffer of DirectoryStorage, and so reaches the disk.
LARGE_IMAGE = Random(1).randbytes(3_000_000)


def create_purchase_token():
    return f"fake-purchase-{uuid4()}"


def compute_sha256(content):
    return hashlib.sha256(content).hexdigest()


def describe_file(content):
    return {"sha256": compute_sha256(content), "sizeBytes": len(content)}


def build_manifest(data=DATA, images=(IMAGE,)):
    return {
        "schemaVersion": 1,
        "mapCount": 2,
        "markerCount": 3,
        "imageCount": len(images),
        "data": describe_file(data),
        "images": [describe_file(image) for image in images],
    }


def get_image_path(backup_path, image):
    return f"{backup_path}/images/{compute_sha256(image)}"


class Device:
    def __init__(self, client, session):
        self.client = client
        self.session = session
        self.account_id = UUID(session["userId"])

    def send_request(self, method, path, **options):
        return self.client.open(path, method=method, headers=build_headers(self.session), **options)

    def get_entitlement(self):
        return self.send_request("GET", "/entitlement").json

    def submit_purchase(self, purchase_token=None):
        body = {"purchaseToken": purchase_token or create_purchase_token()}
        return self.send_request("POST", "/entitlement/purchases", json=body)

    def post_manifest(self, manifest):
        return self.send_request("POST", "/backups", json=manifest)

    def start_backup(self, data=DATA, images=(IMAGE,)):
        response = self.post_manifest(build_manifest(data, images))
        assert response.status_code == 201, response.json
        return f"/backups/{response.json['id']}"

    def get_missing_files(self, backup_path):
        return self.send_request("GET", f"{backup_path}/missing").json

    def upload_data(self, backup_path, data=DATA):
        return self.send_request("PUT", f"{backup_path}/data", data=data)

    def upload_image(self, backup_path, image=IMAGE):
        return self.send_request("PUT", get_image_path(backup_path, image), data=image)

    def upload_first_half(self, backup_path, image):
        """Return a context manager of the open connection. The client must be an HttpClient."""
        connection = HTTPConnection(urlsplit(self.client.base_url).netloc, timeout=30)
        headers = build_headers(self.session) | {"Content-Length": str(len(image))}
        first_half = image[: len(image) // 2]
        connection.request("PUT", get_image_path(backup_path, image), first_half, headers)
        return closing(connection)

    def upload_backup(self, data=DATA, images=(IMAGE,)):
        """Start a backup and upload its missing files, without completing it."""
        backup_path = self.start_backup(data, images)
        missing = self.get_missing_files(backup_path)
        if missing["isDataMissing"]:
            assert self.upload_data(backup_path, data).status_code == 204
        for image in images:
            if compute_sha256(image) in missing["imageIds"]:
                assert self.upload_image(backup_path, image).status_code == 204
        return backup_path

    def complete_backup(self, backup_path):
        return self.send_request("POST", f"{backup_path}/complete")

    def create_backup(self, data=DATA, images=(IMAGE,)):
        backup_path = self.upload_backup(data, images)
        assert self.complete_backup(backup_path).status_code == 200
        return backup_path

    def list_backup_paths(self):
        backups = self.send_request("GET", "/backups").json["backups"]
        return [f"/backups/{backup['id']}" for backup in backups]

    def download_file(self, path):
        with self.send_request("GET", path) as response:
            assert response.status_code == 200, response.json
            return response.data

    def restore_backup(self, backup_path, images=(IMAGE,)):
        """Return the contents of data.json and of each of images."""
        paths = [f"{backup_path}/data", *(get_image_path(backup_path, image) for image in images)]
        return [self.download_file(path) for path in paths]
