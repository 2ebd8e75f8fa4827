"""Every write that the server acknowledged exists after all the faults."""

from tests.applications.factories import get_history_statuses, read_application


def test_every_job_exists_with_its_edit(client, workload):
    stored_jobs = [client.get(f"/jobs/{cycle.job['id']}").json() for cycle in workload.cycles]

    assert [(job["title"], job["salaryText"]) for job in stored_jobs] == [
        (cycle.job["title"], cycle.job["salaryText"]) for cycle in workload.cycles
    ]


def test_retried_posting_creates_no_second_job(client, workload):
    assert client.get("/jobs/count").json()["count"] == len(workload.cycles)


def test_every_application_exists(client, workload):
    for cycle in workload.cycles:
        assert read_application(client, cycle.seeker, cycle.application)["jobId"] == cycle.job["id"]


def test_every_status_change_exists_once(client, workload):
    for cycle in workload.cycles:
        application = read_application(client, cycle.seeker, cycle.application)

        assert get_history_statuses(application) == ["submitted", "in_review"]


def test_every_message_exists_once(client, workload):
    for cycle in workload.cycles:
        assert read_application(client, cycle.seeker, cycle.application)["messages"] == [cycle.message]
