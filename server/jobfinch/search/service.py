"""Lists and counts the jobs of a search, retrying with corrected spelling if it finds none."""

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.errors import InvalidInputError
from jobfinch.pagination import PageRequest
from jobfinch.search.criteria import SearchCriteria, load_filtered_job_ids
from jobfinch.search.matches import find_matches
from jobfinch.search.ordering import SortKey, list_sort_keys
from jobfinch.search.schemas import JobCount, JobPage, JobSort
from jobfinch.search.spelling import find_corrected_matches
from jobfinch.search.summaries import load_job_summaries

# The last element is the corrected query, so that a job posted between two pages cannot change the correction.
SearchCursor = tuple[JobSort, SortKey, str | None]
SEARCH_CURSOR: TypeAdapter[SearchCursor] = TypeAdapter(SearchCursor)


def search_jobs(
    session: Session, criteria: SearchCriteria, sort: JobSort, page: PageRequest, user: User | None
) -> JobPage:
    cursor_sort, after, corrected_query = page.decode_cursor(SEARCH_CURSOR) or (sort, None, None)
    if cursor_sort is not sort:
        raise InvalidInputError("invalid_cursor", f"page belongs to sort={cursor_sort}, not to sort={sort}")

    job_ids = load_filtered_job_ids(session, criteria, user)
    if after:
        matches = find_matches(session, corrected_query or criteria.query, job_ids)
    else:
        matches, corrected_query = find_corrected_matches(session, criteria.query, job_ids)

    sort_keys = list_sort_keys(session, matches, sort, after, page.row_limit)
    page_keys, next_page = page.split_rows(sort_keys, lambda sort_key: (sort, sort_key, corrected_query))
    return JobPage(
        items=load_job_summaries(session, [sort_key.job_id for sort_key in page_keys], user),
        next_page=next_page,
        corrected_query=corrected_query,
    )


def count_jobs(session: Session, criteria: SearchCriteria, user: User | None) -> JobCount:
    job_ids = load_filtered_job_ids(session, criteria, user)
    matches, corrected_query = find_corrected_matches(session, criteria.query, job_ids)
    return JobCount(count=len(matches.job_ids), corrected_query=corrected_query)
