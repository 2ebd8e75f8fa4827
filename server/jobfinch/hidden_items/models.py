from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.companies.models import Company
from jobfinch.jobs.models import Job
from jobfinch.models import Base


class HiddenItem(Base):
    """A job or a company that a user has hidden. Exactly one of `job_id` and `company_id` is set."""

    __tablename__ = "hidden_items"
    __table_args__ = (UniqueConstraint("job_id", "user_id"), UniqueConstraint("company_id", "user_id"))

    id: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    job_id: Mapped[int | None] = mapped_column(ForeignKey(Job.id))
    company_id: Mapped[int | None] = mapped_column(ForeignKey(Company.id))
    hidden_at: Mapped[datetime] = mapped_column(default=get_now)

    job: Mapped[Job | None] = relationship()
    company: Mapped[Company | None] = relationship()
