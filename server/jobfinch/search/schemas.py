from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import Field

from jobfinch.applications.response_stats import ResponseStats
from jobfinch.jobs.schemas import JobPosting, JobSummary
from jobfinch.pagination import Page
from jobfinch.schemas import Schema

CorrectedQuery = Annotated[
    str | None, Field(description="The query that the results are for, if `q` found nothing and was corrected.")
]


class JobSort(StrEnum):
    BEST_MATCH = auto()
    NEWEST = auto()
    CLOSING_SOON = auto()


class JobPage(Page[JobSummary]):
    corrected_query: CorrectedQuery


class JobCount(Schema):
    count: int
    corrected_query: CorrectedQuery


class JobDetail(JobSummary, JobPosting, ResponseStats):
    share_url: str
    is_hidden: bool
    is_company_hidden: bool


class SavedJobSummary(JobSummary):
    job_id: int
    saved_at: datetime


class SearchSuggestion(Schema):
    text: str
    kind: Literal["title", "skill", "company"]
