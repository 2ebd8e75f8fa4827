from concurrent.futures import ThreadPoolExecutor

from tests.companies.factories import create_employer
from tests.jobs.factories import post_job
from tests.notifications.factories import list_notifications
from tests.subscriptions.factories import (
    follow_company,
    list_subscriptions,
    post_subscription,
    put_subscription,
)


def unfollow_company(client, seeker, company_id):
    return client.delete(f"/subscriptions/followed-companies/{company_id}", headers=seeker.headers)


def test_concurrent_follows_share_one_subscription(client, seeker):
    company_ids = [create_employer(f"Company {index}").id for index in range(4)]

    with ThreadPoolExecutor(8) as pool:
        responses = pool.map(lambda company_id: follow_company(client, seeker, company_id), company_ids * 2)

    assert {response.status_code for response in responses} == {204}
    [subscription] = list_subscriptions(client, seeker)
    assert (subscription["name"], sorted(subscription["companyIds"])) == ("Followed companies", company_ids)


def test_only_a_company_that_is_still_followed_alerts(client, seeker, employer):
    other_employer = create_employer("Oakfield Bank")
    follow_company(client, seeker, employer.id)
    follow_company(client, seeker, other_employer.id)
    unfollow_company(client, seeker, other_employer.id)

    job = post_job(client, employer)
    post_job(client, other_employer)

    assert [notification["refId"] for notification in list_notifications(client, seeker)] == [job["id"]]


def test_unfollowing_the_last_company_deletes_the_subscription(client, seeker, employer):
    follow_company(client, seeker, employer.id)

    unfollow_company(client, seeker, employer.id)

    assert list_subscriptions(client, seeker) == []


def test_unfollow_is_idempotent(client, seeker, employer):
    assert unfollow_company(client, seeker, employer.id).status_code == 204


def test_follow_list_does_not_count_towards_the_limit(client, seeker, employer):
    follow_company(client, seeker, employer.id)

    assert {post_subscription(client, seeker, types=["remote"]).status_code for _ in range(10)} == {201}


def test_follow_resumes_a_paused_list(client, seeker, employer):
    follow_company(client, seeker, employer.id)
    put_subscription(client, seeker, list_subscriptions(client, seeker)[0], active=False).raise_for_status()

    follow_company(client, seeker, create_employer("Oakfield Bank").id)

    assert list_subscriptions(client, seeker)[0]["active"]


def test_follow_list_accepts_only_companies(client, seeker, employer):
    follow_company(client, seeker, employer.id)

    response = put_subscription(client, seeker, list_subscriptions(client, seeker)[0], types=["remote"])

    assert response.json()["code"] == "invalid_follow_list"


def test_follow_beyond_the_limit_is_refused(client, seeker, employer, monkeypatch):
    monkeypatch.setattr("jobfinch.subscriptions.follows.MAX_COMPANY_COUNT", 1)
    follow_company(client, seeker, employer.id)

    assert follow_company(client, seeker, create_employer("Oakfield Bank").id).json()["code"] == "follow_limit"


def test_unknown_company_cannot_be_followed(client, seeker):
    assert follow_company(client, seeker, 999_999).status_code == 404
