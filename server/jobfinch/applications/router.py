from typing import Any

from fastapi import APIRouter

from jobfinch.applications.dependencies import ApplicationId
from jobfinch.applications.schemas import (
    ApplicationConflict,
    ApplicationCounts,
    ApplicationDetail,
    ApplicationInput,
    ApplicationNoteInput,
    ApplicationSummary,
)
from jobfinch.applications.service import (
    build_application_detail,
    count_own_applications,
    get_own_application,
    list_own_applications,
    submit_application,
    withdraw_own_application,
)
from jobfinch.auth.dependencies import CurrentUser
from jobfinch.database import DatabaseSession
from jobfinch.pagination import Page, PageQuery

CONFLICT_RESPONSES: dict[int | str, dict[str, Any]] = {
    409: {"model": ApplicationConflict, "description": "The request conflicts with the returned `application`."}
}

router = APIRouter(prefix="/applications", tags=["applications"])


@router.post("", status_code=201, responses=CONFLICT_RESPONSES)
def create_application(body: ApplicationInput, user: CurrentUser, session: DatabaseSession) -> ApplicationDetail:
    return build_application_detail(session, submit_application(session, user, body))


@router.get("")
def list_applications(page: PageQuery, user: CurrentUser, session: DatabaseSession) -> Page[ApplicationSummary]:
    """List the user's applications by descending `lastActivityAt`."""
    return list_own_applications(session, user, page)


@router.get("/counts")
def count_applications(user: CurrentUser, session: DatabaseSession) -> ApplicationCounts:
    return count_own_applications(session, user)


@router.get("/{applicationId}")
def get_application(application_id: ApplicationId, user: CurrentUser, session: DatabaseSession) -> ApplicationDetail:
    return build_application_detail(session, get_own_application(session, user, application_id))


@router.post("/{applicationId}/withdraw", responses=CONFLICT_RESPONSES)
def withdraw_application(
    application_id: ApplicationId, user: CurrentUser, session: DatabaseSession
) -> ApplicationDetail:
    return build_application_detail(session, withdraw_own_application(session, user, application_id))


@router.put("/{applicationId}/note")
def update_application_note(
    application_id: ApplicationId, body: ApplicationNoteInput, user: CurrentUser, session: DatabaseSession
) -> ApplicationDetail:
    """Replace the private note. The employer neither reads it nor learns that it changed."""
    application = get_own_application(session, user, application_id)
    application.note = body.note
    return build_application_detail(session, application)
