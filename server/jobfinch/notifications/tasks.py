from jobfinch.database import begin_transaction
from jobfinch.mail.stored_emails import enqueue_unsent_emails, schedule_recovery, select_due_ids, send_stored_email
from jobfinch.notifications.models import PendingNotificationEmail
from jobfinch.task_queue import celery_app


@celery_app.task
def deliver_notification_email(notification_id: int) -> None:
    with begin_transaction() as session:
        send_stored_email(session, PendingNotificationEmail, notification_id)


@celery_app.task
def recover_notification_emails() -> None:
    enqueue_unsent_emails(deliver_notification_email, select_due_ids(PendingNotificationEmail))


schedule_recovery(recover_notification_emails)
