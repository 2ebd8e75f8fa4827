from typing import Annotated

from fastapi import APIRouter, Path, Query

from jobfinch.auth.dependencies import CurrentUser
from jobfinch.companies.dependencies import CompanyId
from jobfinch.database import DatabaseSession
from jobfinch.subscriptions.follows import add_followed_company, remove_followed_company
from jobfinch.subscriptions.references import describe_subscriptions
from jobfinch.subscriptions.schemas import SubscriptionDetail, SubscriptionInput, SubscriptionList, SubscriptionTopics
from jobfinch.subscriptions.service import (
    MAX_SUBSCRIPTION_COUNT,
    add_subscription,
    get_own_subscription,
    list_user_subscriptions,
    remove_subscription,
    replace_subscription,
)
from jobfinch.subscriptions.topics import find_topics

router = APIRouter(prefix="/subscriptions", tags=["subscriptions"])

SubscriptionId = Annotated[int, Path(alias="subscriptionId")]


@router.get("")
def list_subscriptions(session: DatabaseSession, user: CurrentUser) -> SubscriptionList:
    """All of the user's subscriptions, newest first, in one page."""
    items = describe_subscriptions(session, list_user_subscriptions(session, user))
    return SubscriptionList(items=items, next_page=None, max_count=MAX_SUBSCRIPTION_COUNT)


@router.post("", status_code=201)
def create_subscription(body: SubscriptionInput, session: DatabaseSession, user: CurrentUser) -> SubscriptionDetail:
    return add_subscription(session, user, body)


@router.get("/topics")
def search_subscription_topics(
    q: Annotated[str, Query(min_length=1, max_length=500)], session: DatabaseSession, _user: CurrentUser
) -> SubscriptionTopics:
    return find_topics(session, q)


@router.put("/followed-companies/{companyId}", status_code=204)
def follow_company(company_id: CompanyId, session: DatabaseSession, user: CurrentUser) -> None:
    add_followed_company(session, user, company_id)


@router.delete("/followed-companies/{companyId}", status_code=204)
def unfollow_company(company_id: CompanyId, session: DatabaseSession, user: CurrentUser) -> None:
    remove_followed_company(session, user, company_id)


@router.get("/{subscriptionId}")
def get_subscription(
    subscription_id: SubscriptionId, session: DatabaseSession, user: CurrentUser
) -> SubscriptionDetail:
    return describe_subscriptions(session, [get_own_subscription(session, user, subscription_id)])[0]


@router.put("/{subscriptionId}")
def update_subscription(
    subscription_id: SubscriptionId, body: SubscriptionInput, session: DatabaseSession, user: CurrentUser
) -> SubscriptionDetail:
    return replace_subscription(session, user, subscription_id, body)


@router.delete("/{subscriptionId}", status_code=204)
def delete_subscription(subscription_id: SubscriptionId, session: DatabaseSession, user: CurrentUser) -> None:
    remove_subscription(session, user, subscription_id)
