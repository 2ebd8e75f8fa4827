"""Finds the open jobs that most resemble a given job."""

from functools import cache
from itertools import zip_longest

from sqlalchemy import ColumnElement, Select, String, Subquery, bindparam, case, exists, func, select, union
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.applications.models import Application
from jobfinch.hidden_items.conditions import build_visible_condition
from jobfinch.jobs.models import Job, JobSkill, JobTerm, MatchRank
from jobfinch.search.criteria import SearchCriteria
from jobfinch.search.planning import MatchLevel, SearchPlan
from jobfinch.search.summaries import READER_ID

SIMILAR_JOB_COUNT = 5
CANDIDATES_PER_SOURCE = 20
SAME_TITLE_CANDIDATE_COUNT = 50

# Divided among the title's words.
TITLE_POINTS = 6
SKILL_POINTS = 2
CATEGORY_POINTS = 3
# "Senior" alone, or one skill alone, does not make two jobs similar.
MIN_SIMILARITY = 4
# These only order the jobs that are similar enough.
REGION_POINTS = 2
INDUSTRY_POINTS = 1

# The job's first title words and skills. Unused parameters are NULL, so one statement serves every job.
TERM_PARAMETERS = [bindparam(f"term_{index}", type_=String) for index in range(4)]
SKILL_PARAMETERS = [bindparam(f"skill_{index}", type_=String) for index in range(4)]
IN_TITLE = JobTerm.tier == MatchRank.TITLE_WORD.value


def build_candidates() -> Subquery:
    """Select the newest jobs with the whole title, each title word, each skill and the category.

    Scoring only these keeps the cost independent of the number of jobs.
    """
    sources = [
        *(select(JobTerm.job_id).where(IN_TITLE, JobTerm.term == term) for term in TERM_PARAMETERS),
        *(select(JobSkill.job_id).where(JobSkill.skill_id == skill_id) for skill_id in SKILL_PARAMETERS),
        select(Job.id).where(Job.category_id == bindparam("category_id")),
    ]
    newest = [source.order_by(source.selected_columns[0].desc()).limit(CANDIDATES_PER_SOURCE) for source in sources]
    return union(select(Job.id).where(Job.id.in_(bindparam("same_title_ids"))), *newest).subquery()


def build_points(condition: ColumnElement[bool], points: int) -> ColumnElement[int]:
    return case((condition, points), else_=0)


def build_similarity() -> ColumnElement[int]:
    has_title_term = exists().where(IN_TITLE, JobTerm.job_id == Job.id)
    word_points = [build_points(has_title_term.where(JobTerm.term == term), TITLE_POINTS) for term in TERM_PARAMETERS]
    skill_count = select(func.count()).where(JobSkill.skill_id.in_(bindparam("skill_ids")), JobSkill.job_id == Job.id)
    return (
        build_points(Job.category_id == bindparam("category_id"), CATEGORY_POINTS)
        + skill_count.scalar_subquery() * SKILL_POINTS
        + sum(word_points) // bindparam("term_count")
    )


@cache
def build_similar_jobs_statement() -> Select[int]:
    candidates = build_candidates()
    region_points = build_points(Job.region_id == bindparam("region_id"), REGION_POINTS)
    industry_points = build_points(Job.industry_id == bindparam("industry_id"), INDUSTRY_POINTS)
    has_applied = exists().where(Application.user_id == READER_ID, Application.job_id == Job.id)
    scored = (
        select(Job.id, build_similarity().label("similarity"), (region_points + industry_points).label("bonus"))
        .prefix_with("STRAIGHT_JOIN")
        .join_from(candidates, Job, Job.id == candidates.c.id)
        .where(Job.is_open, Job.id != bindparam("job_id"), build_visible_condition(READER_ID), ~has_applied)
        .subquery()
    )
    statement = select(scored.c.id).where(scored.c.similarity >= MIN_SIMILARITY)
    return statement.order_by((scored.c.similarity + scored.c.bonus).desc(), scored.c.id.desc()).limit(
        SIMILAR_JOB_COUNT
    )


def find_similar_job_ids(session: Session, job: Job, user: User | None) -> list[int]:
    """Return the best candidates, without the jobs that `user` has hidden or applied to."""
    title_plan = SearchPlan(session, SearchCriteria(job.title))
    terms = title_plan.criteria.terms[: len(TERM_PARAMETERS)]
    skill_ids = job.skill_ids[: len(SKILL_PARAMETERS)]
    parameters = {
        **{parameter.key: term for parameter, term in zip_longest(TERM_PARAMETERS, terms)},
        **{parameter.key: skill_id for parameter, skill_id in zip_longest(SKILL_PARAMETERS, skill_ids)},
        "same_title_ids": title_plan.fetch_newest_ids(MatchLevel.TITLE_WORDS, SAME_TITLE_CANDIDATE_COUNT),
        "term_count": max(len(terms), 1),
        "skill_ids": job.skill_ids,
        "category_id": job.category_id,
        "region_id": job.region_id,
        "industry_id": job.industry_id,
        "job_id": job.id,
        "reader_id": user and user.id,
    }
    return list(session.scalars(build_similar_jobs_statement(), parameters))
