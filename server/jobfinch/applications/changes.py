"""The steps that every change to an application shares.

To avoid deadlocks, a transaction takes its locks in this order: the applicant, the application, the feed.
"""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from jobfinch.applications.models import Application, ApplicationFeed, ApplicationStatus, StatusChange
from jobfinch.clock import get_now

TIMESTAMP_RESOLUTION = timedelta(microseconds=1)


def append_status(application: Application, status: ApplicationStatus) -> None:
    application.status = status
    application.last_activity_at = get_now()
    application.history.append(StatusChange(status=status, at=application.last_activity_at))


def mark_updated(session: Session, application: Application) -> None:
    """Make the employer's next `updatedSince` poll return `application`.

    The feed stays locked until the commit. Otherwise a transaction could commit after one with a later
    `updated_at`, and a poll between the two commits would skip it permanently.
    """
    company_id = application.company_id
    # The upsert takes the exclusive row lock, whether or not the row existed.
    session.execute(
        insert(ApplicationFeed)
        .values(company_id=company_id, last_updated_at=get_now())
        .on_duplicate_key_update(company_id=company_id)
    )
    feed = session.get_one(ApplicationFeed, company_id, populate_existing=True)
    # The previous writer may have run on a host whose clock is ahead.
    feed.last_updated_at = max(get_now(), feed.last_updated_at + TIMESTAMP_RESOLUTION)
    application.updated_at = feed.last_updated_at


def wait_for_uncommitted_update(session: Session, company_id: int) -> None:
    """Block until every `updated_at` that the company's applications were given so far is committed."""
    session.execute(
        select(ApplicationFeed.company_id).where(ApplicationFeed.company_id == company_id).with_for_update(read=True)
    )
