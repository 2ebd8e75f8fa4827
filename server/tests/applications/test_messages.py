import pytest

from tests.applications.factories import post_message, read_application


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
