"""The current time. Queries take it from here, not from MySQL, so that one clock decides every deadline."""

from datetime import UTC, date, datetime

from jobfinch.settings import get_settings


def get_now() -> datetime:
    return datetime.now(UTC)


def get_board_date() -> date:
    """Return today's date in `BOARD_TIME_ZONE`."""
    return datetime.now(get_settings().board_time_zone).date()
