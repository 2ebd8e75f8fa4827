"""Adds the reader's own marks to jobs: saved, applied and hidden."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.applications.models import Application
from jobfinch.applications.response_stats import get_response_stats
from jobfinch.catalog.models import Region
from jobfinch.companies.models import Company
from jobfinch.hidden_items.conditions import build_hidden_company_condition, build_hidden_job_condition
from jobfinch.images.models import build_image_path
from jobfinch.jobs.models import Job
from jobfinch.jobs.schemas import JobPosting, JobSummary
from jobfinch.jobs.service import POSTING_OPTIONS, build_share_url, get_job
from jobfinch.models import STRING_ID
from jobfinch.pagination import Page, PageRequest, fetch_by_time
from jobfinch.saved_jobs.models import SavedJob
from jobfinch.search.schemas import JobDetail, SavedJobSummary

SAVE_ORDER = (SavedJob.saved_at, SavedJob.job_id)

# NULL for a guest, which equals no row's user.
READER_ID = bindparam("reader_id", type_=STRING_ID)
IS_SAVED = exists().where(SavedJob.user_id == READER_ID, SavedJob.job_id == Job.id).label("is_saved")
APPLICATION_ID = (
    select(Application.id).where(Application.user_id == READER_ID, Application.job_id == Job.id).label("application_id")
)
# Columns instead of entities, because building the ORM objects of a page takes as long as finding its jobs.
SELECT_SUMMARIES = (
    select(
        Job.__table__,
        Job.is_open.label("is_open"),
        Company.name.label("company_name"),
        Company.logo_id,
        Region.name.label("region_name"),
        IS_SAVED,
        APPLICATION_ID,
    )
    .join_from(Job, Company)
    .join_from(Job, Region)
    .where(Job.id.in_(bindparam("job_ids")))
)
SELECT_DETAIL_MARKS = select(
    IS_SAVED,
    APPLICATION_ID,
    build_hidden_job_condition(READER_ID).label("is_hidden"),
    build_hidden_company_condition(READER_ID).label("is_company_hidden"),
).where(Job.id == bindparam("job_id"))


def build_job_summary(columns: dict[str, Any]) -> JobSummary:
    logo_url = build_image_path(columns["logo_id"])
    company = {"id": columns["company_id"], "name": columns["company_name"], "logo_url": logo_url}
    return JobSummary(**columns, company=company, region={"id": columns["region_id"], "name": columns["region_name"]})


def load_job_summaries(session: Session, job_ids: Sequence[int], user: User | None) -> list[JobSummary]:
    """Return the cards of `job_ids` in the same order, with one query. Closed and hidden jobs are included."""
    if not job_ids:
        return []
    rows = session.connection().execute(SELECT_SUMMARIES, {"job_ids": job_ids, "reader_id": user and user.id}).all()
    summaries = {row.id: build_job_summary(row._asdict()) for row in rows}
    return [summaries[job_id] for job_id in job_ids]


def load_job_detail(session: Session, job_id: int, user: User | None) -> JobDetail:
    job = get_job(session, job_id, POSTING_OPTIONS)
    marks = session.execute(SELECT_DETAIL_MARKS, {"job_id": job_id, "reader_id": user and user.id}).one()
    return JobDetail(
        **dict(JobPosting.model_validate(job)),
        **dict(get_response_stats(session, job.company_id)),
        **marks._asdict(),
        share_url=build_share_url(job_id),
    )


def list_saved_jobs(session: Session, user: User, page: PageRequest) -> Page[SavedJobSummary]:
    statement = select(SavedJob).filter_by(user_id=user.id)
    rows, next_page = fetch_by_time(session, statement, SAVE_ORDER, page, is_descending=True)
    summaries = load_job_summaries(session, [row.job_id for row in rows], user)
    items = [
        SavedJobSummary(**dict(summary), job_id=row.job_id, saved_at=row.saved_at)
        for summary, row in zip(summaries, rows, strict=True)
    ]
    return Page(items=items, next_page=next_page)
