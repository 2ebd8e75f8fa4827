from datetime import timedelta

from sqlalchemy import delete

from jobfinch.auth.models import AccessToken, EmailCode, GoogleGrant
from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from jobfinch.task_queue import celery_app


@celery_app.task
def delete_expired_credentials() -> None:
    with begin_transaction() as session:
        session.execute(delete(EmailCode).where(EmailCode.expires_at < get_now()))
        session.execute(delete(GoogleGrant).where(GoogleGrant.expires_at < get_now()))
        session.execute(delete(AccessToken).where(AccessToken.expires_at < get_now()))


celery_app.add_periodic_task(timedelta(hours=1).total_seconds(), delete_expired_credentials.s())
