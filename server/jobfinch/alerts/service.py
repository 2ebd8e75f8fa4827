from sqlalchemy import insert
from sqlalchemy.orm import Session

from jobfinch.alerts.models import JobOpening
from jobfinch.alerts.tasks import deliver_job_alerts
from jobfinch.clock import get_now
from jobfinch.database import run_after_commit
from jobfinch.jobs.models import Job


def enqueue_job_alerts(session: Session, job: Job) -> None:
    """Have a worker alert subscribers if `job` is open for the first time. Call it after every write to a job."""
    session.flush()
    if not job.is_open:
        return
    statement = insert(JobOpening).prefix_with("IGNORE").values(job_id=job.id, opened_at=get_now())
    if session.connection().execute(statement).rowcount:
        run_after_commit(session, lambda: deliver_job_alerts.delay(job.id))
