"""The contract of Storage, on a directory and on S3."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import uuid4

import pytest

from integration_tests.seaweedfs import BUCKET
from pinfolio.storage.interface import StorageError
from pinfolio.storage.s3 import S3Storage
from pinfolio.storage.service import create_storage
from tests.stored_files import read_file

ACCOUNT_ID = uuid4()
OTHER_ACCOUNT_ID = uuid4()


def generate_failing_chunks():
    yield b"partial"
    raise EOFError


@pytest.mark.parametrize("chunk_count", [1, 100])
def test_file_is_read_byte_for_byte(storage, chunk_count):
    chunks = [Random(index).randbytes(100_000) for index in range(chunk_count)]

    storage.write_file(ACCOUNT_ID, "image", chunks)

    assert read_file(storage, ACCOUNT_ID, "image") == b"".join(chunks)


def test_failed_write_stores_nothing(storage):
    with pytest.raises(EOFError):
        storage.write_file(ACCOUNT_ID, "image", generate_failing_chunks())

    assert storage.list_files(ACCOUNT_ID) == set()


def test_failed_write_keeps_existing_file(storage):
    storage.write_file(ACCOUNT_ID, "image", [b"content"])

    with pytest.raises(EOFError):
        storage.write_file(ACCOUNT_ID, "image", generate_failing_chunks())

    assert read_file(storage, ACCOUNT_ID, "image") == b"content"


def test_file_of_other_account_is_absent(storage):
    storage.write_file(OTHER_ACCOUNT_ID, "image", [b"content"])

    assert storage.open_file(ACCOUNT_ID, "image") is None
    assert storage.list_files(ACCOUNT_ID) == set()


def test_delete_removes_only_named_files(storage):
    storage.write_file(ACCOUNT_ID, "kept", [b"content"])
    storage.write_file(ACCOUNT_ID, "deleted", [b"content"])

    storage.delete_files(ACCOUNT_ID, ["deleted", "absent"])

    assert storage.list_files(ACCOUNT_ID) == {"kept"}


def test_list_and_delete_cover_more_than_1000_files(storage):
    names = {str(index) for index in range(1001)}
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda name: storage.write_file(ACCOUNT_ID, name, [b"content"]), names))

    listed_names = storage.list_files(ACCOUNT_ID)
    storage.delete_files(ACCOUNT_ID, names)

    assert (listed_names, storage.list_files(ACCOUNT_ID)) == (names, set())


def test_deleting_partial_files_keeps_complete_file(storage):
    storage.write_file(ACCOUNT_ID, "image", [b"content"])

    storage.delete_partial_files(modified_before=datetime.now(UTC) + timedelta(days=1))

    assert storage.list_files(ACCOUNT_ID) == {"image"}


@pytest.mark.usefixtures("s3_url")
def test_s3_url_needs_no_prefix():
    storage = create_storage(f"s3://{BUCKET}")

    storage.write_file(ACCOUNT_ID, "image", [b"content"])

    assert storage.list_files(ACCOUNT_ID) == {"image"}


@pytest.mark.usefixtures("s3_url")
def test_absent_bucket_is_error_instead_of_empty_store():
    with pytest.raises(StorageError, match="NoSuchBucket"):
        create_storage("s3://absent").list_files(ACCOUNT_ID)


@pytest.mark.usefixtures("s3_url")
def test_unresponsive_s3_times_out(unresponsive_port, monkeypatch):
    monkeypatch.setenv("AWS_ENDPOINT_URL_S3", f"http://127.0.0.1:{unresponsive_port}")

    with pytest.raises(StorageError, match="Read timeout"):
        S3Storage(BUCKET, key_prefix="", timeout_seconds=0.1).list_files(ACCOUNT_ID)
