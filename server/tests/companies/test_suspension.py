from tests.companies.factories import create_employer, suspend_employer
from tests.jobs.factories import post_job
from tests.trainings.factories import post_training


def test_suspension_closes_only_that_companys_jobs(client, employer):
    jobs = [post_job(client, employer), post_job(client, create_employer("Oakfield Bank"))]

    suspend_employer(employer)

    assert [client.get(f"/jobs/{job['id']}").json()["status"] for job in jobs] == ["closed", "open"]


def test_suspension_unlists_the_company(client, employer):
    suspend_employer(employer)

    assert client.get("/companies").json()["items"] == []
    assert client.get(f"/companies/{employer.id}").status_code == 404


def test_suspension_unlists_the_companys_trainings(client, employer):
    training = post_training(client, employer)

    suspend_employer(employer)

    assert client.get("/trainings").json()["items"] == []
    assert client.get(f"/trainings/{training['id']}").status_code == 404
