"""The terms of a job and of a query. A job matches a query if it has all of the query's terms."""

from collections.abc import Iterable
from enum import IntEnum

from jobfinch.catalog.words import MAX_QUERY_WORD_COUNT, extract_word_forms, get_joined_form, split_words

MIN_PREFIX_LENGTH = 2
# "d*" is the prefix "d". The plain term "d" is only the whole word, so that "C developer" does not find "Cloud".
INITIAL_MARKER = "*"


class MatchRank(IntEnum):
    """Where a job has a term. A lower rank is a better match."""

    TITLE_WORD = 0
    TITLE_PREFIX = 1
    SKILL_OR_COMPANY = 2
    DESCRIPTION = 3


def extract_prefixes(words: set[str]) -> set[str]:
    prefixes = {word[:length] for word in words for length in range(MIN_PREFIX_LENGTH, len(word))}
    return prefixes | {word[0] + INITIAL_MARKER for word in words}


def extract_job_terms(title: str, labels: Iterable[str], body: str) -> dict[str, MatchRank]:
    """Return each term with its best rank. `labels` are the company's name and the skills' names and aliases."""
    title_words = extract_word_forms(title)
    label_words = extract_word_forms(" ".join(labels))
    terms_by_rank = {
        MatchRank.DESCRIPTION: extract_word_forms(body),
        MatchRank.SKILL_OR_COMPANY: label_words | extract_prefixes(label_words),
        MatchRank.TITLE_PREFIX: extract_prefixes(title_words),
        MatchRank.TITLE_WORD: title_words,
    }
    ranks = {}
    for rank, terms in terms_by_rank.items():
        ranks.update(dict.fromkeys(terms | {term + INITIAL_MARKER for term in terms if len(term) == 1}, rank))
    return ranks


def parse_query_terms(query: str) -> list[str]:
    """Return the distinct terms of `query`. A last word of one letter is a prefix, because it is still being typed."""
    terms = [get_joined_form(word) for word in split_words(query)]
    if len(terms) > 1 and len(terms[-1]) == 1:
        terms[-1] += INITIAL_MARKER
    return list(dict.fromkeys(terms))[:MAX_QUERY_WORD_COUNT]
