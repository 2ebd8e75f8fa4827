from datetime import datetime
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from jobfinch.schemas import Schema

TIME_ZONE_NAMES = available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("timeZone must be an IANA time zone name, such as Europe/London")
    return name


class Account(Schema):
    id: str
    email: str
    time_zone: str
    notifications_enabled: bool
    email_updates_enabled: bool
    created_at: datetime
    deletion_requested_at: datetime | None
    purge_at: datetime | None


class AccountUpdate(Schema):
    """A missing or null field keeps its value."""

    time_zone: Annotated[str, AfterValidator(validate_time_zone)] | None = None
    notifications_enabled: bool | None = None
    email_updates_enabled: bool | None = None
