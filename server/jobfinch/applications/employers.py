"""What an employer does with the applications to its jobs."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, selectinload, undefer_group

from jobfinch.accounts.models import User
from jobfinch.applications.changes import append_status, mark_updated, wait_for_uncommitted_update
from jobfinch.applications.models import Application, ApplicationStatus, HrMessage
from jobfinch.applications.notifications import notify_message, notify_status_change
from jobfinch.applications.schemas import ApplicationMessage, ApplicationMessageInput, EmployerApplication
from jobfinch.clock import get_now
from jobfinch.companies.models import Company
from jobfinch.cv.schemas import CvSnapshot
from jobfinch.errors import ConflictError, NotFoundError
from jobfinch.idempotency import compute_request_hash
from jobfinch.jobs.models import Job
from jobfinch.pagination import Page, PageRequest, fetch_by_time

UPDATE_ORDER = (Application.updated_at, Application.id)
LOAD_OPTIONS = (
    undefer_group("content"),
    joinedload(Application.user).load_only(User.email, User.deletion_requested_at),
    joinedload(Application.job).load_only(Job.external_id, Job.title, Job.company_id),
    selectinload(Application.history),
    selectinload(Application.messages),
)


def build_employer_application(application: Application) -> EmployerApplication:
    result = EmployerApplication(
        id=application.id,
        job_id=application.job_id,
        job_external_id=application.job.external_id,
        status=application.status,
        history=application.history,
        created_at=application.created_at,
        updated_at=application.updated_at,
        is_anonymized=application.visible_applicant is None,
    )
    if applicant := application.visible_applicant:
        result.applicant_email = applicant.email
        result.cv_snapshot = CvSnapshot.model_validate(application.cv_snapshot)
        result.cover_letter_snapshot = application.cover_letter_snapshot
        result.messages = [ApplicationMessage.model_validate(message) for message in application.messages]
    return result


def list_received_applications(
    session: Session, company: Company, job_id: int | None, updated_since: datetime | None, page: PageRequest
) -> Page[EmployerApplication]:
    statement = select(Application).filter_by(company_id=company.id).options(*LOAD_OPTIONS)
    if job_id is not None:
        statement = statement.where(Application.job_id == job_id)
    if updated_since is not None:
        statement = statement.where(Application.updated_at >= updated_since)
    # This lets a client use the start time of this poll as its next `updatedSince`.
    wait_for_uncommitted_update(session, company.id)
    rows, next_page = fetch_by_time(session, statement, UPDATE_ORDER, page, is_descending=False)
    return Page(items=[build_employer_application(row) for row in rows], next_page=next_page)


def get_received_application(session: Session, company: Company, application_id: int) -> Application:
    application = session.scalar(
        select(Application).filter_by(id=application_id, company_id=company.id).options(*LOAD_OPTIONS)
    )
    if application is None:
        raise NotFoundError("Application", application_id)
    return application


def lock_received_application(session: Session, company: Company, application_id: int) -> Application:
    """Return the application as it is once no withdrawal, deletion or other change is in progress."""
    applicant_id = select(Application.user_id).filter_by(id=application_id, company_id=company.id)
    # FOR UPDATE does not lock the rows of a subquery.
    if not session.scalar(select(User.id).where(User.id == applicant_id.scalar_subquery()).with_for_update()):
        session.execute(applicant_id.with_for_update())
    return get_received_application(session, company, application_id)


def change_status(session: Session, company: Company, application_id: int, status: ApplicationStatus) -> Application:
    application = lock_received_application(session, company, application_id)
    if status is application.status:
        return application
    if application.status is ApplicationStatus.WITHDRAWN:
        raise ConflictError("application_withdrawn", f"Application {application_id} was withdrawn, which is final")
    if status is ApplicationStatus.VIEWED and application.status is not ApplicationStatus.SUBMITTED:
        message = f"Status 'viewed' can only follow 'submitted'; the current status is {application.status.value!r}"
        raise ConflictError("invalid_transition", message)

    if applicant := application.visible_applicant:
        notify_status_change(session, applicant, application, status)
    append_status(application, status)
    if status is not ApplicationStatus.VIEWED:
        application.answered_at = application.answered_at or application.last_activity_at
    mark_updated(session, application)
    return application


def add_message(
    session: Session, company: Company, application_id: int, body: ApplicationMessageInput, idempotency_key: str | None
) -> HrMessage:
    application = lock_received_application(session, company, application_id)
    applicant = application.visible_applicant
    if applicant is None:
        raise ConflictError("application_anonymized", f"Application {application_id} has no applicant to message")

    request_hash = compute_request_hash(idempotency_key, body)
    for stored_message in application.messages:
        if request_hash and stored_message.request_hash == request_hash:
            return stored_message

    message = HrMessage(
        body=body.body, reply_to_email=body.reply_to_email, created_at=get_now(), request_hash=request_hash
    )
    notify_message(session, applicant, application, message)
    application.messages.append(message)
    application.last_activity_at = message.created_at
    application.answered_at = application.answered_at or message.created_at
    mark_updated(session, application)
    session.flush()
    return message
