from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.companies.factories import create_employer
from tests.trainings.factories import post_training, put_training


def test_publishing_returns_the_training(client, employer):
    training = post_training(client, employer, "t-1", title="Café <b> 🚑", region="Leeds", skills=["First Aid"])

    assert training["externalId"] == "t-1"
    assert training["title"] == "Café <b> 🚑"
    assert training["region"]["name"] == "Leeds"
    assert [skill["name"] for skill in training["skills"]] == ["First Aid"]


def test_publishing_a_known_external_id_replaces_the_training(client, employer):
    original = post_training(client, employer, "t-1", region="Leeds", skills=["Excel"])

    replaced = post_training(client, employer, "t-1", skills=["SQL"])

    assert replaced["id"] == original["id"]
    assert replaced["region"] is None
    assert [skill["name"] for skill in replaced["skills"]] == ["SQL"]


def test_a_response_can_be_sent_back_unchanged(client, employer):
    training = post_training(client, employer, "t-1", skills=["SQL"])

    assert client.put("/hr/trainings/t-1", json=training, headers=employer.headers).json() == training


def test_an_external_id_may_contain_a_slash(client, employer):
    assert post_training(client, employer, "2027%2F14")["externalId"] == "2027/14"


def test_external_ids_are_scoped_to_the_company(client, employer):
    first = post_training(client, employer, "t-1")

    second = post_training(client, create_employer("Oakfield Bank"), "t-1")

    assert second["id"] != first["id"]


def test_concurrent_requests_create_one_training(client, employer):
    with ThreadPoolExecutor(6) as executor:
        trainings = list(executor.map(lambda _: post_training(client, employer, "t-1"), range(6)))

    assert len({training["id"] for training in trainings}) == 1


def test_a_repeated_skill_is_stored_once(client, employer):
    assert len(post_training(client, employer, skills=["SQL", "SQL"])["skills"]) == 1


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", " "),
        ("registerUrl", "http://example.com/register"),
        ("registerUrl", "javascript:alert(1)"),
        ("endDate", "2020-01-01"),
        ("regionId", "unknown"),
        ("skillIds", ["unknown"]),
        ("format", "hybrid"),
    ],
)
def test_an_invalid_field_is_named(client, employer, field_name, value):
    response = put_training(client, employer, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]


def test_another_company_cannot_delete_a_training(client, employer):
    post_training(client, employer, "t-1")

    response = client.delete("/hr/trainings/t-1", headers=create_employer("Oakfield Bank").headers)

    assert response.status_code == 404
