"""Replaces one value of a valid request at a time with the values that random generation rarely reaches."""

import base64
import json
import re

from tests.properties.operations import OPERATIONS, describe_server_errors

# Beyond MySQL's INT, and beyond its DECIMAL.
EXTREME_NUMBERS = [2**31, -(10**100)]
EXTREME_STRINGS = [
    " ",
    "\ud800",
    "%_\\'\"\0\r\n🎉",
    # Search normalization expands this character to 18.
    "ﷺ" * 40,
    "x" * 20_000,
]
EXTREME_DATES = ["0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
EXTREME_EMAIL_ADDRESSES = ["=?utf-8?q?a=0Ab?=@example.com", "李娜@例え.jp", f"{'İ' * 120}@example.com"]
# One of each sort key that a list uses.
EXTREME_CURSORS = [
    10**100,
    ["0001-01-01T00:00:00+23:59", 1],
    ["9999-12-31T23:59:59Z", 10**100],
    [10**100, "\0", 10**100],
    [10**100, "\0", "🎉"],
    [True, "0001-01-01", 10**100],
    ["best_match", [10**100, 0, "0001-01-01"], "ﷺ" * 400],
]


def list_extreme_values(value):
    if isinstance(value, bytes):
        return [b"", value[:20], value[: len(value) // 2], value[:40] + bytes(40) + value[80:]]
    if isinstance(value, int):
        return EXTREME_NUMBERS
    if "@" in value:
        return EXTREME_STRINGS + EXTREME_EMAIL_ADDRESSES
    return EXTREME_DATES if re.match(r"\d{4}-\d\d-\d\d", value) else EXTREME_STRINGS


def generate_variations(value):
    """Yield the copies of `value` that differ from it in one number, string or file."""
    if isinstance(value, dict):
        for name, field in value.items():
            yield from ({**value, name: variation} for variation in generate_variations(field))
    elif isinstance(value, list):
        yield from ([variation, *value[1:]] for variation in generate_variations(value[0]))
    else:
        yield from list_extreme_values(value)


def test_valid_request_of_every_operation_is_accepted(client, valid_requests):
    refused_labels = [
        operation.label
        for operation in OPERATIONS
        if valid_requests.send_request(client, operation, valid_requests.build_request(operation)).is_error
    ]

    assert refused_labels == []


def test_extreme_value_causes_no_server_error(client, valid_requests):
    responses = (
        valid_requests.send_request(client, operation, request)
        for operation in OPERATIONS
        for request in generate_variations(valid_requests.build_request(operation))
    )

    assert describe_server_errors(responses) == []


def test_forged_cursor_causes_no_server_error(client, valid_requests):
    responses = []
    for operation in OPERATIONS:
        request = valid_requests.build_request(operation)
        if "page" in request["query"]:
            for cursor in EXTREME_CURSORS:
                request["query"]["page"] = base64.urlsafe_b64encode(json.dumps(cursor).encode())
                responses.append(valid_requests.send_request(client, operation, request))

    assert describe_server_errors(responses) == []
