"""Finds the open jobs that most resemble a given job."""

from sqlalchemy import ColumnElement, Select, case, exists, func, select, union
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.applications.models import Application
from jobfinch.jobs.models import Job, JobSkill, JobTerm, MatchRank
from jobfinch.jobs.terms import parse_query_terms
from jobfinch.search.criteria import SearchCriteria
from jobfinch.search.planning import plan_matches

SIMILAR_JOB_COUNT = 5
MAX_TITLE_TERM_COUNT = 6
MAX_SOURCE_SKILL_COUNT = 6
CANDIDATES_PER_SOURCE = 30

# Divided among the title's words.
TITLE_POINTS = 6
SKILL_POINTS = 2
CATEGORY_POINTS = 3
# "Senior" alone, or one skill alone, does not make two jobs similar.
MIN_SIMILARITY = 4
# These only order the jobs that are similar enough.
REGION_POINTS = 2
INDUSTRY_POINTS = 1

IN_TITLE = JobTerm.tier == MatchRank.TITLE_WORD.value


def find_candidate_ids(session: Session, job: Job, title_terms: list[str]) -> list[int]:
    """Return the newest jobs with the whole title, each title word, each skill and the category.

    Scoring only these keeps the cost independent of the number of jobs.
    """
    sources: list[Select[int]] = [
        *(select(JobTerm.job_id).where(IN_TITLE, JobTerm.term == term) for term in title_terms),
        *(select(JobSkill.job_id).filter_by(skill_id=skill_id) for skill_id in job.skill_ids[:MAX_SOURCE_SKILL_COUNT]),
    ]
    if len(title_terms) > 1:
        sources.append(plan_matches(session, SearchCriteria(job.title), MatchRank.TITLE_WORD).statement)
    if job.category_id:
        sources.append(select(Job.id).where(Job.category_id == job.category_id))
    newest = [source.order_by(source.selected_columns[0].desc()).limit(CANDIDATES_PER_SOURCE) for source in sources]
    return list(session.scalars(union(*newest))) if newest else []


def build_points(condition: ColumnElement[bool], points: int) -> ColumnElement[int]:
    return case((condition, points), else_=0)


def build_similarity(job: Job, title_terms: list[str]) -> ColumnElement[int]:
    # One subquery for each term: with `term IN (…)`, MySQL cannot use the correlated job id as part of the key.
    has_title_term = exists().where(IN_TITLE, JobTerm.job_id == Job.id)
    word_points = [build_points(has_title_term.where(JobTerm.term == term), TITLE_POINTS) for term in title_terms]
    skill_count = select(func.count()).where(JobSkill.skill_id.in_(job.skill_ids), JobSkill.job_id == Job.id)
    return (
        sum(word_points) // max(len(title_terms), 1)
        + skill_count.scalar_subquery() * SKILL_POINTS
        + build_points(Job.category_id.is_not(None) & (Job.category_id == job.category_id), CATEGORY_POINTS)
    )


def find_similar_job_ids(session: Session, job: Job, user: User | None) -> list[int]:
    """Return the best candidates, without the jobs that `user` has hidden or applied to."""
    title_terms = parse_query_terms(job.title)[:MAX_TITLE_TERM_COUNT]
    region_points = build_points(Job.region_id == job.region_id, REGION_POINTS)
    industry_points = build_points(Job.industry_id == job.industry_id, INDUSTRY_POINTS)
    statement = select(Job.id, build_similarity(job, title_terms), region_points + industry_points).where(
        Job.id.in_(find_candidate_ids(session, job, title_terms)),
        Job.id != job.id,
        *SearchCriteria(user_id=user.id if user else None).job_conditions,
    )
    if user:
        statement = statement.where(~exists().where(Application.user_id == user.id, Application.job_id == Job.id))
    rows = session.execute(statement)
    scored_ids = [(similarity + bonus, job_id) for job_id, similarity, bonus in rows if similarity >= MIN_SIMILARITY]
    return [job_id for _score, job_id in sorted(scored_ids, reverse=True)[:SIMILAR_JOB_COUNT]]
