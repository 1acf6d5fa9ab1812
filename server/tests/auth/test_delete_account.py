from pinfolio.database import Base
from tests.api import OTHER_EMAIL, build_headers, count_rows, get_account, obtain_code, sign_in


def delete_account(client, session):
    assert client.delete("/account", headers=build_headers(session)).status_code == 204


def test_delete_leaves_only_pruning_requests(client, inbox, database):
    session = sign_in(client, inbox)
    obtain_code(client, inbox)

    delete_account(client, session)

    assert [table.name for table in Base.metadata.sorted_tables if count_rows(database, table)] == [
        "pruning_requests"
    ]


def test_delete_removes_redis_keys_of_email(client, inbox, list_redis_keys):
    session = sign_in(client, inbox)
    obtain_code(client, inbox)

    delete_account(client, session)

    assert [key for key in list_redis_keys() if ":limits:" in key and "127.0.0.1" not in key] == []


def test_delete_revokes_sessions_on_other_devices(client, inbox):
    session, other_session = sign_in(client, inbox), sign_in(client, inbox)

    delete_account(client, session)

    assert get_account(client, other_session).status_code == 401


def test_delete_keeps_other_accounts(client, inbox):
    other_session = sign_in(client, inbox, OTHER_EMAIL)

    delete_account(client, sign_in(client, inbox))

    assert get_account(client, other_session).status_code == 200


def test_sign_in_after_delete_creates_new_account(client, inbox):
    session = sign_in(client, inbox)

    delete_account(client, session)

    assert sign_in(client, inbox)["userId"] != session["userId"]
