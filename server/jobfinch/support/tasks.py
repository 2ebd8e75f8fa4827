from jobfinch.database import begin_transaction
from jobfinch.mail.stored_emails import enqueue_unsent_emails, schedule_recovery
from jobfinch.support.service import UNMAILED_MESSAGE_IDS, forward_to_support
from jobfinch.task_queue import celery_app


@celery_app.task
def mail_support_message(message_id: int) -> None:
    with begin_transaction() as session:
        forward_to_support(session, message_id)


@celery_app.task
def enqueue_unmailed_messages() -> None:
    enqueue_unsent_emails(mail_support_message, UNMAILED_MESSAGE_IDS)


schedule_recovery(enqueue_unmailed_messages)
