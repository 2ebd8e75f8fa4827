from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.companies.factories import create_employer
from tests.jobs.factories import build_job_body, post_job
from tests.search.factories import post_titles, read_all_ids, search_titles


def put_job(client, employer, body, external_id="job-1"):
    return client.put(f"/hr/jobs/{external_id}", json=body, headers=employer.headers)


def test_posting_returns_every_field_that_was_sent(client, employer):
    body = build_job_body(category="Data", skills=["SQL"], salaryText="£38–45k", requirements="A degree")

    job = put_job(client, employer, body).json()

    assert {field: job[field] for field in body} == body


def test_same_external_id_updates_the_job(client, employer):
    original = post_job(client, employer, "job-1", skills=["SQL"], category="Data")

    updated = post_job(client, employer, "job-1", title="Baker", region="Leeds", status="closed")

    assert (updated["id"], updated["postedAt"]) == (original["id"], original["postedAt"])
    assert (updated["title"], updated["region"]["name"], updated["isOpen"]) == ("Baker", "Leeds", False)
    assert (updated["skills"], updated["category"]) == ([], None)


def test_external_ids_are_separate_for_each_company(client, employer):
    assert post_job(client, employer, "1")["id"] != post_job(client, create_employer("Oakfield"), "1")["id"]


def test_external_id_is_case_sensitive(client, employer):
    assert post_job(client, employer, "aB")["id"] != post_job(client, employer, "Ab")["id"]


def test_external_id_may_contain_a_slash(client, employer):
    assert post_job(client, employer, "HR%2F2027%2F14")["externalId"] == "HR/2027/14"


def test_text_is_stored_unchanged(client, employer):
    text = "<b>R&D</b> \"Иванова\" 'Zoë' 🎉 100%"

    job = post_job(client, employer, title=text, description=f"{text}\n\n{text}")

    detail = client.get(f"/jobs/{job['id']}").json()
    assert (detail["title"], detail["description"]) == (text, f"{text}\n\n{text}")


def test_longest_fields_are_accepted_and_indexed(client, employer):
    description = " ".join(f"w{index:05}" for index in range(7142)).ljust(50_000, ".")

    post_job(client, employer, title="é" * 200, description=description, requirements="🎉" * 20_000)

    assert search_titles(client, q="w07141") == ["é" * 200]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "  "),
        ("title", "x" * 201),
        ("description", ""),
        ("description", "x" * 50_001),
        ("requirements", "x" * 20_001),
        ("salaryText", "x" * 301),
        ("type", "seasonal"),
        ("deadline", "16/06/2027"),
        ("industryId", "unknown"),
        ("regionId", "unknown"),
        ("categoryId", "unknown"),
        ("skillIds", ["unknown"]),
    ],
    ids=lambda value: str(value)[:12],
)
def test_invalid_field_is_named(client, employer, field, value):
    response = put_job(client, employer, build_job_body(**{field: value}))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


def test_repeated_skill_is_stored_once(client, employer):
    assert len(post_job(client, employer, skills=["SQL", "SQL"])["skillIds"]) == 1


def test_job_with_a_past_deadline_is_stored_as_not_open(client, employer):
    assert post_job(client, employer, deadline="2020-01-01")["isOpen"] is False


def test_posting_needs_an_api_key(client):
    assert client.put("/hr/jobs/1", json=build_job_body()).status_code == 401


@pytest.mark.parametrize(
    ("query", "expected_titles"), [("baker", []), ("chef", ["Head Chef"]), ("head", ["Head Chef"])]
)
def test_edit_replaces_the_search_terms(client, employer, query, expected_titles):
    post_job(client, employer, "job-1", title="Head Baker")

    post_job(client, employer, "job-1", title="Head Chef")

    assert search_titles(client, q=query) == expected_titles


def test_edit_changes_the_rank_of_a_term(client, employer):
    post_job(client, employer, title="Engineer", skills=["Java"])
    post_job(client, employer, "job-1", title="Java Recruiter")

    post_job(client, employer, "job-1", title="Recruiter", description="You will hire Java teams.")

    assert search_titles(client, q="java") == ["Engineer", "Recruiter"]


def test_employer_lists_only_its_own_jobs_with_closed_ones(client, employer):
    jobs = post_titles(client, employer, "Nurse", "Baker", status="closed")
    post_job(client, create_employer("Oakfield"))

    assert read_all_ids(client, employer, path="/hr/jobs", pageSize=1) == [job["id"] for job in reversed(jobs)]


def test_concurrent_postings_of_one_external_id_leave_one_consistent_job(client, employer):
    titles = ["Nurse", "Baker", "Welder", "Pilot", "Tutor", "Chemist"]
    bodies = [build_job_body(title=title, skills=["SQL"]) for title in titles]

    with ThreadPoolExecutor(len(bodies)) as executor:
        responses = list(executor.map(lambda body: put_job(client, employer, body), bodies))

    assert {response.status_code for response in responses} == {200}
    (stored_title,) = search_titles(client)
    assert [title for title in titles if search_titles(client, q=title)] == [stored_title]


def test_concurrent_postings_with_the_same_new_words_all_succeed(client):
    employers = [create_employer(f"Company {index}") for index in range(8)]
    bodies = [build_job_body(title=title, skills=["SQL"]) for title in ["Night Ward Nurse", "Nurse Ward Night"] * 4]

    with ThreadPoolExecutor(len(employers)) as executor:
        list(executor.map(lambda employer, body: put_job(client, employer, body), employers, bodies))

    assert len(search_titles(client, q="night ward nurse")) == len(employers)
