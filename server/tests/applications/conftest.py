import pytest

from tests.applications.factories import send_application
from tests.jobs.factories import post_job


@pytest.fixture
def job(client, employer):
    return post_job(client, employer, "analyst-1")


@pytest.fixture
def application(client, seeker, job):
    return send_application(client, seeker, job)
