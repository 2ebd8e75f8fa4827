"""The steps that every change to an application shares.

To avoid deadlocks, a transaction takes its locks in this order: the applicant (after the purge, the application),
then the feeds by ascending company id.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from jobfinch.applications.models import Application, ApplicationFeed, ApplicationStatus, StatusChange
from jobfinch.clock import get_now

TIMESTAMP_RESOLUTION = timedelta(microseconds=1)


def append_status(application: Application, status: ApplicationStatus) -> None:
    change = StatusChange(status=status, at=get_now())
    # Loading the history flushes, so any earlier assignment would cost a second UPDATE.
    application.history.append(change)
    application.status = status
    application.last_activity_at = change.at


def lock_feeds(session: Session, company_ids: set[int]) -> Sequence[datetime]:
    """Return each feed's `last_updated_at`. A company's first application creates its feed."""
    statement = (
        select(ApplicationFeed.last_updated_at)
        .where(ApplicationFeed.company_id.in_(company_ids))
        .order_by(ApplicationFeed.company_id)
        .with_for_update()
    )
    update_times = session.scalars(statement).all()
    if len(update_times) == len(company_ids):
        return update_times
    rows = [{"company_id": company_id, "last_updated_at": get_now()} for company_id in sorted(company_ids)]
    session.execute(insert(ApplicationFeed).values(rows).on_duplicate_key_update(company_id=ApplicationFeed.company_id))
    return session.scalars(statement).all()


def reserve_update_time(session: Session, company_ids: set[int]) -> datetime:
    """Return an `updated_at` that is later than that of every application to these companies.

    The feeds stay locked until the commit. Otherwise a transaction could commit after one with a later
    `updated_at`, and a poll between the two commits would skip it permanently.
    """
    previous_time = max(lock_feeds(session, company_ids))
    # The previous writer may have run on a host whose clock is ahead.
    update_time = max(get_now(), previous_time + TIMESTAMP_RESOLUTION)
    session.execute(
        update(ApplicationFeed).where(ApplicationFeed.company_id.in_(company_ids)).values(last_updated_at=update_time)
    )
    return update_time


def mark_updated(session: Session, application: Application) -> None:
    """Make the employer's next `updatedSince` poll return `application`."""
    # Without a flush here, one UPDATE writes both the caller's change and `updated_at`.
    with session.no_autoflush:
        application.updated_at = reserve_update_time(session, {application.company_id})


def wait_for_uncommitted_update(session: Session, company_id: int) -> None:
    """Block until every `updated_at` that the company's applications were given so far is committed."""
    session.execute(
        select(ApplicationFeed.company_id).where(ApplicationFeed.company_id == company_id).with_for_update(read=True)
    )
