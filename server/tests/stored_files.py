"""Inspects the storage directly."""

from contextlib import closing

from dev.processes import retry_until_timeout


def read_file(storage, account_id, name):
    with closing(storage.open_file(account_id, name)) as stream:
        return stream.read()


def read_stored_files(storage, device):
    """Return the contents of the account's files, sorted: data.json first, then the images."""
    names = storage.list_files(device.account_id)
    return sorted(read_file(storage, device.account_id, name) for name in names)


def count_files(directory):
    return sum(path.is_file() for path in directory.rglob("*"))


@retry_until_timeout
def wait_for_file_count(directory, expected_count):
    assert count_files(directory) == expected_count
