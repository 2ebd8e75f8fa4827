from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.companies.models import Company
from jobfinch.cover_letters.models import MAX_TITLE_LENGTH, CoverLetter
from jobfinch.images.models import Image
from jobfinch.jobs.models import Job
from jobfinch.models import EMAIL_ADDRESS, SHA256_HEX, Base


class ApplicationStatus(StrEnum):
    SUBMITTED = auto()
    VIEWED = auto()
    IN_REVIEW = auto()
    SHORTLISTED = auto()
    REJECTED = auto()
    HIRED = auto()
    WITHDRAWN = auto()


FINISHED_STATUSES = (ApplicationStatus.REJECTED, ApplicationStatus.HIRED, ApplicationStatus.WITHDRAWN)


class Application(Base):
    __tablename__ = "applications"
    __table_args__ = (
        UniqueConstraint("user_id", "job_id"),
        Index(None, "user_id", "last_activity_at"),
        Index(None, "company_id", "updated_at"),
        Index(None, "job_id", "updated_at"),
        # Covers the queries of `response_stats.py`.
        Index(None, "company_id", "created_at", "status", "answered_at"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    # Null once the applicant's account has been purged.
    user_id: Mapped[str | None] = mapped_column(ForeignKey(User.id))
    job_id: Mapped[int] = mapped_column(ForeignKey(Job.id))
    # A copy of the job's company, so that an employer's queries need no join.
    company_id: Mapped[int] = mapped_column(ForeignKey(Company.id))
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.SUBMITTED)

    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # The employer's first message, or first status beyond `viewed`.
    answered_at: Mapped[datetime | None]
    # The latest status change or message, which the applicant sees.
    last_activity_at: Mapped[datetime] = mapped_column(default=get_now)
    # The latest change that the employer sees, account deletion included.
    updated_at: Mapped[datetime] = mapped_column(default=get_now)

    photo_id: Mapped[str | None] = mapped_column(ForeignKey(Image.id), index=True)
    cover_letter_id: Mapped[int | None] = mapped_column(ForeignKey(CoverLetter.id, ondelete="SET NULL"), index=True)
    cover_letter_title: Mapped[str | None] = mapped_column(String(MAX_TITLE_LENGTH))
    cover_letter_snapshot: Mapped[str | None] = mapped_column(MEDIUMTEXT, deferred_group="content")
    cv_snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True), deferred_group="content")
    note: Mapped[str] = mapped_column(Text, default="", deferred_group="content")

    user: Mapped[User | None] = relationship()
    job: Mapped[Job] = relationship()
    history: Mapped[list["StatusChange"]] = relationship(order_by="StatusChange.id")
    messages: Mapped[list["HrMessage"]] = relationship(order_by="HrMessage.id")

    @property
    def visible_applicant(self) -> User | None:
        """The applicant, unless the account is pending deletion or purged."""
        return self.user if self.user and self.user.deletion_requested_at is None else None

    @property
    def message_count(self) -> int:
        return len(self.messages)

    @property
    def is_in_progress(self) -> bool:
        return self.status not in FINISHED_STATUSES

    @property
    def can_withdraw(self) -> bool:
        return self.status in (ApplicationStatus.SUBMITTED, ApplicationStatus.VIEWED)


class StatusChange(Base):
    __tablename__ = "application_status_changes"

    id: Mapped[int] = mapped_column(primary_key=True)
    application_id: Mapped[int] = mapped_column(ForeignKey(Application.id, ondelete="CASCADE"), index=True)
    status: Mapped[ApplicationStatus]
    at: Mapped[datetime]


class HrMessage(Base):
    __tablename__ = "application_messages"

    id: Mapped[int] = mapped_column(primary_key=True)
    application_id: Mapped[int] = mapped_column(ForeignKey(Application.id, ondelete="CASCADE"), index=True)
    body: Mapped[str] = mapped_column(Text)
    reply_to_email: Mapped[str | None] = mapped_column(EMAIL_ADDRESS)
    created_at: Mapped[datetime]
    # Null unless the request had an Idempotency-Key.
    request_hash: Mapped[str | None] = mapped_column(SHA256_HEX)


class ApplicationFeed(Base):
    """The row whose lock makes a company's `Application.updated_at` values increase in commit order."""

    __tablename__ = "application_feeds"

    company_id: Mapped[int] = mapped_column(ForeignKey(Company.id), primary_key=True)
    last_updated_at: Mapped[datetime]
