import pytest

from pinfolio.backups.pruning import find_accounts_to_prune, prune_account


@pytest.fixture
def run_due_pruning(client):
    """Return a function that does the work of Celery's periodic pruning in this process."""

    def run_pruning():
        with client.application.app_context():
            for account_id in find_accounts_to_prune():
                prune_account(account_id)

    return run_pruning
