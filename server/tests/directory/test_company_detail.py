from datetime import timedelta

import pytest

from jobfinch.clock import get_now
from tests.applications.factories import insert_applications
from tests.jobs.factories import post_job
from tests.subscriptions.factories import follow_company


def get_company(client, employer, headers=None):
    return client.get(f"/companies/{employer.id}", headers=headers).raise_for_status().json()


def test_a_guest_reads_the_profile(client, employer):
    profile = {
        "about": "Fibre.",
        "benefits": ["Pension"],
        "testimonials": [{"quote": "Good.", "authorRole": "Analyst"}],
    }
    industry = client.put("/hr/company", json=profile, headers=employer.headers).json()["industry"]
    post_job(client, employer)

    assert get_company(client, employer) == {
        **profile,
        "id": employer.id,
        "name": "Northwave",
        "logoUrl": None,
        "industryId": industry["id"],
        "industry": industry,
        "openJobsCount": 1,
        "responseRate": None,
        "medianResponseDays": None,
        "isFollowed": False,
        "isHidden": False,
    }


def test_response_figures_come_from_the_companys_applications(client, employer):
    job = post_job(client, employer)
    created_at = get_now() - timedelta(days=30)
    insert_applications(job, 8, created_at=created_at, answered_at=created_at + timedelta(days=3))
    insert_applications(job, 2, created_at=created_at)

    company = get_company(client, employer)

    assert (company["responseRate"], company["medianResponseDays"]) == (0.8, 3)


def test_a_hidden_company_stays_readable_and_is_marked(client, employer, seeker):
    client.put(f"/hidden/companies/{employer.id}", headers=seeker.headers).raise_for_status()

    assert get_company(client, employer, seeker.headers)["isHidden"] is True


def test_a_followed_company_is_marked(client, employer, seeker):
    follow_company(client, seeker, employer.id)

    assert get_company(client, employer, seeker.headers)["isFollowed"] is True


@pytest.mark.parametrize("company_id", ["0", "abc", "9" * 30])
def test_an_unknown_company_gets_404(client, company_id):
    assert client.get(f"/companies/{company_id}").status_code == 404
