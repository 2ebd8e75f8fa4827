"""Creates notifications. Each row belongs to the caller's transaction and is published after its commit."""

from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from jobfinch.clock import get_now
from jobfinch.database import run_after_commit
from jobfinch.notifications.models import (
    MAX_BODY_LENGTH,
    MAX_TITLE_LENGTH,
    Notification,
    NotificationEvent,
    NotificationKind,
    NotificationRefType,
    PendingNotificationEmail,
)
from jobfinch.notifications.schemas import NotificationItem
from jobfinch.notifications.tasks import deliver_notification_email
from jobfinch.redis_client import get_channel_name, redis_client

# Each message is a JSON array of up to PUBLISH_BATCH_SIZE notifications.
NOTIFICATIONS_CHANNEL = get_channel_name("notifications")
NOTIFICATION_BATCH = TypeAdapter(list[NotificationItem])
PUBLISH_BATCH_SIZE = 500

KIND_AND_REF_TYPE_BY_EVENT = {
    NotificationEvent.NEW_JOB: (NotificationKind.JOB_ALERT, NotificationRefType.JOB),
    NotificationEvent.DIGEST: (NotificationKind.JOB_ALERT, NotificationRefType.SUBSCRIPTION),
    NotificationEvent.CLOSING_SOON: (NotificationKind.JOB_ALERT, NotificationRefType.JOB),
    NotificationEvent.MESSAGE: (NotificationKind.HR_MESSAGE, NotificationRefType.APPLICATION),
    NotificationEvent.VIEWED: (NotificationKind.STATUS_CHANGE, NotificationRefType.APPLICATION),
    NotificationEvent.IN_REVIEW: (NotificationKind.STATUS_CHANGE, NotificationRefType.APPLICATION),
    NotificationEvent.SHORTLISTED: (NotificationKind.STATUS_CHANGE, NotificationRefType.APPLICATION),
    NotificationEvent.REJECTED: (NotificationKind.STATUS_CHANGE, NotificationRefType.APPLICATION),
    NotificationEvent.HIRED: (NotificationKind.STATUS_CHANGE, NotificationRefType.APPLICATION),
}


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def build_notification_values(event: NotificationEvent, ref_id: int, title: str, body: str) -> dict[str, Any]:
    """Return the column values of a new notification, apart from its recipient."""
    kind, ref_type = KIND_AND_REF_TYPE_BY_EVENT[event]
    return {
        "event": event,
        "kind": kind,
        "ref_type": ref_type,
        "ref_id": ref_id,
        "title": truncate_text(title, MAX_TITLE_LENGTH),
        "body": truncate_text(body, MAX_BODY_LENGTH),
        "read": False,
        "created_at": get_now(),
    }


def publish_notifications(notifications: Sequence[object]) -> None:
    """Send `notifications`, as models or as mappings of their columns, to every API process."""
    for start_index in range(0, len(notifications), PUBLISH_BATCH_SIZE):
        batch = NOTIFICATION_BATCH.validate_python(notifications[start_index : start_index + PUBLISH_BATCH_SIZE])
        redis_client.publish(NOTIFICATIONS_CHANNEL, NOTIFICATION_BATCH.dump_json(batch))


def create_notification(
    session: Session,
    *,
    user_id: str,
    event: NotificationEvent,
    ref_id: int,
    title: str,
    body: str,
    email_paragraphs: list[str] | None = None,
    reply_to: str | None = None,
) -> Notification:
    """Notify one user. A message, or a status beyond `viewed`, is also emailed.

    The email has `title` as its subject, and `email_paragraphs` or the untruncated `body` as its text.
    """
    notification = Notification(user_id=user_id, **build_notification_values(event, ref_id, title, body))
    session.add(notification)
    session.flush()
    run_after_commit(session, lambda: publish_notifications([notification]))
    if notification.ref_type is NotificationRefType.APPLICATION and event is not NotificationEvent.VIEWED:
        session.add(
            PendingNotificationEmail(
                notification=notification,
                paragraphs=email_paragraphs or [body],
                reply_to=reply_to,
                next_attempt_at=notification.created_at,
            )
        )
        run_after_commit(session, lambda: deliver_notification_email.delay(notification.id))
    return notification
