"""What a job search asks for."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Annotated

from fastapi import Depends, Query
from sqlalchemy import ColumnElement

from jobfinch.auth.dependencies import OptionalUser
from jobfinch.hidden_items.conditions import build_hidden_company_condition, build_hidden_job_condition
from jobfinch.jobs.models import Job, JobType
from jobfinch.jobs.terms import parse_query_terms

MAX_QUERY_LENGTH = 500
MAX_FILTER_VALUE_COUNT = 200


@dataclass(frozen=True)
class SearchCriteria:
    query: str = ""
    industry_ids: Sequence[str] = ()
    region_ids: Sequence[str] = ()
    types: Sequence[JobType] = ()
    company_ids: Sequence[int] = ()
    user_id: str | None = None

    @cached_property
    def terms(self) -> list[str]:
        return parse_query_terms(self.query)

    @cached_property
    def filters(self) -> list[ColumnElement[bool]]:
        """One condition for each filter group that has values."""
        groups = [
            (Job.industry_id, self.industry_ids),
            (Job.region_id, self.region_ids),
            (Job.type, self.types),
            (Job.company_id, self.company_ids),
        ]
        return [column.in_(values) for column, values in groups if values]

    @cached_property
    def job_conditions(self) -> list[ColumnElement[bool]]:
        """Everything that a listed job must satisfy, apart from the terms."""
        conditions = [Job.is_open.expression, *self.filters]
        if self.user_id:
            conditions.append(~build_hidden_job_condition(self.user_id))
        # A company's own page lists its jobs even if the company is hidden.
        if self.user_id and not self.company_ids:
            conditions.append(~build_hidden_company_condition(self.user_id))
        return conditions


async def get_search_criteria(
    user: OptionalUser,
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
    industry_ids: Annotated[tuple[str, ...], Query(alias="industryId", max_length=MAX_FILTER_VALUE_COUNT)] = (),
    region_ids: Annotated[tuple[str, ...], Query(alias="regionId", max_length=MAX_FILTER_VALUE_COUNT)] = (),
    types: Annotated[tuple[JobType, ...], Query(alias="type", max_length=MAX_FILTER_VALUE_COUNT)] = (),
    company_ids: Annotated[tuple[int, ...], Query(alias="companyId", max_length=MAX_FILTER_VALUE_COUNT)] = (),
) -> SearchCriteria:
    return SearchCriteria(q.strip(), industry_ids, region_ids, types, company_ids, user.id if user else None)


SearchQuery = Annotated[SearchCriteria, Depends(get_search_criteria)]
