"""The word rule of company and training search: each word of a query must start a word of the record."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, SQLColumnExpression

from jobfinch.catalog.service import build_substring_condition
from jobfinch.catalog.words import MAX_QUERY_WORD_COUNT, get_joined_form, split_words


class QueryWord(NamedTuple):
    text: str
    is_prefix: bool

    @property
    def substring(self) -> str:
        """What a `search_text` value contains if it has this word."""
        return f" {self.text}" if self.is_prefix else f" {self.text} "

    def build_condition(self, search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
        return build_substring_condition(search_text, self.substring)


def parse_query_words(query: str) -> list[QueryWord]:
    words = [get_joined_form(word) for word in split_words(query)][:MAX_QUERY_WORD_COUNT]
    # "R basics" must not find "Retail basics", but the last letter of "first a" is still being typed.
    return [QueryWord(word, len(word) > 1 or 0 < index == len(words) - 1) for index, word in enumerate(words)]
