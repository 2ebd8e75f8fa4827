"""The entry point of `celery -A jobfinch.worker`. Each feature's `tasks.py` declares its own schedule."""

from jobfinch.task_queue import celery_app

FEATURES_WITH_TASKS = [
    "alerts",
    "auth",
    "mail",
    "notifications",
    "privacy",
    "rate_limits",
    "search",
    "support",
]

celery_app.autodiscover_tasks([f"jobfinch.{feature}" for feature in FEATURES_WITH_TASKS], force=True)
