from sqlalchemy import ColumnElement, select

from jobfinch.catalog.models import Industry
from jobfinch.companies.models import Company
from jobfinch.companies.word_search import build_search_condition


def build_name_condition(query: str) -> ColumnElement[bool]:
    return build_search_condition(query, Company.search_text.like)


def build_name_or_industry_condition(query: str) -> ColumnElement[bool]:
    def build_word_condition(pattern: str) -> ColumnElement[bool]:
        industry_ids = select(Industry.id).where(Industry.search_text.like(pattern))
        return Company.search_text.like(pattern) | Company.industry_id.in_(industry_ids)

    return build_search_condition(query, build_word_condition)
