from fastapi import APIRouter

from jobfinch.auth.dependencies import CurrentUser, OptionalUser
from jobfinch.database import DatabaseSession
from jobfinch.jobs.dependencies import JobId
from jobfinch.jobs.schemas import JobSummary
from jobfinch.jobs.service import get_job
from jobfinch.pagination import Page, PageQuery
from jobfinch.search import service, summaries
from jobfinch.search.criteria import SearchQuery
from jobfinch.search.schemas import JobCount, JobDetail, JobPage, JobSort, SavedJobSummary, SearchSuggestion
from jobfinch.search.similar import find_similar_job_ids
from jobfinch.search.suggestions import suggest_queries

router = APIRouter()


@router.get("/jobs", tags=["search"])
def list_jobs(
    criteria: SearchQuery,
    page: PageQuery,
    user: OptionalUser,
    session: DatabaseSession,
    sort: JobSort = JobSort.BEST_MATCH,
) -> JobPage:
    """List open jobs. Filters combine with AND, and the values of one filter with OR."""
    return service.search_jobs(session, criteria, sort, page, user)


@router.get("/jobs/count", tags=["search"])
def count_jobs(criteria: SearchQuery, user: OptionalUser, session: DatabaseSession) -> JobCount:
    """Count the jobs that `GET /jobs` lists for the same parameters."""
    return service.count_jobs(session, criteria, user)


@router.get("/jobs/suggestions", tags=["search"])
def list_search_suggestions(
    criteria: SearchQuery, user: OptionalUser, session: DatabaseSession
) -> Page[SearchSuggestion]:
    """Complete `q`. Each suggestion finds at least one job under the same filters. There is only one page."""
    return Page(items=suggest_queries(session, criteria, user), next_page=None)


@router.get("/jobs/{jobId}", tags=["search"])
def get_job_detail(job_id: JobId, user: OptionalUser, session: DatabaseSession) -> JobDetail:
    """Return a job, also if it is closed or hidden."""
    return summaries.load_job_detail(session, job_id, user)


@router.get("/jobs/{jobId}/similar", tags=["search"])
def list_similar_jobs(job_id: JobId, user: OptionalUser, session: DatabaseSession) -> Page[JobSummary]:
    """List up to five open jobs, the most similar first. There is only one page."""
    job_ids = find_similar_job_ids(session, get_job(session, job_id), user)
    return Page(items=summaries.load_job_summaries(session, job_ids, user), next_page=None)


@router.get("/saved", tags=["saved-jobs"])
def list_saved_jobs(user: CurrentUser, page: PageQuery, session: DatabaseSession) -> Page[SavedJobSummary]:
    """List saved jobs, closed ones included, the most recently saved first."""
    return summaries.list_saved_jobs(session, user, page)
