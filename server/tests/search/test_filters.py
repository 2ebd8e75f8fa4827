from itertools import product

import pytest

from tests.companies.factories import create_employer
from tests.jobs.factories import post_job
from tests.search.factories import post_titles, read_all_ids, search_jobs, search_titles


def test_filters_use_and_across_groups_and_or_within_one(client, employer):
    for region, job_type in product(["Leeds", "York"], ["full_time", "part_time", "remote"]):
        job = post_job(client, employer, title=f"{region} {job_type}", region=region, type=job_type)

    titles = search_titles(client, regionId=job["regionId"], type=["part_time", "remote"])

    assert titles == ["York remote", "York part_time"]


@pytest.mark.parametrize("field", ["industryId", "regionId", "type", "companyId"])
def test_filter_narrows_a_word_search(client, employer, field):
    other_employer = create_employer("Harbour Health")
    job = post_job(client, other_employer, title="Nurse", industry="Health care", region="Leeds", type="part_time")
    post_job(client, employer, title="Office Nurse")

    assert search_titles(client, q="nurse", **{field: job[field]}) == ["Nurse"]


def test_unknown_catalog_id_finds_nothing(client, employer):
    post_job(client, employer)

    assert search_titles(client, regionId="unknown") == []


def test_unknown_type_is_refused(client):
    assert client.get("/jobs", params={"type": "seasonal"}).status_code == 422


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [({}, 3), ({"q": "nurse"}, 2), ({"q": "nurse", "type": "remote"}, 1), ({"q": "?!"}, 0)],
)
def test_count_equals_the_number_of_listed_jobs(client, employer, params, expected_count):
    post_titles(client, employer, "Nurse", "Baker")
    post_job(client, employer, title="Nurse", type="remote")
    post_job(client, employer, title="Nurse", status="closed")

    assert search_jobs(client, path="/jobs/count", **params)["count"] == expected_count


@pytest.mark.parametrize("sort", ["best_match", "newest", "closing_soon"])
def test_pages_of_a_filtered_search_hold_every_match(client, employer, sort):
    internships = post_titles(client, employer, "Nurse", "Nursery Assistant", "Night Nurse", type="internship")
    post_titles(client, employer, *["Nurse"] * 3)

    job_ids = read_all_ids(client, q="nurse", type="internship", sort=sort, pageSize=1)

    assert sorted(job_ids) == [job["id"] for job in internships]
