"""Finds the jobs that have every term of a query, and tells how well they match."""

from dataclasses import dataclass
from enum import IntEnum

from pyroaring import BitMap
from sqlalchemy.orm import Session

from jobfinch.index.reading import IndexView, load_entries
from jobfinch.jobs.index_keys import build_term_group
from jobfinch.jobs.terms import MatchRank, parse_query_terms


class MatchLevel(IntEnum):
    """How well a job matches a whole query: the rank of its worst-matching word, with title prefixes split in two."""

    TITLE_WORDS = 0
    # The earlier words were typed in full, so "java dev" means "Java Developer" before "JavaScript Developer".
    LAST_WORD_PREFIX = 1
    TITLE_PREFIXES = 2
    SKILL_OR_COMPANY = 3
    DESCRIPTION = 4


# The worst rank that a level admits for the earlier words, and for the last word.
MAX_RANKS_BY_LEVEL = {
    MatchLevel.TITLE_WORDS: (MatchRank.TITLE_WORD, MatchRank.TITLE_WORD),
    MatchLevel.LAST_WORD_PREFIX: (MatchRank.TITLE_WORD, MatchRank.TITLE_PREFIX),
    MatchLevel.TITLE_PREFIXES: (MatchRank.TITLE_PREFIX, MatchRank.TITLE_PREFIX),
    MatchLevel.SKILL_OR_COMPANY: (MatchRank.SKILL_OR_COMPANY, MatchRank.SKILL_OR_COMPANY),
    MatchLevel.DESCRIPTION: (MatchRank.DESCRIPTION, MatchRank.DESCRIPTION),
}


@dataclass(frozen=True)
class QueryMatches:
    terms: list[str]
    entries: IndexView
    job_ids: BitMap

    def filter_by_level(self, level: MatchLevel) -> BitMap:
        """Return the jobs that match at `level` or better."""
        earlier_rank, last_rank = MAX_RANKS_BY_LEVEL[level]
        groups = [build_term_group(term, last_rank if term == self.terms[-1] else earlier_rank) for term in self.terms]
        return self.entries.filter_ids(self.job_ids, groups)


def load_query_entries(session: Session, queries: list[str]) -> IndexView:
    return load_entries(session, [build_term_group(term) for query in queries for term in parse_query_terms(query)])


def match_query(entries: IndexView, query: str, job_ids: BitMap) -> QueryMatches:
    """Search among `job_ids`. An empty query matches all of them, and one with only punctuation matches none."""
    terms = parse_query_terms(query)
    matching_ids = BitMap() if query and not terms else entries.filter_ids(job_ids, map(build_term_group, terms))
    return QueryMatches(terms, entries, matching_ids)


def find_matches(session: Session, query: str, job_ids: BitMap) -> QueryMatches:
    return match_query(load_query_entries(session, [query]), query, job_ids)
