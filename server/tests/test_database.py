import pytest
from sqlalchemy import func, select

from pinfolio.database import db


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [("statement_timeout", "10s"), ("idle_in_transaction_session_timeout", "1min")],
)
def test_connection_has_timeout(client, name, expected_value):
    with client.application.app_context():
        assert db.session.scalar(select(func.current_setting(name))) == expected_value


def test_connection_works_when_default_encoding_is_sql_ascii(create_client, monkeypatch):
    monkeypatch.setenv("PGCLIENTENCODING", "SQL_ASCII")

    assert create_client().get("/health/ready").status_code == 200
