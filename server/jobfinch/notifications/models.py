from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jobfinch.accounts.models import User
from jobfinch.models import EMAIL_ADDRESS, Base, create_exact_string_type

MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 400


class NotificationKind(StrEnum):
    JOB_ALERT = auto()
    STATUS_CHANGE = auto()
    HR_MESSAGE = auto()


class NotificationRefType(StrEnum):
    JOB = auto()
    SUBSCRIPTION = auto()
    APPLICATION = auto()


class NotificationEvent(StrEnum):
    """The cause of a notification. The last five are the application statuses that an employer can set."""

    NEW_JOB = auto()
    DIGEST = auto()
    CLOSING_SOON = auto()
    MESSAGE = auto()
    VIEWED = auto()
    IN_REVIEW = auto()
    SHORTLISTED = auto()
    REJECTED = auto()
    HIRED = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (UniqueConstraint("deduplication_key", "user_id"), Index(None, "user_id", "read"))

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    event: Mapped[NotificationEvent]
    kind: Mapped[NotificationKind]
    ref_type: Mapped[NotificationRefType]
    ref_id: Mapped[int]
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    body: Mapped[str] = mapped_column(String(MAX_BODY_LENGTH))
    read: Mapped[bool]
    created_at: Mapped[datetime]
    # Set by workers, whose tasks can run twice.
    deduplication_key: Mapped[str | None] = mapped_column(create_exact_string_type(64))

    user: Mapped[User] = relationship()


class PendingEmail(Base):
    """The email of a notification, stored until the SMTP server has accepted it."""

    __tablename__ = "pending_notification_emails"

    notification_id: Mapped[int] = mapped_column(ForeignKey(Notification.id, ondelete="CASCADE"), primary_key=True)
    paragraphs: Mapped[list[str]] = mapped_column(JSON)
    reply_to: Mapped[str | None] = mapped_column(EMAIL_ADDRESS)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)

    notification: Mapped[Notification] = relationship()
