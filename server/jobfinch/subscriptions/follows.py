"""Keeps the companies that a user follows in one subscription, which exists only while it has a company."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.accounts.service import lock_user
from jobfinch.companies.models import Company
from jobfinch.errors import InvalidInputError, NotFoundError
from jobfinch.subscriptions.criteria import index_criteria
from jobfinch.subscriptions.models import Subscription
from jobfinch.subscriptions.schemas import MAX_COMPANY_COUNT, SubscriptionInput

FOLLOW_LIST_NAME = "Followed companies"


def lock_follow_list(session: Session, user: User) -> Subscription | None:
    lock_user(session, user)
    return session.scalar(select(Subscription).filter_by(user_id=user.id, is_follow_list=True))


def add_followed_company(session: Session, user: User, company_id: int) -> None:
    company = session.get(Company, company_id)
    if company is None or company.is_suspended:
        raise NotFoundError("Company", company_id)
    follow_list = lock_follow_list(session, user) or Subscription(
        user_id=user.id, is_follow_list=True, **dict(SubscriptionInput(name=FOLLOW_LIST_NAME))
    )
    if company_id not in follow_list.company_ids:
        if len(follow_list.company_ids) >= MAX_COMPANY_COUNT:
            raise InvalidInputError("follow_limit", f"A user can follow at most {MAX_COMPANY_COUNT} companies")
        follow_list.company_ids = [*follow_list.company_ids, company_id]
        index_criteria(follow_list)
    # Following is a request for alerts, so it resumes a paused list.
    follow_list.active = True
    session.add(follow_list)


def remove_followed_company(session: Session, user: User, company_id: int) -> None:
    follow_list = lock_follow_list(session, user)
    if follow_list is None:
        return
    follow_list.company_ids = [followed_id for followed_id in follow_list.company_ids if followed_id != company_id]
    if follow_list.company_ids:
        index_criteria(follow_list)
    else:
        session.delete(follow_list)
