from typing import Annotated

from fastapi import APIRouter, Query

from jobfinch.applications.dependencies import ApplicationId
from jobfinch.applications.employers import (
    add_message,
    build_employer_application,
    change_status,
    get_received_application,
    list_received_applications,
)
from jobfinch.applications.schemas import (
    ApplicationMessage,
    ApplicationMessageInput,
    ApplicationStatusInput,
    EmployerApplication,
)
from jobfinch.companies.api_keys import CurrentCompany
from jobfinch.database import DatabaseSession
from jobfinch.idempotency import IdempotencyKey
from jobfinch.pagination import Page, PageQuery
from jobfinch.schemas import UtcInstant

router = APIRouter(prefix="/applications")


@router.get("")
def list_employer_applications(
    page: PageQuery,
    company: CurrentCompany,
    session: DatabaseSession,
    job_id: Annotated[int | None, Query(alias="jobId")] = None,
    updated_since: Annotated[UtcInstant | None, Query(alias="updatedSince", description="Inclusive.")] = None,
) -> Page[EmployerApplication]:
    """List the company's applications by ascending `updatedAt`."""
    return list_received_applications(session, company, job_id, updated_since, page)


@router.get("/{applicationId}")
def get_employer_application(
    application_id: ApplicationId, company: CurrentCompany, session: DatabaseSession
) -> EmployerApplication:
    return build_employer_application(get_received_application(session, company, application_id))


@router.post("/{applicationId}/status")
def set_application_status(
    application_id: ApplicationId, body: ApplicationStatusInput, company: CurrentCompany, session: DatabaseSession
) -> EmployerApplication:
    return build_employer_application(change_status(session, company, application_id, body.status))


@router.post("/{applicationId}/messages", status_code=201)
def send_application_message(
    application_id: ApplicationId,
    body: ApplicationMessageInput,
    company: CurrentCompany,
    session: DatabaseSession,
    idempotency_key: IdempotencyKey = None,
) -> ApplicationMessage:
    return ApplicationMessage.model_validate(add_message(session, company, application_id, body, idempotency_key))
