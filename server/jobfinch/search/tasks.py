"""Updates the search index after the changes that do not pass through a posting."""

from datetime import timedelta

from sqlalchemy import select, union, update
from sqlalchemy.orm import Session

from jobfinch.catalog.models import Skill
from jobfinch.database import begin_transaction
from jobfinch.jobs.indexing import index_job
from jobfinch.jobs.models import IndexedJob, Job, JobSkill
from jobfinch.task_queue import celery_app

REFRESH_INTERVAL = timedelta(minutes=10)
# Bounds one run, so that sign-in codes and alerts do not wait behind a large reindexing.
JOBS_PER_RUN = 200


def mark_jobs_of_changed_skills(session: Session) -> None:
    skill_ids = session.scalars(select(Skill.id).where(Skill.needs_reindex).with_for_update()).all()
    if skill_ids:
        # As a subquery of the UPDATE, this read would lock `job_skills` and could deadlock with a posting.
        job_ids = set(session.scalars(select(JobSkill.job_id).where(JobSkill.skill_id.in_(skill_ids))))
        session.execute(update(IndexedJob).where(IndexedJob.job_id.in_(job_ids)).values(is_stale=True))
        session.execute(update(Skill).where(Skill.id.in_(skill_ids)).values(needs_reindex=False))


def find_outdated_job_ids(session: Session) -> list[int]:
    stale_jobs = select(IndexedJob.job_id).filter_by(is_stale=True)
    closed_jobs = select(IndexedJob.job_id).join(Job).where(~Job.is_open)
    return list(session.scalars(union(stale_jobs, closed_jobs).limit(JOBS_PER_RUN)))


@celery_app.task
def refresh_search_index() -> None:
    """Reindex the jobs whose skills have new aliases, and remove expired jobs and those of suspended companies."""
    with begin_transaction() as session:
        mark_jobs_of_changed_skills(session)
    with begin_transaction() as session:
        job_ids = find_outdated_job_ids(session)
    for job_id in job_ids:
        with begin_transaction() as session:
            index_job(session, session.get_one(Job, job_id, with_for_update=True))
    if len(job_ids) == JOBS_PER_RUN:
        refresh_search_index.delay()


celery_app.add_periodic_task(REFRESH_INTERVAL.total_seconds(), refresh_search_index.s())
