from fastapi import APIRouter, UploadFile

from jobfinch.companies.api_keys import CurrentCompany
from jobfinch.companies.schemas import CompanyProfile, CompanyProfileInput
from jobfinch.companies.service import replace_logo, update_profile
from jobfinch.database import DatabaseSession

router = APIRouter(prefix="/company")


@router.get("")
def get_company_profile(company: CurrentCompany) -> CompanyProfile:
    return CompanyProfile.model_validate(company)


@router.put("")
def update_company_profile(body: CompanyProfileInput, company: CurrentCompany) -> CompanyProfile:
    update_profile(company, body)
    return CompanyProfile.model_validate(company)


@router.put("/logo")
def upload_company_logo(file: UploadFile, company: CurrentCompany, session: DatabaseSession) -> CompanyProfile:
    """Replace the logo with a JPEG or PNG image of at most 5 MB."""
    replace_logo(session, company, file.file)
    return CompanyProfile.model_validate(company)
