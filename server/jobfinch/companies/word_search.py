"""The word rule of company and training search: each word of a query must start a word of the record."""

from collections.abc import Callable
from typing import NamedTuple

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false, true

from jobfinch.catalog.service import build_substring_condition
from jobfinch.catalog.words import extract_word_forms, get_joined_form, split_words

# Each word adds a subquery.
MAX_QUERY_WORD_COUNT = 32


class QueryWord(NamedTuple):
    text: str
    is_prefix: bool

    @property
    def substring(self) -> str:
        """What a `search_text` value contains if it has this word."""
        return f" {self.text}" if self.is_prefix else f" {self.text} "

    def build_condition(self, search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
        return build_substring_condition(search_text, self.substring)


def build_word_list(text: str) -> str:
    """Return a `search_text` value: the normalized words of `text`, each between two spaces."""
    return f" {' '.join(sorted(extract_word_forms(text)))} "


def parse_query_words(query: str) -> list[QueryWord]:
    words = [get_joined_form(word) for word in split_words(query)][:MAX_QUERY_WORD_COUNT]
    # "R basics" must not find "Retail basics", but the last letter of "first a" is still being typed.
    return [QueryWord(word, len(word) > 1 or 0 < index == len(words) - 1) for index, word in enumerate(words)]


def build_search_condition(
    query: str, build_word_condition: Callable[[QueryWord], ColumnElement[bool]]
) -> ColumnElement[bool]:
    """Return the condition that `build_word_condition` holds for every word of `query`."""
    if not query.strip():
        return true()
    words = parse_query_words(query)
    return and_(*map(build_word_condition, words)) if words else false()
