"""A Storage in a directory, which every API and Celery process must share."""

import os
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from pathlib import Path
from typing import IO
from uuid import UUID, uuid4

import gevent

from pinfolio.storage.interface import StorageError

OWNER_ONLY_MODE = 0o700
# A usual image is then stored with one switch to the thread pool.
CHUNKS_PER_WRITE = 4


class DirectoryStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory
        self._partial_directory = root_directory / "partial"

    def write_file(self, account_id: UUID, name: str, chunks: Iterable[bytes]) -> None:
        final_path = self._get_account_directory(account_id) / name
        partial_path = self._partial_directory / uuid4().hex
        # In the worker's own thread, a disk write would block all of its other requests.
        thread_pool = gevent.get_hub().threadpool
        buffered_chunks: list[bytes] = []
        with self._access_root_directory():
            try:
                for chunk in chunks:
                    buffered_chunks.append(chunk)
                    if len(buffered_chunks) == CHUNKS_PER_WRITE:
                        thread_pool.apply(_append_chunks, (partial_path, buffered_chunks))
                        buffered_chunks = []
                thread_pool.apply(_commit_file, (partial_path, buffered_chunks, final_path))
            finally:
                partial_path.unlink(missing_ok=True)

    def open_file(self, account_id: UUID, name: str) -> IO[bytes] | None:
        with self._access_root_directory():
            try:
                return (self._get_account_directory(account_id) / name).open("rb")
            except FileNotFoundError:
                return None

    def list_files(self, account_id: UUID) -> set[str]:
        with self._access_root_directory():
            return {path.name for path in _list_directory(self._get_account_directory(account_id))}

    def delete_files(self, account_id: UUID, names: Collection[str]) -> None:
        with self._access_root_directory():
            for name in names:
                (self._get_account_directory(account_id) / name).unlink(missing_ok=True)

    def delete_partial_files(self, modified_before: datetime) -> None:
        with self._access_root_directory():
            for path in _list_directory(self._partial_directory):
                # A running upload can rename its file after the listing.
                with suppress(FileNotFoundError):
                    if path.stat().st_mtime < modified_before.timestamp():
                        path.unlink()

    def _get_account_directory(self, account_id: UUID) -> Path:
        return self._root_directory / str(account_id)

    @contextmanager
    def _access_root_directory(self) -> Iterator[None]:
        """Convert OSError to StorageError."""
        try:
            # An absent root, such as an unmounted volume, is an outage and not an empty store.
            self._root_directory.stat()
            yield
        except OSError as error:
            raise StorageError(str(error)) from error


def _list_directory(directory: Path) -> list[Path]:
    try:
        return list(directory.iterdir())
    except FileNotFoundError:
        return []


def _append_chunks(path: Path, chunks: list[bytes]) -> None:
    path.parent.mkdir(OWNER_ONLY_MODE, exist_ok=True)
    with path.open("ab") as file:
        file.writelines(chunks)


def _commit_file(partial_path: Path, last_chunks: list[bytes], final_path: Path) -> None:
    _append_chunks(partial_path, last_chunks)
    _sync_to_disk(partial_path)
    final_path.parent.mkdir(OWNER_ONLY_MODE, exist_ok=True)
    partial_path.replace(final_path)
    _sync_to_disk(final_path.parent)


def _sync_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
