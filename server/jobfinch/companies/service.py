from sqlalchemy.orm import Session

from jobfinch.catalog.models import Industry
from jobfinch.companies.models import Company
from jobfinch.companies.schemas import CompanyProfileInput, NewCompany
from jobfinch.errors import NotFoundError


def create_company(session: Session, fields: NewCompany) -> Company:
    industry = session.get(Industry, fields.industry_id)
    if industry is None:
        raise NotFoundError("Industry", fields.industry_id)
    company = Company(name=fields.name, industry=industry)
    session.add(company)
    return company


def get_company(session: Session, company_id: int) -> Company:
    company = session.get(Company, company_id)
    if company is None:
        raise NotFoundError("Company", company_id)
    return company


def update_profile(company: Company, profile: CompanyProfileInput) -> None:
    for field_name, value in profile.model_dump(exclude_unset=True, by_alias=False).items():
        setattr(company, field_name, value)
