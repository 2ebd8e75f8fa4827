"""Notifications exist exactly once. An email can repeat, because SMTP has no transaction."""

import pytest
from sqlalchemy import select

from jobfinch.applications.models import Application, HrMessage
from jobfinch.database import begin_transaction
from jobfinch.notifications.models import Notification
from tests.auth.factories import create_seeker, read_code
from tests.notifications.factories import notify_seeker
from tests.notifications.sockets import open_stream, read_until
from tests.waiting import wait_until


def fetch_sorted_rows(statement):
    with begin_transaction() as session:
        return sorted(map(tuple, session.execute(statement)))


def list_notified_pairs(event):
    return fetch_sorted_rows(select(Notification.user_id, Notification.ref_id).filter_by(event=event))


@pytest.fixture(scope="module")
def email_text_by_recipient(deployment):
    texts = {}
    for email in deployment.read_emails():
        texts[email["To"]] = texts.get(email["To"], "") + email.get_body("plain").get_content()
    return texts


def test_every_job_alerts_each_subscriber_once(workload):
    expected = [(seeker.id, cycle.job["id"]) for seeker in workload.seekers for cycle in workload.cycles]

    assert list_notified_pairs("new_job") == sorted(expected)


def test_every_status_change_notifies_its_applicant_once(workload):
    expected = [(cycle.seeker.id, cycle.application["id"]) for cycle in workload.cycles]

    assert list_notified_pairs("in_review") == sorted(expected)


def test_every_stored_message_notifies_its_applicant_once():
    expected = fetch_sorted_rows(select(Application.user_id, Application.id).join(HrMessage))

    assert list_notified_pairs("message") == expected


def test_every_status_change_is_emailed(workload, email_text_by_recipient):
    for cycle in workload.cycles:
        assert f"is reviewing your application for {cycle.job['title']}" in email_text_by_recipient[cycle.seeker.email]


def test_every_message_is_emailed(workload, email_text_by_recipient):
    for cycle in workload.cycles:
        assert cycle.message["body"] in email_text_by_recipient[cycle.seeker.email]


def test_every_support_message_is_emailed(deployment, probes_by_fault):
    senders = {f"{name}@example.com" for name, probes in probes_by_fault.items() if probes["support"].is_success}

    assert senders <= {email["Reply-To"] for email in deployment.read_emails()}


def test_code_requested_without_smtp_arrives_and_signs_in(deployment, client):
    address = "smtp_crash@example.com"

    def list_codes():
        return [read_code(email) for email in deployment.read_emails() if email["To"] == address]

    wait_until(list_codes)

    assert client.post("/auth/verify", json={"email": address, "code": list_codes()[0]}).status_code == 200


@pytest.mark.parametrize("api_name", ["api_1", "api_2"])
def test_live_delivery_resumes_without_a_restart(deployment, api_name):
    seeker = create_seeker()

    with open_stream(deployment.api_clients[api_name], seeker) as stream:
        notification_id = notify_seeker(seeker, "viewed")

        assert read_until(stream, "notification")["notification"]["id"] == notification_id
