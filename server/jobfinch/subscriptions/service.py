"""Reads and writes a user's subscriptions. Every write holds the user's row lock."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.accounts.service import lock_user
from jobfinch.errors import InvalidInputError, NotFoundError
from jobfinch.subscriptions.criteria import index_criteria, list_criterion_groups
from jobfinch.subscriptions.models import CriterionKind, Subscription
from jobfinch.subscriptions.references import (
    References,
    build_subscription_detail,
    load_references,
    validate_references,
)
from jobfinch.subscriptions.schemas import SubscriptionDetail, SubscriptionInput

MAX_SUBSCRIPTION_COUNT = 10


def list_user_subscriptions(session: Session, user: User) -> list[Subscription]:
    return list(session.scalars(select(Subscription).filter_by(user_id=user.id).order_by(Subscription.id.desc())))


def list_active_subscriptions(session: Session, user: User) -> list[Subscription]:
    return [subscription for subscription in list_user_subscriptions(session, user) if subscription.active]


def get_own_subscription(session: Session, user: User, subscription_id: int) -> Subscription:
    subscription = session.scalar(select(Subscription).filter_by(id=subscription_id, user_id=user.id))
    if subscription is None:
        raise NotFoundError("Subscription", subscription_id)
    return subscription


def validate_criteria(body: SubscriptionInput, references: References, *, is_follow_list: bool) -> None:
    kinds = [group.kind for group in list_criterion_groups(body)]
    if body.keywords and CriterionKind.KEYWORD not in kinds:
        raise InvalidInputError(
            "invalid_keywords", "keywords holds no searchable word", {"keywords": "Use at least one whole word."}
        )
    if not kinds:
        raise InvalidInputError(
            "empty_criteria",
            "One of companyIds, skillIds, categoryIds, industryIds, regionIds, types and keywords must be non-empty",
            {"criteria": "Choose at least one thing to be alerted about."},
        )
    if is_follow_list and kinds != [CriterionKind.COMPANY]:
        raise InvalidInputError("invalid_follow_list", "The follow list accepts no criteria other than companyIds")
    validate_references(body, references)


def add_subscription(session: Session, user: User, body: SubscriptionInput) -> SubscriptionDetail:
    references = load_references(session, [body])
    validate_criteria(body, references, is_follow_list=False)
    lock_user(session, user)
    if sum(not item.is_follow_list for item in list_user_subscriptions(session, user)) >= MAX_SUBSCRIPTION_COUNT:
        raise InvalidInputError("subscription_limit", f"A user can have at most {MAX_SUBSCRIPTION_COUNT} subscriptions")
    subscription = Subscription(user_id=user.id, **dict(body))
    index_criteria(subscription)
    session.add(subscription)
    session.flush()
    return build_subscription_detail(subscription, references)


def replace_subscription(
    session: Session, user: User, subscription_id: int, body: SubscriptionInput
) -> SubscriptionDetail:
    lock_user(session, user)
    subscription = get_own_subscription(session, user, subscription_id)
    references = load_references(session, [body])
    validate_criteria(body, references, is_follow_list=subscription.is_follow_list)
    for field_name, value in body:
        setattr(subscription, field_name, value)
    index_criteria(subscription)
    return build_subscription_detail(subscription, references)


def remove_subscription(session: Session, user: User, subscription_id: int) -> None:
    lock_user(session, user)
    session.delete(get_own_subscription(session, user, subscription_id))
