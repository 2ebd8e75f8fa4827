"""Companies as job seekers see them, with figures from the features above `companies`."""

from pydantic import TypeAdapter
from sqlalchemy import Integer, cast, literal, select, tuple_
from sqlalchemy.orm import Session, joinedload, selectinload, undefer_group

from jobfinch.accounts.models import User
from jobfinch.applications.response_stats import get_response_stats
from jobfinch.companies.models import Company
from jobfinch.companies.schemas import CompanyProfile, CompanyWithIndustry
from jobfinch.companies.search import build_search_condition
from jobfinch.directory.schemas import CompanyDetail, CompanySummary
from jobfinch.errors import NotFoundError
from jobfinch.hidden_items.conditions import build_hidden_company_condition
from jobfinch.index.reading import load_ids_by_value
from jobfinch.jobs.index_keys import JobField
from jobfinch.jobs.indexing import load_open_job_ids
from jobfinch.pagination import Page, PageRequest
from jobfinch.subscriptions.models import Subscription

COMPANY_CURSOR = TypeAdapter(tuple[int, str, int])


def count_open_jobs(session: Session, company_ids: list[int]) -> dict[int, int]:
    open_ids = load_open_job_ids(session)
    job_ids_by_company_id = load_ids_by_value(session, JobField.COMPANY, company_ids)
    return {company_id: len(job_ids & open_ids) for company_id, job_ids in job_ids_by_company_id.items()}


def list_followed_company_ids(session: Session, user: User | None) -> list[int]:
    if user is None:
        return []
    return session.scalar(select(Subscription.company_ids).filter_by(user_id=user.id, is_follow_list=True)) or []


def list_companies(session: Session, user: User | None, query: str, page: PageRequest) -> Page[CompanySummary]:
    # A company whose name has every word comes before one that needs its industry to match.
    rank = (cast(~build_search_condition(query), Integer) if query.strip() else literal(0)).label("match_rank")
    sort_key = (rank, Company.name, Company.id)
    statement = select(rank, Company).where(
        ~Company.is_suspended, build_search_condition(query, includes_industry=True)
    )
    if user:
        statement = statement.where(~build_hidden_company_condition(user.id, Company.id))
    if last_key := page.decode_cursor(COMPANY_CURSOR):
        statement = statement.where(tuple_(*sort_key) > last_key)
        if not query.strip():
            # MySQL does not use the row comparison as an index range.
            statement = statement.where(Company.name >= last_key[1])
    statement = statement.options(selectinload(Company.industry)).order_by(*sort_key).limit(page.row_limit)
    rows, next_page = page.split_rows(
        session.execute(statement).all(), lambda row: (row.match_rank, row.Company.name, row.Company.id)
    )

    job_counts = count_open_jobs(session, [company.id for _, company in rows])
    followed_ids = list_followed_company_ids(session, user)
    items = [
        CompanySummary(
            **dict(CompanyWithIndustry.model_validate(company)),
            open_jobs_count=job_counts[company.id],
            is_followed=company.id in followed_ids,
        )
        for _, company in rows
    ]
    return Page(items=items, next_page=next_page)


def get_company_detail(session: Session, user: User | None, company_id: int) -> CompanyDetail:
    company = session.get(Company, company_id, options=[joinedload(Company.industry), undefer_group("profile")])
    if company is None or company.is_suspended:
        raise NotFoundError("Company", company_id)
    return CompanyDetail(
        **dict(CompanyProfile.model_validate(company)),
        **dict(get_response_stats(session, company.id)),
        open_jobs_count=count_open_jobs(session, [company.id])[company.id],
        is_followed=company.id in list_followed_company_ids(session, user),
        is_hidden=bool(user and session.scalar(select(build_hidden_company_condition(user.id, company.id)))),
    )
