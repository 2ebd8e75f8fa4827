import pytest

from tests.companies.factories import create_employer
from tests.cv.factories import save_cv
from tests.jobs.factories import post_job
from tests.statements import record_statements
from tests.trainings.factories import post_training


def publish_company(client, name):
    """Add one row to each list, with an industry, a region and a skill that no other row has."""
    employer = create_employer(name, industry=name)
    post_job(client, employer, industry=name, region=name, skills=["SQL", name])
    post_training(client, employer, region=name, skills=["SQL", name])


def count_items_and_queries(client, seeker, path):
    with record_statements() as statements:
        return len(client.get(path, headers=seeker.headers).json()["items"]), len(statements)


@pytest.mark.parametrize("path", ["/companies", "/trainings", "/matches/jobs", "/matches/trainings", "/matches/skills"])
def test_a_list_runs_no_query_per_row(client, seeker, path):
    save_cv(client, seeker, skills=["SQL"])
    publish_company(client, "Alder")
    _, expected_query_count = count_items_and_queries(client, seeker, path)

    publish_company(client, "Birch")
    publish_company(client, "Cedar")

    assert count_items_and_queries(client, seeker, path) == (3, expected_query_count)
