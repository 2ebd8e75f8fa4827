from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.jobs.models import Job
from jobfinch.models import Base


class SavedJob(Base):
    __tablename__ = "saved_jobs"
    __table_args__ = (Index(None, "user_id", "saved_at"),)

    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    job_id: Mapped[int] = mapped_column(ForeignKey(Job.id), primary_key=True, index=True)
    saved_at: Mapped[datetime] = mapped_column(default=get_now)

    job: Mapped[Job] = relationship()
