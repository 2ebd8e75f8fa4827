from dataclasses import dataclass

from typer.testing import CliRunner

from jobfinch.catalog.models import Industry
from jobfinch.cli import app
from jobfinch.companies.api_keys import issue_api_key
from jobfinch.companies.schemas import NewCompany
from jobfinch.companies.service import create_company
from jobfinch.database import begin_transaction
from tests.catalog.factories import get_catalog_id


@dataclass
class Employer:
    id: int
    name: str
    api_key: str

    @property
    def headers(self):
        return {"X-API-Key": self.api_key}


def create_employer(name="Northwave", industry="Technology"):
    fields = NewCompany(name=name, industry_id=get_catalog_id(Industry, industry))
    with begin_transaction() as session:
        company = create_company(session, fields)
        api_key = issue_api_key(company)
    return Employer(company.id, name, api_key)


def run_command(*arguments):
    return CliRunner().invoke(app, list(map(str, arguments)), catch_exceptions=False)


def suspend_employer(employer):
    assert run_command("suspend-company", employer.id).exit_code == 0
