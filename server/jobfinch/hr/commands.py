"""The operator's commands for employer accounts."""

from typing import Annotated

import typer
from sqlalchemy import select

from jobfinch.catalog.models import Industry
from jobfinch.companies import service
from jobfinch.companies.api_keys import issue_api_key
from jobfinch.companies.models import Company
from jobfinch.companies.schemas import NewCompany
from jobfinch.database import begin_transaction
from jobfinch.errors import ForbiddenError
from jobfinch.jobs.service import close_company_jobs

commands = typer.Typer()

CompanyId = Annotated[int, typer.Argument(help="An id from `jobfinch list-companies`.")]


def print_api_key(company: Company, api_key: str) -> None:
    typer.echo(f"API key of company {company.id} ({company.name}). Store it now; it cannot be shown again:")
    typer.echo(api_key)


@commands.command()
def create_company(
    name: str, industry: Annotated[str, typer.Option(help="An id from GET /catalog/industries.")]
) -> None:
    """Create a company. The last output line is its API key."""
    with begin_transaction() as session:
        company = service.create_company(session, NewCompany(name=name, industry_id=industry))
        api_key = issue_api_key(company)
    print_api_key(company, api_key)


@commands.command()
def list_companies() -> None:
    """Print each company's id, name, industry and state, separated by tabs."""
    statement = select(Company.id, Company.name, Industry.name, Company.is_suspended).join(Company.industry)
    with begin_transaction() as session:
        for company_id, name, industry_name, is_suspended in session.execute(statement.order_by(Company.id)):
            typer.echo(f"{company_id}\t{name}\t{industry_name}\t{'suspended' if is_suspended else 'active'}")


@commands.command()
def rotate_api_key(company_id: CompanyId) -> None:
    """Replace a company's API key. The last output line is the new key."""
    with begin_transaction() as session:
        company = service.get_company(session, company_id)
        if company.is_suspended:
            raise ForbiddenError("company_suspended", f"Company {company_id} is suspended; run unsuspend-company")
        api_key = issue_api_key(company)
    print_api_key(company, api_key)


@commands.command()
def suspend_company(company_id: CompanyId) -> None:
    """Revoke a company's API key, close its jobs, and unlist it and its trainings."""
    with begin_transaction() as session:
        company = service.get_company(session, company_id)
        company.is_suspended = True
        company.api_key_hash = None
        close_company_jobs(session, company)
    typer.echo(f"Suspended company {company.id} ({company.name})")


@commands.command()
def unsuspend_company(company_id: CompanyId) -> None:
    """List a suspended company and its trainings again. The last output line is its new API key.

    Each job stays closed until the company publishes it again.
    """
    with begin_transaction() as session:
        company = service.get_company(session, company_id)
        if not company.is_suspended:
            raise ForbiddenError("company_not_suspended", f"Company {company_id} is not suspended")
        company.is_suspended = False
        api_key = issue_api_key(company)
    typer.echo("The suspension has ended. Each job stays closed until the company publishes it again.")
    print_api_key(company, api_key)
