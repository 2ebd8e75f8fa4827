"""Word search over companies, which are few enough to scan."""

from collections.abc import Callable

from sqlalchemy import ColumnElement, and_, false, select, true

from jobfinch.catalog.models import Industry
from jobfinch.catalog.query_words import QueryWord, parse_query_words
from jobfinch.catalog.words import extract_word_forms
from jobfinch.companies.models import Company


def build_word_list(text: str) -> str:
    """Return a `search_text` value: the normalized words of `text`, each between two spaces."""
    return f" {' '.join(sorted(extract_word_forms(text)))} "


def build_search_condition(
    query: str, build_word_condition: Callable[[QueryWord], ColumnElement[bool]]
) -> ColumnElement[bool]:
    """Return the condition that `build_word_condition` holds for every word of `query`."""
    if not query.strip():
        return true()
    words = parse_query_words(query)
    return and_(*map(build_word_condition, words)) if words else false()


def build_name_condition(query: str) -> ColumnElement[bool]:
    return build_search_condition(query, lambda word: word.build_condition(Company.search_text))


def build_name_or_industry_condition(query: str) -> ColumnElement[bool]:
    def build_word_condition(word: QueryWord) -> ColumnElement[bool]:
        industry_ids = select(Industry.id).where(word.build_condition(Industry.search_text))
        return word.build_condition(Company.search_text) | Company.industry_id.in_(industry_ids)

    return build_search_condition(query, build_word_condition)
