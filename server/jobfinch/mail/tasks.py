from jobfinch.mail.service import Email, send_email
from jobfinch.task_queue import celery_app


@celery_app.task(autoretry_for=(OSError,), retry_backoff=2, retry_backoff_max=120, max_retries=10)
def deliver_email(email: Email) -> None:
    send_email(email)


def enqueue_email(email: Email) -> None:
    """Send `email` from a worker, which retries for several minutes. Raise one of `REDIS_ERRORS` in an outage."""
    # argsrepr keeps the address and the content out of the worker's log.
    deliver_email.apply_async((email,), argsrepr="(<email>,)")  # type: ignore[call-arg]
