"""Selects the application's Storage by STORAGE_URL."""

from pathlib import Path
from urllib.parse import unquote, urlsplit

from flask import Flask, current_app

from pinfolio.settings import Settings
from pinfolio.storage.directory import DirectoryStorage
from pinfolio.storage.interface import Storage
from pinfolio.storage.s3 import S3Storage


def create_storage(storage_url: str) -> Storage:
    url = urlsplit(storage_url)
    if url.scheme == "s3":
        return S3Storage(bucket=url.netloc, key_prefix=url.path.strip("/"))
    return DirectoryStorage(Path(unquote(url.path)))


def init_storage(app: Flask, settings: Settings) -> None:
    if settings.storage_url is None:
        default_directory = Path(app.instance_path, "backups")
        default_directory.mkdir(parents=True, exist_ok=True)
        app.extensions["storage"] = DirectoryStorage(default_directory)
    else:
        app.extensions["storage"] = create_storage(settings.storage_url)


def get_storage() -> Storage:
    storage: Storage = current_app.extensions["storage"]
    return storage
