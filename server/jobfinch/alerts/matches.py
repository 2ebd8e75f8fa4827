"""Reads the jobs that subscriptions match. A user's hidden jobs and companies are left out, as they are in alerts."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.alerts.models import Digest
from jobfinch.alerts.schemas import DigestPage
from jobfinch.errors import NotFoundError
from jobfinch.hidden_items.conditions import build_visible_condition
from jobfinch.hidden_items.service import load_visible_job_ids
from jobfinch.jobs.models import Job
from jobfinch.notifications.models import Notification
from jobfinch.pagination import PageRequest, fetch_newest_first
from jobfinch.search.summaries import load_job_summaries
from jobfinch.subscriptions.criteria import list_matching_job_ids
from jobfinch.subscriptions.schemas import SubscriptionCriteria


def count_matching_jobs(session: Session, user: User, criteria: SubscriptionCriteria) -> int:
    [job_ids] = list_matching_job_ids(session, [criteria], load_visible_job_ids(session, user))
    return len(job_ids)


def fetch_digest_page(session: Session, user: User, notification_id: int, page: PageRequest) -> DigestPage:
    row = session.execute(
        select(Notification, Digest.job_ids).filter_by(id=notification_id, user_id=user.id).join(Digest)
    ).first()
    if row is None:
        raise NotFoundError("Digest", notification_id)
    notification, job_ids = row
    statement = select(Job).where(Job.id.in_(job_ids), build_visible_condition(user.id))
    jobs, next_page = fetch_newest_first(session, statement, Job.id, page)
    return DigestPage(
        items=load_job_summaries(session, [job.id for job in jobs], user),
        next_page=next_page,
        title=notification.title,
        subscription_id=notification.ref_id,
        created_at=notification.created_at,
    )
