import base64
import json

import pytest
import time_machine

from jobfinch.clock import get_now
from tests.jobs.factories import post_job
from tests.search.factories import post_titles, read_all_ids, search_jobs

SEARCHES = [
    {},
    {"sort": "closing_soon"},
    {"q": "java"},
    {"q": "java", "sort": "newest"},
    {"q": "java", "sort": "closing_soon"},
]


@pytest.fixture
def job_ids(client, employer):
    """Two jobs of each rank, all with the same posting time and deadline."""
    fields_by_rank = [{"title": "Java"}, {"title": "JavaScript"}, {"skills": ["Java"]}, {"description": "Java"}]
    with time_machine.travel(get_now(), tick=False):
        return [post_job(client, employer, **fields)["id"] for fields in fields_by_rank * 2]


@pytest.mark.parametrize("params", SEARCHES, ids=str)
@pytest.mark.parametrize("page_size", [1, 3])
def test_pages_hold_each_job_once_despite_equal_timestamps(client, job_ids, params, page_size):
    assert sorted(read_all_ids(client, pageSize=page_size, **params)) == job_ids


@pytest.mark.parametrize("params", SEARCHES, ids=str)
def test_job_posted_between_two_pages_repeats_and_skips_nothing(client, employer, job_ids, params):
    expected_ids = read_all_ids(client, **params)[3:]
    first_page = search_jobs(client, pageSize=3, **params)

    new_job = post_job(client, employer, title="Java")

    later_ids = read_all_ids(client, page=first_page["nextPage"], **params)
    assert [job_id for job_id in later_ids if job_id != new_job["id"]] == expected_ids


def test_full_last_page_has_no_next_page(client, employer):
    post_titles(client, employer, "Nurse", "Baker")

    assert search_jobs(client, pageSize=2)["nextPage"] is None


def test_malformed_cursor_is_refused(client):
    assert client.get("/jobs", params={"page": "2"}).json()["code"] == "invalid_cursor"


@pytest.mark.parametrize("job_id", [-1, 2**32])
def test_cursor_with_an_impossible_id_is_refused(client, job_id):
    cursor = base64.urlsafe_b64encode(json.dumps(["newest", [job_id], None]).encode()).decode()

    assert client.get("/jobs", params={"page": cursor, "sort": "newest"}).json()["code"] == "invalid_cursor"


def test_cursor_of_another_sort_order_is_refused(client, job_ids):
    cursor = search_jobs(client, pageSize=1)["nextPage"]

    assert client.get("/jobs", params={"page": cursor, "sort": "closing_soon"}).json()["code"] == "invalid_cursor"
