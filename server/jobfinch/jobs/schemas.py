from datetime import date, datetime

from jobfinch.catalog.schemas import CatalogItem
from jobfinch.companies.schemas import CompanyReference
from jobfinch.jobs.models import JobStatus, JobType
from jobfinch.schemas import Schema


class JobReference(Schema):
    """The short fields of a job, which are the same for every reader."""

    id: int
    title: str
    company_id: int
    company: CompanyReference
    industry_id: str
    region_id: str
    region: CatalogItem
    category_id: str | None
    type: JobType
    salary_text: str | None
    posted_at: datetime
    deadline: date
    status: JobStatus
    is_open: bool


class JobSummary(JobReference):
    """A job card, with the reader's own marks."""

    is_saved: bool
    application_id: int | None
