from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.applications.factories import post_message, read_application, send_application
from tests.auth.factories import create_seeker


def test_message_appears_in_the_application(client, seeker, employer, application):
    response = post_message(client, employer, application, replyToEmail="sam@example.com")

    assert (response.status_code, response.json()["replyToEmail"]) == (201, "sam@example.com")
    assert read_application(client, seeker, application)["messages"] == [response.json()]


def test_longest_message_is_stored_whole(client, seeker, employer, application):
    post_message(client, employer, application, "🐦" * 10_000)

    assert read_application(client, seeker, application)["messages"][0]["body"] == "🐦" * 10_000


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("body", "  "), ("body", "x" * 10_001), ("replyToEmail", "sam@example.com\nBcc: kim@example.com")],
    ids=["blank", "overlong", "two-line address"],
)
def test_invalid_message_gets_a_field_error(client, employer, application, field_name, value):
    response = post_message(client, employer, application, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_retry_gets_the_first_response(client, employer, application):
    first, retry = (post_message(client, employer, application, idempotency_key="key-1") for _ in range(2))

    assert (retry.status_code, retry.json()) == (201, first.json())


def test_concurrent_retries_are_stored_and_mailed_once(client, seeker, employer, application, outbox):
    def send_message(_index):
        post_message(client, employer, application, idempotency_key="key-1").raise_for_status()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(send_message, range(4)))

    assert (len(read_application(client, seeker, application)["messages"]), len(outbox)) == (1, 1)


@pytest.mark.parametrize(
    "requests",
    [[("Hello", None), ("Hello", None)], [("Hello", "a"), ("Hello", "b")], [("Hello", "a"), ("Goodbye", "a")]],
    ids=["no key", "another key", "another body"],
)
def test_request_that_is_no_retry_adds_a_message(client, seeker, employer, application, requests):
    for body, idempotency_key in requests:
        post_message(client, employer, application, body, idempotency_key)

    assert len(read_application(client, seeker, application)["messages"]) == 2


def test_one_key_can_send_a_message_to_each_application(client, employer, job, application, outbox):
    for target in (application, send_application(client, create_seeker(), job)):
        post_message(client, employer, target, idempotency_key="key-1")

    assert len(outbox) == 2


def test_overlong_key_gets_a_field_error(client, employer, application):
    response = post_message(client, employer, application, idempotency_key="k" * 256)

    assert list(response.json()["fieldErrors"]) == ["Idempotency-Key"]
