"""What a job search asks for, and the jobs that its filters leave."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Query
from pyroaring import BitMap
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.hidden_items.service import load_visible_job_ids
from jobfinch.index.keys import build_key_group
from jobfinch.index.reading import load_entries
from jobfinch.jobs.index_keys import JobField
from jobfinch.jobs.models import JobType

MAX_QUERY_LENGTH = 500
MAX_FILTER_VALUE_COUNT = 200


@dataclass(frozen=True)
class SearchCriteria:
    query: str
    # A filter without values does not apply.
    filters: Mapping[JobField, Sequence[str | int]]


async def get_search_criteria(
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
    industry_ids: Annotated[tuple[str, ...], Query(alias="industryId", max_length=MAX_FILTER_VALUE_COUNT)] = (),
    region_ids: Annotated[tuple[str, ...], Query(alias="regionId", max_length=MAX_FILTER_VALUE_COUNT)] = (),
    types: Annotated[tuple[JobType, ...], Query(alias="type", max_length=MAX_FILTER_VALUE_COUNT)] = (),
    company_ids: Annotated[tuple[int, ...], Query(alias="companyId", max_length=MAX_FILTER_VALUE_COUNT)] = (),
) -> SearchCriteria:
    return SearchCriteria(
        query=q.strip(),
        filters={
            JobField.INDUSTRY: industry_ids,
            JobField.REGION: region_ids,
            JobField.TYPE: types,
            JobField.COMPANY: company_ids,
        },
    )


SearchQuery = Annotated[SearchCriteria, Depends(get_search_criteria)]


def load_filtered_job_ids(session: Session, criteria: SearchCriteria, user: User | None) -> BitMap:
    """Return the open jobs that pass the filters of `criteria`, and that `user` has not hidden."""
    # A company's own page lists its jobs even if the company is hidden.
    job_ids = load_visible_job_ids(session, user, includes_hidden_companies=bool(criteria.filters[JobField.COMPANY]))
    groups = [build_key_group(field, values) for field, values in criteria.filters.items() if values]
    return load_entries(session, groups).filter_ids(job_ids, groups)
