from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import kombu.exceptions
import pytest

from jobfinch.support.tasks import RECOVERY_INTERVAL_SECONDS, enqueue_unmailed_messages, mail_support_message

MESSAGE = {"topic": "feedback", "body": 'Merci! <b> & "谢谢" 🎉', "email": "guest@example.com"}


def test_guest_message_is_mailed_to_support_with_reply_to(client, outbox):
    client.post("/support", json=MESSAGE)

    assert [(mail["To"], mail["Reply-To"]) for mail in outbox] == [("support@example.com", "guest@example.com")]


def test_mail_holds_the_text_unchanged(client, outbox):
    client.post("/support", json=MESSAGE)

    assert MESSAGE["body"] in outbox[0].get_body("plain").get_content()


@pytest.mark.parametrize(("length", "expected_status"), [(9, 422), (10, 201), (2000, 201), (2001, 422)])
def test_length_limits_count_code_points(client, length, expected_status):
    assert client.post("/support", json={**MESSAGE, "body": "🎉" * length}).status_code == expected_status


def test_eleventh_message_in_an_hour_is_refused(client):
    statuses = [client.post("/support", json=MESSAGE).status_code for _ in range(11)]

    assert statuses == [201] * 10 + [429]


def test_rate_limit_holds_under_concurrent_requests(client):
    with ThreadPoolExecutor(6) as executor:
        statuses = list(executor.map(lambda _: client.post("/support", json=MESSAGE).status_code, range(14)))

    assert sorted(statuses) == [201] * 10 + [429] * 4


def test_message_sent_during_a_broker_outage_is_mailed_once_afterwards(client, outbox, monkeypatch):
    with monkeypatch.context() as outage:
        outage.setattr(mail_support_message, "delay", Mock(side_effect=kombu.exceptions.OperationalError))
        client.post("/support", json=MESSAGE).raise_for_status()

    enqueue_unmailed_messages()
    enqueue_unmailed_messages()

    assert len(outbox) == 1


def test_recovered_task_expires_at_the_next_recovery(client, monkeypatch):
    apply_async = Mock()
    monkeypatch.setattr(mail_support_message, "apply_async", apply_async)
    message_id = client.post("/support", json=MESSAGE).json()["id"]

    enqueue_unmailed_messages()

    apply_async.assert_called_with((message_id,), expires=RECOVERY_INTERVAL_SECONDS)
