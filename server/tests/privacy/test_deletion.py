from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine

from jobfinch.auth.codes import CODES_PER_EMAIL
from jobfinch.auth.tasks import recover_account_emails
from jobfinch.clock import get_now
from tests.auth.factories import create_seeker, read_code, sign_in
from tests.database_dump import dump_tables
from tests.notifications.factories import simulate_redis_outage


def get_new_headers(client, outbox, seeker):
    return {"Authorization": f"Bearer {sign_in(client, outbox, seeker.email).json()['token']}"}


@pytest.fixture
def pending_headers(client, outbox, seeker):
    client.delete("/me", headers=seeker.headers).raise_for_status()
    return get_new_headers(client, outbox, seeker)


def test_deletion_revokes_the_tokens_of_every_device(client, outbox, seeker):
    all_headers = [seeker.headers, get_new_headers(client, outbox, seeker)]

    client.delete("/me", headers=seeker.headers)

    assert [client.get("/me", headers=headers).status_code for headers in all_headers] == [401, 401]


@time_machine.travel("2027-03-01T20:00:00Z")
def test_confirmation_mail_names_the_purge_date_in_the_users_time_zone(client, outbox):
    client.delete("/me", headers=create_seeker(time_zone="Pacific/Auckland").headers)

    assert "On 30 March 2027" in outbox[0].get_body("plain").get_content()


def test_confirmation_is_mailed_once_after_a_redis_outage(client, outbox, seeker):
    with simulate_redis_outage():
        client.delete("/me", headers=seeker.headers).raise_for_status()

    recover_account_emails()
    recover_account_emails()

    assert [mail["To"] for mail in outbox] == [seeker.email]


def test_confirmation_is_mailed_after_a_long_smtp_outage(client, outbox, seeker):
    with patch("jobfinch.mail.service.connect_smtp", side_effect=ConnectionRefusedError):
        client.delete("/me", headers=seeker.headers).raise_for_status()

    with time_machine.travel(get_now() + timedelta(days=2)):
        recover_account_emails()

    assert [mail["To"] for mail in outbox] == [seeker.email]


def test_pending_account_cannot_use_other_operations(client, pending_headers):
    response = client.get("/cv", headers=pending_headers)

    assert (response.status_code, response.json()["code"]) == (403, "deletion_pending")


def test_restore_makes_the_account_usable(client, pending_headers):
    client.post("/me/restore", headers=pending_headers)

    assert client.get("/cv", headers=pending_headers).status_code == 200


def test_web_page_requests_deletion_with_the_mailed_code(client, outbox, seeker):
    client.post("/delete-account", data={"email": seeker.email})

    client.post("/delete-account", data={"email": seeker.email, "code": read_code(outbox[-1])})

    assert sign_in(client, outbox, seeker.email).json()["user"]["deletionRequestedAt"] is not None


def test_web_page_keeps_the_account_after_a_wrong_code(client, seeker):
    client.post("/delete-account", data={"email": seeker.email})

    response = client.post("/delete-account", data={"email": seeker.email, "code": "wrong"})

    assert "That code isn’t right" in response.text
    assert client.get("/me", headers=seeker.headers).json()["deletionRequestedAt"] is None


def test_web_page_escapes_the_typed_address(client):
    assert "&#34;&gt;&lt;b&gt;" in client.post("/delete-account", data={"email": '"><b>'}).text


def test_web_page_counts_no_refused_request_against_a_limit(client, seeker):
    for _ in range(CODES_PER_EMAIL.max_events):
        client.post("/delete-account", data={"email": seeker.email})
    expected_counters = dump_tables()["rate_limit_counters"]

    assert "Too many attempts" in client.post("/delete-account", data={"email": seeker.email}).text
    assert dump_tables()["rate_limit_counters"] == expected_counters
