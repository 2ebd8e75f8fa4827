"""Every task here derives its work from database rows, so it can run late, twice or beside itself."""

from collections.abc import Iterator

from celery.schedules import crontab

from jobfinch.alerts.digests import create_digests, list_digest_user_ids
from jobfinch.alerts.new_jobs import create_job_alerts, list_unalerted_job_ids, prepare_job_alert
from jobfinch.alerts.reminders import create_reminders, list_reminder_user_ids
from jobfinch.alerts.schedule import get_cutoffs
from jobfinch.database import begin_transaction
from jobfinch.task_queue import celery_app

RECOVERY_INTERVAL_SECONDS = 30
USERS_PER_TRANSACTION = 250
# On Redis the default, 0, is the highest. A backlog of alerts must not delay a sign-in code.
LOW_PRIORITY = 9
# Discards the periodic runs that accumulate while no worker is running.
EXPIRY_SECONDS = 300


def split_into_batches(user_ids: list[str]) -> Iterator[list[str]]:
    for start_index in range(0, len(user_ids), USERS_PER_TRANSACTION):
        yield user_ids[start_index : start_index + USERS_PER_TRANSACTION]


@celery_app.task(priority=LOW_PRIORITY)
def deliver_job_alerts(job_id: int) -> None:
    # Requests lock a user before a job, so the job's lock must end before the alerts lock their users.
    with begin_transaction() as session:
        alert = prepare_job_alert(session, job_id)
    if alert:
        with begin_transaction() as session:
            create_job_alerts(session, alert)


@celery_app.task(priority=LOW_PRIORITY)
def recover_job_alerts() -> None:
    """Enqueue the jobs whose task was lost in a Redis outage or a crash."""
    with begin_transaction() as session:
        job_ids = list_unalerted_job_ids(session)
    for job_id in job_ids:
        deliver_job_alerts.delay(job_id)


@celery_app.task(priority=LOW_PRIORITY)
def deliver_digests() -> None:
    with begin_transaction() as session:
        cutoffs = get_cutoffs(session)
        user_ids = list_digest_user_ids(session, cutoffs)
        unalerted_job_ids = list_unalerted_job_ids(session) if user_ids else []
    # After an outage, the digest must include the jobs that opened during it.
    for job_id in unalerted_job_ids:
        deliver_job_alerts(job_id)
    for batch in split_into_batches(user_ids):
        with begin_transaction() as session:
            create_digests(session, batch, cutoffs)


@celery_app.task(priority=LOW_PRIORITY)
def deliver_reminders() -> None:
    with begin_transaction() as session:
        cutoffs = get_cutoffs(session)
        user_ids = list_reminder_user_ids(session, cutoffs)
    for batch in split_into_batches(user_ids):
        with begin_transaction() as session:
            create_reminders(session, batch, cutoffs)


celery_app.add_periodic_task(RECOVERY_INTERVAL_SECONDS, recover_job_alerts.s(), expires=EXPIRY_SECONDS)
celery_app.add_periodic_task(crontab(), deliver_digests.s(), expires=EXPIRY_SECONDS)
celery_app.add_periodic_task(crontab(minute="*/5"), deliver_reminders.s(), expires=EXPIRY_SECONDS)
