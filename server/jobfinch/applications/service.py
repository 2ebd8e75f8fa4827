"""What a job seeker does with applications."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload, selectinload, undefer_group

from jobfinch.accounts.models import User
from jobfinch.accounts.service import lock_user
from jobfinch.applications.changes import append_status, mark_updated
from jobfinch.applications.models import FINISHED_STATUSES, Application, ApplicationStatus, HrMessage
from jobfinch.applications.response_stats import get_response_stats
from jobfinch.applications.schemas import (
    ApplicationContent,
    ApplicationCounts,
    ApplicationDetail,
    ApplicationInput,
    ApplicationSummary,
)
from jobfinch.cover_letters.service import get_cover_letter
from jobfinch.cv.service import build_cv, build_cv_snapshot, lock_cv
from jobfinch.errors import ConflictError, ForbiddenError, NotFoundError
from jobfinch.jobs.service import REFERENCE_OPTIONS, get_job
from jobfinch.pagination import Page, PageRequest, fetch_by_time

ACTIVITY_ORDER = (Application.last_activity_at, Application.id)
JOB_OPTION = joinedload(Application.job).options(*REFERENCE_OPTIONS)


def submit_application(session: Session, user: User, body: ApplicationInput) -> Application:
    lock_user(session, user)
    existing = session.scalar(select(Application).filter_by(user_id=user.id, job_id=body.job_id))
    if existing is not None:
        message = f"The user already applied to job {body.job_id}"
        raise ConflictError("already_applied", message, application=build_application_detail(session, existing))

    job = get_job(session, body.job_id, REFERENCE_OPTIONS)
    if not job.is_open:
        raise ForbiddenError("job_closed", f"Job {job.id} is closed or past its deadline")

    # The lock keeps a concurrent save from mixing two versions of the CV, or from deleting its photo.
    cv_record = lock_cv(session, user)
    cv = build_cv(cv_record, user)
    if cv.completeness < cv.required_completeness:
        message = f"CV completeness is {cv.completeness}; applying requires {cv.required_completeness}"
        raise ForbiddenError("cv_incomplete", message)

    application = Application(
        user_id=user.id,
        job=job,
        company_id=job.company_id,
        cv_snapshot=build_cv_snapshot(cv).model_dump(mode="json"),
        photo_id=cv_record.photo_id,
        cover_letter_snapshot=None,
        messages=[],
    )
    if body.cover_letter_id is not None:
        letter = get_cover_letter(session, user, body.cover_letter_id)
        application.cover_letter_id = letter.id
        application.cover_letter_title = letter.title
        application.cover_letter_snapshot = letter.body
    append_status(application, ApplicationStatus.SUBMITTED)
    application.created_at = application.last_activity_at
    mark_updated(session, application)
    session.add(application)
    session.flush()
    return application


def get_own_application(session: Session, user: User, application_id: int) -> Application:
    application = session.scalar(
        select(Application).filter_by(id=application_id, user_id=user.id).options(JOB_OPTION, undefer_group("content"))
    )
    if application is None:
        raise NotFoundError("Application", application_id)
    return application


def build_application_detail(session: Session, application: Application) -> ApplicationDetail:
    content = ApplicationContent.model_validate(application)
    return ApplicationDetail(**dict(content), response_stats=get_response_stats(session, application.company_id))


def list_own_applications(session: Session, user: User, page: PageRequest) -> Page[ApplicationSummary]:
    statement = (
        select(Application)
        .filter_by(user_id=user.id)
        .options(JOB_OPTION, selectinload(Application.messages).load_only(HrMessage.id))
    )
    rows, next_page = fetch_by_time(session, statement, ACTIVITY_ORDER, page, is_descending=True)
    return Page(items=[ApplicationSummary.model_validate(row) for row in rows], next_page=next_page)


def count_own_applications(session: Session, user: User) -> ApplicationCounts:
    rows = session.execute(
        select(Application.status, func.count()).where(Application.user_id == user.id).group_by(Application.status)
    )
    counts = dict(rows.all())
    return ApplicationCounts(
        sent=sum(counts.values()),
        in_progress=sum(count for status, count in counts.items() if status not in FINISHED_STATUSES),
        shortlisted=counts.get(ApplicationStatus.SHORTLISTED, 0),
    )


def withdraw_own_application(session: Session, user: User, application_id: int) -> Application:
    lock_user(session, user)
    application = get_own_application(session, user, application_id)
    # A retry after a lost response succeeds.
    if application.status is ApplicationStatus.WITHDRAWN:
        return application
    if not application.can_withdraw:
        message = f"An application with status {application.status.value!r} cannot be withdrawn"
        raise ConflictError("not_withdrawable", message, application=build_application_detail(session, application))
    append_status(application, ApplicationStatus.WITHDRAWN)
    mark_updated(session, application)
    return application
