import json
import re

import pytest

from tests.companies.factories import suspend_employer
from tests.jobs.factories import post_job

MARKUP_TEXT = '</script><b>R&D</b> "Иванова" 🎉'


def get_page(client, job):
    return client.get(client.get(f"/jobs/{job['id']}").json()["shareUrl"])


def read_structured_data(page):
    return json.loads(re.search(r'<script type="application/ld\+json">(.*?)</script>', page.text).group(1))


def test_share_url_opens_a_page_that_links_to_the_app(client, employer):
    job = post_job(client, employer)

    assert f'href="jobfinch://jobs/{job["id"]}">Open in Jobfinch</a>' in get_page(client, job).text


def test_page_describes_the_job_in_schema_org_markup(client, employer):
    job = post_job(client, employer, description="Reports\nCharts", requirements="SQL", type="internship")

    posting = read_structured_data(get_page(client, job))

    assert (posting["@type"], posting["title"], posting["employmentType"]) == ("JobPosting", "Data Analyst", "INTERN")
    assert posting["description"] == "<p>Reports</p><p>Charts</p><p>SQL</p>"
    assert posting["hiringOrganization"]["name"] == "Northwave"
    assert posting["jobLocation"]["address"]["addressRegion"] == "Manchester"


def test_markup_is_valid_until_the_deadline_day_ends_on_the_board(client, employer):
    job = post_job(client, employer, deadline="2097-06-16")

    assert read_structured_data(get_page(client, job))["validThrough"] == "2097-06-16T23:59:59-04:00"


def test_employers_text_is_escaped(client, employer):
    fields = dict.fromkeys(["title", "description", "requirements", "salaryText"], MARKUP_TEXT)

    page = get_page(client, post_job(client, employer, **fields))

    assert "<b>" not in page.text
    assert "<b>" not in read_structured_data(page)["description"]
    assert read_structured_data(page)["title"] == MARKUP_TEXT


@pytest.mark.parametrize(
    ("description", "expected_markup"),
    [
        ("- Reports\n\n• Charts", "<li>Reports</li><li>Charts</li>"),
        ("What you will do:", '<p class="heading" dir="auto">What you will do:</p>'),
        ("-18 °C storage", '<p class="paragraph" dir="auto">-18 °C storage</p>'),
    ],
)
def test_description_keeps_its_layout(client, employer, description, expected_markup):
    assert expected_markup in get_page(client, post_job(client, employer, description=description)).text


def test_closed_job_is_marked(client, employer):
    assert "This job has closed" in get_page(client, post_job(client, employer, status="closed")).text


def test_closed_job_is_not_offered_to_search_engines(client, employer):
    assert "JobPosting" not in get_page(client, post_job(client, employer, status="closed")).text


def test_suspended_companys_job_has_no_page(client, employer):
    job = post_job(client, employer)

    suspend_employer(employer)

    assert get_page(client, job).status_code == 404


@pytest.mark.parametrize("job_id", ["0", "12).", "9" * 30])
def test_damaged_link_gets_an_explanation(client, job_id):
    page = client.get(f"/share/jobs/{job_id}")

    assert page.status_code == 404
    assert "This job isn’t available" in page.text
