from contextlib import contextmanager
from unittest.mock import patch

import redis

from jobfinch.database import begin_transaction
from jobfinch.notifications.models import NotificationEvent
from jobfinch.notifications.service import create_notification
from jobfinch.redis_client import redis_client


def notify_seeker(seeker, event="message", **fields):
    """Create a notification and return its id."""
    values = {"ref_id": 1, "title": "Message from Northwave", "body": "Are you free on Thursday?", **fields}
    with begin_transaction() as session:
        return create_notification(session, user_id=seeker.id, event=NotificationEvent(event), **values).id


def list_notifications(client, seeker, **query):
    return client.get("/notifications", params=query, headers=seeker.headers).raise_for_status().json()["items"]


@contextmanager
def simulate_redis_outage():
    with (
        patch.object(redis_client, "publish", side_effect=redis.ConnectionError),
        patch("celery.app.task.Task.apply_async", side_effect=redis.ConnectionError),
    ):
        yield
