from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.auth.factories import create_seeker
from tests.companies.factories import create_employer
from tests.jobs.factories import post_job
from tests.search.factories import search_jobs, search_titles


@pytest.fixture
def job(client, employer):
    post_job(client, create_employer("Oakfield"), title="School Nurse")
    return post_job(client, employer, title="Night Nurse")


@pytest.fixture(params=["jobs/{id}", "companies/{companyId}"])
def hidden_path(request, client, seeker, job):
    path = f"/hidden/{request.param.format(**job)}"
    client.put(path, headers=seeker.headers).raise_for_status()
    return path


@pytest.mark.parametrize("params", [{}, {"q": "nurse"}, {"sort": "closing_soon"}], ids=str)
def test_hidden_item_leaves_the_list(client, seeker, hidden_path, params):
    assert search_titles(client, seeker, **params) == ["School Nurse"]


def test_hidden_item_leaves_the_count(client, seeker, hidden_path):
    assert search_jobs(client, seeker, "/jobs/count")["count"] == 1


def test_other_users_still_see_a_hidden_item(client, hidden_path):
    assert search_titles(client, create_seeker()) == ["Night Nurse", "School Nurse"]


def test_unhiding_restores_the_item(client, seeker, hidden_path):
    client.delete(hidden_path, headers=seeker.headers)

    assert search_titles(client, seeker) == ["Night Nurse", "School Nurse"]


def test_detail_says_what_is_hidden(client, seeker, job, hidden_path):
    detail = search_jobs(client, seeker, f"/jobs/{job['id']}")

    assert (detail["isHidden"], detail["isCompanyHidden"]) == ("jobs" in hidden_path, "companies" in hidden_path)


def test_hidden_companys_own_list_shows_its_jobs(client, seeker, employer, job):
    client.put(f"/hidden/companies/{employer.id}", headers=seeker.headers)

    assert search_titles(client, seeker, companyId=employer.id) == ["Night Nurse"]


def test_most_recently_hidden_item_is_listed_first(client, seeker, employer, job):
    client.put(f"/hidden/jobs/{job['id']}", headers=seeker.headers)
    client.put(f"/hidden/companies/{employer.id}", headers=seeker.headers)

    company_item, job_item = search_jobs(client, seeker, "/hidden")["items"]

    assert (company_item["company"]["name"], company_item["job"]) == ("Northwave", None)
    assert (job_item["job"]["title"], job_item["company"]) == ("Night Nurse", None)


def test_concurrent_requests_hide_an_item_once(client, seeker, job):
    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(lambda _: client.put(f"/hidden/jobs/{job['id']}", headers=seeker.headers), range(6))

    assert {response.status_code for response in responses} == {204}
    assert len(search_jobs(client, seeker, "/hidden")["items"]) == 1


@pytest.mark.parametrize("path", ["/hidden/jobs/0", "/hidden/companies/0"])
def test_unknown_item_cannot_be_hidden(client, seeker, path):
    assert client.put(path, headers=seeker.headers).status_code == 404


def test_guest_cannot_hide_a_job(client, job):
    assert client.put(f"/hidden/jobs/{job['id']}").status_code == 401
