from jobfinch.database import begin_transaction
from jobfinch.notifications.emails import list_due_email_ids, send_pending_email
from jobfinch.task_queue import celery_app

RECOVERY_INTERVAL_SECONDS = 30


@celery_app.task
def deliver_notification_email(notification_id: int) -> None:
    with begin_transaction() as session:
        send_pending_email(session, notification_id)


@celery_app.task
def recover_notification_emails() -> None:
    """Enqueue the emails that an outage of Redis, a worker or the SMTP server left unsent."""
    with begin_transaction() as session:
        notification_ids = list_due_email_ids(session)
    for notification_id in notification_ids:
        # The next run enqueues the email again, so the expiry keeps duplicates from filling the queue.
        deliver_notification_email.apply_async((notification_id,), expires=RECOVERY_INTERVAL_SECONDS)


celery_app.add_periodic_task(
    RECOVERY_INTERVAL_SECONDS, recover_notification_emails.s(), expires=RECOVERY_INTERVAL_SECONDS
)
