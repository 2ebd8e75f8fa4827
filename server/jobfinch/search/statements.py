"""The SQL of job search.

Every value is a bind parameter and every statement is cached by its shape, because building a
statement costs more Python time than a typical search costs MySQL.
"""

from functools import lru_cache

from sqlalchemy import ColumnElement, Executable, Select, bindparam, exists, func, or_, select
from sqlalchemy.orm import aliased

from jobfinch.jobs.indexing import TIERS
from jobfinch.jobs.models import Job, JobTerm, MatchRank

TERM_SAMPLE_SIZE = 30
FILTER_SAMPLE_SIZE = 300
STATEMENT_CACHE_SIZE = 200

NEWEST_JOB_ID = select(func.max(aliased(Job).id)).scalar_subquery()

Conditions = tuple[ColumnElement[bool], ...]


def build_term_parameters(terms: list[str]) -> dict[str, object]:
    return {f"term_{index}": term for index, term in enumerate(terms)}


@lru_cache(STATEMENT_CACHE_SIZE)
def build_statistics_statement(term_count: int, filters: Conditions) -> Executable:
    """Sample the newest jobs of each term and tier, and of the board, at a cost that does not grow with the board."""
    columns: list[ColumnElement[int] | ColumnElement[bool]] = [NEWEST_JOB_ID.label("newest_id")]
    for index in range(term_count):
        has_term = JobTerm.term == bindparam(f"term_{index}")
        columns.append(exists().where(has_term, JobTerm.tier == MatchRank.DESCRIPTION.value).label(f"is_known_{index}"))
        sample_end = select(JobTerm.job_id).order_by(JobTerm.job_id.desc()).offset(TERM_SAMPLE_SIZE).limit(1)
        columns += [sample_end.where(has_term, JobTerm.tier == tier).label(f"end_id_{index}_{tier}") for tier in TIERS]
    if filters:
        rarest_filter = select(func.least(1, *map(func.avg, filters))).where(
            Job.id > NEWEST_JOB_ID - FILTER_SAMPLE_SIZE
        )
        columns.append(rarest_filter.label("filter_frequency"))
    return select(*columns)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_match_statement(term_count: int, jobs_position: int, job_conditions: Conditions) -> Select[int]:
    """Select the ids of the open jobs that have every term in its `tier`, and some term at its `min_rank` or worse.

    The join order is the order of the terms, with `jobs` at `jobs_position`. MySQL's own order
    ignores LIMIT, and sorts every match unless ORDER BY names the first table.
    """
    term_tables = [JobTerm.__table__.alias(f"term_{index}") for index in range(term_count)]
    id_columns = [table.c.job_id for table in term_tables]
    id_columns.insert(jobs_position, Job.__table__.c.id)
    job_id = id_columns[0]

    statement = (
        select(job_id).prefix_with("STRAIGHT_JOIN").select_from(job_id.table).where(Job.is_open, *job_conditions)
    )
    if term_count and jobs_position == 0:
        # To avoid a sort, MySQL would scan all jobs by id instead of using the index of a filter with several values.
        statement = statement.with_hint(Job.__table__, "IGNORE INDEX (PRIMARY)")
    for id_column in id_columns[1:]:
        statement = statement.join(id_column.table, id_column == job_id)
    rank_conditions = []
    for index, table in enumerate(term_tables):
        statement = statement.where(
            table.c.tier == bindparam(f"tier_{index}"), table.c.term == bindparam(f"term_{index}")
        )
        rank_conditions.append(table.c.match_rank >= bindparam(f"min_rank_{index}"))
    return statement.where(or_(*rank_conditions)) if rank_conditions else statement


@lru_cache(STATEMENT_CACHE_SIZE)
def order_by_newest(match_statement: Select[int]) -> Select[int]:
    job_id = match_statement.selected_columns[0]
    return match_statement.where(job_id < bindparam("before_id")).order_by(job_id.desc()).limit(bindparam("limit"))
