from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import JSON, ForeignKey, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.models import Base, create_exact_string_type

MAX_NAME_LENGTH = 40
MAX_KEYWORDS_LENGTH = 100


class SubscriptionFrequency(StrEnum):
    INSTANT = auto()
    DAILY = auto()


class CriterionKind(StrEnum):
    COMPANY = auto()
    SKILL = auto()
    CATEGORY = auto()
    INDUSTRY = auto()
    REGION = auto()
    TYPE = auto()
    KEYWORD = auto()


class Subscription(Base):
    __tablename__ = "subscriptions"

    id: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    company_ids: Mapped[list[int]] = mapped_column(JSON)
    skill_ids: Mapped[list[str]] = mapped_column(JSON)
    category_ids: Mapped[list[str]] = mapped_column(JSON)
    industry_ids: Mapped[list[str]] = mapped_column(JSON)
    region_ids: Mapped[list[str]] = mapped_column(JSON)
    types: Mapped[list[str]] = mapped_column(JSON)
    keywords: Mapped[str] = mapped_column(String(MAX_KEYWORDS_LENGTH))
    frequency: Mapped[SubscriptionFrequency]
    active: Mapped[bool]
    # True for the one subscription that the Follow button maintains.
    is_follow_list: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    criteria_updated_at: Mapped[datetime] = mapped_column(default=get_now)
    last_sent_at: Mapped[datetime | None]

    indexed_criteria: Mapped[list["IndexedCriterion"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )


class IndexedCriterion(Base):
    """An inverted index of the criteria columns, from a value to the subscriptions that name it."""

    __tablename__ = "subscription_criteria"

    kind: Mapped[CriterionKind] = mapped_column(primary_key=True)
    value: Mapped[str] = mapped_column(create_exact_string_type(MAX_KEYWORDS_LENGTH), primary_key=True)
    subscription_id: Mapped[int] = mapped_column(
        ForeignKey(Subscription.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    group_index: Mapped[int] = mapped_column(SmallInteger)
    # Repeated in each row, so that a partial match is rejected without reading its subscription.
    group_count: Mapped[int] = mapped_column(SmallInteger)
