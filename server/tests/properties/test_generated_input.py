"""Sends every operation the input that Schemathesis generates from its schema."""

import os
import re

import pytest
import requests
from hypothesis import HealthCheck, given, seed, settings, strategies
from schemathesis import GenerationMode

from tests.properties.operations import OPERATIONS, describe_server_errors

SEED = int(os.environ.get("PROPERTY_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("PROPERTY_EXAMPLE_COUNT", "4"))
# A generated value of these fields names no record, which ends the request before most of its code has run.
REFERENCE_FIELD = re.compile(r".+Ids?|version|page")
# Its one parameter admits every string, so Schemathesis can generate no invalid input.
UNCONSTRAINED_OPERATION = "GET /images/{imageId}"


def insert_references(generated, valid):
    """Return `generated` with each of its references replaced by that of `valid`."""
    if isinstance(generated, list) and isinstance(valid, list):
        return [insert_references(item, valid[0]) for item in generated]
    if not (isinstance(generated, dict) and isinstance(valid, dict)):
        return generated
    return generated | {
        name: value if REFERENCE_FIELD.fullmatch(name) else insert_references(generated[name], value)
        for name, value in valid.items()
        if name in generated
    }


def check_operation(client, valid_requests, operation, mode):
    valid_request = valid_requests.build_request(operation)

    @seed(SEED)
    @settings(max_examples=EXAMPLE_COUNT, database=None, deadline=None, suppress_health_check=list(HealthCheck))
    @given(case=operation.as_strategy(mode), keeps_generated_references=strategies.booleans())
    def check_case(case, keeps_generated_references):
        if not keeps_generated_references:
            case.path_parameters = insert_references(case.path_parameters, valid_request["path"])
            case.query = insert_references(case.query, valid_request["query"])
            case.body = insert_references(case.body, valid_request.get("body"))
        # Schemathesis serializes a case as the arguments of `requests`.
        request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
        options = {"content": request.body, "headers": {**request.headers, **valid_requests.headers}}

        response = client.request(request.method, request.path_url, follow_redirects=False, **options)

        assert describe_server_errors([response]) == []

    check_case()


@pytest.mark.parametrize("mode", GenerationMode)
def test_generated_input_causes_no_server_error(client, valid_requests, subtests, mode):
    for operation in OPERATIONS:
        has_input = any(valid_requests.build_request(operation).values())
        if has_input and (mode, operation.label) != (GenerationMode.NEGATIVE, UNCONSTRAINED_OPERATION):
            with subtests.test(operation.label):
                check_operation(client, valid_requests, operation, mode)
