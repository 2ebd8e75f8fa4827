"""Builds the join that intersects a search's terms and filters, starting with the rarest of them.

MySQL's own join order ignores LIMIT, and sorts every match unless ORDER BY names the first table.
With a fixed order it reads the first table by descending job id and stops when the page is full.
"""

from dataclasses import dataclass
from functools import cache

from sqlalchemy import ColumnElement, FromClause, ScalarSelect, Select, bindparam, false, func, or_, select
from sqlalchemy.orm import Session

from jobfinch.jobs.models import Job, JobTerm, MatchRank
from jobfinch.jobs.terms import MAX_QUERY_WORD_COUNT
from jobfinch.search.criteria import SearchCriteria

SAMPLE_SIZE = 50
# From this fraction of all jobs, reading jobs in deadline order fills a page sooner than sorting a term's jobs.
COMMON_TERM_FREQUENCY = 0.1

# Created once, because an alias costs more Python time than a typical query costs MySQL.
TERM_TABLES = [JobTerm.__table__.alias(f"term_{index}") for index in range(MAX_QUERY_WORD_COUNT)]
NEWEST_JOB_ID = select(func.max(Job.id)).scalar_subquery()


@dataclass
class MatchPlan:
    # Selects `job_id` of every match, in no order.
    statement: Select[int]
    # The id column of the first table.
    job_id: ColumnElement[int]


@cache
def build_term_sample(term_index: int) -> ScalarSelect[int]:
    statement = select(JobTerm.job_id).filter_by(tier=bindparam("tier"), term=bindparam(f"term_{term_index}"))
    return statement.order_by(JobTerm.job_id.desc()).offset(SAMPLE_SIZE).limit(1).scalar_subquery()


def build_filter_sample(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(Job.id).where(condition).order_by(Job.id.desc()).offset(SAMPLE_SIZE).limit(1).scalar_subquery()


def estimate_frequencies(session: Session, criteria: SearchCriteria, tier: MatchRank) -> list[float]:
    """Return the fraction of jobs that each term, then each filter, matches; 0 for `SAMPLE_SIZE` jobs or fewer.

    The estimate is the density of the newest matches, so its cost does not grow with the number of jobs.
    """
    samples = [*map(build_term_sample, range(len(criteria.terms))), *map(build_filter_sample, criteria.filters)]
    parameters = {"tier": tier.value, **{f"term_{index}": term for index, term in enumerate(criteria.terms)}}
    newest_id, *sample_ids = session.connection().execute(select(NEWEST_JOB_ID, *samples), parameters).one()
    return [SAMPLE_SIZE / (newest_id - sample_id) if sample_id else 0 for sample_id in sample_ids]


def choose_join_order(
    session: Session, criteria: SearchCriteria, tier: MatchRank, is_sorted_by_deadline: bool
) -> list[FromClause]:
    term_count = len(criteria.terms)
    tables = [*TERM_TABLES[:term_count], Job.__table__]
    if term_count == 0 or (term_count == 1 and not criteria.filters and not is_sorted_by_deadline):
        return tables
    frequencies = estimate_frequencies(session, criteria, tier)
    job_frequency = min([*frequencies[term_count:], COMMON_TERM_FREQUENCY if is_sorted_by_deadline else 1])
    frequency_by_table = dict(zip(tables, [*frequencies[:term_count], job_frequency], strict=True))
    return sorted(tables, key=lambda table: frequency_by_table[table])


def plan_matches(
    session: Session,
    criteria: SearchCriteria,
    tier: MatchRank = MatchRank.DESCRIPTION,
    *,
    is_sorted_by_deadline: bool = False,
) -> MatchPlan:
    """Plan the query for the jobs that satisfy `criteria` with rank `tier` or better."""
    first_table, *other_tables = choose_join_order(session, criteria, tier, is_sorted_by_deadline)
    job_id = get_job_id_column(first_table)
    statement = select(job_id).prefix_with("STRAIGHT_JOIN").select_from(first_table).where(*criteria.job_conditions)
    for table in other_tables:
        statement = statement.join(table, get_job_id_column(table) == job_id)
    for table, term in zip(TERM_TABLES, criteria.terms, strict=False):
        statement = statement.where(table.c.tier == tier.value, table.c.term == term)
    if criteria.query and not criteria.terms:
        statement = statement.where(false())
    return MatchPlan(statement, job_id)


def get_job_id_column(table: FromClause) -> ColumnElement[int]:
    return table.c.id if table is Job.__table__ else table.c.job_id


def build_rank_condition(criteria: SearchCriteria, rank: MatchRank) -> ColumnElement[bool]:
    """Return the condition that excludes the better matches from a plan for tier `rank`."""
    return or_(*(table.c.match_rank == rank.value for table in TERM_TABLES[: len(criteria.terms)]))
