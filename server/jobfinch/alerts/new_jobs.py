"""Turns one newly opened job into instant alerts and pending digest entries."""

from typing import NamedTuple

from sqlalchemy import delete, exists, insert, literal, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.alerts.models import JobOpening, PendingDigestJob
from jobfinch.clock import get_now
from jobfinch.hidden_items.conditions import build_visible_condition
from jobfinch.jobs.models import Job
from jobfinch.models import UtcDateTime
from jobfinch.notifications.bulk import broadcast_notification
from jobfinch.notifications.models import Notification, NotificationEvent
from jobfinch.notifications.service import build_notification_values
from jobfinch.subscriptions.criteria import find_matching_subscription_ids
from jobfinch.subscriptions.models import Subscription, SubscriptionFrequency


class JobAlert(NamedTuple):
    job_id: int
    company_id: int
    title: str
    body: str
    subscription_ids: list[int]


def list_unalerted_job_ids(session: Session) -> list[int]:
    return list(session.scalars(select(JobOpening.job_id).filter_by(alerted_at=None).order_by(JobOpening.job_id)))


def prepare_job_alert(session: Session, job_id: int) -> JobAlert | None:
    """Return the job's text and matching subscriptions, or None if it needs no alert."""
    # The shared lock keeps an edit from changing the job between the statements below.
    job = session.get(Job, job_id, with_for_update={"read": True})
    opening = session.get(JobOpening, job_id)
    if job is None or opening is None or opening.alerted_at is not None:
        return None
    if not job.is_open:
        # The job closed before any alert, so a reopening counts as its first opening.
        session.execute(delete(JobOpening).filter_by(job_id=job_id, alerted_at=None))
        return None
    return JobAlert(
        job_id=job.id,
        company_id=job.company_id,
        title=f"New job at {job.company.name}",
        body=f"{job.title} · {job.region.name}",
        subscription_ids=find_matching_subscription_ids(session, job),
    )


def alert_subscribers(session: Session, alert: JobAlert, opening: JobOpening) -> None:
    matches = (
        select(Subscription.id)
        .join(User, User.id == Subscription.user_id)
        .where(
            Subscription.id.in_(alert.subscription_ids),
            Subscription.active,
            # The recipients do not depend on how long the task waited in the queue.
            Subscription.created_at <= opening.opened_at,
            User.deletion_requested_at.is_(None),
            build_visible_condition(Subscription.user_id, alert.job_id, alert.company_id),
        )
    )
    deduplication_key = f"job:{alert.job_id}"

    # The foreign keys lock users, then subscriptions, by ascending id: the order that digests and requests use too.
    instant_user_ids = (
        matches.with_only_columns(Subscription.user_id)
        .where(Subscription.frequency == SubscriptionFrequency.INSTANT)
        # A row that INSERT IGNORE skips as a duplicate locks its neighbours, which deadlocks with other inserts.
        .distinct()
        .order_by(Subscription.user_id)
    )
    values = build_notification_values(NotificationEvent.NEW_JOB, alert.job_id, alert.title, alert.body)
    broadcast_notification(session, instant_user_ids, values, deduplication_key)

    has_instant_alert = exists().where(
        Notification.deduplication_key == deduplication_key, Notification.user_id == Subscription.user_id
    )
    digest_entries = (
        matches.add_columns(literal(alert.job_id), literal(opening.opened_at, UtcDateTime))
        .where(Subscription.frequency == SubscriptionFrequency.DAILY, ~has_instant_alert)
        .order_by(Subscription.id)
    )
    # IGNORE skips a subscription that is deleted while the statement runs.
    insert_entries = insert(PendingDigestJob).prefix_with("IGNORE")
    session.execute(insert_entries.from_select(["subscription_id", "job_id", "opened_at"], digest_entries))


def create_job_alerts(session: Session, alert: JobAlert) -> None:
    opening = session.get(JobOpening, alert.job_id, with_for_update=True)
    if opening is not None and opening.alerted_at is None:
        alert_subscribers(session, alert, opening)
        opening.alerted_at = get_now()
