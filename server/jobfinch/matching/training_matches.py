"""Score = 2 for each skill that a training shares with the CV or with an active subscription."""

from collections import defaultdict
from itertools import islice

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.catalog.models import Skill
from jobfinch.catalog.schemas import CatalogItem
from jobfinch.index.ranking import add_points, remove_low_scores
from jobfinch.index.reading import load_ids_by_value
from jobfinch.matching.profile import MAX_MATCH_COUNT, MIN_SCORE, SKILL_POINTS, load_cv_skill_ids
from jobfinch.matching.schemas import MatchedSubscription, MatchReasons, TrainingMatch, TrainingMatches
from jobfinch.subscriptions.models import Subscription
from jobfinch.subscriptions.service import list_active_subscriptions
from jobfinch.trainings.indexing import TrainingField
from jobfinch.trainings.listing import load_listing
from jobfinch.trainings.models import TrainingSkill
from jobfinch.trainings.service import load_training_summaries


def find_top_scores(session: Session, skill_ids: set[str]) -> dict[int, int]:
    """Return scores by training id, best first. Ties keep the order of the training list."""
    listing = load_listing(session)
    awards = [(ids, SKILL_POINTS) for ids in load_ids_by_value(session, TrainingField.SKILL, skill_ids).values()]
    ids_by_score = remove_low_scores(add_points({0: listing.training_ids}, awards), MIN_SCORE)
    scores = (
        (sort_key.training_id, score)
        for score in sorted(ids_by_score, reverse=True)
        for sort_key in listing.iterate_in_order(ids_by_score[score])
    )
    return dict(islice(scores, MAX_MATCH_COUNT))


def load_skills(session: Session, training_ids: list[int]) -> defaultdict[int, list[CatalogItem]]:
    statement = select(TrainingSkill.training_id, Skill.id, Skill.name).join(Skill).order_by(Skill.name)
    skills = defaultdict(list)
    for training_id, skill_id, name in session.execute(statement.where(TrainingSkill.training_id.in_(training_ids))):
        skills[training_id].append(CatalogItem(id=skill_id, name=name))
    return skills


def build_reasons(skills: list[CatalogItem], cv_skill_ids: set[str], subscriptions: list[Subscription]) -> MatchReasons:
    # A skill scores once, so a subscription is a reason only for a skill that the CV lacks.
    other_skill_ids = {skill.id for skill in skills} - cv_skill_ids
    return MatchReasons(
        shared_skills=[skill for skill in skills if skill.id in cv_skill_ids],
        skill_count=len(skills),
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
    scores = find_top_scores(session, skill_ids)
    skills = load_skills(session, list(scores))
    items = [
        TrainingMatch(
            **dict(training),
            score=scores[training.id],
            reasons=build_reasons(skills[training.id], cv_skill_ids, subscriptions),
        )
        for training in load_training_summaries(session, list(scores)).values()
    ]
    return TrainingMatches(items=items, next_page=None, has_criteria=bool(skill_ids))
