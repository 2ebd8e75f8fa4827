"""Runs a search's statements with the rarest term or filter first, so that they read few rows."""

import sys
from functools import cached_property

from sqlalchemy import RowMapping, Select, func
from sqlalchemy.orm import Session

from jobfinch.jobs.models import MatchRank
from jobfinch.search import statements
from jobfinch.search.criteria import SearchCriteria

# From this fraction of all jobs, reading jobs in deadline order fills a page sooner than sorting a term's jobs.
COMMON_TERM_FREQUENCY = 0.1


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

    def estimate_frequency(self, term: str, tier: MatchRank) -> float:
        """Return the fraction of recent jobs that have `term` in `tier`, or 0 if the sample is not full."""
        end_id = self.statistics[f"end_id_{self.criteria.terms.index(term)}_{tier.value}"]
        return statements.TERM_SAMPLE_SIZE / int(self.statistics["newest_id"] - end_id) if end_id else 0

    def prepare_statement(
        self, tier: MatchRank = MatchRank.DESCRIPTION, *, is_sorted_by_deadline: bool = False
    ) -> tuple[Select[int], dict[str, object]]:
        """Return the statement and parameters that select the ids of all matches of rank `tier` or better."""
        terms = sorted(self.criteria.terms, key=lambda term: self.estimate_frequency(term, tier))
        jobs_frequency = COMMON_TERM_FREQUENCY if is_sorted_by_deadline else 1
        if terms and self.criteria.filters:
            jobs_frequency = min(jobs_frequency, self.statistics["filter_frequency"])
        jobs_position = sum(self.estimate_frequency(term, tier) <= jobs_frequency for term in terms)
        statement = statements.build_match_statement(len(terms), jobs_position, self.criteria.job_conditions)
        parameters = {**self.criteria.value_lists, **statements.build_term_parameters(terms)}
        return statement, {**parameters, "tier": tier.value, "min_rank": MatchRank.TITLE_WORD.value}

    def fetch_newest_ids(
        self, tier: MatchRank, limit: int, *, min_rank: MatchRank = MatchRank.TITLE_WORD, before_id: int | None = None
    ) -> list[int]:
        if not self.can_match:
            return []
        statement, parameters = self.prepare_statement(tier)
        parameters.update(min_rank=min_rank.value, before_id=before_id or sys.maxsize, limit=limit)
        return list(self.connection.scalars(statements.order_by_newest(statement), parameters))

    def count_matches(self) -> int:
        if not self.can_match:
            return 0
        statement, parameters = self.prepare_statement()
        return self.connection.execute(statement.with_only_columns(func.count()), parameters).scalar_one()
