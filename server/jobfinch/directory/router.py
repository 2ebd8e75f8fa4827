from typing import Annotated

from fastapi import APIRouter, Query

from jobfinch.auth.dependencies import OptionalUser
from jobfinch.companies.dependencies import CompanyId
from jobfinch.database import DatabaseSession
from jobfinch.directory import service
from jobfinch.directory.schemas import CompanyDetail, CompanySummary
from jobfinch.pagination import Page, PageQuery

router = APIRouter(prefix="/companies", tags=["directory"])


@router.get("")
def list_companies(
    session: DatabaseSession,
    user: OptionalUser,
    page: PageQuery,
    q: Annotated[str, Query(description="Each word must start a word of the name or the industry.")] = "",
) -> Page[CompanySummary]:
    """List companies by name, without the suspended ones and those that the reader hid."""
    return service.list_companies(session, user, q, page)


@router.get("/{companyId}")
def get_company(company_id: CompanyId, session: DatabaseSession, user: OptionalUser) -> CompanyDetail:
    return service.get_company_detail(session, user, company_id)
