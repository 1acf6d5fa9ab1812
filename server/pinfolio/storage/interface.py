"""The interface between the API and the store of backup files."""

from collections.abc import Collection, Iterable
from datetime import datetime
from typing import IO, Protocol
from uuid import UUID

CHUNK_BYTES = 256 * 1024


class StorageError(Exception):
    """The store is unreachable or refused the operation. The exception's text is safe to log."""


class Storage(Protocol):
    """Holds named files for each account. Every method may raise StorageError."""

    def write_file(self, account_id: UUID, name: str, chunks: Iterable[bytes]) -> None:
        """Store the file atomically and durably. If iterating chunks raises, store nothing."""

    def open_file(self, account_id: UUID, name: str) -> IO[bytes] | None:
        """Return a stream that the caller must close, or None if the file does not exist."""

    def list_files(self, account_id: UUID) -> set[str]:
        """Return the names of the account's completely written files."""

    def delete_files(self, account_id: UUID, names: Collection[str]) -> None:
        """Delete those of names that exist."""

    def delete_partial_files(self, modified_before: datetime) -> None:
        """Delete what processes that were killed during write_file left behind."""
