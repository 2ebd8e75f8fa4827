from datetime import timedelta

import pytest

from jobfinch.clock import get_now
from tests.applications.factories import insert_applications, send_application
from tests.auth.factories import create_seeker
from tests.cv.factories import save_cv
from tests.jobs.factories import post_job
from tests.search.factories import search_jobs


def test_detail_has_the_text_and_catalog_names(client, employer):
    job = post_job(client, employer, description="Reports", requirements="A degree", skills=["SQL", "Excel"])

    detail = client.get(f"/jobs/{job['id']}").json()

    assert (detail["description"], detail["requirements"]) == ("Reports", "A degree")
    assert (detail["industry"]["name"], detail["region"]["name"]) == ("Technology", "Manchester")
    assert [skill["name"] for skill in detail["skills"]] == ["Excel", "SQL"]


def test_detail_omits_the_employers_own_id(client, employer):
    job = post_job(client, employer)

    assert "externalId" not in client.get(f"/jobs/{job['id']}").json()


def test_detail_has_the_companys_response_statistics(client, employer):
    job = post_job(client, employer)
    created_at = get_now() - timedelta(days=30)
    insert_applications(job, 8, created_at=created_at, answered_at=created_at + timedelta(days=3))
    insert_applications(job, 2, created_at=created_at)

    detail = client.get(f"/jobs/{job['id']}").json()

    assert (detail["responseRate"], detail["medianResponseDays"]) == (0.8, 3)


@pytest.mark.parametrize("job_id", ["0", "abc", "9" * 30])
def test_unknown_job_is_not_found(client, job_id):
    assert client.get(f"/jobs/{job_id}").status_code == 404


def test_card_and_detail_name_the_readers_application(client, employer, seeker):
    job = post_job(client, employer)
    save_cv(client, seeker)

    application = send_application(client, seeker, job)

    assert search_jobs(client, seeker)["items"][0]["applicationId"] == application["id"]
    assert search_jobs(client, seeker, f"/jobs/{job['id']}")["applicationId"] == application["id"]


def test_card_omits_another_users_application(client, employer, seeker):
    insert_applications(post_job(client, employer), user_id=create_seeker().id)

    assert search_jobs(client, seeker)["items"][0]["applicationId"] is None


def test_guests_card_omits_an_anonymized_application(client, employer):
    insert_applications(post_job(client, employer), user_id=None)

    assert search_jobs(client)["items"][0]["applicationId"] is None
