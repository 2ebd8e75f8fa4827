from jobfinch.database import begin_transaction
from jobfinch.support.service import forward_to_support, list_unmailed_message_ids
from jobfinch.task_queue import celery_app

RECOVERY_INTERVAL_SECONDS = 60


@celery_app.task
def mail_support_message(message_id: int) -> None:
    with begin_transaction() as session:
        forward_to_support(session, message_id)


@celery_app.task
def enqueue_unmailed_messages() -> None:
    """Recover the messages that a Redis, worker or SMTP outage left unsent."""
    with begin_transaction() as session:
        message_ids = list_unmailed_message_ids(session)
    for message_id in message_ids:
        # The next run enqueues the message again, so the expiry keeps duplicates from delaying sign-in codes.
        mail_support_message.apply_async((message_id,), expires=RECOVERY_INTERVAL_SECONDS)


celery_app.add_periodic_task(
    RECOVERY_INTERVAL_SECONDS, enqueue_unmailed_messages.s(), expires=RECOVERY_INTERVAL_SECONDS
)
