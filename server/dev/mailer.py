"""A Mailer that prints sign-in codes, and the endpoint from which tests read them."""

from flask import Blueprint, request

from pinfolio.auth.schemas import normalize_email
from pinfolio.errors import ApiError, ErrorCode


class ConsoleMailer:
    def __init__(self) -> None:
        self.last_code_by_email: dict[str, str] = {}

    def send_sign_in_code(self, email: str, code: str) -> None:
        self.last_code_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)


def create_inbox_blueprint(mailer: ConsoleMailer) -> Blueprint:
    blueprint = Blueprint("inbox", __name__)

    @blueprint.get("/dev/inbox")
    def get_last_code() -> dict[str, str]:
        try:
            email = normalize_email(request.args["email"])
        except ValueError as error:
            raise ApiError(422, ErrorCode.VALIDATION_FAILED, f"email: {error}") from error
        if email not in mailer.last_code_by_email:
            raise ApiError(404, ErrorCode.NOT_FOUND, "No code was sent to email")
        return {"code": mailer.last_code_by_email[email]}

    return blueprint
