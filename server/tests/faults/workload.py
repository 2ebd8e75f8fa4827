"""Concurrent clients that post jobs, apply and answer, and that record what the server acknowledged."""

import itertools
import threading
import uuid
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from typing import NamedTuple

import httpx2

from tests.applications.factories import post_application, post_message, post_status
from tests.auth.factories import Seeker, create_seeker
from tests.companies.factories import Employer, create_employer
from tests.cv.factories import save_cv
from tests.jobs.factories import build_job_body
from tests.subscriptions.factories import create_subscription
from tests.waiting import wait_until

SEEKER_COUNT = 4
CYCLE_INTERVAL_SECONDS = 1
RETRY_INTERVAL_SECONDS = 0.2
RETRY_TIMEOUT_SECONDS = 120


class Outcome(NamedTuple):
    """`fault_name` is the latest fault when the request ended. `status_code` is None if no response arrived."""

    fault_name: str
    status_code: int | None


@dataclass
class Cycle:
    """The acknowledged writes about one job."""

    seeker: Seeker
    employer: Employer
    job: dict
    application: dict
    message: dict


def is_acknowledged(response):
    return response is not None and not response.is_server_error


class Workload:
    def __init__(self, deployment):
        self.deployment = deployment
        self.fault_name = "none"
        self.outcomes = []
        self.cycles = []
        self.request_counter = itertools.count()
        self.stop_event = threading.Event()
        self.job_body = build_job_body(skills=["SQL"])
        self.employers = [create_employer("Northwave"), create_employer("Brightmart")]
        self.seekers = [create_seeker() for _ in range(SEEKER_COUNT)]
        client = deployment.list_ready_clients()[0]
        for seeker in self.seekers:
            save_cv(client, seeker)
            # Every job matches both, and must still alert the seeker once.
            create_subscription(client, seeker, skills=["SQL"])
            create_subscription(client, seeker, keywords="analyst")

    def send_once(self, send_request):
        """Call `send_request` with the next API process's client. Return None if no response arrives."""
        clients = self.deployment.list_ready_clients()
        try:
            response = send_request(clients[next(self.request_counter) % len(clients)])
        except httpx2.TransportError:
            response = None
        self.outcomes.append(Outcome(self.fault_name, response and response.status_code))
        return response

    def send_until_acknowledged(self, send_request):
        responses = []

        def attempt_request():
            responses.append(self.send_once(send_request))
            return is_acknowledged(responses[-1])

        wait_until(attempt_request, RETRY_TIMEOUT_SECONDS, RETRY_INTERVAL_SECONDS)
        return responses[-1]

    def publish_job(self, employer, external_id, **fields):
        response = self.send_until_acknowledged(
            lambda client: client.put(f"/hr/jobs/{external_id}", json=self.job_body | fields, headers=employer.headers)
        )
        return response.raise_for_status().json()

    def submit_application(self, seeker, job):
        response = self.send_until_acknowledged(lambda client: post_application(client, seeker, job))
        # A retry gets 409 if the first attempt was committed and only its response was lost.
        return response.json()["application"] if response.status_code == 409 else response.raise_for_status().json()

    def run_cycle(self, seeker, employer):
        key = uuid.uuid4().hex
        self.publish_job(employer, key, title=f"Analyst {key}")
        job = self.publish_job(employer, key, title=f"Analyst {key}", salaryText="£30,000")
        application = self.submit_application(seeker, job)
        response = self.send_until_acknowledged(lambda client: post_status(client, employer, application, "in_review"))
        application = response.raise_for_status().json()
        response = self.send_until_acknowledged(
            lambda client: post_message(client, employer, application, f"Message {key}", idempotency_key=key)
        )
        self.cycles.append(Cycle(seeker, employer, job, application, response.raise_for_status().json()))

    def run_client(self, seeker, employer):
        while not self.stop_event.wait(CYCLE_INTERVAL_SECONDS):
            self.run_cycle(seeker, employer)

    @contextmanager
    def run_clients(self):
        with ThreadPoolExecutor(SEEKER_COUNT) as pool:
            results = pool.map(self.run_client, self.seekers, itertools.cycle(self.employers))
            try:
                yield
            finally:
                self.stop_event.set()
                # Raises the error of any client.
                list(results)

    def wait_for_requests(self, request_count):
        expected_count = len(self.outcomes) + request_count
        wait_until(lambda: len(self.outcomes) >= expected_count)

    def wait_for_cycles(self, cycle_count):
        expected_count = len(self.cycles) + cycle_count
        wait_until(lambda: len(self.cycles) >= expected_count)
