"""Delivery between two real API processes, which share only MySQL and Redis."""

import uuid

import httpx2
import pytest
from websockets.exceptions import ConnectionClosedError

from jobfinch.redis_client import redis_client
from jobfinch.settings import get_settings
from tests.applications.factories import post_status, send_application
from tests.jobs.factories import post_job
from tests.notifications.factories import notify_seeker
from tests.notifications.sockets import open_stream, read_until
from tests.processes import start_api_process

# Distinguishes that process's Redis connections from those of other pytest-xdist workers.
SECOND_API_CLIENT_NAME = uuid.uuid4().hex


@pytest.fixture(scope="module")
def first_api(tmp_path_factory):
    with start_api_process(tmp_path_factory.mktemp("api") / "output.log") as (process, api):
        process.wait_until_ready()
        yield api


@pytest.fixture(scope="module")
def second_api(tmp_path_factory):
    redis_url = httpx2.URL(get_settings().redis_url).copy_add_param("client_name", SECOND_API_CLIENT_NAME)
    with start_api_process(tmp_path_factory.mktemp("api") / "output.log", REDIS_URL=str(redis_url)) as (process, api):
        process.wait_until_ready()
        yield api


@pytest.fixture
def second_api_stream(second_api, seeker):
    with open_stream(second_api, seeker) as stream:
        yield stream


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
    [subscriber] = [item for item in redis_client.client_list("pubsub") if item["name"] == SECOND_API_CLIENT_NAME]
    redis_client.client_kill_filter(_id=subscriber["id"])
    read_until(second_api_stream, "ready")

    notification_id = notify_seeker(seeker)

    assert read_until(second_api_stream, "notification")["notification"]["id"] == notification_id
