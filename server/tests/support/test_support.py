from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from jobfinch.mail.stored_emails import RECOVERY_INTERVAL_SECONDS
from jobfinch.support.tasks import enqueue_unmailed_messages, mail_support_message
from tests.notifications.factories import simulate_redis_outage

MESSAGE = {"topic": "feedback", "body": 'Merci! <b> & "谢谢" 🎉', "email": "guest@example.com"}


def post_with_key(client, idempotency_key, **fields):
    response = client.post("/support", json=MESSAGE | fields, headers={"Idempotency-Key": idempotency_key})
    return response.raise_for_status().json()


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


def test_message_sent_during_a_broker_outage_is_mailed_once_afterwards(client, outbox):
    with simulate_redis_outage():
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


def test_retry_is_not_mailed_again(client, outbox):
    post_with_key(client, "key-1")
    post_with_key(client, "key-1")

    assert len(outbox) == 1


def test_concurrent_retries_get_the_same_receipt(client):
    with ThreadPoolExecutor(4) as executor:
        receipts = list(executor.map(lambda _: post_with_key(client, "key-1"), range(4)))

    assert receipts == [receipts[0]] * 4


def test_retry_succeeds_at_the_rate_limit(client):
    receipts = [post_with_key(client, f"key-{index}") for index in range(10)]

    assert post_with_key(client, "key-9") == receipts[9]


@pytest.mark.parametrize("fields", [{"body": "An edited message."}, {"email": "other@example.com"}])
def test_other_content_with_the_same_key_is_a_new_message(client, outbox, fields):
    post_with_key(client, "key-1")
    post_with_key(client, "key-1", **fields)

    assert len(outbox) == 2
