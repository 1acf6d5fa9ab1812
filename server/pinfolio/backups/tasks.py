"""Background jobs of the backups package."""

import logging
from datetime import UTC, datetime
from uuid import UUID

from celery import shared_task
from kombu.exceptions import OperationalError

from pinfolio.backups.pruning import UPLOAD_GRACE_PERIOD, find_accounts_to_prune, prune_account
from pinfolio.storage.service import get_storage

logger = logging.getLogger(__name__)


@shared_task
def prune_backups(account_id: UUID) -> None:
    prune_account(account_id)


@shared_task
def enqueue_due_pruning() -> None:
    """Cover abandoned backups, and every prune_backups task that was lost or failed."""
    for account_id in find_accounts_to_prune():
        prune_backups.delay(account_id)


@shared_task
def delete_partial_files() -> None:
    get_storage().delete_partial_files(modified_before=datetime.now(UTC) - UPLOAD_GRACE_PERIOD)


def enqueue_pruning(account_id: UUID) -> None:
    """Start a committed PruningRequest now. If the broker is down, enqueue_due_pruning will."""
    try:
        prune_backups.delay(account_id)
    except OperationalError as error:
        logger.error("Cannot enqueue prune_backups: %s", error)
