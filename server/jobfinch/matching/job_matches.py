"""Score = 2 for each shared skill + 3 for an experience's industry + 3 for each matching active subscription."""

from dataclasses import dataclass

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.orm import Session, joinedload, selectinload

from jobfinch.accounts.models import User
from jobfinch.catalog.schemas import CatalogItem
from jobfinch.cv.models import CvSkill
from jobfinch.hidden_items.conditions import build_visible_condition
from jobfinch.jobs.models import Job, JobSkill
from jobfinch.matching.profile import MAX_MATCH_COUNT, SKILL_POINTS, load_cv_industry_ids, load_cv_skill_ids
from jobfinch.matching.schemas import JobMatch, JobMatches, MatchedSubscription, MatchReasons
from jobfinch.search.summaries import load_job_summaries
from jobfinch.subscriptions.criteria import build_job_condition
from jobfinch.subscriptions.models import Subscription
from jobfinch.subscriptions.service import list_active_subscriptions

INDUSTRY_POINTS = 3
SUBSCRIPTION_POINTS = 3


@dataclass(frozen=True)
class MatchCriteria:
    skill_ids: set[str]
    industry_ids: set[str]
    subscriptions: list[Subscription]


def find_top_scores(session: Session, user: User, criteria: MatchCriteria) -> dict[int, int]:
    """Return scores by job id, best first. Every source is worth at least the minimum score of 2."""
    # One index range for each source of points reads far fewer rows than testing every job.
    points = union_all(
        select(JobSkill.job_id, literal(SKILL_POINTS).label("points"))
        .join(CvSkill, CvSkill.skill_id == JobSkill.skill_id)
        .where(CvSkill.user_id == user.id),
        select(Job.id, literal(INDUSTRY_POINTS)).where(Job.industry_id.in_(criteria.industry_ids)),
        *(
            select(Job.id, literal(SUBSCRIPTION_POINTS)).where(build_job_condition(subscription))
            for subscription in criteria.subscriptions
        ),
    ).subquery()
    scores = (
        select(points.c.job_id, func.sum(points.c.points).label("score"))
        # Groups by sorting, which is faster than updating a temporary table once for each row.
        .prefix_with("SQL_BIG_RESULT")
        .group_by(points.c.job_id)
        .subquery()
    )
    statement = (
        select(scores)
        # With the sorted scores as the outer table, job rows are read only until the limit is reached.
        .prefix_with("STRAIGHT_JOIN")
        .join(Job, Job.id == scores.c.job_id)
        .where(Job.is_open, build_visible_condition(user.id))
        .order_by(scores.c.score.desc(), scores.c.job_id.desc())
        .limit(MAX_MATCH_COUNT)
    )
    return {job_id: int(score) for job_id, score in session.execute(statement)}


def load_reasons(session: Session, job_ids: list[int], criteria: MatchCriteria) -> dict[int, MatchReasons]:
    statement = (
        select(Job, *(build_job_condition(subscription).label(None) for subscription in criteria.subscriptions))
        .where(Job.id.in_(job_ids))
        .options(joinedload(Job.industry), selectinload(Job.skills))
    )
    return {
        job.id: MatchReasons(
            shared_skills=[CatalogItem.model_validate(skill) for skill in job.skills if skill.id in criteria.skill_ids],
            skill_count=len(job.skills),
            industry=CatalogItem.model_validate(job.industry) if job.industry_id in criteria.industry_ids else None,
            subscriptions=[
                MatchedSubscription.model_validate(subscription)
                for subscription, is_matched in zip(criteria.subscriptions, subscription_flags, strict=True)
                if is_matched
            ],
        )
        for job, *subscription_flags in session.execute(statement)
    }


def find_job_matches(session: Session, user: User) -> JobMatches:
    criteria = MatchCriteria(
        load_cv_skill_ids(session, user), load_cv_industry_ids(session, user), list_active_subscriptions(session, user)
    )
    if not (criteria.skill_ids or criteria.industry_ids or criteria.subscriptions):
        return JobMatches(items=[], next_page=None, has_criteria=False)
    scores = find_top_scores(session, user, criteria)
    reasons = load_reasons(session, list(scores), criteria)
    items = [
        JobMatch(**dict(job), score=scores[job.id], reasons=reasons[job.id])
        for job in load_job_summaries(session, list(scores), user)
    ]
    return JobMatches(items=items, next_page=None, has_criteria=True)
