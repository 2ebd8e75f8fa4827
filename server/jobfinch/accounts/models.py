import uuid
from datetime import datetime, timedelta

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.clock import get_now
from jobfinch.models import EMAIL_ADDRESS, STRING_ID, Base, create_exact_string_type

# Two days short of the promised 30, which leaves time to retry a failed purge.
PURGE_DELAY = timedelta(days=28)


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(STRING_ID, primary_key=True, default=lambda: str(uuid.uuid4()))
    # Google's `sub` claim, once the user has signed in with Google.
    auth_id: Mapped[str | None] = mapped_column(create_exact_string_type(255), unique=True)
    email: Mapped[str] = mapped_column(EMAIL_ADDRESS, unique=True)
    time_zone: Mapped[str] = mapped_column(String(64), index=True)
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    email_updates_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def purge_at(self) -> datetime | None:
        return self.deletion_requested_at + PURGE_DELAY if self.deletion_requested_at else None
