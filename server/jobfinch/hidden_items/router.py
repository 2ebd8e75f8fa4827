from fastapi import APIRouter

from jobfinch.auth.dependencies import CurrentUser
from jobfinch.companies.dependencies import CompanyId
from jobfinch.companies.service import get_company
from jobfinch.database import DatabaseSession
from jobfinch.hidden_items import service
from jobfinch.hidden_items.schemas import HiddenItemSummary
from jobfinch.jobs.dependencies import JobId
from jobfinch.jobs.service import get_job
from jobfinch.pagination import Page, PageQuery

router = APIRouter(prefix="/hidden", tags=["hidden-items"])


@router.get("")
def list_hidden_items(user: CurrentUser, page: PageQuery, session: DatabaseSession) -> Page[HiddenItemSummary]:
    """List hidden jobs and companies, the most recently hidden first."""
    return service.list_hidden_items(session, user, page)


@router.put("/jobs/{jobId}", status_code=204)
def hide_job(job_id: JobId, user: CurrentUser, session: DatabaseSession) -> None:
    service.hide_item(session, user, job_id=get_job(session, job_id).id)


@router.delete("/jobs/{jobId}", status_code=204)
def unhide_job(job_id: JobId, user: CurrentUser, session: DatabaseSession) -> None:
    service.unhide_item(session, user, job_id=job_id)


@router.put("/companies/{companyId}", status_code=204)
def hide_company(company_id: CompanyId, user: CurrentUser, session: DatabaseSession) -> None:
    service.hide_item(session, user, company_id=get_company(session, company_id).id)


@router.delete("/companies/{companyId}", status_code=204)
def unhide_company(company_id: CompanyId, user: CurrentUser, session: DatabaseSession) -> None:
    service.unhide_item(session, user, company_id=company_id)
