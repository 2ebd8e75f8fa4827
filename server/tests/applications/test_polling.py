from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest
from sqlalchemy import text

from jobfinch.applications.changes import mark_updated
from jobfinch.applications.models import Application
from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from tests.applications.factories import (
    get_ids,
    list_as_employer,
    post_message,
    post_status,
    post_withdrawal,
    read_as_employer,
    send_application,
)
from tests.auth.factories import create_seeker
from tests.companies.factories import create_employer
from tests.cover_letters.factories import create_letter
from tests.jobs.factories import post_job
from tests.waiting import wait_until

BLOCKED_QUERY_COUNT = text(
    "SELECT COUNT(*) FROM information_schema.processlist"
    " WHERE db = DATABASE() AND id != CONNECTION_ID() AND info LIKE '%application_feeds%'"
)


def run_during_uncommitted_update(application, send_request):
    """Return the result of `send_request`, started after `application` got its `updated_at` but before the commit."""
    with ThreadPoolExecutor(1) as executor:
        with begin_transaction() as session:
            mark_updated(session, session.get_one(Application, application["id"]))
            request = executor.submit(send_request)
            wait_until(lambda: request.done() or session.scalar(BLOCKED_QUERY_COUNT))
        return request.result()


def test_item_holds_the_snapshots_and_the_email(client, seeker, employer, job):
    letter = create_letter(client, seeker)
    application = send_application(client, seeker, job, letter)

    [item] = list_as_employer(client, employer)["items"]

    assert (item["cvSnapshot"], item["coverLetterSnapshot"]) == (application["cvSnapshot"], letter["body"])
    assert (item["applicantEmail"], item["jobExternalId"]) == (seeker.email, "analyst-1")


def test_job_filter_selects_one_job(client, seeker, employer, job, application):
    send_application(client, seeker, post_job(client, employer))

    assert get_ids(list_as_employer(client, employer, jobId=job["id"])) == [application["id"]]


def test_list_omits_other_companies(client, job, application):
    assert list_as_employer(client, create_employer("Oakfield Bank"), jobId=job["id"])["items"] == []


def test_poll_returns_each_kind_of_change_in_order(client, seeker, employer, job, application):
    messaged, reviewed, _unchanged = (send_application(client, create_seeker(), job) for _ in range(3))
    poll_time = get_now().isoformat()

    post_status(client, employer, reviewed, "in_review")
    post_message(client, employer, messaged)
    post_withdrawal(client, seeker, application)
    created = send_application(client, create_seeker(), job)

    expected_ids = [item["id"] for item in (reviewed, messaged, application, created)]
    assert get_ids(list_as_employer(client, employer, updatedSince=poll_time)) == expected_ids


def test_change_between_pages_appears_on_a_later_page(client, seeker, employer, job, application):
    second_application = send_application(client, create_seeker(), job)
    first_page = list_as_employer(client, employer, pageSize=1)

    post_withdrawal(client, seeker, application)

    second_page = list_as_employer(client, employer, page=first_page["nextPage"])
    assert get_ids(second_page) == [second_application["id"], application["id"]]


def test_update_time_increases_when_the_clock_goes_back(client, employer, application, time_machine):
    previous_time = datetime.fromisoformat(read_as_employer(client, employer, application)["updatedAt"])
    time_machine.move_to(previous_time - timedelta(minutes=1))

    updated_application = post_status(client, employer, application, "viewed").json()

    assert datetime.fromisoformat(updated_application["updatedAt"]) > previous_time


def test_poll_includes_an_update_that_commits_late(client, employer, application):
    poll_time = get_now().isoformat()

    page = run_during_uncommitted_update(
        application, lambda: list_as_employer(client, employer, updatedSince=poll_time)
    )

    assert get_ids(page) == [application["id"]]


@pytest.mark.parametrize("value", ["yesterday", "2027-01-09T10:00:00", "0001-01-01T00:00:00+14:00"])
def test_invalid_updated_since_gets_a_field_error(client, employer, value):
    response = client.get("/hr/applications", params={"updatedSince": value}, headers=employer.headers)

    assert list(response.json()["fieldErrors"]) == ["updatedSince"]
