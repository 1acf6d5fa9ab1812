"""The API's single error shape."""

from enum import StrEnum, auto

from pydantic import Field

from pinfolio.schemas import Schema


class ErrorCode(StrEnum):
    """The stable identifier of an error."""

    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    SIGN_IN_LOCKED = auto()
    MAIL_UNAVAILABLE = auto()
    ROUTE_NOT_AVAILABLE = auto()
    PURCHASE_INVALID = auto()
    PURCHASE_ALREADY_CLAIMED = auto()
    PURCHASES_UNAVAILABLE = auto()
    ENTITLEMENT_REQUIRED = auto()
    BACKUP_EMPTY = auto()
    TOO_MANY_IMAGES = auto()
    IMAGE_TOO_LARGE = auto()
    DATA_TOO_LARGE = auto()
    QUOTA_EXCEEDED = auto()
    SIZE_MISMATCH = auto()
    HASH_MISMATCH = auto()
    BACKUP_INCOMPLETE = auto()
    FILE_MISSING = auto()
    STORAGE_UNAVAILABLE = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str = Field(description="For developers. The wording may change.")


class ApiError(Exception):
    """Ends the request with an ErrorResponse."""

    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message)
        self.headers = headers or {}
