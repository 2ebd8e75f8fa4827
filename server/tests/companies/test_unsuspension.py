from dataclasses import replace

from tests.companies.factories import run_command, suspend_employer
from tests.jobs.factories import post_job
from tests.trainings.factories import post_training


def suspend_and_unsuspend(employer):
    """Return `employer` with its new key."""
    suspend_employer(employer)
    return replace(employer, api_key=run_command("unsuspend-company", employer.id).stdout.splitlines()[-1])


def list_ids(client, path):
    return [item["id"] for item in client.get(path).json()["items"]]


def test_company_and_its_trainings_are_listed_again(client, employer):
    training = post_training(client, employer)

    suspend_and_unsuspend(employer)

    assert (list_ids(client, "/companies"), list_ids(client, "/trainings")) == ([employer.id], [training["id"]])


def test_previous_key_stays_revoked(client, employer):
    suspend_and_unsuspend(employer)

    assert client.get("/hr/company", headers=employer.headers).status_code == 401


def test_only_a_job_that_is_published_again_reopens(client, employer):
    job = post_job(client, employer, "job-1")
    post_job(client, employer, "job-2")

    post_job(client, suspend_and_unsuspend(employer), "job-1")

    assert list_ids(client, "/jobs?q=analyst") == [job["id"]]
