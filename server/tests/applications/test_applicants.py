from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import delete

from jobfinch.accounts.models import User
from jobfinch.applications.applicants import anonymize_applications
from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from tests.applications.factories import (
    get_ids,
    list_as_employer,
    post_message,
    post_status,
    put_note,
    read_as_employer,
    send_application,
    set_deletion_time,
)
from tests.auth.factories import create_seeker
from tests.companies.factories import create_employer
from tests.cover_letters.factories import create_letter
from tests.jobs.factories import post_job


@pytest.fixture
def application(client, seeker, employer, job):
    sent_application = send_application(client, seeker, job, create_letter(client, seeker))
    post_message(client, employer, sent_application, "Dear Maya")
    put_note(client, seeker, sent_application, "First choice")
    return sent_application


def test_deletion_request_hides_the_person(client, seeker, employer, application):
    set_deletion_time(seeker, get_now())

    item = read_as_employer(client, employer, application)
    assert item["isAnonymized"] is True
    assert not any(item[name] for name in ("applicantEmail", "cvSnapshot", "coverLetterSnapshot", "messages"))


def test_deletion_request_counts_as_an_update(client, seeker, employer, application):
    poll_time = get_now().isoformat()

    set_deletion_time(seeker, get_now())

    assert get_ids(list_as_employer(client, employer, updatedSince=poll_time)) == [application["id"]]


def test_deletion_request_follows_the_last_update_of_each_company(client, seeker, employer, application, time_machine):
    start_time = get_now()
    other_employer = create_employer("Oakfield Bank")
    other_job = post_job(client, other_employer)
    other_application = send_application(client, seeker, other_job)
    time_machine.move_to(start_time + timedelta(hours=1))
    later_application = send_application(client, create_seeker(), other_job)
    time_machine.move_to(start_time)

    set_deletion_time(seeker, get_now())

    assert get_ids(list_as_employer(client, other_employer)) == [later_application["id"], other_application["id"]]


def test_update_follows_a_deletion_request_when_the_clock_goes_back(
    client, seeker, employer, job, application, time_machine
):
    start_time = get_now()
    time_machine.move_to(start_time + timedelta(hours=1))
    set_deletion_time(seeker, get_now())
    time_machine.move_to(start_time)

    later_application = send_application(client, create_seeker(), job)

    assert get_ids(list_as_employer(client, employer)) == [application["id"], later_application["id"]]


def test_pages_hold_each_application_of_one_deletion_request(client, seeker, employer, application):
    second_application = send_application(client, seeker, post_job(client, employer))
    set_deletion_time(seeker, get_now())

    first_page = list_as_employer(client, employer, pageSize=1)
    second_page = list_as_employer(client, employer, page=first_page["nextPage"])

    assert get_ids(first_page) + get_ids(second_page) == [application["id"], second_application["id"]]


def test_restore_shows_the_person_in_the_next_poll(client, seeker, employer, application):
    original_item = read_as_employer(client, employer, application)
    set_deletion_time(seeker, get_now())
    poll_time = get_now().isoformat()

    set_deletion_time(seeker, None)

    [item] = list_as_employer(client, employer, updatedSince=poll_time)["items"]
    assert item == {**original_item, "updatedAt": item["updatedAt"]}


def test_hidden_person_cannot_be_messaged(client, seeker, employer, application):
    set_deletion_time(seeker, get_now())

    response = post_message(client, employer, application)

    assert (response.status_code, response.json()["code"]) == (409, "application_anonymized")


def test_status_of_a_hidden_person_changes_without_email(client, seeker, employer, application, outbox):
    set_deletion_time(seeker, get_now())

    assert post_status(client, employer, application, "rejected").json()["status"] == "rejected"
    assert outbox == []


def test_purge_keeps_the_job_status_and_history(client, seeker, employer, application):
    set_deletion_time(seeker, get_now())
    hidden_item = read_as_employer(client, employer, application)

    with begin_transaction() as session:
        anonymize_applications(session, session.get_one(User, seeker.id))
        session.execute(delete(User))

    assert read_as_employer(client, employer, application) == hidden_item


def test_concurrent_writes_of_all_kinds_do_not_deadlock(client):
    employers = [create_employer("Northwave"), create_employer("Oakfield Bank")]
    postings = [(employer, post_job(client, employer, "analyst-1")) for employer in employers]
    calls = []
    for _ in range(4):
        seeker = create_seeker()
        postings.reverse()
        for employer, job in postings:
            application = send_application(client, seeker, job)
            calls += [
                (post_job, client, employer, "analyst-1"),
                (send_application, client, create_seeker(), job),
                (lambda *arguments: post_status(*arguments).raise_for_status(), client, employer, application, "hired"),
                (set_deletion_time, seeker, None),
            ]

    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(*call) for call in calls]

    assert [future.exception() for future in futures] == [None] * len(calls)
