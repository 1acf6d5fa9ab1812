import sys

from dev.processes import retry_until_timeout, run_process
from dev.production_server import build_environment
from pinfolio.auth.models import AccountSession, SignInCode
from pinfolio.auth.tasks import delete_expired_credentials
from tests.api import (
    OTHER_EMAIL,
    count_rows,
    get_account,
    obtain_code,
    shorten_expiry,
    sign_in,
    verify_code,
)


@retry_until_timeout
def wait_for_row_count(database, model, expected_count):
    assert count_rows(database, model) == expected_count


def test_cleanup_deletes_only_expired_codes(client, inbox, database):
    obtain_code(client, inbox, OTHER_EMAIL)
    shorten_expiry(database, SignInCode, minutes=11)
    valid_code = obtain_code(client, inbox)

    delete_expired_credentials()

    assert count_rows(database, SignInCode) == 1
    assert verify_code(client, valid_code).status_code == 200


def test_cleanup_deletes_only_expired_sessions(client, inbox, database):
    sign_in(client, inbox)
    shorten_expiry(database, AccountSession, days=91)
    valid_session = sign_in(client, inbox)

    delete_expired_credentials()

    assert count_rows(database, AccountSession) == 1
    assert get_account(client, valid_session).status_code == 200


def test_celery_worker_runs_scheduled_cleanup(client, inbox, database, settings):
    obtain_code(client, inbox)
    shorten_expiry(database, SignInCode, minutes=11)
    celery_app = client.application.extensions["celery"]
    command = [sys.executable, "-m", "celery", "--app=pinfolio.wsgi:celery_app", "worker"]

    celery_app.send_task(celery_app.conf.beat_schedule["delete-expired-credentials"]["task"])

    with run_process(
        [*command, "--concurrency=1", "--without-mingle"], build_environment(settings)
    ):
        wait_for_row_count(database, SignInCode, 0)
