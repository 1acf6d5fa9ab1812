from dev.production_server import build_environment, run_celery_worker
from pinfolio.auth.models import AccountSession, SignInCode
from pinfolio.auth.tasks import delete_expired_credentials
from tests.api import (
    OTHER_EMAIL,
    count_rows,
    get_account,
    obtain_code,
    send_scheduled_task,
    shorten_expiry,
    sign_in,
    verify_code,
    wait_for_row_count,
)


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

    send_scheduled_task(client, "delete-expired-credentials")

    with run_celery_worker(build_environment(settings)):
        wait_for_row_count(database, SignInCode, 0)
