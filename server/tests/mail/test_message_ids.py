"""An email that is sent again keeps its Message-ID, and no other email has it."""

from collections import Counter
from unittest.mock import patch

import pytest
from sqlalchemy.orm import Session

from jobfinch.auth.tasks import recover_account_emails
from jobfinch.mail.tasks import deliver_email
from jobfinch.notifications.tasks import recover_notification_emails
from jobfinch.support.tasks import enqueue_unmailed_messages
from tests.auth.factories import create_seeker
from tests.notifications.factories import notify_seeker, simulate_redis_outage

EMAIL = {"recipient": "maya@example.com", "subject": "Hello", "paragraphs": ["Hello"]}


def delete_account(client):
    client.delete("/me", headers=create_seeker().headers)


def contact_support(client):
    client.post("/support", json={"topic": "other", "body": "A question about my CV.", "email": "guest@example.com"})


def notify_applicant(_client):
    notify_seeker(create_seeker())


STORED_EMAILS = [
    (notify_applicant, recover_notification_emails),
    (delete_account, recover_account_emails),
    (contact_support, enqueue_unmailed_messages),
]


def count_copies(outbox):
    return list(Counter(message["Message-ID"] for message in outbox).values())


@pytest.mark.parametrize(("store_email", "recover_emails"), STORED_EMAILS)
def test_each_stored_email_keeps_its_id_after_a_crash_before_the_commit(client, outbox, store_email, recover_emails):
    with simulate_redis_outage():
        store_email(client)
        store_email(client)

    with patch.object(Session, "commit", Session.rollback):
        recover_emails()
    recover_emails()

    assert count_copies(outbox) == [2, 2]


def test_each_queued_email_keeps_its_id_when_its_task_is_redelivered(outbox):
    for task_id in ["task-1", "task-2", "task-1", "task-2"]:
        deliver_email.apply_async((EMAIL,), task_id=task_id)

    assert count_copies(outbox) == [2, 2]
