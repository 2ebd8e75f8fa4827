"""Rate limits, counted in MySQL so that they hold across API processes and Redis restarts."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, select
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


def consume_rate_limits(session: Session, subjects: dict[RateLimit, str], event_count: int = 1) -> None:
    """Count `event_count` events for the subject of each limit, or raise `RateLimitedError` if one was reached.

    The counters stay locked until the transaction ends. After the error, the caller must roll `session` back.
    """
    now = get_now()
    limits = {compute_keyed_hash(limit.name, subject): limit for limit, subject in subjects.items()}
    rows = [
        {"key_hash": key_hash, "event_count": event_count, "expires_at": now + limit.window}
        for key_hash, limit in limits.items()
    ]
    upsert = insert(RateLimitCounter).values(rows)
    is_expired = RateLimitCounter.expires_at <= now
    # MySQL assigns in this order, so both conditions read the previous `expires_at`.
    assignments = [
        ("event_count", case((is_expired, 0), else_=RateLimitCounter.event_count) + event_count),
        ("expires_at", case((is_expired, upsert.inserted.expires_at), else_=RateLimitCounter.expires_at)),
    ]
    session.execute(upsert.on_duplicate_key_update(assignments))

    # Of several limits that were reached, Retry-After must be that of the last to end.
    counters = session.execute(
        select(RateLimitCounter.key_hash, RateLimitCounter.event_count, RateLimitCounter.expires_at)
        .where(RateLimitCounter.key_hash.in_(limits))
        .order_by(RateLimitCounter.expires_at.desc())
    )
    for key_hash, total_event_count, expires_at in counters:
        limit = limits[key_hash]
        if total_event_count - event_count >= limit.max_events:
            raise RateLimitedError(limit.name, math.ceil((expires_at - now).total_seconds()))


def check_rate_limits(session: Session, subjects: dict[RateLimit, str]) -> None:
    """Lock the counters without counting an event, or raise `RateLimitedError` if a limit was reached."""
    consume_rate_limits(session, subjects, event_count=0)
