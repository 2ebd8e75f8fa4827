from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from unittest.mock import patch

import pytest

from jobfinch.alerts.digests import create_digests
from jobfinch.alerts.tasks import deliver_digests
from tests.alerts.factories import list_digests
from tests.auth.factories import create_seeker
from tests.jobs.factories import post_job
from tests.notifications.factories import list_notifications, simulate_redis_outage
from tests.subscriptions.factories import create_subscription, put_subscription

FIRST_DELIVERY = "2027-03-02T09:00Z"


@pytest.fixture
def seeker(time_machine):
    time_machine.move_to("2027-03-01T12:00Z")
    return create_seeker()


@pytest.fixture(autouse=True)
def subscription(client, seeker):
    return create_daily_subscription(client, seeker)


@pytest.fixture
def run_digests_at(time_machine):
    def run_task(instant):
        time_machine.move_to(instant)
        deliver_digests()

    return run_task


def create_daily_subscription(client, seeker):
    return create_subscription(client, seeker, types=["full_time"], frequency="daily")


def list_digest_titles(client, seeker):
    return [{job["title"] for job in digest} for digest in list_digests(client, seeker)]


def test_each_digest_holds_only_the_jobs_that_are_new(client, seeker, employer, run_digests_at):
    post_job(client, employer, "a", title="A")
    post_job(client, employer, title="B")
    run_digests_at(FIRST_DELIVERY)
    post_job(client, employer, title="C")
    post_job(client, employer, "a", title="A", salaryText="£40k")
    run_digests_at("2027-03-03T09:00Z")
    run_digests_at("2027-03-04T09:00Z")

    assert list_digest_titles(client, seeker) == [{"A", "B"}, {"C"}]


@pytest.mark.parametrize(
    ("job_titles", "expected_title", "expected_body"),
    [
        ("A", "1 new job for “Data roles”", "A"),
        ("AB", "2 new jobs for “Data roles”", "B and A"),
        ("ABCD", "4 new jobs for “Data roles”", "D, C and 2 more"),
    ],
)
def test_digest_summarizes_its_jobs(
    client, seeker, employer, subscription, run_digests_at, job_titles, expected_title, expected_body
):
    for title in job_titles:
        post_job(client, employer, title=title)

    run_digests_at(FIRST_DELIVERY)

    [digest] = list_notifications(client, seeker)
    assert (digest["kind"], digest["refType"], digest["refId"]) == ("job_alert", "subscription", subscription["id"])
    assert (digest["title"], digest["body"]) == (expected_title, expected_body)


@pytest.mark.parametrize(
    ("time_zone", "expected_time"),
    [
        pytest.param("America/Toronto", "2027-03-14T13:00Z", id="daylight saving starts"),
        pytest.param("Australia/Sydney", "2027-04-03T23:00Z", id="daylight saving ends"),
        pytest.param("Asia/Kathmandu", "2027-03-14T03:15Z", id="UTC+5:45"),
    ],
)
def test_one_digest_is_sent_at_nine_local_time(client, seeker, employer, run_digests_at, time_zone, expected_time):
    delivery_time = datetime.fromisoformat(expected_time)
    client.patch("/me", json={"timeZone": time_zone}, headers=seeker.headers)

    for offset_minutes in (-600, -60, -1, 0, 1, 60, 600):
        run_digests_at(delivery_time + timedelta(minutes=offset_minutes))
        post_job(client, employer)

    [digest] = list_notifications(client, seeker)
    assert datetime.fromisoformat(digest["createdAt"]).replace(second=0, microsecond=0) == delivery_time


def test_worker_outage_across_nine_delays_one_complete_digest(client, seeker, employer, time_machine, run_digests_at):
    post_job(client, employer, title="A")
    time_machine.move_to("2027-03-02T08:30Z")
    with simulate_redis_outage():
        post_job(client, employer, title="B")

    run_digests_at("2027-03-02T11:00Z")
    run_digests_at("2027-03-02T11:01Z")

    assert list_digest_titles(client, seeker) == [{"A", "B"}]


def test_change_of_time_zone_sends_no_second_digest_that_day(client, seeker, employer, run_digests_at):
    post_job(client, employer, title="A")
    run_digests_at(FIRST_DELIVERY)
    post_job(client, employer, title="B")
    client.patch("/me", json={"timeZone": "America/Toronto"}, headers=seeker.headers)

    run_digests_at("2027-03-02T14:00Z")
    assert list_digest_titles(client, seeker) == [{"A"}]

    run_digests_at("2027-03-03T14:00Z")
    assert list_digest_titles(client, seeker) == [{"A"}, {"B"}]


def test_instant_alert_wins_over_a_digest(client, seeker, employer, run_digests_at):
    create_subscription(client, seeker, companyIds=[employer.id])
    post_job(client, employer)

    run_digests_at(FIRST_DELIVERY)

    assert [notification["event"] for notification in list_notifications(client, seeker)] == ["new_job"]


def test_job_appears_in_only_one_of_two_digests(client, seeker, employer, run_digests_at):
    create_subscription(client, seeker, companyIds=[employer.id], frequency="daily")
    post_job(client, employer, title="A")
    post_job(client, employer, title="B", type="remote")

    run_digests_at(FIRST_DELIVERY)
    run_digests_at("2027-03-03T09:00Z")

    assert list_digest_titles(client, seeker) == [{"A"}, {"B"}]


def test_jobs_closed_or_hidden_before_nine_send_no_digest(client, seeker, employer, run_digests_at):
    post_job(client, employer, "a")
    post_job(client, employer, "a", status="closed")
    client.put(f"/hidden/jobs/{post_job(client, employer)['id']}", headers=seeker.headers).raise_for_status()

    run_digests_at(FIRST_DELIVERY)

    assert list_notifications(client, seeker) == []


def test_subscription_paused_before_nine_sends_no_digest(client, seeker, employer, subscription, run_digests_at):
    post_job(client, employer)
    put_subscription(client, seeker, subscription, active=False)

    run_digests_at(FIRST_DELIVERY)

    assert list_notifications(client, seeker) == []


def test_digest_follows_criteria_edited_before_nine(client, seeker, employer, subscription, run_digests_at):
    category_id = post_job(client, employer, title="A", category="Data")["categoryId"]
    post_job(client, employer, title="B", category="Sales")
    post_job(client, employer, title="C")
    put_subscription(client, seeker, subscription, categoryIds=[category_id])

    run_digests_at(FIRST_DELIVERY)

    assert list_digest_titles(client, seeker) == [{"A"}]


def test_concurrent_runs_send_one_digest(client, seeker, employer, time_machine):
    post_job(client, employer, title="A")
    time_machine.move_to(FIRST_DELIVERY)

    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: deliver_digests(), range(4)))

    assert list_digest_titles(client, seeker) == [{"A"}]


def test_run_that_crashes_before_its_commit_loses_no_digest(client, seeker, employer, run_digests_at):
    post_job(client, employer, title="A")
    with patch("jobfinch.alerts.digests.delete", side_effect=MemoryError), pytest.raises(MemoryError):
        run_digests_at(FIRST_DELIVERY)

    run_digests_at("2027-03-02T09:01Z")

    assert list_digest_titles(client, seeker) == [{"A"}]


def test_subscription_deleted_mid_run_does_not_stop_other_digests(
    client, seeker, employer, subscription, run_digests_at
):
    other_seeker = create_seeker()
    create_daily_subscription(client, other_seeker)
    post_job(client, employer, title="A")

    def create_digests_after_deletion(*arguments):
        client.delete(f"/subscriptions/{subscription['id']}", headers=seeker.headers)
        create_digests(*arguments)

    with patch("jobfinch.alerts.tasks.create_digests", create_digests_after_deletion):
        run_digests_at(FIRST_DELIVERY)

    assert (list_digest_titles(client, seeker), list_digest_titles(client, other_seeker)) == ([], [{"A"}])


def test_digest_outlives_its_subscription(client, seeker, employer, subscription, run_digests_at):
    post_job(client, employer, title="A")
    run_digests_at(FIRST_DELIVERY)

    client.delete(f"/subscriptions/{subscription['id']}", headers=seeker.headers)

    assert list_digest_titles(client, seeker) == [{"A"}]


def test_digest_of_another_user_is_not_found(client, seeker, employer, run_digests_at):
    post_job(client, employer)
    run_digests_at(FIRST_DELIVERY)
    [digest] = list_notifications(client, seeker)

    assert client.get(f"/notifications/{digest['id']}/jobs", headers=create_seeker().headers).status_code == 404
