"""Additions to the OpenAPI document that APIFlask generates from the views."""

import json
import re
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from pinfolio.errors import ErrorResponse

SCHEMA_REFERENCE_TEMPLATE = "#/components/schemas/{model}"
PATH_PARAMETER_PATTERN = re.compile(r"(?<={)\w+")
BINARY_MEDIA_TYPE = "application/octet-stream"
# For the extensions argument of @blueprint.doc: APIFlask has no decorator for a raw body.
BINARY_REQUEST_BODY = {
    "requestBody": {
        "content": {BINARY_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}
    }
}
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
    _add_error_schema(document["components"]["schemas"])
    for operations in document["paths"].values():
        for operation in operations.values():
            _complete_operation(operation)
    document["paths"] = {
        PATH_PARAMETER_PATTERN.sub(lambda match: to_camel(match[0]), path): operations
        for path, operations in document["paths"].items()
    }
    return _merge_nested_schemas(document)


def _add_error_schema(schemas: dict[str, Any]) -> None:
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_REFERENCE_TEMPLATE)
    schemas.update(error_schema.pop("$defs"))
    schemas[ErrorResponse.__name__] = error_schema


def _complete_operation(operation: dict[str, Any]) -> None:
    # APIFlask leaves request bodies optional, although it rejects a request without one.
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    # Path parameters are named after Python arguments; the API's names are in camel case.
    for parameter in operation.get("parameters", []):
        parameter["name"] = to_camel(parameter["name"])


def _merge_nested_schemas(document: Any) -> Any:
    """Rename Parent.Child to Child. APIFlask copies a nested model once for each parent."""
    text = json.dumps(document)
    for name in document["components"]["schemas"]:
        model_name = name.rpartition(".")[-1]
        text = text.replace(f'{name}"', f'{model_name}"')
    return json.loads(text)
