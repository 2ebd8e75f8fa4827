"""Adds the reader's own marks to jobs: saved, applied and hidden."""

from collections.abc import Sequence
from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.applications.models import Application
from jobfinch.applications.response_stats import get_response_stats
from jobfinch.applications.schemas import UtcInstant
from jobfinch.hidden_items.conditions import build_hidden_company_condition, build_hidden_job_condition
from jobfinch.jobs.models import Job
from jobfinch.jobs.schemas import JobPosting, JobReference, JobSummary
from jobfinch.jobs.service import REFERENCE_OPTIONS, build_share_url, get_job
from jobfinch.models import STRING_ID
from jobfinch.pagination import Page, PageRequest
from jobfinch.saved_jobs.models import SavedJob
from jobfinch.search.schemas import JobDetail, SavedJobSummary

SAVED_CURSOR: TypeAdapter[tuple[datetime, int]] = TypeAdapter(tuple[UtcInstant, int])

# NULL for a guest, which equals no row's user.
READER_ID = bindparam("reader_id", type_=STRING_ID)
IS_SAVED = exists().where(SavedJob.user_id == READER_ID, SavedJob.job_id == Job.id).label("is_saved")
APPLICATION_ID = (
    select(Application.id).where(Application.user_id == READER_ID, Application.job_id == Job.id).label("application_id")
)
SELECT_SUMMARIES = (
    select(Job, IS_SAVED, APPLICATION_ID).where(Job.id.in_(bindparam("job_ids"))).options(*REFERENCE_OPTIONS)
)
SELECT_DETAIL_MARKS = select(
    IS_SAVED,
    APPLICATION_ID,
    build_hidden_job_condition(READER_ID).label("is_hidden"),
    build_hidden_company_condition(READER_ID).label("is_company_hidden"),
).where(Job.id == bindparam("job_id"))


def load_job_summaries(session: Session, job_ids: Sequence[int], user: User | None) -> list[JobSummary]:
    """Return the cards of `job_ids` in the same order, with one query. Closed and hidden jobs are included."""
    if not job_ids:
        return []
    rows = session.execute(SELECT_SUMMARIES, {"job_ids": job_ids, "reader_id": user and user.id})
    summaries = {
        job.id: JobSummary(**dict(JobReference.model_validate(job)), is_saved=is_saved, application_id=application_id)
        for job, is_saved, application_id in rows
    }
    return [summaries[job_id] for job_id in job_ids]


def load_job_detail(session: Session, job_id: int, user: User | None) -> JobDetail:
    job = get_job(session, job_id, with_posting=True)
    marks = session.execute(SELECT_DETAIL_MARKS, {"job_id": job_id, "reader_id": user and user.id}).one()
    return JobDetail(
        **dict(JobPosting.model_validate(job)),
        **dict(get_response_stats(session, job.company_id)),
        **marks._asdict(),
        share_url=build_share_url(job_id),
    )


def list_saved_jobs(session: Session, user: User, page: PageRequest) -> Page[SavedJobSummary]:
    statement = select(SavedJob.saved_at, SavedJob.job_id).where(SavedJob.user_id == user.id)
    if last_key := page.decode_cursor(SAVED_CURSOR):
        saved_at, job_id = last_key
        statement = statement.where(
            (SavedJob.saved_at < saved_at) | ((SavedJob.saved_at == saved_at) & (SavedJob.job_id < job_id))
        )
    statement = statement.order_by(SavedJob.saved_at.desc(), SavedJob.job_id.desc()).limit(page.row_limit)
    rows, next_page = page.split_rows(session.execute(statement).all(), tuple)
    summaries = load_job_summaries(session, [row.job_id for row in rows], user)
    items = [SavedJobSummary(**dict(summary), **row._asdict()) for summary, row in zip(summaries, rows, strict=True)]
    return Page(items=items, next_page=next_page)
