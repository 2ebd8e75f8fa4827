from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from tests.applications.factories import post_message, post_status, post_withdrawal, send_application
from tests.jobs.factories import post_job
from tests.notifications.factories import list_notifications


@pytest.mark.parametrize("status", ["viewed", "in_review", "shortlisted", "rejected", "hired"])
def test_status_change_notifies_once(client, seeker, employer, application, status):
    post_status(client, employer, application, status)
    post_status(client, employer, application, status)

    [notification] = list_notifications(client, seeker)
    assert (notification["kind"], notification["refId"]) == ("status_change", application["id"])
    assert notification["body"] == "Data Analyst at Northwave"


def test_message_notifies_with_its_text(client, seeker, employer, application):
    post_message(client, employer, application, "Are you free on Thursday?")

    [notification] = list_notifications(client, seeker)
    assert (notification["kind"], notification["refId"]) == ("hr_message", application["id"])
    assert (notification["title"], notification["body"]) == ("Message from Northwave", "Are you free on Thursday?")


def test_own_actions_do_not_notify(client, seeker, application):
    post_withdrawal(client, seeker, application)

    assert list_notifications(client, seeker) == []


def test_failed_change_leaves_no_notification(client, seeker, employer, application, monkeypatch):
    error = OperationalError("UPDATE", None, Exception("Lost connection"))
    monkeypatch.setattr("jobfinch.applications.employers.mark_updated", Mock(side_effect=error))

    assert post_status(client, employer, application, "hired").status_code == 503
    assert list_notifications(client, seeker) == []


def test_status_email_quotes_the_job_title_unchanged(client, seeker, employer, outbox):
    title = "R&D {lead} <Zürich>"
    application = send_application(client, seeker, post_job(client, employer, title=title))

    post_status(client, employer, application, "shortlisted")

    assert f"Northwave has shortlisted you for {title}." in outbox[0].get_body("plain").get_content()


def test_reply_to_the_message_email_reaches_the_employer(client, seeker, employer, application, outbox):
    post_message(client, employer, application, replyToEmail="sam@example.com")

    assert [(email["To"], email["Reply-To"]) for email in outbox] == [(seeker.email, "sam@example.com")]
