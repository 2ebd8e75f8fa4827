from tests.companies.factories import create_employer
from tests.cv.factories import build_experience, save_cv
from tests.jobs.factories import post_job
from tests.subscriptions.factories import create_subscription, follow_company


def get_matches(client, seeker):
    return client.get("/matches/jobs", headers=seeker.headers).raise_for_status().json()


def list_scores(client, seeker):
    return [(match["title"], match["score"]) for match in get_matches(client, seeker)["items"]]


def test_a_match_has_its_score_and_every_reason(client, employer, seeker):
    post_job(client, employer, skills=["SQL", "Excel", "Power BI"], industry="Retail", region="Leeds")
    save_cv(client, seeker, skills=["SQL", "Excel"], industry="Retail")
    create_subscription(client, seeker, name="Leeds jobs", regions=["Leeds"])
    create_subscription(client, seeker, name="Bristol jobs", regions=["Bristol"])

    [match] = get_matches(client, seeker)["items"]

    assert match["score"] == 2 * 2 + 3 + 3
    assert [skill["name"] for skill in match["reasons"]["sharedSkills"]] == ["Excel", "SQL"]
    assert match["reasons"]["skillCount"] == 3
    assert match["reasons"]["industry"]["name"] == "Retail"
    assert [subscription["name"] for subscription in match["reasons"]["subscriptions"]] == ["Leeds jobs"]


def test_two_experiences_in_one_industry_score_once(client, employer, seeker):
    post_job(client, employer, title="Buyer", industry="Retail")
    save_cv(client, seeker, skills=[], experiences=[build_experience("Retail"), build_experience("Retail")])

    assert list_scores(client, seeker) == [("Buyer", 3)]


def test_following_a_company_matches_its_jobs(client, employer, seeker):
    post_job(client, employer)
    post_job(client, create_employer("Oakfield Bank"))
    follow_company(client, seeker, employer.id)

    [match] = get_matches(client, seeker)["items"]

    assert match["reasons"]["subscriptions"][0]["isFollowList"] is True


def test_the_twenty_newest_jobs_win_a_tie(client, employer, seeker):
    job_ids = [post_job(client, employer, skills=["SQL"])["id"] for _ in range(22)]
    save_cv(client, seeker, skills=["SQL"])

    assert [match["id"] for match in get_matches(client, seeker)["items"]] == job_ids[::-1][:20]


def test_closed_job_is_not_a_match(client, employer, seeker):
    post_job(client, employer, skills=["SQL"], status="closed")
    save_cv(client, seeker, skills=["SQL"])

    assert get_matches(client, seeker)["items"] == []


def test_matches_follow_a_cv_edit(client, employer, seeker):
    post_job(client, employer, title="Analyst", skills=["SQL"])
    post_job(client, employer, title="Welder", skills=["Welding"])
    save_cv(client, seeker, skills=["SQL"])
    get_matches(client, seeker)

    save_cv(client, seeker, skills=["Welding"])

    assert list_scores(client, seeker) == [("Welder", 2)]


def test_a_saved_match_is_marked(client, employer, seeker):
    job = post_job(client, employer, skills=["SQL"])
    save_cv(client, seeker)

    client.put(f"/saved/{job['id']}", headers=seeker.headers)

    assert get_matches(client, seeker)["items"][0]["isSaved"] is True


def test_a_new_user_has_no_criteria(client, seeker):
    assert get_matches(client, seeker) == {"items": [], "nextPage": None, "hasCriteria": False}


def test_criteria_are_reported_when_no_job_matches(client, seeker):
    save_cv(client, seeker)

    assert get_matches(client, seeker) == {"items": [], "nextPage": None, "hasCriteria": True}
