"""Delivers the emails that have a database row, so that no outage loses them."""

import logging
from datetime import timedelta

from celery import Task
from sqlalchemy import Select, inspect, select
from sqlalchemy.orm import Session

from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from jobfinch.logs import describe_error
from jobfinch.mail.models import StoredEmail
from jobfinch.mail.service import send_email
from jobfinch.task_queue import celery_app

MIN_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_EMAIL_AGE = timedelta(days=3)
RECOVERY_INTERVAL_SECONDS = 30

logger = logging.getLogger(__name__)


def send_stored_email(session: Session, model: type[StoredEmail], row_id: int) -> None:
    """Send the email and delete its row, or postpone it after an SMTP failure."""
    row = session.get(model, row_id, with_for_update={"skip_locked": True})
    if row is None or row.next_attempt_at > get_now():
        return
    email, created_at = row.build_email(), row.get_creation_time()
    age = get_now() - created_at
    if email is not None and age < MAX_EMAIL_AGE:
        try:
            # Ids repeat after a backup is restored, so the key also holds the time.
            send_email(email, f"{model.__tablename__} {row_id} {created_at}")
        except OSError as error:
            logger.warning("Postponed row %d of %s after %s", row_id, model.__tablename__, describe_error(error))
            # Waiting for the email's age doubles the delay with each attempt.
            row.next_attempt_at = get_now() + min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
            return
    session.delete(row)


def select_due_ids(model: type[StoredEmail]) -> Select[int]:
    [id_column] = inspect(model).primary_key
    return select(id_column).where(model.next_attempt_at <= get_now())


def enqueue_unsent_emails(delivery_task: "Task[[int], None]", unsent_ids: Select[int]) -> None:
    """Enqueue the emails that an outage of Redis, a worker or the SMTP server left unsent."""
    with begin_transaction() as session:
        row_ids = session.scalars(unsent_ids).all()
    for row_id in row_ids:
        # The next run enqueues the email again, so the expiry keeps duplicates from delaying sign-in codes.
        delivery_task.apply_async((row_id,), expires=RECOVERY_INTERVAL_SECONDS)


def schedule_recovery(recovery_task: "Task[[], None]") -> None:
    celery_app.add_periodic_task(RECOVERY_INTERVAL_SECONDS, recovery_task.s(), expires=RECOVERY_INTERVAL_SECONDS)
