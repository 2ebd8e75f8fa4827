from datetime import timedelta

from jobfinch.database import begin_transaction
from jobfinch.privacy.deletion import list_user_ids_to_purge, purge_user
from jobfinch.task_queue import celery_app


@celery_app.task
def purge_account(user_id: str) -> None:
    with begin_transaction() as session:
        purge_user(session, user_id)


@celery_app.task
def enqueue_due_purges() -> None:
    with begin_transaction() as session:
        user_ids = list_user_ids_to_purge(session)
    for user_id in user_ids:
        purge_account.delay(user_id)


celery_app.add_periodic_task(timedelta(hours=1).total_seconds(), enqueue_due_purges.s())
