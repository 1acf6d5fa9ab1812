import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from pinfolio.database import db
from pinfolio.logs import redact_request_data
from tests.api import EMAIL, request_code


class FailingMailer:
    def send_sign_in_code(self, email, code):
        raise RuntimeError(email) from KeyError(email)


def test_unhandled_exception_is_logged_without_messages(create_client, caplog):
    request_code(create_client(mailer=FailingMailer()))

    assert "in send_sign_in_code" in caplog.text
    assert "builtins.KeyError" in caplog.text
    assert EMAIL not in caplog.text


def test_smtp_rejection_is_logged_without_recipient(client, inbox, caplog):
    inbox.rejects_recipients = True

    request_code(client)

    assert caplog.messages == ["SMTP delivery failed: SMTPRecipientsRefused"]


def test_database_exception_omits_parameters(client):
    with client.application.app_context(), pytest.raises(ProgrammingError) as exception_info:
        db.session.execute(text("SELECT :email FROM missing_table"), {"email": EMAIL})

    assert EMAIL not in str(exception_info.value)


def test_gunicorn_error_record_omits_query_string():
    record = logging.makeLogRecord(
        {"msg": "Error handling request %s %s", "args": ("GET", "/route?from=1%2C2&to=3,4")}
    )

    redact_request_data(record)

    assert record.getMessage() == "Error handling request GET /route"
