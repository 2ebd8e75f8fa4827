from datetime import timedelta

from sqlalchemy import delete

from jobfinch.auth.models import AccessToken, EmailCode, GoogleGrant, PendingAccountEmail
from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from jobfinch.mail.stored_emails import enqueue_unsent_emails, schedule_recovery, select_due_ids, send_stored_email
from jobfinch.task_queue import celery_app


@celery_app.task
def delete_expired_credentials() -> None:
    with begin_transaction() as session:
        session.execute(delete(EmailCode).where(EmailCode.expires_at < get_now()))
        session.execute(delete(GoogleGrant).where(GoogleGrant.expires_at < get_now()))
        session.execute(delete(AccessToken).where(AccessToken.expires_at < get_now()))


@celery_app.task
def deliver_account_email(email_id: int) -> None:
    with begin_transaction() as session:
        send_stored_email(session, PendingAccountEmail, email_id)


@celery_app.task
def recover_account_emails() -> None:
    enqueue_unsent_emails(deliver_account_email, select_due_ids(PendingAccountEmail))


schedule_recovery(recover_account_emails)
celery_app.add_periodic_task(timedelta(hours=1).total_seconds(), delete_expired_credentials.s())
