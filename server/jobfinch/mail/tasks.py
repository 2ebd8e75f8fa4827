from jobfinch.mail.service import Email, send_email
from jobfinch.task_queue import celery_app


@celery_app.task(autoretry_for=(OSError,), retry_backoff=2, retry_backoff_max=120, max_retries=10)
def deliver_email(email: Email) -> None:
    # A retry and a redelivery keep the task's id.
    send_email(email, f"task {deliver_email.request.id}")


def enqueue_email(email: Email) -> None:
    """Send an `email` that must not be stored in MySQL; `stored_emails.py` delivers the others.

    A worker retries for several minutes. Raise one of `REDIS_ERRORS` in an outage.
    """
    # argsrepr keeps the address and the content out of the worker's log.
    deliver_email.apply_async((email,), argsrepr="(<email>,)")  # type: ignore[call-arg]
