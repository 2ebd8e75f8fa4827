"""Turns the pending entries that precede each user's 09:00 into one digest for each subscription."""

from collections import defaultdict
from datetime import datetime
from typing import NamedTuple

from pyroaring import BitMap
from sqlalchemy import ColumnElement, SQLColumnExpression, delete, func, insert, or_, select, update
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.alerts.models import Digest, PendingDigestJob
from jobfinch.alerts.schedule import Cutoffs, build_cutoff_expression
from jobfinch.clock import get_now
from jobfinch.hidden_items.conditions import build_visible_condition
from jobfinch.jobs.models import Job
from jobfinch.notifications.bulk import create_notifications
from jobfinch.notifications.models import NotificationEvent
from jobfinch.notifications.service import build_notification_values
from jobfinch.subscriptions.criteria import list_matching_job_ids
from jobfinch.subscriptions.models import Subscription

NAMED_JOB_COUNT = 2


class DueEntry(NamedTuple):
    id: int
    user_id: str
    subscription_id: int
    subscription_name: str
    job_id: int
    job_title: str
    is_deliverable: bool
    has_newer_criteria: bool


def build_due_condition(opened_at: SQLColumnExpression[datetime], cutoffs: Cutoffs) -> ColumnElement[bool]:
    # A subscription gets at most one digest on a local day, even after an outage or a change of time zone.
    day_start = build_cutoff_expression({name: cutoff.replace(hour=0) for name, cutoff in cutoffs.items()})
    is_unsent = or_(Subscription.last_sent_at.is_(None), Subscription.last_sent_at < day_start)
    return (opened_at < build_cutoff_expression(cutoffs)) & is_unsent


def list_digest_user_ids(session: Session, cutoffs: Cutoffs) -> list[str]:
    oldest_entries = (
        select(PendingDigestJob.subscription_id, func.min(PendingDigestJob.opened_at).label("opened_at"))
        .group_by(PendingDigestJob.subscription_id)
        .subquery()
    )
    statement = (
        select(User.id)
        .join_from(oldest_entries, Subscription)
        .join(User)
        .where(build_due_condition(oldest_entries.c.opened_at, cutoffs))
    )
    return sorted(set(session.scalars(statement)))


def list_due_entries(session: Session, user_ids: list[str], cutoffs: Cutoffs) -> list[DueEntry]:
    rows = session.execute(
        select(
            PendingDigestJob.id,
            User.id,
            Subscription.id,
            Subscription.name,
            Job.id,
            Job.title,
            Job.is_open & Subscription.active & User.deletion_requested_at.is_(None) & build_visible_condition(User.id),
            Subscription.criteria_updated_at > PendingDigestJob.opened_at,
        )
        # Otherwise MySQL may start from the jobs, and read every user's entries for each batch.
        .prefix_with("STRAIGHT_JOIN")
        .join_from(User, Subscription)
        .join(PendingDigestJob)
        .join(Job)
        .where(User.id.in_(user_ids), build_due_condition(PendingDigestJob.opened_at, cutoffs))
        .order_by(Subscription.id, Job.id.desc())
    )
    return [DueEntry(*row) for row in rows]


def find_outdated_entry_ids(session: Session, entries: list[DueEntry]) -> set[int]:
    """Return the entries whose job no longer matches, because the subscription was edited after it opened."""
    suspect_entries = [entry for entry in entries if entry.has_newer_criteria]
    subscription_ids = {entry.subscription_id for entry in suspect_entries}
    subscriptions = session.scalars(select(Subscription).where(Subscription.id.in_(subscription_ids))).all()
    job_id_sets = list_matching_job_ids(session, subscriptions, BitMap(entry.job_id for entry in suspect_entries))
    matching_ids = {subscription.id: job_ids for subscription, job_ids in zip(subscriptions, job_id_sets, strict=True)}
    return {entry.id for entry in suspect_entries if entry.job_id not in matching_ids[entry.subscription_id]}


def group_by_subscription(entries: list[DueEntry]) -> dict[int, list[DueEntry]]:
    """A job that matches several of a user's subscriptions goes to the first of them only."""
    first_entries: dict[tuple[str, int], DueEntry] = {}
    for entry in entries:
        first_entries.setdefault((entry.user_id, entry.job_id), entry)
    entries_by_subscription = defaultdict(list)
    for entry in first_entries.values():
        entries_by_subscription[entry.subscription_id].append(entry)
    return entries_by_subscription


def format_job_titles(titles: list[str]) -> str:
    if len(titles) <= NAMED_JOB_COUNT:
        return " and ".join(titles)
    return f"{', '.join(titles[:NAMED_JOB_COUNT])} and {len(titles) - NAMED_JOB_COUNT:,} more"


def build_digest_values(entries: list[DueEntry]) -> dict[str, object]:
    first_entry = entries[0]
    job_count = "1 new job" if len(entries) == 1 else f"{len(entries):,} new jobs"
    title = f"{job_count} for “{first_entry.subscription_name}”"
    body = format_job_titles([entry.job_title for entry in entries])
    return {
        **build_notification_values(NotificationEvent.DIGEST, first_entry.subscription_id, title, body),
        "user_id": first_entry.user_id,
        "deduplication_key": f"digest:{first_entry.id}",
    }


def create_digests(session: Session, user_ids: list[str], cutoffs: Cutoffs) -> None:
    # The locks exclude another worker, and any edit or deletion of these users' subscriptions.
    session.execute(select(User.id).where(User.id.in_(user_ids)).order_by(User.id).with_for_update())
    entries = list_due_entries(session, user_ids, cutoffs)
    outdated_ids = find_outdated_entry_ids(session, entries)
    digests = group_by_subscription([item for item in entries if item.is_deliverable and item.id not in outdated_ids])

    if notifications := create_notifications(session, [build_digest_values(digest) for digest in digests.values()]):
        digest_rows = [
            {"notification_id": notification.id, "job_ids": [entry.job_id for entry in digests[notification.ref_id]]}
            for notification in notifications
        ]
        session.execute(insert(Digest), digest_rows)
        session.execute(update(Subscription).where(Subscription.id.in_(digests)).values(last_sent_at=get_now()))
    session.execute(delete(PendingDigestJob).where(PendingDigestJob.id.in_([entry.id for entry in entries])))
