"""The daily delivery time of digests and reminders."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, case, literal, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.models import UtcDateTime

DELIVERY_TIME = time(9)

# Maps a time zone's name to the latest 09:00 that has passed there, as a local time.
Cutoffs = dict[str, datetime]


def get_cutoff(time_zone_name: str) -> datetime:
    local_now = get_now().astimezone(ZoneInfo(time_zone_name))
    day = local_now.date() if local_now.time() >= DELIVERY_TIME else local_now.date() - timedelta(days=1)
    return datetime.combine(day, DELIVERY_TIME, local_now.tzinfo)


def get_cutoffs(session: Session) -> Cutoffs:
    # SQL's CASE needs at least one branch, even when no user exists.
    time_zone_names = {"UTC", *session.scalars(select(User.time_zone).distinct())}
    return {name: get_cutoff(name) for name in time_zone_names}


def build_cutoff_expression(cutoffs: Cutoffs) -> ColumnElement[datetime]:
    """Return the SQL expression for the cutoff in the time zone of `User`."""
    return case({name: literal(cutoff, UtcDateTime) for name, cutoff in cutoffs.items()}, value=User.time_zone)
