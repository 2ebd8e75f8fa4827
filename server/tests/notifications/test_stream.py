from contextlib import contextmanager
from datetime import timedelta

import pytest

from jobfinch.clock import get_now
from jobfinch.notifications.connections import MAX_QUEUED_MESSAGE_COUNT, StreamConnection, connections_by_user_id
from jobfinch.notifications.heartbeat import send_heartbeats
from tests.auth.factories import create_seeker
from tests.jobs.factories import post_job
from tests.notifications.factories import list_notifications, notify_seeker, simulate_redis_outage
from tests.subscriptions.factories import follow_company


@contextmanager
def open_stream(client, seeker):
    with client.websocket_connect("/notifications/stream") as socket:
        socket.send_json({"token": seeker.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_message(socket, message_type):
    while (message := socket.receive_json())["type"] != message_type:
        pass
    return message


def receive_close_code(socket):
    while (event := socket.receive())["type"] != "websocket.close":
        pass
    return event["code"]


def test_each_socket_of_the_user_receives_the_notification_as_listed(client, seeker):
    with open_stream(client, seeker) as phone, open_stream(client, seeker) as tablet:
        notify_seeker(seeker)

        notifications = [receive_message(socket, "notification")["notification"] for socket in (phone, tablet)]

    assert notifications == list_notifications(client, seeker) * 2


def test_job_alert_is_streamed_as_listed(client, seeker, employer):
    follow_company(client, seeker, employer.id)
    with open_stream(client, seeker) as socket:
        post_job(client, employer)

        assert [receive_message(socket, "notification")["notification"]] == list_notifications(client, seeker)


def test_socket_receives_no_notification_of_another_user(client, seeker):
    with open_stream(client, seeker) as socket:
        notify_seeker(create_seeker())
        own_id = notify_seeker(seeker)

        assert receive_message(socket, "notification")["notification"]["id"] == own_id


@pytest.mark.parametrize(
    ("first_message", "expected_code"),
    [({"text": '{"token": "invalid"}'}, 4401), ({"text": "{}"}, 1008), ({"text": "["}, 1008), ({"bytes": b"0"}, 1008)],
)
def test_invalid_first_message_closes_the_socket(client, first_message, expected_code):
    with client.websocket_connect("/notifications/stream") as socket:
        socket.send({"type": "websocket.receive", **first_message})

        assert receive_close_code(socket) == expected_code


def test_socket_without_a_first_message_times_out(client, monkeypatch):
    monkeypatch.setattr("jobfinch.notifications.stream.AUTHENTICATION_TIMEOUT_SECONDS", 0)
    with client.websocket_connect("/notifications/stream") as socket:
        assert receive_close_code(socket) == 1008


def test_account_pending_deletion_is_refused(client):
    with client.websocket_connect("/notifications/stream") as socket:
        socket.send_json({"token": create_seeker(deletion_requested_at=get_now()).token})

        assert receive_close_code(socket) == 4401


def test_sign_out_closes_the_socket(client, seeker):
    with open_stream(client, seeker) as socket:
        client.post("/auth/signout", headers=seeker.headers)

        assert receive_close_code(socket) == 4401


def test_heartbeat_closes_a_socket_whose_revocation_was_not_published(client, seeker):
    with open_stream(client, seeker) as socket, simulate_redis_outage():
        client.post("/auth/signout", headers=seeker.headers)

        client.portal.call(send_heartbeats)

        assert receive_close_code(socket) == 4401


def test_heartbeat_closes_a_socket_whose_token_expired(client, seeker, time_machine):
    with open_stream(client, seeker) as socket:
        time_machine.move_to(get_now() + timedelta(days=91))

        client.portal.call(send_heartbeats)

        assert receive_close_code(socket) == 4401


def test_heartbeat_reports_a_notification_that_was_not_published(client, seeker):
    with simulate_redis_outage():
        notification_id = notify_seeker(seeker)

    with open_stream(client, seeker) as socket:
        client.portal.call(send_heartbeats)

        assert receive_message(socket, "heartbeat")["latestId"] == notification_id


def test_closed_socket_is_unregistered(client, seeker):
    with open_stream(client, seeker):
        assert seeker.id in connections_by_user_id

    assert seeker.id not in connections_by_user_id


def test_full_queue_is_replaced_by_a_close_code():
    connection = StreamConnection("user-1", "token-1")

    for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
        connection.send_message({"type": "ready"})

    assert connection.queue.get_nowait() == 1013
