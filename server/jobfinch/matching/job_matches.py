"""Score = 2 for each shared skill + 3 for an experience's industry + 3 for each matching active subscription."""

from dataclasses import dataclass

from pyroaring import BitMap
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.catalog.schemas import CatalogItem
from jobfinch.hidden_items.service import load_visible_job_ids
from jobfinch.index.ranking import add_points, remove_low_scores, select_top_scores
from jobfinch.index.reading import load_ids_by_value
from jobfinch.jobs.index_keys import JobField
from jobfinch.jobs.models import JobSkill
from jobfinch.matching.profile import MAX_MATCH_COUNT, MIN_SCORE, SKILL_POINTS, load_cv_industries, load_cv_skills
from jobfinch.matching.schemas import JobMatch, JobMatches, MatchedSubscription, MatchReasons
from jobfinch.search.summaries import load_job_summaries
from jobfinch.subscriptions.criteria import list_matching_job_ids
from jobfinch.subscriptions.service import list_active_subscriptions

INDUSTRY_POINTS = 3
SUBSCRIPTION_POINTS = 3


@dataclass(frozen=True)
class MatchCriteria:
    """Each of a user's sources of points, with the jobs that gain them."""

    skills: list[tuple[CatalogItem, BitMap]]
    industries: list[tuple[CatalogItem, BitMap]]
    subscriptions: list[tuple[MatchedSubscription, BitMap]]

    def list_awards(self) -> list[tuple[BitMap, int]]:
        return [
            *((job_ids, SKILL_POINTS) for _skill, job_ids in self.skills),
            *((job_ids, INDUSTRY_POINTS) for _industry, job_ids in self.industries),
            *((job_ids, SUBSCRIPTION_POINTS) for _subscription, job_ids in self.subscriptions),
        ]

    def build_reasons(self, job_id: int, skill_count: int) -> MatchReasons:
        return MatchReasons(
            shared_skills=[skill for skill, job_ids in self.skills if job_id in job_ids],
            skill_count=skill_count,
            industry=next((industry for industry, job_ids in self.industries if job_id in job_ids), None),
            subscriptions=[subscription for subscription, job_ids in self.subscriptions if job_id in job_ids],
        )


def pair_with_job_ids(session: Session, field: JobField, items: list[CatalogItem]) -> list[tuple[CatalogItem, BitMap]]:
    job_ids_by_item_id = load_ids_by_value(session, field, [item.id for item in items])
    return [(item, job_ids_by_item_id[item.id]) for item in items]


def load_criteria(session: Session, user: User, visible_ids: BitMap) -> MatchCriteria:
    subscriptions = list_active_subscriptions(session, user)
    matching_id_sets = list_matching_job_ids(session, subscriptions, visible_ids)
    return MatchCriteria(
        skills=pair_with_job_ids(session, JobField.SKILL, load_cv_skills(session, user)),
        industries=pair_with_job_ids(session, JobField.INDUSTRY, load_cv_industries(session, user)),
        subscriptions=list(zip(map(MatchedSubscription.model_validate, subscriptions), matching_id_sets, strict=True)),
    )


def count_skills(session: Session, job_ids: list[int]) -> dict[int, int]:
    statement = select(JobSkill.job_id, func.count()).where(JobSkill.job_id.in_(job_ids)).group_by(JobSkill.job_id)
    return dict.fromkeys(job_ids, 0) | dict(session.execute(statement).all())


def find_job_matches(session: Session, user: User) -> JobMatches:
    visible_ids = load_visible_job_ids(session, user)
    criteria = load_criteria(session, user, visible_ids)
    awards = criteria.list_awards()
    scores = select_top_scores(remove_low_scores(add_points({0: visible_ids}, awards), MIN_SCORE), MAX_MATCH_COUNT)
    skill_counts = count_skills(session, list(scores))
    items = [
        JobMatch(**dict(job), score=scores[job.id], reasons=criteria.build_reasons(job.id, skill_counts[job.id]))
        for job in load_job_summaries(session, list(scores), user)
    ]
    return JobMatches(items=items, next_page=None, has_criteria=bool(awards))
