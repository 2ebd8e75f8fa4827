from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.auth.factories import create_seeker
from tests.companies.factories import create_employer
from tests.subscriptions.factories import (
    build_subscription_body,
    create_subscription,
    list_subscriptions,
    post_subscription,
    put_subscription,
)


def test_list_names_the_criteria(client, seeker, employer):
    create_subscription(client, seeker, companyIds=[employer.id], skills=["SQL", "Python"], regions=["Leeds"])

    [subscription] = list_subscriptions(client, seeker)

    names = [record["name"] for field in ("companies", "skills", "regions") for record in subscription[field]]
    assert names == ["Northwave", "SQL", "Python", "Leeds"]


def test_empty_criteria_are_refused(client, seeker):
    response = post_subscription(client, seeker, keywords="  ")

    assert (response.status_code, response.json()["code"]) == (422, "empty_criteria")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "n" * 41),
        ("keywords", "?!"),
        ("keywords", "k" * 101),
        ("skillIds", ["unknown"]),
        ("companyIds", [10**30]),
        ("frequency", "weekly"),
    ],
)
def test_invalid_value_is_reported_on_its_field(client, seeker, field, value):
    response = post_subscription(client, seeker, types=["remote"], **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


def test_repeated_values_are_stored_once(client, seeker):
    assert create_subscription(client, seeker, types=["remote", "remote"], keywords="sql SQL")["types"] == ["remote"]


def test_name_keeps_any_script(client, seeker):
    name = "数据 & <Café> “🚀”"
    create_subscription(client, seeker, name=name, types=["remote"])

    assert list_subscriptions(client, seeker)[0]["name"] == name


def test_eleventh_subscription_is_refused(client, seeker):
    for _ in range(10):
        create_subscription(client, seeker, types=["remote"], active=False)

    response = post_subscription(client, seeker, types=["remote"])

    assert (response.status_code, response.json()["code"]) == (422, "subscription_limit")


def test_limit_holds_under_concurrent_requests(client, seeker):
    with ThreadPoolExecutor(16) as pool:
        responses = pool.map(lambda _: post_subscription(client, seeker, types=["remote"]), range(16))

    assert sorted(response.status_code for response in responses) == [201] * 10 + [422] * 6


def test_update_replaces_the_fields(client, seeker):
    subscription = create_subscription(client, seeker, skills=["SQL"], types=["remote"])
    changes = {"name": "Remote", "skillIds": [], "frequency": "daily", "active": False}

    put_subscription(client, seeker, subscription, **changes)

    assert list_subscriptions(client, seeker) == [{**subscription, **changes, "skills": []}]


def test_refused_update_changes_nothing(client, seeker):
    subscription = create_subscription(client, seeker, types=["remote"])

    assert put_subscription(client, seeker, subscription, name="Renamed", types=[]).status_code == 422
    assert list_subscriptions(client, seeker) == [subscription]


def test_delete_removes_the_subscription(client, seeker):
    subscription = create_subscription(client, seeker, types=["remote"])

    client.delete(f"/subscriptions/{subscription['id']}", headers=seeker.headers)

    assert list_subscriptions(client, seeker) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_subscription_of_another_user_is_not_found(client, seeker, method):
    subscription = create_subscription(client, create_seeker(), types=["remote"])

    response = client.request(method, f"/subscriptions/{subscription['id']}", json=subscription, headers=seeker.headers)

    assert response.status_code == 404


def test_one_search_finds_companies_skills_and_categories(client, seeker, employer):
    create_employer("Powell Foods")
    build_subscription_body(skills=["Power BI", "SQL"], categories=["Power and utilities", "Sales"])

    topics = client.get("/subscriptions/topics", params={"q": "pow"}, headers=seeker.headers).json()

    assert {kind: [topic["name"] for topic in items] for kind, items in topics.items()} == {
        "companies": ["Powell Foods"],
        "skills": ["Power BI"],
        "categories": ["Power and utilities"],
    }
