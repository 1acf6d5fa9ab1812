"""Request and response bodies of the account endpoints."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from pinfolio.auth.models import CODE_LENGTH
from pinfolio.schemas import Schema

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return email trimmed, in lower case and with an ASCII domain, or raise ValueError."""
    # Flask-Mail does not negotiate SMTPUTF8, so it cannot deliver to a non-ASCII local part.
    address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


NormalizedEmail = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class SignInCodeRequest(Schema):
    email: NormalizedEmail


class SignInCodeResponse(Schema):
    resend_after_seconds: int = Field(description="Seconds until another code may be requested.")
    expires_in_seconds: int = Field(description="Seconds until the code expires.")


class VerifyCodeRequest(Schema):
    email: NormalizedEmail
    code: str = Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")


class SessionResponse(Schema):
    token: str = Field(description="The bearer token for the Authorization header.")
    user_id: UUID
    expires_at: datetime


class AccountResponse(Schema):
    user_id: UUID
