from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jobfinch.accounts.models import User
from jobfinch.mail.models import StoredEmail
from jobfinch.mail.service import Email
from jobfinch.models import Base, create_exact_string_type

MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 400
OPT_OUT_PARAGRAPH = "Open Jobfinch to see your application. You can switch these emails off under Profile, Settings."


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


class PendingNotificationEmail(StoredEmail):
    """The email of a notification. The user's address and settings are read when it is sent."""

    __tablename__ = "pending_notification_emails"

    notification_id: Mapped[int] = mapped_column(ForeignKey(Notification.id, ondelete="CASCADE"), primary_key=True)

    notification: Mapped[Notification] = relationship()

    def get_creation_time(self) -> datetime:
        return self.notification.created_at

    def build_email(self) -> Email | None:
        user = self.notification.user
        if not user.email_updates_enabled or user.deletion_requested_at is not None:
            return None
        return Email(
            recipient=user.email,
            subject=self.notification.title,
            paragraphs=[*self.paragraphs, OPT_OUT_PARAGRAPH],
            reply_to=self.reply_to,
        )
