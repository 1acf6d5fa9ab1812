import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from pinfolio.auth.mailer import SmtpMailer
from tests.api import get_error, obtain_code, request_code, verify_code


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


def create_server_context(certificate):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    return context


@pytest.fixture(
    params=[("tls_context", "mail_use_tls"), ("ssl_context", "mail_use_ssl")],
    ids=["starttls", "implicit_tls"],
)
def create_tls_client(request, create_client, start_smtp_server):
    server_option, setting_name = request.param

    def create_test_client(certificate):
        port = start_smtp_server(**{server_option: create_server_context(certificate)})
        return create_client(mail_port=port, **{setting_name: True})

    return create_test_client


def test_mailer_accepts_trusted_certificate(create_tls_client, trusted_authority, inbox):
    client = create_tls_client(trusted_authority.issue_cert("127.0.0.1"))

    request_code(client)

    assert len(inbox.messages) == 1


def test_mailer_rejects_untrusted_certificate(create_tls_client):
    client = create_tls_client(trustme.CA().issue_cert("127.0.0.1"))

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_mailer_rejects_certificate_of_other_host(create_tls_client, trusted_authority):
    client = create_tls_client(trusted_authority.issue_cert("other.example.org"))

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_mailer_rejects_server_without_starttls(create_client):
    assert get_error(request_code(create_client(mail_use_tls=True))) == (503, "mail_unavailable")


@pytest.mark.parametrize(("password", "expected_status"), [("correct", 200), ("incorrect", 503)])
def test_mailer_authenticates(
    create_client, start_smtp_server, trusted_authority, password, expected_status
):
    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"pinfolio", b"correct"), handled=False)

    port = start_smtp_server(
        tls_context=create_server_context(trusted_authority.issue_cert("127.0.0.1")),
        authenticator=check_credentials,
        auth_required=True,
    )
    client = create_client(
        mail_port=port, mail_use_tls=True, mail_username="pinfolio", mail_password=password
    )

    assert request_code(client).status_code == expected_status


def test_request_returns_503_when_smtp_refuses_connection(create_client, closed_port):
    client = create_client(mail_port=closed_port)

    assert get_error(request_code(client)) == (503, "mail_unavailable")


@pytest.mark.parametrize("use_ssl", [False, True])
def test_request_returns_503_when_smtp_times_out(create_client, unresponsive_port, use_ssl):
    mailer = SmtpMailer(timeout_seconds=0.1)
    client = create_client(mailer, mail_port=unresponsive_port, mail_use_ssl=use_ssl)

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_failed_deliveries_do_not_count_toward_limits_of_email(client, inbox):
    inbox.rejects_recipients = True
    for _ in range(5):
        request_code(client)
    inbox.rejects_recipients = False

    assert request_code(client).status_code == 200


def test_failed_delivery_keeps_previous_code_valid(client, inbox, advance_redis_time):
    code = obtain_code(client, inbox)
    advance_redis_time(30)
    inbox.rejects_recipients = True

    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_debug_mode_does_not_print_code(create_client, inbox, monkeypatch, capsys):
    monkeypatch.setenv("FLASK_DEBUG", "1")

    code = obtain_code(create_client(), inbox)

    assert code not in capsys.readouterr().err
