from datetime import datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field

from jobfinch.catalog.schemas import CatalogItem
from jobfinch.companies.schemas import CompanyReference
from jobfinch.jobs.models import JobType
from jobfinch.pagination import Page
from jobfinch.schemas import Schema
from jobfinch.subscriptions.models import MAX_KEYWORDS_LENGTH, MAX_NAME_LENGTH, SubscriptionFrequency

MAX_COMPANY_COUNT = 200
MAX_GROUP_SIZE = 50

ValueT = TypeVar("ValueT")


def remove_duplicates(values: list[ValueT]) -> list[ValueT]:
    return list(dict.fromkeys(values))


UniqueList = Annotated[list[ValueT], AfterValidator(remove_duplicates)]


class SubscriptionCriteria(Schema):
    """A job must match one value of every non-empty list, and every word of `keywords`."""

    company_ids: UniqueList[int] = Field(default=[], max_length=MAX_COMPANY_COUNT)
    skill_ids: UniqueList[str] = Field(default=[], max_length=MAX_GROUP_SIZE)
    category_ids: UniqueList[str] = Field(default=[], max_length=MAX_GROUP_SIZE)
    industry_ids: UniqueList[str] = Field(default=[], max_length=MAX_GROUP_SIZE)
    region_ids: UniqueList[str] = Field(default=[], max_length=MAX_GROUP_SIZE)
    types: UniqueList[JobType] = Field(default=[], max_length=MAX_GROUP_SIZE)
    keywords: str = Field(default="", max_length=MAX_KEYWORDS_LENGTH)


class SubscriptionInput(SubscriptionCriteria):
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    frequency: SubscriptionFrequency = SubscriptionFrequency.INSTANT
    active: bool = True


class SubscriptionTopics(Schema):
    """The criteria that the editor's one search field finds."""

    companies: list[CompanyReference]
    skills: list[CatalogItem]
    categories: list[CatalogItem]


class SubscriptionRecord(Schema):
    id: int
    name: str
    company_ids: list[int]
    skill_ids: list[str]
    category_ids: list[str]
    industry_ids: list[str]
    region_ids: list[str]
    types: list[JobType]
    keywords: str
    frequency: SubscriptionFrequency
    active: bool
    is_follow_list: bool
    last_sent_at: datetime | None = Field(description="The time of the latest digest.")


class SubscriptionDetail(SubscriptionTopics, SubscriptionRecord):
    """A subscription with the names behind its ids."""

    industries: list[CatalogItem]
    regions: list[CatalogItem]


class SubscriptionList(Page[SubscriptionDetail]):
    max_count: int = Field(description="The limit on a user's subscriptions, apart from the follow list.")


class SubscriptionPreview(Schema):
    open_job_count: int
