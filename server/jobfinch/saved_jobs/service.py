from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.jobs.service import get_job
from jobfinch.saved_jobs.models import SavedJob


def save_job(session: Session, user: User, job_id: int) -> None:
    statement = insert(SavedJob).values(user_id=user.id, job_id=get_job(session, job_id).id)
    session.execute(statement.on_duplicate_key_update(saved_at=SavedJob.saved_at))


def unsave_job(session: Session, user: User, job_id: int) -> None:
    session.execute(delete(SavedJob).filter_by(user_id=user.id, job_id=job_id))
