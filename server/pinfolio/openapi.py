"""Additions to the OpenAPI document that APIFlask generates from the views."""

from http import HTTPStatus
from typing import Any

from apiflask import APIFlask

from pinfolio.errors import ErrorResponse

SCHEMA_REFERENCE_TEMPLATE = "#/components/schemas/{model}"
RETRY_AFTER_HEADER = {
    "description": "Seconds until the request is allowed.",
    "required": True,
    "schema": {"type": "integer", "minimum": 1},
}


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        # These would document APIFlask's own error shape. Views use describe_errors instead.
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(_complete_document)


def describe_errors(*status_codes: int) -> dict[int, Any]:
    """Return the responses argument of @blueprint.doc for a view that fails with status_codes."""
    return {status_code: _describe_error(status_code) for status_code in status_codes}


def _describe_error(status_code: int) -> dict[str, Any]:
    reference = SCHEMA_REFERENCE_TEMPLATE.format(model=ErrorResponse.__name__)
    response: dict[str, Any] = {
        "description": "Error response",
        "content": {"application/json": {"schema": {"$ref": reference}}},
    }
    if status_code == HTTPStatus.TOO_MANY_REQUESTS:
        response["headers"] = {"Retry-After": RETRY_AFTER_HEADER}
    return response


def _complete_document(document: Any) -> Any:
    schemas = document["components"]["schemas"]
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_REFERENCE_TEMPLATE)
    schemas.update(error_schema.pop("$defs"))
    schemas[ErrorResponse.__name__] = error_schema

    # APIFlask leaves request bodies optional, although it rejects a request without one.
    for operations in document["paths"].values():
        for operation in operations.values():
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return document
