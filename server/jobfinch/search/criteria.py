"""What a job search asks for, as constant SQL conditions and their parameters."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from functools import cached_property
from typing import Annotated

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, bindparam

from jobfinch.auth.dependencies import OptionalUser
from jobfinch.database import DatabaseSession
from jobfinch.hidden_items.service import get_hidden_ids
from jobfinch.jobs.models import Job, JobType
from jobfinch.jobs.terms import parse_query_terms

MAX_QUERY_LENGTH = 500
MAX_FILTER_VALUE_COUNT = 200

FILTER_CONDITIONS = {
    "industry_ids": Job.industry_id.in_(bindparam("industry_ids")),
    "region_ids": Job.region_id.in_(bindparam("region_ids")),
    "types": Job.type.in_(bindparam("types")),
    "company_ids": Job.company_id.in_(bindparam("company_ids")),
}
# Lists of ids, because a subquery for each job makes a count five times slower.
EXCLUSION_CONDITIONS = {
    "hidden_job_ids": Job.id.not_in(bindparam("hidden_job_ids")),
    "hidden_company_ids": Job.company_id.not_in(bindparam("hidden_company_ids")),
}

ValueLists = Mapping[str, Sequence[str | int]]


@dataclass(frozen=True)
class SearchCriteria:
    query: str = ""
    # Keyed like the conditions above. A condition without values does not apply.
    value_lists: ValueLists = field(default_factory=dict)

    @cached_property
    def terms(self) -> list[str]:
        return parse_query_terms(self.query)

    @property
    def filters(self) -> tuple[ColumnElement[bool], ...]:
        return tuple(condition for name, condition in FILTER_CONDITIONS.items() if self.value_lists.get(name))

    @property
    def job_conditions(self) -> tuple[ColumnElement[bool], ...]:
        exclusions = [condition for name, condition in EXCLUSION_CONDITIONS.items() if self.value_lists.get(name)]
        return (*self.filters, *exclusions)


def get_search_criteria(
    user: OptionalUser,
    session: DatabaseSession,
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
    industry_ids: Annotated[tuple[str, ...], Query(alias="industryId", max_length=MAX_FILTER_VALUE_COUNT)] = (),
    region_ids: Annotated[tuple[str, ...], Query(alias="regionId", max_length=MAX_FILTER_VALUE_COUNT)] = (),
    types: Annotated[tuple[JobType, ...], Query(alias="type", max_length=MAX_FILTER_VALUE_COUNT)] = (),
    company_ids: Annotated[tuple[int, ...], Query(alias="companyId", max_length=MAX_FILTER_VALUE_COUNT)] = (),
) -> SearchCriteria:
    hidden_job_ids, hidden_company_ids = get_hidden_ids(session, user) if user else ([], [])
    value_lists: ValueLists = {
        "industry_ids": industry_ids,
        "region_ids": region_ids,
        "types": types,
        "company_ids": company_ids,
        "hidden_job_ids": hidden_job_ids,
        # A company's own page lists its jobs even if the company is hidden.
        "hidden_company_ids": [] if company_ids else hidden_company_ids,
    }
    return SearchCriteria(q.strip(), value_lists)


SearchQuery = Annotated[SearchCriteria, Depends(get_search_criteria)]
