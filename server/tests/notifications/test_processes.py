"""Delivery between two real API processes, which share only MySQL and Redis."""

import json
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx2
import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from jobfinch.redis_client import redis_client
from tests.applications.factories import post_status, send_application
from tests.environment import REDIS_INDEX
from tests.jobs.factories import post_job
from tests.notifications.factories import notify_seeker
from tests.waiting import TIMEOUT_SECONDS


@contextmanager
def start_api_process():
    # The listening socket queues connections until the process has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "jobfinch.main:app", "--fd", str(listener.fileno())]
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with (
            subprocess.Popen(command, pass_fds=[listener.fileno()]) as process,
            httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as api,
        ):
            try:
                api.get("/health").raise_for_status()
                yield api
            finally:
                process.terminate()


@pytest.fixture(scope="module")
def first_api():
    with start_api_process() as api:
        yield api


@pytest.fixture(scope="module")
def second_api():
    with start_api_process() as api:
        yield api


@pytest.fixture
def second_api_stream(second_api, seeker):
    with connect(str(second_api.base_url.copy_with(scheme="ws", path="/notifications/stream")), proxy=None) as stream:
        stream.send(json.dumps({"token": seeker.token}))
        read_until(stream, "ready")
        yield stream


def read_until(stream, message_type):
    """Return the first message of `message_type`, which at most two other messages may precede."""
    messages = (json.loads(stream.recv(TIMEOUT_SECONDS)) for _ in range(3))
    return next(message for message in messages if message["type"] == message_type)


def test_status_change_on_one_process_reaches_a_socket_on_the_other(first_api, second_api_stream, seeker, employer):
    application = send_application(first_api, seeker, post_job(first_api, employer))

    post_status(first_api, employer, application, "in_review")

    notification = read_until(second_api_stream, "notification")["notification"]
    assert (notification["kind"], notification["refId"]) == ("status_change", application["id"])


def test_sign_out_on_one_process_closes_a_socket_on_the_other(first_api, second_api_stream, seeker):
    first_api.post("/auth/signout", headers=seeker.headers)

    with pytest.raises(ConnectionClosedError, match="4401"):
        read_until(second_api_stream, "notification")


def test_socket_resumes_after_its_process_loses_the_redis_connection(second_api_stream, seeker):
    for subscriber in redis_client.client_list("pubsub"):
        if subscriber["db"] == str(REDIS_INDEX):
            redis_client.client_kill_filter(_id=subscriber["id"])
    read_until(second_api_stream, "ready")

    notification_id = notify_seeker(seeker)

    assert read_until(second_api_stream, "notification")["notification"]["id"] == notification_id
