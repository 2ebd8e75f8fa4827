"""Lists and counts the jobs of a search, retrying with corrected spelling if it finds none."""

from dataclasses import replace

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.errors import InvalidInputError
from jobfinch.pagination import PageRequest
from jobfinch.search.criteria import SearchCriteria
from jobfinch.search.ordering import Match, fetch_matches
from jobfinch.search.planning import SearchPlan
from jobfinch.search.schemas import JobCount, JobPage, JobSort
from jobfinch.search.spelling import correct_query
from jobfinch.search.summaries import load_job_summaries

# The last element is the corrected query, so that a job posted between two pages cannot change the correction.
SEARCH_CURSOR: TypeAdapter[tuple[JobSort, Match, str | None]] = TypeAdapter(tuple[JobSort, Match, str | None])


def search_jobs(
    session: Session, criteria: SearchCriteria, sort: JobSort, page: PageRequest, user: User | None
) -> JobPage:
    cursor_sort, after, corrected_query = page.decode_cursor(SEARCH_CURSOR) or (sort, None, None)
    if cursor_sort is not sort:
        raise InvalidInputError("invalid_cursor", f"page belongs to sort={cursor_sort}, not to sort={sort}")

    plan = SearchPlan(session, replace(criteria, query=corrected_query or criteria.query))
    matches = fetch_matches(plan, sort, after, page.row_limit)
    if not matches and not after and (corrected_query := correct_query(session, plan)):
        plan = SearchPlan(session, replace(criteria, query=corrected_query))
        matches = fetch_matches(plan, sort, None, page.row_limit)

    page_matches, next_page = page.split_rows(matches, lambda match: (sort, match, corrected_query))
    return JobPage(
        items=load_job_summaries(session, [match.job_id for match in page_matches], user),
        next_page=next_page,
        corrected_query=corrected_query if matches else None,
    )


def count_jobs(session: Session, criteria: SearchCriteria) -> JobCount:
    corrected_query = None
    plan = SearchPlan(session, criteria)
    job_count = plan.count_matches()
    if job_count == 0 and (corrected_query := correct_query(session, plan)):
        job_count = SearchPlan(session, replace(criteria, query=corrected_query)).count_matches()
    return JobCount(count=job_count, corrected_query=corrected_query if job_count else None)
