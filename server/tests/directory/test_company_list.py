from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.companies.factories import create_employer
from tests.jobs.factories import post_job
from tests.subscriptions.factories import follow_company


def list_companies(client, headers=None, **params):
    return client.get("/companies", params=params, headers=headers).raise_for_status().json()["items"]


def list_names(client, headers=None, **params):
    return [company["name"] for company in list_companies(client, headers, **params)]


def test_companies_are_ordered_by_name_ignoring_case_and_accents(client):
    for name in ["Zenith", "éclair", "Acme"]:
        create_employer(name)

    assert list_names(client) == ["Acme", "éclair", "Zenith"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("cafe", ["Café Nord"]),
        ("NORD CAFÉ", ["Café Nord"]),
        ("cafe n", ["Café Nord"]),
        ("digi", ["Digital Works"]),
        ("it", ["IT Partners"]),
        ("東京", ["東京物流"]),
        ("cafe works", []),
        ("%", []),
        ("_", []),
        ("d_gital", []),
        ("ab " * 170, []),
    ],
)
def test_each_query_word_must_start_a_word_of_the_name(client, query, expected_names):
    for name in ["Café Nord", "Digital Works", "IT Partners", "東京物流"]:
        create_employer(name)

    assert list_names(client, q=query) == expected_names


def test_a_name_match_comes_before_an_industry_match(client):
    create_employer("Abbey Clinic", "Health care")
    create_employer("Harbour Health", "Insurance")
    create_employer("Northwave")

    assert list_names(client, q="health") == ["Harbour Health", "Abbey Clinic"]


@pytest.mark.parametrize("query", ["", "health"])
def test_paging_returns_each_company_once_when_names_are_equal(client, query):
    expected_ids = [create_employer(name, "Health care").id for name in ["Health Co"] * 3 + ["Zenith"] * 2]
    company_ids = []
    page = {"nextPage": ""}

    while page["nextPage"] is not None:
        page = client.get("/companies", params={"q": query, "pageSize": 2, "page": page["nextPage"]}).json()
        company_ids += [company["id"] for company in page["items"]]

    assert company_ids == expected_ids


def test_each_company_has_the_count_of_its_own_open_jobs(client, employer):
    create_employer("Oakfield Bank")
    for status in ["open", "open", "closed"]:
        post_job(client, employer, status=status)

    assert [company["openJobsCount"] for company in list_companies(client)] == [2, 0]


@pytest.mark.parametrize(("day", "hour", "minute", "expected_count"), [(16, 23, 59, 1), (17, 0, 0, 0)])
def test_a_job_counts_until_its_deadline_day_ends_on_the_board(client, employer, day, hour, minute, expected_count):
    post_job(client, employer, deadline="2037-06-16")

    with time_machine.travel(datetime(2037, 6, day, hour, minute, tzinfo=ZoneInfo("America/Toronto")), tick=False):
        assert list_companies(client)[0]["openJobsCount"] == expected_count


def test_a_hidden_company_is_unlisted_only_for_that_user(client, employer, seeker):
    client.put(f"/hidden/companies/{employer.id}", headers=seeker.headers).raise_for_status()

    assert list_names(client, seeker.headers) == []
    assert list_names(client) == ["Northwave"]


def test_a_followed_company_is_marked(client, employer, seeker):
    create_employer("Oakfield Bank")

    follow_company(client, seeker, employer.id)

    assert [company["isFollowed"] for company in list_companies(client, seeker.headers)] == [True, False]
