from fastapi import APIRouter

from jobfinch.companies.api_keys import CurrentCompany
from jobfinch.companies.schemas import CompanyProfile, CompanyProfileInput
from jobfinch.companies.service import update_profile

router = APIRouter(prefix="/company")


@router.get("")
def get_company_profile(company: CurrentCompany) -> CompanyProfile:
    return CompanyProfile.model_validate(company)


@router.put("")
def update_company_profile(body: CompanyProfileInput, company: CurrentCompany) -> CompanyProfile:
    update_profile(company, body)
    return CompanyProfile.model_validate(company)
