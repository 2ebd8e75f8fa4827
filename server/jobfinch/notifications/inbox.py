"""Reads a user's notifications and marks them as read."""

from sqlalchemy import false, func, select, update
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.accounts.service import lock_user
from jobfinch.notifications.models import Notification, NotificationRefType
from jobfinch.notifications.schemas import NotificationItem, NotificationSelection
from jobfinch.pagination import Page, PageRequest, fetch_newest_first

# MySQL uses an index for `read = false`, but not for `NOT read`.
IS_UNREAD = Notification.read == false()


def fetch_notification_page(
    session: Session, user: User, page: PageRequest, *, is_unread_only: bool
) -> Page[NotificationItem]:
    statement = (
        select(Notification)
        # For a user with many rows, MySQL would scan the primary key through other users' newer rows.
        .with_hint(Notification, "USE INDEX (ix_notifications_user_id, ix_notifications_user_id_read)")
        .where(Notification.user_id == user.id)
    )
    if is_unread_only:
        statement = statement.where(IS_UNREAD)
    notifications, next_page = fetch_newest_first(session, statement, Notification.id, page)
    return Page(items=[NotificationItem.model_validate(row) for row in notifications], next_page=next_page)


def count_unread(session: Session, user: User) -> int:
    return session.execute(select(func.count()).where(Notification.user_id == user.id, IS_UNREAD)).scalar_one()


def mark_read(session: Session, user: User, selection: NotificationSelection) -> None:
    # Concurrent selections reach the same rows through different indexes, which could deadlock.
    lock_user(session, user)
    statement = update(Notification).where(Notification.user_id == user.id, IS_UNREAD)
    if selection.ids is not None:
        statement = statement.where(Notification.id.in_(selection.ids))
    if selection.up_to_id is not None:
        statement = statement.where(Notification.id <= selection.up_to_id)
    if selection.application_id is not None:
        statement = statement.where(
            Notification.ref_type == NotificationRefType.APPLICATION, Notification.ref_id == selection.application_id
        )
    session.execute(statement.values(read=True))
