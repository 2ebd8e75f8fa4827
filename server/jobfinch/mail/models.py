from datetime import datetime

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.clock import get_now
from jobfinch.mail.service import Email
from jobfinch.models import EMAIL_ADDRESS, Base


class StoredEmail(Base):
    """An email that is written in the transaction of its cause, and kept until the SMTP server has accepted it."""

    __abstract__ = True

    paragraphs: Mapped[list[str]] = mapped_column(JSON)
    reply_to: Mapped[str | None] = mapped_column(EMAIL_ADDRESS)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)

    def get_creation_time(self) -> datetime:
        raise NotImplementedError

    def build_email(self) -> Email | None:
        """Return None if the email must no longer be sent."""
        raise NotImplementedError
