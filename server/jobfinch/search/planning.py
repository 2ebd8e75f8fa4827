"""Runs a search's statements with the rarest term or filter first, so that they read few rows."""

import sys
from enum import IntEnum
from functools import cached_property

from sqlalchemy import RowMapping, Select, func
from sqlalchemy.orm import Session

from jobfinch.jobs.models import MatchRank
from jobfinch.search import statements
from jobfinch.search.criteria import SearchCriteria

# From this fraction of all jobs, reading jobs in deadline order fills a page sooner than sorting a term's jobs.
COMMON_TERM_FREQUENCY = 0.1


class MatchLevel(IntEnum):
    """How well a job matches a whole query: the rank of its worst-matching word, with title prefixes split in two."""

    TITLE_WORDS = 0
    # The earlier words were typed in full, so "java dev" means "Java Developer" before "JavaScript Developer".
    LAST_WORD_PREFIX = 1
    TITLE_PREFIXES = 2
    SKILL_OR_COMPANY = 3
    DESCRIPTION = 4


# The tier of the earlier words, and that of the last word.
TIERS_BY_LEVEL = {
    MatchLevel.TITLE_WORDS: (MatchRank.TITLE_WORD, MatchRank.TITLE_WORD),
    MatchLevel.LAST_WORD_PREFIX: (MatchRank.TITLE_WORD, MatchRank.TITLE_PREFIX),
    MatchLevel.TITLE_PREFIXES: (MatchRank.TITLE_PREFIX, MatchRank.TITLE_PREFIX),
    MatchLevel.SKILL_OR_COMPANY: (MatchRank.SKILL_OR_COMPANY, MatchRank.SKILL_OR_COMPANY),
    MatchLevel.DESCRIPTION: (MatchRank.DESCRIPTION, MatchRank.DESCRIPTION),
}


class SearchPlan:
    """Holds the statistics of one search, which are read once for all its statements."""

    def __init__(self, session: Session, criteria: SearchCriteria) -> None:
        self.connection = session.connection()
        self.criteria = criteria

    @cached_property
    def statistics(self) -> RowMapping:
        statement = statements.build_statistics_statement(len(self.criteria.terms), self.criteria.filters)
        parameters = {**self.criteria.value_lists, **statements.build_term_parameters(self.criteria.terms)}
        return self.connection.execute(statement, parameters).mappings().one()

    @property
    def unknown_terms(self) -> list[str]:
        return [term for index, term in enumerate(self.criteria.terms) if not self.statistics[f"is_known_{index}"]]

    @property
    def can_match(self) -> bool:
        """False if the query has a term that no job has, or has only punctuation."""
        return not self.unknown_terms if self.criteria.terms else not self.criteria.query

    def get_tier(self, term: str, level: MatchLevel) -> int:
        earlier_tier, last_tier = TIERS_BY_LEVEL[level]
        return (last_tier if term == self.criteria.terms[-1] else earlier_tier).value

    def estimate_frequency(self, term: str, level: MatchLevel) -> float:
        """Return the fraction of recent jobs that have `term` at `level`, or 0 if the sample is not full."""
        end_id = self.statistics[f"end_id_{self.criteria.terms.index(term)}_{self.get_tier(term, level)}"]
        return statements.TERM_SAMPLE_SIZE / int(self.statistics["newest_id"] - end_id) if end_id else 0

    def prepare_statement(
        self, level: MatchLevel, *, excludes_better: bool = False, is_sorted_by_deadline: bool = False
    ) -> tuple[Select[int], dict[str, object]]:
        """Return the statement and parameters that select the ids of the matches of `level` or better."""
        terms = sorted(self.criteria.terms, key=lambda term: self.estimate_frequency(term, level))
        jobs_frequency = COMMON_TERM_FREQUENCY if is_sorted_by_deadline else 1
        if terms and self.criteria.filters:
            jobs_frequency = min(jobs_frequency, self.statistics["filter_frequency"])
        jobs_position = sum(self.estimate_frequency(term, level) <= jobs_frequency for term in terms)

        parameters = {**self.criteria.value_lists, **statements.build_term_parameters(terms)}
        for index, term in enumerate(terms):
            min_rank = self.get_tier(term, MatchLevel(level - 1)) + 1 if excludes_better and level > 0 else 0
            parameters |= {f"tier_{index}": self.get_tier(term, level), f"min_rank_{index}": min_rank}
        return statements.build_match_statement(len(terms), jobs_position, self.criteria.job_conditions), parameters

    def fetch_newest_ids(
        self, level: MatchLevel, limit: int, *, excludes_better: bool = False, before_id: int | None = None
    ) -> list[int]:
        if not self.can_match:
            return []
        statement, parameters = self.prepare_statement(level, excludes_better=excludes_better)
        parameters.update(before_id=before_id or sys.maxsize, limit=limit)
        return list(self.connection.scalars(statements.order_by_newest(statement), parameters))

    def count_matches(self) -> int:
        if not self.can_match:
            return 0
        statement, parameters = self.prepare_statement(MatchLevel.DESCRIPTION)
        return self.connection.execute(statement.with_only_columns(func.count()), parameters).scalar_one()
