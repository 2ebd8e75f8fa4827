from typing import BinaryIO

from sqlalchemy.orm import Session

from jobfinch.catalog.models import Industry
from jobfinch.catalog.word_search import store_words
from jobfinch.companies.models import Company
from jobfinch.companies.schemas import CompanyProfileInput, NewCompany
from jobfinch.errors import NotFoundError, UnauthorizedError
from jobfinch.images.service import delete_image, store_logo


def create_company(session: Session, fields: NewCompany) -> Company:
    industry = session.get(Industry, fields.industry_id)
    if industry is None:
        raise NotFoundError("Industry", fields.industry_id)
    company = Company(name=fields.name, industry=industry)
    session.add(company)
    session.flush()
    store_words(session, Company, {str(company.id): company.name})
    return company


def get_company(session: Session, company_id: int) -> Company:
    company = session.get(Company, company_id)
    if company is None:
        raise NotFoundError("Company", company_id)
    return company


def lock_company(session: Session, company: Company) -> None:
    """Serialize the company's writes until the transaction ends, and reload the columns that they change."""
    session.refresh(company, ["logo_id", "is_suspended"], with_for_update=True)
    if company.is_suspended:
        raise UnauthorizedError(f"Company {company.id} is suspended")


def replace_logo(session: Session, company: Company, file: BinaryIO) -> None:
    logo_id = store_logo(session, file)
    lock_company(session, company)
    previous_logo_id, company.logo_id = company.logo_id, logo_id
    if previous_logo_id:
        delete_image(session, previous_logo_id)


def update_profile(company: Company, profile: CompanyProfileInput) -> None:
    for field_name, value in profile.model_dump(exclude_unset=True, by_alias=False).items():
        setattr(company, field_name, value)
