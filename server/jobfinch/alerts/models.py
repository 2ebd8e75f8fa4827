from datetime import datetime

from sqlalchemy import JSON, BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.jobs.models import Job
from jobfinch.models import Base
from jobfinch.notifications.models import Notification
from jobfinch.subscriptions.models import Subscription


class JobOpening(Base):
    """The first time that a job was open. `alerted_at` is null until a worker has created its alerts."""

    __tablename__ = "job_openings"

    job_id: Mapped[int] = mapped_column(ForeignKey(Job.id, ondelete="CASCADE"), primary_key=True)
    opened_at: Mapped[datetime]
    alerted_at: Mapped[datetime | None] = mapped_column(index=True)


class PendingDigestJob(Base):
    """A job that awaits the next digest of a daily subscription."""

    __tablename__ = "pending_digest_jobs"
    __table_args__ = (Index(None, "subscription_id", "opened_at"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    subscription_id: Mapped[int] = mapped_column(ForeignKey(Subscription.id, ondelete="CASCADE"))
    job_id: Mapped[int] = mapped_column(ForeignKey(Job.id, ondelete="CASCADE"), index=True)
    opened_at: Mapped[datetime]


class Digest(Base):
    """The jobs of a sent digest. They remain readable after its subscription is deleted."""

    __tablename__ = "digests"

    notification_id: Mapped[int] = mapped_column(ForeignKey(Notification.id, ondelete="CASCADE"), primary_key=True)
    job_ids: Mapped[list[int]] = mapped_column(JSON)
