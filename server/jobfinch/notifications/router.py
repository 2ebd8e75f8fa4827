from fastapi import APIRouter

from jobfinch.auth.dependencies import CurrentUser
from jobfinch.database import DatabaseSession
from jobfinch.notifications.inbox import count_unread, fetch_notification_page, mark_read
from jobfinch.notifications.schemas import NotificationItem, NotificationSelection, UnreadCount
from jobfinch.notifications.stream import run_stream_tasks, serve_stream
from jobfinch.pagination import Page, PageQuery

router = APIRouter(prefix="/notifications", tags=["notifications"], lifespan=run_stream_tasks)
router.add_api_websocket_route("/stream", serve_stream)


@router.get("")
def list_notifications(
    session: DatabaseSession, user: CurrentUser, page: PageQuery, unread: bool = False
) -> Page[NotificationItem]:
    """Newest first. `unread=true` omits the notifications that were read."""
    return fetch_notification_page(session, user, page, is_unread_only=unread)


@router.get("/unread-count")
def get_unread_count(session: DatabaseSession, user: CurrentUser) -> UnreadCount:
    return UnreadCount(count=count_unread(session, user))


@router.post("/read")
def mark_notifications_read(
    session: DatabaseSession, user: CurrentUser, body: NotificationSelection | None = None
) -> UnreadCount:
    mark_read(session, user, body or NotificationSelection())
    return UnreadCount(count=count_unread(session, user))
