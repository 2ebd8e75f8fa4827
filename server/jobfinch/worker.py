"""The entry point of `celery -A jobfinch.worker`. Each feature's `tasks.py` declares its own schedule."""

from celery import signals

from jobfinch.logs import redact_handlers
from jobfinch.task_queue import celery_app

FEATURES_WITH_TASKS = [
    "alerts",
    "auth",
    "index",
    "mail",
    "notifications",
    "privacy",
    "rate_limits",
    "search",
    "support",
    "trainings",
]

signals.after_setup_logger.connect(redact_handlers)
signals.after_setup_task_logger.connect(redact_handlers)
celery_app.autodiscover_tasks([f"jobfinch.{feature}" for feature in FEATURES_WITH_TASKS], force=True)
