from tests.applications.factories import insert_applications
from tests.jobs.factories import post_job
from tests.search.factories import post_titles, search_titles


def get_similar_titles(client, job, seeker=None):
    return search_titles(client, seeker, path=f"/jobs/{job['id']}/similar")


def test_job_with_more_in_common_comes_first(client, employer):
    job = post_job(client, employer, title="Data Analyst", skills=["SQL", "Excel"])
    post_job(client, employer, title="Senior Data Analyst", skills=["SQL"])
    post_job(client, employer, title="Reporting Officer", skills=["SQL", "Excel"])
    post_job(client, employer, title="Baker")

    assert get_similar_titles(client, job) == ["Senior Data Analyst", "Reporting Officer"]


def test_job_in_the_same_region_comes_first(client, employer):
    job, _ = post_titles(client, employer, "Staff Nurse", "Staff Nurse, days", region="Leeds")
    post_job(client, employer, title="Staff Nurse, nights", region="York")

    assert get_similar_titles(client, job) == ["Staff Nurse, days", "Staff Nurse, nights"]


def test_one_shared_word_is_not_enough(client, employer):
    job, _ = post_titles(client, employer, "Senior Nurse", "Senior Welder")

    assert get_similar_titles(client, job) == []


def test_closed_job_has_open_similar_jobs(client, employer):
    job, _ = post_titles(client, employer, "Staff Nurse", "Staff Nurse, days", status="closed", category="Nursing")
    post_job(client, employer, title="Staff Nurse, nights")

    assert get_similar_titles(client, job) == ["Staff Nurse, nights"]


def test_applied_job_is_left_out(client, employer, seeker):
    job, applied_job = post_titles(client, employer, "Staff Nurse", "Staff Nurse")
    insert_applications(applied_job, user_id=seeker.id)

    assert get_similar_titles(client, job, seeker) == []


def test_hidden_job_is_left_out(client, employer, seeker):
    job, hidden_job = post_titles(client, employer, "Staff Nurse", "Staff Nurse")
    client.put(f"/hidden/jobs/{hidden_job['id']}", headers=seeker.headers)

    assert get_similar_titles(client, job, seeker) == []


def test_at_most_five_jobs_are_listed(client, employer):
    job, *_ = post_titles(client, employer, *["Nurse"] * 7)

    assert len(get_similar_titles(client, job)) == 5


def test_title_without_words_has_no_similar_jobs(client, employer):
    job, _ = post_titles(client, employer, "🎉", "Baker")

    assert get_similar_titles(client, job) == []
