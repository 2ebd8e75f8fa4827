from sqlalchemy import ColumnElement, select

from jobfinch.catalog.models import Industry
from jobfinch.companies.models import Company
from jobfinch.companies.word_search import QueryWord, build_search_condition


def build_name_condition(query: str) -> ColumnElement[bool]:
    return build_search_condition(query, lambda word: word.build_condition(Company.search_text))


def build_name_or_industry_condition(query: str) -> ColumnElement[bool]:
    def build_word_condition(word: QueryWord) -> ColumnElement[bool]:
        industry_ids = select(Industry.id).where(word.build_condition(Industry.search_text))
        return word.build_condition(Company.search_text) | Company.industry_id.in_(industry_ids)

    return build_search_condition(query, build_word_condition)
