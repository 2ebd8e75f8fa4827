from datetime import datetime

from jobfinch.companies.schemas import CompanyReference
from jobfinch.jobs.schemas import JobReference
from jobfinch.schemas import Schema


class HiddenItemSummary(Schema):
    """Exactly one of `job` and `company` is set."""

    id: int
    job: JobReference | None
    company: CompanyReference | None
    hidden_at: datetime
