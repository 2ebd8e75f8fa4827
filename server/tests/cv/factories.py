import uuid

from jobfinch.catalog.models import Industry, Skill
from tests.catalog.factories import get_catalog_id


def build_experience(industry=None, **fields):
    """Return an experience entry. `industry` is a name; `fields` are camelCase body fields."""
    return {
        "id": str(uuid.uuid4()),
        "title": "Reporting Analyst",
        "company": "Brightmart",
        "industryId": industry and get_catalog_id(Industry, industry),
        "start": "2022-09",
        "end": "2024-02",
        "current": False,
        "description": "Built the weekly sales report.",
        **fields,
    }


def build_education(**fields):
    return {
        "id": str(uuid.uuid4()),
        "institution": "University of Leeds",
        "degree": "BSc",
        "field": "Economics",
        "start": 2018,
        "end": 2021,
        **fields,
    }


def build_cv_body(skills=("SQL", "Python", "Excel"), industry=None, **fields):
    """Return a CV of 80% completeness. Catalog entries are given by name; `fields` are camelCase body fields."""
    return {
        "version": 0,
        "fullName": "Maya Lindqvist",
        "headline": "Reporting analyst",
        "phone": "07700 900123",
        "city": "Manchester",
        "skillIds": [get_catalog_id(Skill, name) for name in skills],
        "experiences": [build_experience(industry)],
        **fields,
    }


def read_cv(client, seeker):
    return client.get("/cv", headers=seeker.headers).json()


def put_cv(client, seeker, **fields):
    return client.put("/cv", json=build_cv_body(**fields), headers=seeker.headers)


def save_cv(client, seeker, **fields):
    """Replace the current CV of `seeker` with `build_cv_body(**fields)`, and return the response body."""
    response = put_cv(client, seeker, version=read_cv(client, seeker)["version"], **fields)
    assert response.is_success, response.text
    return response.json()
