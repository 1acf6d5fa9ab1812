"""Delivery of sign-in codes."""

import smtplib
import ssl
from datetime import timedelta
from typing import Protocol

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from pinfolio.auth.models import CODE_LIFETIME

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The message was not sent. The exception's text is safe to log."""


class Mailer(Protocol):
    def send_sign_in_code(self, email: str, code: str) -> None:
        """Send code to email, or raise MailDeliveryError."""


def init_mailer(app: Flask, mailer: Mailer) -> None:
    # MAIL_DEBUG defaults to app.debug, and makes smtplib print each message.
    app.config["MAIL_DEBUG"] = False
    Mail(app)
    app.extensions["mailer"] = mailer


def get_mailer() -> Mailer:
    mailer: Mailer = current_app.extensions["mailer"]
    return mailer


class SmtpMailer:
    def __init__(self, timeout_seconds: float = SMTP_TIMEOUT_SECONDS) -> None:
        self._timeout_seconds = timeout_seconds

    def send_sign_in_code(self, email: str, code: str) -> None:
        message = Message(
            subject="Your Pinfolio sign-in code",
            recipients=[email],
            body=(
                f"Your Pinfolio sign-in code is {code}.\n\n"
                f"It works once and expires in {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n"
                "If you didn't ask for it, you can ignore this email.\n"
            ),
        )
        try:
            with VerifiedConnection(current_app.extensions["mail"], self._timeout_seconds) as smtp:
                smtp.send(message)
        except OSError as error:
            # SMTP replies quote the recipient, so only the exception's type is kept.
            raise MailDeliveryError(type(error).__name__) from None


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail lacks."""

    def __init__(self, mail: Mail, timeout_seconds: float) -> None:
        super().__init__(mail)
        self._timeout_seconds = timeout_seconds

    def configure_host(self) -> smtplib.SMTP:
        host = self._open_connection()
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host

    def _open_connection(self) -> smtplib.SMTP:
        context = ssl.create_default_context()
        if self.mail.use_ssl:
            return smtplib.SMTP_SSL(
                self.mail.server, self.mail.port, timeout=self._timeout_seconds, context=context
            )
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=self._timeout_seconds)
        if self.mail.use_tls:
            host.starttls(context=context)
        return host
