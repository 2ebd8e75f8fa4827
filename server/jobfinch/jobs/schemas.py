from datetime import date, datetime

from pydantic import Field

from jobfinch.catalog.schemas import CatalogId, CatalogItem
from jobfinch.companies.schemas import CompanyReference
from jobfinch.jobs.models import MAX_TITLE_LENGTH, JobStatus, JobType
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


class JobPosting(JobReference):
    """A job with its long fields."""

    description: str
    requirements: str
    industry: CatalogItem
    category: CatalogItem | None
    skills: list[CatalogItem]


class EmployerJob(JobPosting):
    external_id: str
    skill_ids: list[str]


class JobInput(Schema):
    """A posting. All text is plain text."""

    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    description: str = Field(min_length=1, max_length=50_000)
    requirements: str = Field(default="", max_length=20_000)
    industry_id: CatalogId
    region_id: CatalogId
    category_id: CatalogId | None = None
    type: JobType
    salary_text: str | None = Field(default=None, max_length=300)
    skill_ids: list[CatalogId] = Field(default=[], max_length=200)
    deadline: date = Field(description="The last day on which applications are accepted, in the board's time zone.")
    status: JobStatus = JobStatus.OPEN
