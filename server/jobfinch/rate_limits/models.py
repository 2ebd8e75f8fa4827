from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.models import SHA256_HEX, Base


class RateLimitCounter(Base):
    """The events of one subject in one window. The key is a keyed hash, so no address is stored."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(SHA256_HEX, primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
