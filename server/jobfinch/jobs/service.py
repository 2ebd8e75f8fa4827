"""Reads one job, and stores an employer's postings."""

from collections.abc import Sequence

from sqlalchemy import select, update
from sqlalchemy.orm import Session, joinedload, selectinload
from sqlalchemy.orm.interfaces import ORMOption

from jobfinch.catalog.models import Category, Industry, Region, Skill
from jobfinch.catalog.service import lock_skills, validate_catalog_ids
from jobfinch.companies.models import Company
from jobfinch.companies.service import lock_company
from jobfinch.errors import NotFoundError
from jobfinch.jobs.indexing import index_job, unlist_company_jobs
from jobfinch.jobs.models import Job, JobStatus, JobText
from jobfinch.jobs.schemas import EmployerJob, JobInput
from jobfinch.pagination import Page, PageRequest, fetch_newest_first
from jobfinch.settings import get_settings

SHARE_PATH = "/share/jobs"

# Loader options for the fields of `JobReference` and of `JobPosting`.
REFERENCE_OPTIONS = (joinedload(Job.company), joinedload(Job.region))
POSTING_OPTIONS = (
    *REFERENCE_OPTIONS,
    joinedload(Job.industry),
    joinedload(Job.category),
    joinedload(Job.text),
    selectinload(Job.skills),
)


def build_share_url(job_id: int) -> str:
    return f"{get_settings().public_url}{SHARE_PATH}/{job_id}"


def get_job(session: Session, job_id: int, options: Sequence[ORMOption] = ()) -> Job:
    job = session.get(Job, job_id, options=options)
    if job is None:
        raise NotFoundError("Job", job_id)
    return job


def list_employer_jobs(session: Session, company: Company, page: PageRequest) -> Page[EmployerJob]:
    statement = select(Job).where(Job.company_id == company.id).options(*POSTING_OPTIONS)
    jobs, next_page = fetch_newest_first(session, statement, Job.id, page)
    return Page(items=[EmployerJob.model_validate(job) for job in jobs], next_page=next_page)


def lock_or_build_job(session: Session, company: Company, external_id: str) -> Job:
    # A job that does not exist yet has no row to lock, so concurrent postings queue on the company's.
    lock_company(session, company)
    job = session.scalar(select(Job).filter_by(company_id=company.id, external_id=external_id).with_for_update())
    return job or Job(company=company, external_id=external_id, text=JobText())


def upsert_job(session: Session, company: Company, external_id: str, fields: JobInput) -> Job:
    validate_catalog_ids(
        session,
        {
            "industryId": (Industry, [fields.industry_id]),
            "regionId": (Region, [fields.region_id]),
            "categoryId": (Category, [fields.category_id]),
            "skillIds": (Skill, fields.skill_ids),
        },
    )
    job = lock_or_build_job(session, company, external_id)
    job.skills = lock_skills(session, fields.skill_ids)
    job.text.description = fields.description
    job.text.requirements = fields.requirements
    job.title = fields.title
    job.industry_id = fields.industry_id
    job.region_id = fields.region_id
    job.category_id = fields.category_id
    job.type = fields.type
    job.salary_text = fields.salary_text or None
    job.deadline = fields.deadline
    job.status = fields.status
    session.add(job)
    session.flush()
    index_job(session, job)
    return job


def close_company_jobs(session: Session, company: Company) -> None:
    session.execute(update(Job).filter_by(company_id=company.id).values(status=JobStatus.CLOSED))
    unlist_company_jobs(session, company.id)
