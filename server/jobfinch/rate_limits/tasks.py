from datetime import timedelta

from sqlalchemy import select

from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from jobfinch.rate_limits.models import RateLimitCounter
from jobfinch.task_queue import celery_app


@celery_app.task
def delete_expired_counters() -> None:
    with begin_transaction() as session:
        statement = select(RateLimitCounter).where(RateLimitCounter.expires_at < get_now())
        # A request locks its counters in another order, so waiting for one could deadlock.
        for counter in session.scalars(statement.with_for_update(skip_locked=True)):
            session.delete(counter)


celery_app.add_periodic_task(timedelta(hours=1).total_seconds(), delete_expired_counters.s())
