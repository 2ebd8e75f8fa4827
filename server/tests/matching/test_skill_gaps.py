from tests.companies.factories import create_employer, suspend_employer
from tests.cv.factories import save_cv
from tests.jobs.factories import post_job
from tests.trainings.factories import post_training


def get_skill_gap(client, seeker, job):
    return client.get(f"/matches/jobs/{job['id']}/skill-gap", headers=seeker.headers).raise_for_status().json()


def list_suggestions(client, seeker):
    items = client.get("/matches/skills", headers=seeker.headers).raise_for_status().json()["items"]
    return [(item["skill"]["name"], item["jobCount"], item["training"]["title"]) for item in items]


def test_a_jobs_skills_are_split_by_the_cv(client, employer, seeker):
    job = post_job(client, employer, skills=["SQL", "Power BI"])
    save_cv(client, seeker, skills=["SQL", "Excel"])

    gap = get_skill_gap(client, seeker, job)

    assert [skill["name"] for skill in gap["sharedSkills"]] == ["SQL"]
    assert [(item["skill"]["name"], item["training"]) for item in gap["missingSkills"]] == [("Power BI", None)]


def test_a_missing_skill_gets_the_next_training_to_start(client, employer, seeker):
    job = post_job(client, employer, skills=["Power BI"])
    for title, start_in_days in [("Later", 9), ("In progress", -1), ("Next", 3)]:
        post_training(client, employer, title=title, skills=["Power BI"], start_in_days=start_in_days)

    assert get_skill_gap(client, seeker, job)["missingSkills"][0]["training"]["title"] == "Next"


def test_a_suspended_companys_training_is_not_offered(client, employer, seeker):
    job = post_job(client, employer, skills=["Power BI"])
    publisher = create_employer("Lumen Academy")
    post_training(client, publisher, skills=["Power BI"])

    suspend_employer(publisher)

    assert get_skill_gap(client, seeker, job)["missingSkills"][0]["training"] is None


def test_an_unknown_job_gets_404(client, seeker):
    assert client.get("/matches/jobs/0/skill-gap", headers=seeker.headers).status_code == 404


def test_suggestions_count_each_job_that_shares_a_skill_once(client, employer, seeker):
    post_job(client, employer, skills=["SQL", "Excel", "Tableau", "Power BI"])
    post_job(client, employer, skills=["Excel", "Tableau"])
    post_job(client, employer, skills=["Welding", "Power BI"])
    post_training(client, employer, title="Dashboards", skills=["SQL", "Tableau", "Power BI", "Welding"])
    save_cv(client, seeker, skills=["SQL", "Excel"])

    assert list_suggestions(client, seeker) == [("Tableau", 2, "Dashboards"), ("Power BI", 1, "Dashboards")]


def test_closed_and_hidden_jobs_are_not_counted(client, employer, seeker):
    jobs = [
        post_job(client, employer, skills=["SQL", "Tableau"], status=status) for status in ["open", "open", "closed"]
    ]
    client.put(f"/hidden/jobs/{jobs[0]['id']}", headers=seeker.headers).raise_for_status()
    post_training(client, employer, title="Dashboards", skills=["Tableau"])
    save_cv(client, seeker, skills=["SQL"])

    assert list_suggestions(client, seeker) == [("Tableau", 1, "Dashboards")]


def test_a_skill_without_an_upcoming_training_is_not_suggested(client, employer, seeker):
    post_job(client, employer, skills=["SQL", "Tableau", "Power BI"])
    post_training(client, employer, skills=["Tableau"], start_in_days=-1)
    save_cv(client, seeker, skills=["SQL"])

    assert list_suggestions(client, seeker) == []


def test_at_most_five_skills_are_suggested(client, employer, seeker):
    skill_names = [f"Skill {index}" for index in range(7)]
    post_job(client, employer, skills=["SQL", *skill_names])
    post_training(client, employer, skills=skill_names)
    save_cv(client, seeker, skills=["SQL"])

    assert len(list_suggestions(client, seeker)) == 5


def test_an_empty_cv_gets_no_suggestions(client, employer, seeker):
    post_job(client, employer, skills=["Tableau"])
    post_training(client, employer, skills=["Tableau"])

    assert list_suggestions(client, seeker) == []
