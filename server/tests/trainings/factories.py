import uuid
from datetime import timedelta

from jobfinch.catalog.models import Region, Skill
from jobfinch.clock import get_board_date
from tests.catalog.factories import get_catalog_id


def build_training_body(region=None, skills=(), start_in_days=10, duration_days=2, **fields):
    """Return a training. Catalog entries are given by name; `fields` are camelCase body fields."""
    start_date = get_board_date() + timedelta(days=start_in_days)
    return {
        "title": "Bookkeeping Basics",
        "provider": "Lumen Academy",
        "format": "classroom" if region else "online",
        "regionId": region and get_catalog_id(Region, region),
        "startDate": start_date.isoformat(),
        "endDate": (start_date + timedelta(days=duration_days)).isoformat(),
        "priceText": "£149",
        "skillIds": [get_catalog_id(Skill, name) for name in skills],
        "registerUrl": "https://example.com/register",
        **fields,
    }


def put_training(client, employer, external_id=None, **fields):
    path = f"/hr/trainings/{external_id or uuid.uuid4().hex}"
    return client.put(path, json=build_training_body(**fields), headers=employer.headers)


def post_training(client, employer, external_id=None, **fields):
    response = put_training(client, employer, external_id, **fields)
    assert response.is_success, response.text
    return response.json()
