from datetime import datetime

from pydantic import Field

from jobfinch.notifications.models import NotificationEvent, NotificationKind, NotificationRefType
from jobfinch.pagination import MAX_PAGE_SIZE
from jobfinch.schemas import Schema


class NotificationItem(Schema):
    id: int
    user_id: str
    kind: NotificationKind
    event: NotificationEvent
    ref_type: NotificationRefType
    ref_id: int
    title: str
    body: str
    read: bool
    created_at: datetime


class NotificationSelection(Schema):
    """Each field that is set narrows the selection, so an empty body selects every notification."""

    ids: list[int] | None = Field(default=None, max_length=MAX_PAGE_SIZE)
    up_to_id: int | None = None
    application_id: int | None = None


class UnreadCount(Schema):
    count: int


class StreamCredentials(Schema):
    token: str
