"""Fetches the next matches of a search in each sort order."""

from datetime import date
from typing import NamedTuple

from jobfinch.jobs.models import Job, MatchRank
from jobfinch.search.planning import SearchPlan
from jobfinch.search.schemas import JobSort


class Match(NamedTuple):
    """A job's sort key. A field that the sort order does not use keeps its default."""

    job_id: int
    rank: MatchRank = MatchRank.TITLE_WORD
    deadline: date = date.min


def fetch_best_matches(plan: SearchPlan, after: Match | None, limit: int) -> list[Match]:
    matches: list[Match] = []
    for rank in MatchRank:
        if after and rank < after.rank:
            continue
        before_id = after.job_id if after and rank == after.rank else None
        job_ids = plan.fetch_newest_ids(rank, limit - len(matches), min_rank=rank, before_id=before_id)
        matches += [Match(job_id, rank) for job_id in job_ids]
        if len(matches) == limit:
            break
    return matches


def fetch_newest(plan: SearchPlan, after: Match | None, limit: int) -> list[Match]:
    job_ids = plan.fetch_newest_ids(MatchRank.DESCRIPTION, limit, before_id=after.job_id if after else None)
    return [Match(job_id) for job_id in job_ids]


def fetch_closing_soon(plan: SearchPlan, after: Match | None, limit: int) -> list[Match]:
    if not plan.can_match:
        return []
    statement, parameters = plan.prepare_statement(is_sorted_by_deadline=True)
    if after:
        # MySQL would not use a row comparison as an index range here.
        statement = statement.where(
            (Job.deadline > after.deadline) | ((Job.deadline == after.deadline) & (Job.id > after.job_id))
        )
    statement = statement.order_by(Job.deadline, Job.id).limit(limit)
    rows = plan.connection.execute(statement.with_only_columns(Job.id, Job.deadline), parameters)
    return [Match(job_id, deadline=deadline) for job_id, deadline in rows]


def fetch_matches(plan: SearchPlan, sort: JobSort, after: Match | None, limit: int) -> list[Match]:
    if sort is JobSort.CLOSING_SOON:
        return fetch_closing_soon(plan, after, limit)
    if sort is JobSort.BEST_MATCH and plan.criteria.terms:
        return fetch_best_matches(plan, after, limit)
    return fetch_newest(plan, after, limit)
