from fastapi import APIRouter

from jobfinch.alerts.service import enqueue_job_alerts
from jobfinch.companies.api_keys import CurrentCompany
from jobfinch.database import DatabaseSession
from jobfinch.hr.dependencies import ExternalId
from jobfinch.jobs import service
from jobfinch.jobs.schemas import EmployerJob, JobInput
from jobfinch.pagination import Page, PageQuery

router = APIRouter(prefix="/jobs")


# The `path` converter admits references such as "HR/2027/14".
@router.put("/{externalId:path}")
def publish_job(
    external_id: ExternalId, body: JobInput, company: CurrentCompany, session: DatabaseSession
) -> EmployerJob:
    """Create the job, or replace the one that has this `externalId`."""
    job = service.upsert_job(session, company, external_id, body)
    enqueue_job_alerts(session, job)
    return EmployerJob.model_validate(job)


@router.get("")
def list_employer_jobs(company: CurrentCompany, page: PageQuery, session: DatabaseSession) -> Page[EmployerJob]:
    """List the company's jobs, closed ones included, newest first."""
    return service.list_employer_jobs(session, company, page)
