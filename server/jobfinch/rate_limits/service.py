"""Rate limits, counted in MySQL so that they hold across API processes and Redis restarts."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from jobfinch.clock import get_now
from jobfinch.errors import RateLimitedError
from jobfinch.hashing import compute_keyed_hash
from jobfinch.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    """At most `max_events` for each subject, in a `window` that starts at the subject's first event."""

    name: str
    max_events: int
    window: timedelta


def check_rate_limit(session: Session, limit: RateLimit, subject: str) -> RateLimitCounter:
    """Lock and return the counter of `subject`, or raise `RateLimitedError` if it has reached `limit`."""
    now = get_now()
    key_hash = compute_keyed_hash(limit.name, subject)
    # The no-op update takes the row lock whether or not the row existed.
    session.execute(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, event_count=0, expires_at=now + limit.window)
        .on_duplicate_key_update(event_count=RateLimitCounter.event_count)
    )
    counter = session.get_one(RateLimitCounter, key_hash)
    if counter.expires_at <= now:
        counter.event_count = 0
        counter.expires_at = now + limit.window
    if counter.event_count >= limit.max_events:
        raise RateLimitedError(limit.name, math.ceil((counter.expires_at - now).total_seconds()))
    return counter


def consume_rate_limit(session: Session, limit: RateLimit, subject: str) -> None:
    """Count one event of `subject`, or raise `RateLimitedError`."""
    check_rate_limit(session, limit, subject).event_count += 1
