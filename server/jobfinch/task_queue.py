"""The Celery application that features declare their tasks on."""

from celery import Celery

from jobfinch.redis_client import REDIS_TIMEOUT_SECONDS
from jobfinch.settings import get_settings

# One immediate retry replaces a stale connection; more would delay requests during an outage.
SINGLE_RETRY_POLICY = {"max_retries": 1, "interval_start": 0, "interval_step": 0}

celery_app = Celery("jobfinch", broker=get_settings().redis_url)
celery_app.conf.update(
    task_ignore_result=True,
    task_acks_late=True,
    task_reject_on_worker_lost=True,
    task_publish_retry_policy=SINGLE_RETRY_POLICY,
    broker_transport_options={
        **SINGLE_RETRY_POLICY,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    },
    broker_connection_max_retries=None,
    worker_prefetch_multiplier=1,
    worker_enable_remote_control=False,
)
