from dataclasses import dataclass

from jobfinch.catalog.models import Industry
from jobfinch.companies.api_keys import issue_api_key
from jobfinch.companies.models import Company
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
    company = Company(name=name, industry_id=get_catalog_id(Industry, industry))
    api_key = issue_api_key(company)
    with begin_transaction() as session:
        session.add(company)
    return Employer(company.id, name, api_key)
