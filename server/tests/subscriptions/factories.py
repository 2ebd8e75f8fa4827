from jobfinch.catalog.models import Category, Industry, Region, Skill
from tests.catalog.factories import get_catalog_id


def build_subscription_body(skills=(), categories=(), industries=(), regions=(), **fields):
    """Catalog entries are given by name; `fields` are camelCase body fields."""
    return {
        "name": "Data roles",
        "skillIds": [get_catalog_id(Skill, name) for name in skills],
        "categoryIds": [get_catalog_id(Category, name) for name in categories],
        "industryIds": [get_catalog_id(Industry, name) for name in industries],
        "regionIds": [get_catalog_id(Region, name) for name in regions],
        **fields,
    }


def post_subscription(client, seeker, **fields):
    return client.post("/subscriptions", json=build_subscription_body(**fields), headers=seeker.headers)


def create_subscription(client, seeker, **fields):
    return post_subscription(client, seeker, **fields).raise_for_status().json()


def put_subscription(client, seeker, subscription, **fields):
    return client.put(f"/subscriptions/{subscription['id']}", json={**subscription, **fields}, headers=seeker.headers)


def list_subscriptions(client, seeker):
    return client.get("/subscriptions", headers=seeker.headers).json()["items"]


def follow_company(client, seeker, company_id):
    return client.put(f"/subscriptions/followed-companies/{company_id}", headers=seeker.headers)


def count_preview_jobs(client, seeker, **fields):
    response = client.post("/subscriptions/preview", json=build_subscription_body(**fields), headers=seeker.headers)
    return response.json()["openJobCount"]
