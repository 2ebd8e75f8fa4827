from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.models import EMAIL_ADDRESS, SHA256_HEX, Base


class SupportTopic(StrEnum):
    ACCOUNT = auto()
    APPLICATION = auto()
    REPORT_JOB = auto()
    SUGGEST_SKILL = auto()
    FEEDBACK = auto()
    OTHER = auto()


class SupportMessage(Base):
    __tablename__ = "support_messages"

    id: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[str | None] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    email: Mapped[str] = mapped_column(EMAIL_ADDRESS, index=True)
    topic: Mapped[SupportTopic]
    body: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    mailed_at: Mapped[datetime | None] = mapped_column(index=True)
    # Null unless the request had an Idempotency-Key.
    request_hash: Mapped[str | None] = mapped_column(SHA256_HEX, unique=True)
