from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from sqlalchemy import delete, text, update

from jobfinch.accounts.models import User
from jobfinch.alerts.tasks import deliver_job_alerts, recover_job_alerts
from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from jobfinch.subscriptions.models import Subscription
from tests.auth.factories import create_seeker
from tests.jobs.factories import post_job
from tests.notifications.factories import list_notifications, simulate_redis_outage
from tests.subscriptions.factories import create_subscription, put_subscription
from tests.waiting import wait_until


@pytest.fixture(autouse=True)
def subscription(client, seeker):
    return create_subscription(client, seeker, types=["full_time"])


def set_deletion_time(seeker, requested_at):
    with begin_transaction() as session:
        session.execute(update(User).filter_by(id=seeker.id).values(deletion_requested_at=requested_at))


def test_matching_job_creates_a_job_alert(client, seeker, employer):
    job = post_job(client, employer, title="数据 & <Café> “Analyst” 🚀", region="Leeds")

    [alert] = list_notifications(client, seeker)

    assert (alert["kind"], alert["refType"], alert["refId"]) == ("job_alert", "job", job["id"])
    assert (alert["title"], alert["body"]) == ("New job at Northwave", "数据 & <Café> “Analyst” 🚀 · Leeds")


def test_several_matching_subscriptions_create_one_alert(client, seeker, employer):
    create_subscription(client, seeker, companyIds=[employer.id])

    post_job(client, employer)

    assert len(list_notifications(client, seeker)) == 1


def test_editing_and_reopening_a_job_repeat_no_alert(client, seeker, employer):
    for fields in ({}, {"title": "Senior Analyst"}, {"status": "closed"}, {}):
        post_job(client, employer, "job-1", **fields)

    assert len(list_notifications(client, seeker)) == 1


def test_job_posted_as_closed_alerts_when_it_opens(client, seeker, employer):
    post_job(client, employer, "job-1", status="closed")
    assert list_notifications(client, seeker) == []

    post_job(client, employer, "job-1")
    assert len(list_notifications(client, seeker)) == 1


def test_paused_subscription_creates_no_alert(client, seeker, employer, subscription):
    put_subscription(client, seeker, subscription, active=False)

    post_job(client, employer)

    assert list_notifications(client, seeker) == []


def test_alerts_follow_edited_criteria(client, seeker, employer, subscription):
    put_subscription(client, seeker, subscription, companyIds=[employer.id], types=["remote", "full_time"])
    put_subscription(client, seeker, subscription, types=["remote"])

    post_job(client, employer)
    remote_job = post_job(client, employer, type="remote")

    assert [alert["refId"] for alert in list_notifications(client, seeker)] == [remote_job["id"]]


def test_hidden_company_creates_no_alert(client, seeker, employer):
    client.put(f"/hidden/companies/{employer.id}", headers=seeker.headers).raise_for_status()

    post_job(client, employer)

    assert list_notifications(client, seeker) == []


def test_pending_deletion_stops_alerts(client, seeker, employer):
    set_deletion_time(seeker, get_now())
    post_job(client, employer)
    set_deletion_time(seeker, None)

    assert list_notifications(client, seeker) == []


def test_alert_is_stored_with_notifications_switched_off(client, seeker, employer):
    client.patch("/me", json={"notificationsEnabled": False}, headers=seeker.headers)

    post_job(client, employer)

    assert len(list_notifications(client, seeker)) == 1


def test_recovery_delivers_a_job_posted_during_a_redis_outage(client, seeker, employer):
    with simulate_redis_outage():
        post_job(client, employer)
    assert list_notifications(client, seeker) == []

    recover_job_alerts()

    assert len(list_notifications(client, seeker)) == 1


def test_task_delivered_several_times_creates_one_alert(client, seeker, employer):
    with simulate_redis_outage():
        job = post_job(client, employer)

    with ThreadPoolExecutor(4) as pool:
        list(pool.map(deliver_job_alerts, [job["id"]] * 8))

    assert len(list_notifications(client, seeker)) == 1


def test_recovery_repeats_a_task_that_crashed_before_its_commit(client, seeker, employer):
    with patch("jobfinch.alerts.new_jobs.get_now", side_effect=MemoryError), pytest.raises(MemoryError):
        post_job(client, employer)
    assert list_notifications(client, seeker) == []

    recover_job_alerts()

    assert len(list_notifications(client, seeker)) == 1


def test_job_that_closed_before_its_task_ran_alerts_when_it_reopens(client, seeker, employer):
    with simulate_redis_outage():
        post_job(client, employer, "job-1")
    post_job(client, employer, "job-1", status="closed")
    recover_job_alerts()
    assert list_notifications(client, seeker) == []

    post_job(client, employer, "job-1")
    assert len(list_notifications(client, seeker)) == 1


def test_delayed_task_skips_a_subscription_created_after_the_job(client, employer):
    late_seeker = create_seeker()
    with simulate_redis_outage():
        post_job(client, employer)
    create_subscription(client, late_seeker, types=["full_time"])

    recover_job_alerts()

    assert list_notifications(client, late_seeker) == []


def test_subscription_deleted_mid_run_does_not_stop_other_alerts(client, seeker, employer):
    daily_subscription = create_subscription(client, create_seeker(), types=["full_time"], frequency="daily")
    with simulate_redis_outage():
        job = post_job(client, employer)
    count_blocked_inserts = text(
        "SELECT COUNT(*) FROM information_schema.processlist"
        " WHERE db = DATABASE() AND info LIKE 'INSERT IGNORE INTO pending_digest_jobs%'"
    )

    with ThreadPoolExecutor(1) as pool, begin_transaction() as session:
        session.execute(delete(Subscription).filter_by(id=daily_subscription["id"]))
        task = pool.submit(deliver_job_alerts, job["id"])
        wait_until(lambda: session.scalar(count_blocked_inserts))

    assert task.exception() is None
    assert len(list_notifications(client, seeker)) == 1
