"""Reminds users once of each saved job that closes soon and that they have not applied to."""

from datetime import timedelta

from sqlalchemy import Select, String, case, exists, func, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.alerts.schedule import Cutoffs
from jobfinch.applications.models import Application
from jobfinch.companies.models import Company
from jobfinch.hidden_items.conditions import build_visible_condition
from jobfinch.jobs.models import Job
from jobfinch.notifications.bulk import create_notifications
from jobfinch.notifications.models import Notification, NotificationEvent
from jobfinch.notifications.service import build_notification_values
from jobfinch.saved_jobs.models import SavedJob

REMINDER_LEAD_TIME = timedelta(days=2)
DEDUPLICATION_KEY = func.concat("reminder:", SavedJob.job_id, type_=String)


def select_due_reminders(cutoffs: Cutoffs) -> Select[str]:
    latest_deadlines = {name: cutoff.date() + REMINDER_LEAD_TIME for name, cutoff in cutoffs.items()}
    return (
        select(User.id)
        .join_from(SavedJob, User)
        .join(SavedJob.job)
        .where(
            Job.is_open,
            # Implied by the next condition, but MySQL can apply it before it joins the users.
            Job.deadline <= max(latest_deadlines.values()),
            Job.deadline <= case(latest_deadlines, value=User.time_zone),
            User.deletion_requested_at.is_(None),
            build_visible_condition(User.id),
            ~exists().where(Application.user_id == User.id, Application.job_id == Job.id),
            ~exists().where(Notification.user_id == User.id, Notification.deduplication_key == DEDUPLICATION_KEY),
        )
    )


def list_reminder_user_ids(session: Session, cutoffs: Cutoffs) -> list[str]:
    return sorted(set(session.scalars(select_due_reminders(cutoffs))))


def create_reminders(session: Session, user_ids: list[str], cutoffs: Cutoffs) -> None:
    statement = select_due_reminders(cutoffs).add_columns(Job, Company.name, DEDUPLICATION_KEY).join(Job.company)
    rows = []
    for user_id, job, company_name, key in session.execute(statement.where(User.id.in_(user_ids)).order_by(User.id)):
        title = f"A job you saved closes on {job.deadline.day} {job.deadline:%B}"
        body = f"{job.title} at {company_name}"
        values = build_notification_values(NotificationEvent.CLOSING_SOON, job.id, title, body)
        rows.append({**values, "user_id": user_id, "deduplication_key": key})
    create_notifications(session, rows)
