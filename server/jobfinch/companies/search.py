from sqlalchemy import ColumnElement, Integer, cast, true, union_all

from jobfinch.catalog.models import Industry, SearchWord
from jobfinch.catalog.word_search import parse_query_words, select_ids_with_all_words, select_word_rows
from jobfinch.companies.models import Company


def build_search_condition(query: str, *, includes_industry: bool = False) -> ColumnElement[bool]:
    """Return the condition that each word of `query` is in the company's name, or optionally in its industry."""
    if not query.strip():
        return true()
    words = parse_query_words(query)
    company_id = cast(SearchWord.record_id, Integer).label("company_id")
    sources = [select_word_rows(Company, words).with_only_columns(company_id, SearchWord.word)]
    if includes_industry:
        industry_rows = select_word_rows(Industry, words).with_only_columns(Company.id, SearchWord.word)
        sources.append(industry_rows.where(Company.industry_id == SearchWord.record_id))
    return Company.id.in_(select_ids_with_all_words(union_all(*sources).subquery(), words))
