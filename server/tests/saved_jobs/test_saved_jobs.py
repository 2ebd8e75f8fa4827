from concurrent.futures import ThreadPoolExecutor

import pytest
import time_machine

from jobfinch.clock import get_now
from tests.auth.factories import create_seeker
from tests.jobs.factories import post_job
from tests.search.factories import post_titles, read_all_ids, search_jobs, search_titles


def save_job(client, seeker, job):
    return client.put(f"/saved/{job['id']}", headers=seeker.headers)


def test_most_recently_saved_job_comes_first(client, employer, seeker):
    nurse, baker = post_titles(client, employer, "Nurse", "Baker")

    save_job(client, seeker, baker)
    save_job(client, seeker, nurse)

    assert search_titles(client, seeker, path="/saved") == ["Nurse", "Baker"]


def test_repeated_save_changes_nothing(client, employer, seeker):
    job = post_job(client, employer)
    save_job(client, seeker, job)
    expected_page = search_jobs(client, seeker, "/saved")

    save_job(client, seeker, job)

    assert search_jobs(client, seeker, "/saved") == expected_page


def test_card_is_marked_only_for_the_user_who_saved_it(client, employer, seeker):
    save_job(client, seeker, post_job(client, employer))

    marks = [search_jobs(client, reader)["items"][0]["isSaved"] for reader in (seeker, create_seeker(), None)]

    assert marks == [True, False, False]


def test_removal_affects_only_the_users_own_list(client, employer, seeker):
    job, other_seeker = post_job(client, employer), create_seeker()
    save_job(client, seeker, job)
    save_job(client, other_seeker, job)

    client.delete(f"/saved/{job['id']}", headers=seeker.headers)

    assert [read_all_ids(client, reader, path="/saved") for reader in (seeker, other_seeker)] == [[], [job["id"]]]


def test_closed_job_stays_in_the_list_marked_as_closed(client, employer, seeker):
    save_job(client, seeker, post_job(client, employer, "job-1"))

    post_job(client, employer, "job-1", status="closed")

    assert [job["isOpen"] for job in search_jobs(client, seeker, "/saved")["items"]] == [False]


def test_pages_hold_each_job_once_despite_equal_timestamps(client, employer, seeker):
    jobs = post_titles(client, employer, "Nurse", "Baker", "Welder")
    with time_machine.travel(get_now(), tick=False):
        for job in jobs:
            save_job(client, seeker, job)

    assert read_all_ids(client, seeker, path="/saved", pageSize=1) == [job["id"] for job in reversed(jobs)]


def test_concurrent_saves_all_succeed(client, employer, seeker):
    job = post_job(client, employer)

    with ThreadPoolExecutor(6) as executor:
        statuses = set(executor.map(lambda _: save_job(client, seeker, job).status_code, range(6)))

    assert (statuses, read_all_ids(client, seeker, path="/saved")) == ({204}, [job["id"]])


def test_unknown_job_cannot_be_saved(client, seeker):
    assert save_job(client, seeker, {"id": 0}).status_code == 404


@pytest.mark.parametrize(("method", "path"), [("GET", "/saved"), ("PUT", "/saved/1"), ("DELETE", "/saved/1")])
def test_guest_is_refused(client, method, path):
    assert client.request(method, path).status_code == 401
