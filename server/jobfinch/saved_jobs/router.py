"""`GET /saved` is in `search`, because its cards need the applications."""

from fastapi import APIRouter

from jobfinch.auth.dependencies import CurrentUser
from jobfinch.database import DatabaseSession
from jobfinch.jobs.dependencies import JobId
from jobfinch.saved_jobs import service

router = APIRouter(prefix="/saved", tags=["saved-jobs"])


@router.put("/{jobId}", status_code=204)
def save_job(job_id: JobId, user: CurrentUser, session: DatabaseSession) -> None:
    """Idempotent. A closed job can be saved, so that its removal can be undone."""
    service.save_job(session, user, job_id)


@router.delete("/{jobId}", status_code=204)
def unsave_job(job_id: JobId, user: CurrentUser, session: DatabaseSession) -> None:
    service.unsave_job(session, user, job_id)
