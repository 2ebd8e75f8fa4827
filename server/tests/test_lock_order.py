"""Each test holds the first lock of a request, starts a task, and then completes the request."""

import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import text

from jobfinch.accounts.models import PURGE_DELAY
from jobfinch.accounts.service import get_or_create_user, lock_user
from jobfinch.alerts.tasks import deliver_job_alerts
from jobfinch.auth.codes import CODES_PER_EMAIL, consume_code
from jobfinch.auth.models import CodePurpose
from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from jobfinch.notifications.models import NotificationEvent
from jobfinch.notifications.service import create_notification
from jobfinch.privacy.tasks import purge_account
from jobfinch.rate_limits.service import consume_rate_limits
from jobfinch.rate_limits.tasks import delete_expired_counters
from tests.auth.factories import create_seeker, request_code
from tests.database_dump import dump_tables
from tests.environment import DATABASE_URL
from tests.jobs.factories import post_job
from tests.notifications.factories import list_notifications, simulate_redis_outage
from tests.subscriptions.factories import create_subscription
from tests.waiting import wait_until


def has_lock_wait(session):
    # `information_schema.innodb_trx` is a cached copy, which can still show the previous test's wait.
    status = session.execute(text("SHOW ENGINE INNODB STATUS")).one().Status
    return re.search(rf"of table `{DATABASE_URL.database}`\..* waiting$", status, re.MULTILINE) is not None


@pytest.fixture
def start_task():
    """Return a function that runs a task in a thread until it is done or waits for a lock, and returns its future."""
    with ThreadPoolExecutor(1) as pool:

        def run_until_blocked(session, task, *arguments):
            future = pool.submit(task, *arguments)
            wait_until(lambda: future.done() or has_lock_wait(session))
            return future

        yield run_until_blocked


def post_unalerted_job(client, employer):
    with simulate_redis_outage():
        return post_job(client, employer, "job-1")


def test_job_can_be_edited_while_its_alerts_wait_for_a_subscriber(client, seeker, employer, start_task):
    create_subscription(client, seeker, types=["full_time"])
    job = post_unalerted_job(client, employer)

    with begin_transaction() as session:
        lock_user(session, seeker)
        task = start_task(session, deliver_job_alerts, job["id"])
        post_job(client, employer, "job-1", title="Senior Data Analyst")
    task.result()

    assert len(list_notifications(client, seeker)) == 1


def test_alerts_for_overlapping_subscriptions_do_not_deadlock_with_a_status_change(client, employer, start_task):
    subscriber, applicant = sorted([create_seeker(), create_seeker()], key=lambda seeker: seeker.id)
    for seeker in (subscriber, subscriber, applicant):
        create_subscription(client, seeker, types=["full_time"])
    job = post_unalerted_job(client, employer)

    with begin_transaction() as session:
        lock_user(session, applicant)
        task = start_task(session, deliver_job_alerts, job["id"])
        create_notification(session, user_id=applicant.id, event=NotificationEvent.VIEWED, ref_id=1, title="", body="")
    task.result()

    assert {item["event"] for item in list_notifications(client, applicant)} == {"new_job", "viewed"}


def test_purge_does_not_deadlock_with_a_sign_in(client, outbox, start_task):
    seeker = create_seeker(deletion_requested_at=get_now() - PURGE_DELAY)
    code = request_code(client, outbox, seeker.email)

    with begin_transaction() as session:
        consume_code(session, seeker.email, CodePurpose.SIGN_IN, code, "testclient")
        task = start_task(session, purge_account, seeker.id)
        get_or_create_user(session, seeker.email)
    task.result()

    assert dump_tables()["users"] == set()


def test_cleanup_skips_the_expired_counter_that_a_request_has_locked(start_task, time_machine):
    with begin_transaction() as session:
        consume_rate_limits(session, {CODES_PER_EMAIL: "maya@example.com"})
        consume_rate_limits(session, {CODES_PER_EMAIL: "sam@example.com"})
    time_machine.move_to(get_now() + timedelta(hours=2))

    with begin_transaction() as session:
        consume_rate_limits(session, {CODES_PER_EMAIL: "sam@example.com"})
        assert start_task(session, delete_expired_counters).done()

    assert len(dump_tables()["rate_limit_counters"]) == 1
