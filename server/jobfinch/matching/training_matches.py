"""Score = 2 for each skill that a training shares with the CV or with an active subscription."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload, selectinload

from jobfinch.accounts.models import User
from jobfinch.catalog.schemas import CatalogItem
from jobfinch.matching.profile import MAX_MATCH_COUNT, SKILL_POINTS, load_cv_skill_ids
from jobfinch.matching.schemas import MatchedSubscription, MatchReasons, TrainingMatch, TrainingMatches
from jobfinch.subscriptions.models import Subscription
from jobfinch.subscriptions.service import list_active_subscriptions
from jobfinch.trainings.models import Training, TrainingSkill
from jobfinch.trainings.schemas import TrainingSummary
from jobfinch.trainings.service import IS_LISTED, LIST_ORDER


def find_top_trainings(session: Session, skill_ids: set[str]) -> dict[Training, int]:
    """Return each training's score, best first. Ties keep the order of the training list."""
    score = (func.count() * SKILL_POINTS).label("score")
    top_scores = (
        select(Training.id, score)
        .join(TrainingSkill)
        .where(TrainingSkill.skill_id.in_(skill_ids), IS_LISTED)
        .group_by(Training.id)
        .order_by(score.desc(), *LIST_ORDER)
        .limit(MAX_MATCH_COUNT)
        .subquery()
    )
    statement = (
        select(Training, top_scores.c.score)
        .join(top_scores, top_scores.c.id == Training.id)
        .options(joinedload(Training.region), selectinload(Training.skills))
        .order_by(top_scores.c.score.desc(), *LIST_ORDER)
    )
    return dict(session.execute(statement).all())


def build_reasons(training: Training, cv_skill_ids: set[str], subscriptions: list[Subscription]) -> MatchReasons:
    # A skill scores once, so a subscription is a reason only for a skill that the CV lacks.
    other_skill_ids = {skill.id for skill in training.skills} - cv_skill_ids
    return MatchReasons(
        shared_skills=[CatalogItem.model_validate(skill) for skill in training.skills if skill.id in cv_skill_ids],
        skill_count=len(training.skills),
        industry=None,
        subscriptions=[
            MatchedSubscription.model_validate(subscription)
            for subscription in subscriptions
            if other_skill_ids.intersection(subscription.skill_ids)
        ],
    )


def find_training_matches(session: Session, user: User) -> TrainingMatches:
    cv_skill_ids = load_cv_skill_ids(session, user)
    subscriptions = list_active_subscriptions(session, user)
    skill_ids = cv_skill_ids.union(*(subscription.skill_ids for subscription in subscriptions))
    items = [
        TrainingMatch(
            **dict(TrainingSummary.model_validate(training)),
            score=score,
            reasons=build_reasons(training, cv_skill_ids, subscriptions),
        )
        for training, score in find_top_trainings(session, skill_ids).items()
    ]
    return TrainingMatches(items=items, next_page=None, has_criteria=bool(skill_ids))
