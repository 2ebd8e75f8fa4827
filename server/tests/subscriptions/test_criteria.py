import random

import pytest

from jobfinch.alerts.tasks import deliver_digests
from tests.alerts.factories import list_digests
from tests.auth.factories import create_seeker
from tests.companies.factories import create_employer
from tests.jobs.factories import post_job
from tests.notifications.factories import list_notifications
from tests.subscriptions.factories import count_preview_jobs, create_subscription

SECONDS_PER_DAY = 24 * 60 * 60
WORDS = ["baker", "welder", "junior"]
VALUES_BY_GROUP = {
    "skills": ["SQL", "Python", "Excel"],
    "categories": ["Data", "Sales", "Legal"],
    "industries": ["Technology", "Retail", "Health"],
    "regions": ["Leeds", "Manchester", "York"],
    "types": ["full_time", "part_time", "remote"],
}


def post_random_job(client, generator, employers):
    """Return the job's id, and its values in each group of criteria."""
    employer = generator.choice(employers)
    values = {group: [generator.choice(options)] for group, options in VALUES_BY_GROUP.items()}
    values["skills"] = generator.sample(VALUES_BY_GROUP["skills"], generator.randint(0, 3))
    values["categories"] = generator.choice([values["categories"], [None]])
    values["companyIds"] = [employer.id]
    values["keywords"] = generator.sample(WORDS, 2)
    job = post_job(
        client,
        employer,
        title=values["keywords"][0],
        description=values["keywords"][1],
        skills=values["skills"],
        category=values["categories"][0],
        industry=values["industries"][0],
        region=values["regions"][0],
        type=values["types"][0],
    )
    return job["id"], values


def generate_criteria(generator, employers):
    options = {**VALUES_BY_GROUP, "companyIds": [employer.id for employer in employers], "keywords": WORDS}
    groups = generator.sample(list(options), generator.randint(1, 3))
    return {group: generator.sample(options[group], generator.randint(1, 2)) for group in groups}


def is_match(criteria, job_values):
    return all(
        (all if group == "keywords" else any)(value in job_values[group] for value in values)
        for group, values in criteria.items()
    )


@pytest.mark.parametrize("seed", range(3))
def test_alerts_digests_and_preview_agree_with_a_direct_reading_of_the_rule(client, time_machine, seed):
    time_machine.move_to("2027-03-01T12:00Z")
    generator = random.Random(seed)
    employers = [create_employer(f"Company {index}") for index in range(3)]
    cases = [(generate_criteria(generator, employers), create_seeker(), create_seeker()) for _ in range(12)]
    fields = [{**criteria, "keywords": " ".join(criteria.get("keywords", []))} for criteria, *_ in cases]
    for (_, instant_seeker, daily_seeker), case_fields in zip(cases, fields, strict=True):
        create_subscription(client, instant_seeker, **case_fields)
        create_subscription(client, daily_seeker, frequency="daily", **case_fields)

    jobs = dict(post_random_job(client, generator, employers) for _ in range(15))
    time_machine.shift(SECONDS_PER_DAY)
    deliver_digests()

    for (criteria, instant_seeker, daily_seeker), case_fields in zip(cases, fields, strict=True):
        expected_ids = [job_id for job_id in reversed(jobs) if is_match(criteria, jobs[job_id])]
        assert [item["refId"] for item in list_notifications(client, instant_seeker)] == expected_ids
        assert [job["id"] for digest in list_digests(client, daily_seeker) for job in digest] == expected_ids
        assert count_preview_jobs(client, instant_seeker, **case_fields) == len(expected_ids)


@pytest.mark.parametrize("keywords", ["C++", "c#", "cafe", "develop", "developer c", "figures", "figur", "northwave"])
def test_keywords_alert_for_the_jobs_that_the_same_search_finds(client, seeker, employer, keywords):
    create_subscription(client, seeker, keywords=keywords)

    for title in ("C++ Developer", "C# Developer", "Café Manager"):
        post_job(client, employer, title=title)

    expected_ids = {job["id"] for job in client.get("/jobs", params={"q": keywords}).json()["items"]}
    assert {notification["refId"] for notification in list_notifications(client, seeker)} == expected_ids


def test_preview_omits_closed_and_hidden_jobs(client, seeker, employer):
    post_job(client, employer)
    post_job(client, employer, status="closed")
    client.put(f"/hidden/jobs/{post_job(client, employer)['id']}", headers=seeker.headers).raise_for_status()

    assert count_preview_jobs(client, seeker, types=["full_time"]) == 1


def test_empty_criteria_match_no_job(client, seeker, employer):
    post_job(client, employer)

    assert count_preview_jobs(client, seeker) == 0
