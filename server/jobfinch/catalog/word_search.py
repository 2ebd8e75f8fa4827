"""Search for catalog entries, companies and trainings: each word of a query must start a word of the record."""

from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Subquery, delete, false, func, insert, or_, select
from sqlalchemy.orm import Session

from jobfinch.catalog.models import SearchWord
from jobfinch.catalog.words import MAX_QUERY_WORD_COUNT, extract_word_forms, get_joined_form, split_words
from jobfinch.models import LAST_CHARACTER, Base


class QueryWord(NamedTuple):
    text: str
    is_prefix: bool

    def build_condition(self, word_column: SQLColumnExpression[str]) -> ColumnElement[bool]:
        return (
            word_column.between(self.text, self.text + LAST_CHARACTER) if self.is_prefix else word_column == self.text
        )


def parse_query_words(query: str) -> list[QueryWord]:
    words = [get_joined_form(word) for word in split_words(query)][:MAX_QUERY_WORD_COUNT]
    # "R basics" must not find "Retail basics", but the last letter of "first a" is still being typed.
    return [QueryWord(word, len(word) > 1 or 0 < index == len(words) - 1) for index, word in enumerate(words)]


def store_words(session: Session, model: type[Base], texts_by_id: Mapping[str, str]) -> None:
    """Replace the words of these records with those of their texts."""
    table_name = model.__tablename__
    session.execute(delete(SearchWord).filter_by(table_name=table_name).where(SearchWord.record_id.in_(texts_by_id)))
    rows = [
        {"table_name": table_name, "word": word, "record_id": record_id}
        for record_id, text in texts_by_id.items()
        for word in extract_word_forms(text)
    ]
    if rows:
        session.connection().execute(insert(SearchWord), rows)


def select_word_rows(model: type[Base], words: Sequence[QueryWord]) -> Select[str, str]:
    """Select the `record_id` and `word` of each stored word that matches any of `words`."""
    has_any_word = or_(false(), *(word.build_condition(SearchWord.word) for word in words))
    return select(SearchWord.record_id, SearchWord.word).filter_by(table_name=model.__tablename__).where(has_any_word)


def select_ids_with_all_words(word_rows: Subquery, words: Sequence[QueryWord]) -> Select[Any]:
    record_id, word_column = word_rows.c
    has_each_word = [func.max(word.build_condition(word_column)) for word in words]
    # MySQL can start an IN join from a derived table, but not from a subquery that has GROUP BY itself.
    return select(select(record_id).group_by(record_id).having(*has_each_word).subquery())


def select_matching_ids(model: type[Base], words: Sequence[QueryWord]) -> Select[Any]:
    return select_ids_with_all_words(select_word_rows(model, words).subquery(), words)
