"""A Storage in a bucket of an S3-compatible service."""

from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import PurePosixPath
from tempfile import SpooledTemporaryFile
from typing import IO, cast
from uuid import UUID

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from pinfolio.storage.interface import StorageError

# Two attempts end before the app's limit of 30 seconds without progress.
S3_TIMEOUT_SECONDS = 10
MAX_ATTEMPTS = 2
MAX_IDLE_CONNECTIONS = 50
MAX_MEMORY_BUFFER_BYTES = 2 * 1024 * 1024
MAX_KEYS_PER_DELETE = 1000


class S3Storage:
    """Reads its endpoint, region and credentials from the AWS_* environment variables."""

    def __init__(
        self, bucket: str, key_prefix: str, timeout_seconds: float = S3_TIMEOUT_SECONDS
    ) -> None:
        self._bucket = bucket
        self._key_prefix = PurePosixPath(key_prefix)
        config = Config(
            connect_timeout=timeout_seconds,
            read_timeout=timeout_seconds,
            retries={"mode": "standard", "total_max_attempts": MAX_ATTEMPTS},
            max_pool_connections=MAX_IDLE_CONNECTIONS,
        )
        self._client = boto3.Session().client("s3", config=config)

    def write_file(self, account_id: UUID, name: str, chunks: Iterable[bytes]) -> None:
        # boto3 needs a seekable body to sign and retry a request.
        with _convert_errors(), SpooledTemporaryFile(MAX_MEMORY_BUFFER_BYTES) as file:
            for chunk in chunks:
                file.write(chunk)
            file.seek(0)
            key = self._get_key(account_id, name)
            self._client.put_object(Bucket=self._bucket, Key=key, Body=file)

    def open_file(self, account_id: UUID, name: str) -> IO[bytes] | None:
        key = self._get_key(account_id, name)
        with _convert_errors():
            try:
                response = self._client.get_object(Bucket=self._bucket, Key=key)
            except self._client.exceptions.NoSuchKey:
                return None
        return cast(IO[bytes], response["Body"])

    def list_files(self, account_id: UUID) -> set[str]:
        prefix = self._get_key(account_id, name="")
        paginator = self._client.get_paginator("list_objects_v2")
        with _convert_errors():
            return {
                entry["Key"].removeprefix(prefix)
                for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix)
                for entry in page.get("Contents", [])
            }

    def delete_files(self, account_id: UUID, names: Collection[str]) -> None:
        keys = [self._get_key(account_id, name) for name in names]
        for start_index in range(0, len(keys), MAX_KEYS_PER_DELETE):
            batch = keys[start_index : start_index + MAX_KEYS_PER_DELETE]
            with _convert_errors():
                response = self._client.delete_objects(
                    Bucket=self._bucket, Delete={"Objects": [{"Key": key} for key in batch]}
                )
            if errors := response.get("Errors"):
                raise StorageError(f"DeleteObjects failed for {len(errors)} keys: {errors[0]}")

    def delete_partial_files(self, modified_before: datetime) -> None:
        """Do nothing: PutObject is atomic, and the temporary file has no name."""

    def _get_key(self, account_id: UUID, name: str) -> str:
        return f"{self._key_prefix / str(account_id)}/{name}"


@contextmanager
def _convert_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError, OSError) as error:
        raise StorageError(str(error)) from error
