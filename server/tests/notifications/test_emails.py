from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest

from jobfinch.clock import get_now
from jobfinch.notifications.tasks import deliver_notification_email, recover_notification_emails
from tests.auth.factories import create_seeker
from tests.notifications.factories import notify_seeker, simulate_redis_outage


def notify_during_smtp_outage(seeker):
    with patch("jobfinch.mail.service.connect_smtp", side_effect=ConnectionRefusedError):
        notify_seeker(seeker)


@pytest.mark.parametrize("event", ["message", "in_review", "shortlisted", "rejected", "hired"])
def test_answer_from_an_employer_is_emailed(seeker, outbox, event):
    notify_seeker(seeker, event)

    assert [message["To"] for message in outbox] == [seeker.email]


@pytest.mark.parametrize("event", ["viewed", "new_job"])
def test_other_event_is_not_emailed(seeker, outbox, event):
    notify_seeker(seeker, event)

    assert outbox == []


def test_email_holds_the_whole_message_and_its_reply_address(seeker, outbox):
    body = "Zoë & <李> 🚀 " * 100
    notify_seeker(seeker, body=body, reply_to="hr@example.com")

    [message] = outbox
    assert body in message.get_body("plain").get_content()
    assert (message["Subject"], message["Reply-To"]) == ("Message from Northwave", "hr@example.com")


def test_user_who_switched_email_updates_off_gets_none(outbox):
    notify_seeker(create_seeker(email_updates_enabled=False))

    assert outbox == []


def test_recovery_sends_the_email_once_after_a_redis_outage(seeker, outbox):
    with simulate_redis_outage():
        notify_seeker(seeker)

    recover_notification_emails()
    recover_notification_emails()

    assert len(outbox) == 1


def test_recovery_retries_after_a_delay_in_an_smtp_outage(seeker, outbox, time_machine):
    time_machine.move_to("2027-03-01T12:00Z", tick=False)
    notify_during_smtp_outage(seeker)
    recover_notification_emails()
    assert outbox == []

    time_machine.shift(timedelta(minutes=1))
    recover_notification_emails()
    assert len(outbox) == 1


def test_email_is_discarded_after_three_days(seeker, outbox, time_machine):
    notify_during_smtp_outage(seeker)
    time_machine.move_to(get_now() + timedelta(days=3, minutes=1))

    recover_notification_emails()

    assert outbox == []


def test_task_delivered_several_times_sends_one_email(seeker, outbox):
    with simulate_redis_outage():
        notification_id = notify_seeker(seeker)

    with ThreadPoolExecutor(4) as pool:
        list(pool.map(deliver_notification_email, [notification_id] * 8))

    assert len(outbox) == 1
