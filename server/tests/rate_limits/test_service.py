from datetime import timedelta

import pytest

from jobfinch.database import begin_transaction
from jobfinch.errors import RateLimitedError
from jobfinch.rate_limits.service import RateLimit, check_rate_limits, consume_rate_limits

HOURLY_LIMIT = RateLimit("hourly", 1, timedelta(hours=1))
DAILY_LIMIT = RateLimit("daily", 1, timedelta(days=1))


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to("2027-03-01T12:00Z", tick=False)


def attempt_event(*limits):
    """Return the refusal's Retry-After seconds, or None if the event was admitted."""
    try:
        with begin_transaction() as session:
            consume_rate_limits(session, dict.fromkeys(limits, "maya"))
    except RateLimitedError as error:
        return int(error.headers["Retry-After"])
    return None


def test_first_event_after_a_window_starts_a_new_one(time_machine):
    attempt_event(HOURLY_LIMIT)

    time_machine.shift(timedelta(minutes=90))

    assert [attempt_event(HOURLY_LIMIT), attempt_event(HOURLY_LIMIT)] == [None, 3600]


def test_retry_after_covers_every_limit_that_was_reached():
    attempt_event(HOURLY_LIMIT, DAILY_LIMIT)

    assert attempt_event(HOURLY_LIMIT, DAILY_LIMIT) == 24 * 3600


def test_refused_event_counts_against_no_other_limit():
    attempt_event(HOURLY_LIMIT)

    attempt_event(DAILY_LIMIT, HOURLY_LIMIT)

    assert attempt_event(DAILY_LIMIT) is None


def test_check_counts_no_event():
    with begin_transaction() as session:
        check_rate_limits(session, {HOURLY_LIMIT: "maya"})

    assert attempt_event(HOURLY_LIMIT) is None
