from sqlalchemy.orm import Session

from jobfinch.alerts.models import JobOpening
from jobfinch.alerts.tasks import deliver_job_alerts
from jobfinch.clock import get_now
from jobfinch.database import run_after_commit
from jobfinch.jobs.models import Job


def enqueue_job_alerts(session: Session, job: Job) -> None:
    """Have a worker alert subscribers if `job` is open for the first time. Call it after every write to a job."""
    session.flush()
    # The caller's lock on the job excludes a second insert. A plain read does not wait for a running alert task.
    if job.is_open and session.get(JobOpening, job.id) is None:
        session.add(JobOpening(job_id=job.id, opened_at=get_now()))
        run_after_commit(session, lambda: deliver_job_alerts.delay(job.id))
