"""Fetches the next matches of a search in each sort order."""

from datetime import date
from typing import NamedTuple

from jobfinch.jobs.models import Job
from jobfinch.search.planning import MatchLevel, SearchPlan
from jobfinch.search.schemas import JobSort


class Match(NamedTuple):
    """A job's sort key. A field that the sort order does not use keeps its default."""

    job_id: int
    level: MatchLevel = MatchLevel.TITLE_WORDS
    deadline: date = date.min


def fetch_best_matches(plan: SearchPlan, after: Match | None, limit: int) -> list[Match]:
    matches: list[Match] = []
    for level in MatchLevel:
        is_empty_level = level is MatchLevel.TITLE_PREFIXES and len(plan.criteria.terms) == 1
        if is_empty_level or (after and level < after.level):
            continue
        before_id = after.job_id if after and level == after.level else None
        job_ids = plan.fetch_newest_ids(level, limit - len(matches), excludes_better=True, before_id=before_id)
        matches += [Match(job_id, level) for job_id in job_ids]
        if len(matches) == limit:
            break
    return matches


def fetch_newest(plan: SearchPlan, after: Match | None, limit: int) -> list[Match]:
    job_ids = plan.fetch_newest_ids(MatchLevel.DESCRIPTION, limit, before_id=after.job_id if after else None)
    return [Match(job_id) for job_id in job_ids]


def fetch_closing_soon(plan: SearchPlan, after: Match | None, limit: int) -> list[Match]:
    if not plan.can_match:
        return []
    statement, parameters = plan.prepare_statement(MatchLevel.DESCRIPTION, is_sorted_by_deadline=True)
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
