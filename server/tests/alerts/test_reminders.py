from concurrent.futures import ThreadPoolExecutor

import pytest

from jobfinch.alerts.tasks import deliver_reminders
from tests.applications.factories import insert_applications
from tests.auth.factories import create_seeker
from tests.jobs.factories import post_job
from tests.notifications.factories import list_notifications

DEADLINE = "2027-06-16"
REMINDER_TIME = "2027-06-14T09:00+05:45"


@pytest.fixture
def seeker(time_machine):
    time_machine.move_to("2027-06-01T12:00Z")
    return create_seeker(time_zone="Asia/Kathmandu")


@pytest.fixture(autouse=True)
def saved_job(client, seeker, employer, time_machine):
    job = post_job(client, employer, "job-1", deadline=DEADLINE)
    client.put(f"/saved/{job['id']}", headers=seeker.headers).raise_for_status()
    time_machine.move_to(REMINDER_TIME)
    return job


def test_reminder_is_sent_at_nine_two_days_before_the_deadline(client, seeker, saved_job):
    deliver_reminders()

    [reminder] = list_notifications(client, seeker)
    assert (reminder["kind"], reminder["refType"], reminder["refId"]) == ("job_alert", "job", saved_job["id"])
    assert (reminder["title"], reminder["body"]) == ("A job you saved closes on 16 June", "Data Analyst at Northwave")


@pytest.mark.parametrize("instant", ["2027-06-14T08:59+05:45", "2027-06-17T12:00Z"])
def test_no_reminder_is_sent_early_or_after_the_deadline(client, seeker, time_machine, instant):
    time_machine.move_to(instant)

    deliver_reminders()

    assert list_notifications(client, seeker) == []


def test_reminder_missed_in_an_outage_is_sent_late(client, seeker, time_machine):
    time_machine.move_to("2027-06-15T12:00Z")

    deliver_reminders()

    assert len(list_notifications(client, seeker)) == 1


def test_repeated_and_concurrent_runs_send_one_reminder(client, seeker):
    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: deliver_reminders(), range(8)))

    assert len(list_notifications(client, seeker)) == 1


def test_applied_job_gets_no_reminder(client, seeker, saved_job):
    insert_applications(saved_job, 1, user_id=seeker.id)

    deliver_reminders()

    assert list_notifications(client, seeker) == []


def test_closed_job_gets_no_reminder(client, seeker, employer):
    post_job(client, employer, "job-1", deadline=DEADLINE, status="closed")

    deliver_reminders()

    assert list_notifications(client, seeker) == []


def test_job_of_a_hidden_company_gets_no_reminder(client, seeker, employer):
    client.put(f"/hidden/companies/{employer.id}", headers=seeker.headers).raise_for_status()

    deliver_reminders()

    assert list_notifications(client, seeker) == []
