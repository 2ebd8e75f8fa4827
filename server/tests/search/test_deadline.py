from datetime import datetime

import pytest
import time_machine

from tests.jobs.factories import post_job
from tests.search.factories import search_jobs, search_titles

# The board is in America/Toronto, and no worker runs.
pytestmark = pytest.mark.parametrize(
    ("local_time", "is_open"), [("2097-06-16T23:59-04:00", True), ("2097-06-17T00:00-04:00", False)]
)


@pytest.fixture
def job(client, employer, local_time):
    posted_job = post_job(client, employer, title="Nurse", deadline="2097-06-16")
    with time_machine.travel(datetime.fromisoformat(local_time), tick=False):
        yield posted_job


@pytest.mark.parametrize("params", [{}, {"q": "nurse"}, {"sort": "closing_soon"}], ids=str)
def test_job_is_listed_until_its_deadline_day_ends(client, job, is_open, params):
    assert search_titles(client, **params) == (["Nurse"] if is_open else [])


def test_job_is_counted_until_its_deadline_day_ends(client, job, is_open):
    assert search_jobs(client, path="/jobs/count")["count"] == int(is_open)


def test_detail_says_whether_the_deadline_day_has_ended(client, job, is_open):
    assert client.get(f"/jobs/{job['id']}").json()["isOpen"] is is_open
