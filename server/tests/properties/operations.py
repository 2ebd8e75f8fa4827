"""The operations of the OpenAPI document, and the check that the property tests share."""

import schemathesis

from jobfinch.main import app

schema = schemathesis.openapi.from_dict(app.openapi())
# Generated credentials would end every request at 401.
schema.config.generation.update(with_security_parameters=False)

OPERATIONS = [result.ok() for result in schema.get_all_operations()]


def get_body_media_type(operation):
    return next(iter(operation.definition.raw.get("requestBody", {}).get("content", {})), None)


def list_parameter_names(operation, location):
    return [item["name"] for item in operation.definition.raw.get("parameters", []) if item["in"] == location]


def describe_server_errors(responses):
    failed_requests = [response.request for response in responses if response.is_server_error]
    return [f"{request.method} {request.url!s:.300} with body {request.read()[:300]}" for request in failed_requests]
