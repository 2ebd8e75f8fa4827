from typing import Annotated

from fastapi import APIRouter, Path

from jobfinch.alerts.matches import count_matching_jobs, fetch_digest_page
from jobfinch.alerts.schemas import DigestPage
from jobfinch.auth.dependencies import CurrentUser
from jobfinch.database import DatabaseSession
from jobfinch.pagination import PageQuery
from jobfinch.subscriptions.schemas import SubscriptionCriteria, SubscriptionPreview

router = APIRouter(tags=["alerts"])


@router.post("/subscriptions/preview")
def preview_subscription(
    body: SubscriptionCriteria, session: DatabaseSession, user: CurrentUser
) -> SubscriptionPreview:
    """Count the open jobs that match. Nothing is saved."""
    return SubscriptionPreview(open_job_count=count_matching_jobs(session, user, body))


@router.get("/notifications/{notificationId}/jobs")
def list_digest_jobs(
    notification_id: Annotated[int, Path(alias="notificationId")],
    session: DatabaseSession,
    user: CurrentUser,
    page: PageQuery,
) -> DigestPage:
    """The jobs of a digest, newest first."""
    return fetch_digest_page(session, user, notification_id, page)
