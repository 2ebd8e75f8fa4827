"""Fetches the next matches of a search in each sort order."""

from datetime import date
from typing import NamedTuple

from sqlalchemy.orm import Session

from jobfinch.jobs.models import Job, MatchRank
from jobfinch.search.criteria import SearchCriteria
from jobfinch.search.planning import build_rank_condition, plan_matches
from jobfinch.search.schemas import JobSort


class Match(NamedTuple):
    """A job's sort key. A field that the sort order does not use keeps its default."""

    job_id: int
    rank: MatchRank = MatchRank.TITLE_WORD
    deadline: date = date.min


def fetch_best_matches(session: Session, criteria: SearchCriteria, after: Match | None, limit: int) -> list[Match]:
    matches: list[Match] = []
    for rank in MatchRank:
        if after and rank < after.rank:
            continue
        plan = plan_matches(session, criteria, rank)
        statement = plan.statement.where(build_rank_condition(criteria, rank))
        if after and rank == after.rank:
            statement = statement.where(plan.job_id < after.job_id)
        job_ids = session.scalars(statement.order_by(plan.job_id.desc()).limit(limit - len(matches)))
        matches += [Match(job_id, rank) for job_id in job_ids]
        if len(matches) == limit:
            break
    return matches


def fetch_newest(session: Session, criteria: SearchCriteria, after: Match | None, limit: int) -> list[Match]:
    plan = plan_matches(session, criteria)
    statement = plan.statement.where(plan.job_id < after.job_id) if after else plan.statement
    return [Match(job_id) for job_id in session.scalars(statement.order_by(plan.job_id.desc()).limit(limit))]


def fetch_closing_soon(session: Session, criteria: SearchCriteria, after: Match | None, limit: int) -> list[Match]:
    statement = plan_matches(session, criteria, is_sorted_by_deadline=True).statement.add_columns(Job.deadline)
    if after:
        # MySQL would not use a row comparison as an index range here.
        statement = statement.where(
            (Job.deadline > after.deadline) | ((Job.deadline == after.deadline) & (Job.id > after.job_id))
        )
    rows = session.execute(statement.order_by(Job.deadline, Job.id).limit(limit))
    return [Match(job_id, deadline=deadline) for job_id, deadline in rows]


def fetch_matches(
    session: Session, criteria: SearchCriteria, sort: JobSort, after: Match | None, limit: int
) -> list[Match]:
    if sort is JobSort.CLOSING_SOON:
        return fetch_closing_soon(session, criteria, after, limit)
    if sort is JobSort.BEST_MATCH and criteria.terms:
        return fetch_best_matches(session, criteria, after, limit)
    return fetch_newest(session, criteria, after, limit)
