"""Creates many notifications in one statement.

INSERT IGNORE skips a recipient who already has the `deduplication_key`, or who was deleted meanwhile.
"""

from typing import Any

from sqlalchemy import Select, insert, literal, select, tuple_
from sqlalchemy.orm import Session

from jobfinch.clock import get_now
from jobfinch.database import run_after_commit
from jobfinch.notifications.models import Notification
from jobfinch.notifications.service import publish_notifications

INSERT_NOTIFICATIONS = insert(Notification).prefix_with("IGNORE")


def broadcast_notification(
    session: Session, user_ids: Select[str], values: dict[str, Any], deduplication_key: str
) -> None:
    """Create the same notification for every user that `user_ids` selects."""
    columns = {**values, "deduplication_key": deduplication_key}
    constants = [literal(value, getattr(Notification, name).type) for name, value in columns.items()]
    session.execute(INSERT_NOTIFICATIONS.from_select(["user_id", *columns], user_ids.add_columns(*constants)))
    recipients = session.execute(
        select(Notification.id, Notification.user_id).where(Notification.deduplication_key == deduplication_key)
    )
    notifications = [{**values, "id": notification_id, "user_id": user_id} for notification_id, user_id in recipients]
    run_after_commit(session, lambda: publish_notifications(notifications))


def create_notifications(session: Session, rows: list[dict[str, Any]]) -> list[Notification]:
    """Insert `rows`, each with a `user_id` and a `deduplication_key`, and return those that were new."""
    if not rows:
        return []
    created_at = get_now()
    session.execute(INSERT_NOTIFICATIONS, [{**row, "created_at": created_at} for row in rows])
    # MySQL has no RETURNING clause.
    unique_keys = [(row["deduplication_key"], row["user_id"]) for row in rows]
    notifications = list(
        session.scalars(
            select(Notification).where(
                tuple_(Notification.deduplication_key, Notification.user_id).in_(unique_keys),
                Notification.created_at == created_at,
            )
        )
    )
    run_after_commit(session, lambda: publish_notifications(notifications))
    return notifications
