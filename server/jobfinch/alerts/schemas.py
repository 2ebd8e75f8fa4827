from datetime import datetime

from jobfinch.jobs.schemas import JobSummary
from jobfinch.pagination import Page


class DigestPage(Page[JobSummary]):
    title: str
    subscription_id: int
    created_at: datetime
