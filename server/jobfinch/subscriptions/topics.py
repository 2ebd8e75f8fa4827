"""The editor's one search across companies, skills and categories."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.catalog.models import Category, Skill
from jobfinch.catalog.service import search_catalog
from jobfinch.companies.models import Company
from jobfinch.companies.schemas import CompanyReference
from jobfinch.companies.search import build_search_condition
from jobfinch.pagination import PageRequest
from jobfinch.subscriptions.schemas import SubscriptionTopics

RESULTS_PER_KIND = 5


def find_topics(session: Session, query: str) -> SubscriptionTopics:
    page = PageRequest(size=RESULTS_PER_KIND)
    companies = session.scalars(
        select(Company)
        .where(~Company.is_suspended, build_search_condition(query))
        .order_by(Company.name)
        .limit(page.size)
    )
    return SubscriptionTopics(
        companies=[CompanyReference.model_validate(company) for company in companies],
        skills=search_catalog(session, Skill, query, page).items,
        categories=search_catalog(session, Category, query, page).items,
    )
