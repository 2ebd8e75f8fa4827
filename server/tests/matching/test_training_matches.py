from tests.cv.factories import save_cv
from tests.subscriptions.factories import create_subscription
from tests.trainings.factories import post_training


def get_matches(client, seeker):
    return client.get("/matches/trainings", headers=seeker.headers).raise_for_status().json()


def list_scores(client, seeker):
    return [(match["title"], match["score"]) for match in get_matches(client, seeker)["items"]]


def test_trainings_are_ordered_by_shared_skills_then_start_date(client, employer, seeker):
    post_training(client, employer, title="Later", skills=["SQL"], start_in_days=9)
    post_training(client, employer, title="Sooner", skills=["SQL"], start_in_days=2)
    post_training(client, employer, title="Both", skills=["SQL", "Excel"], start_in_days=30)
    post_training(client, employer, title="Unrelated", skills=["Welding"])
    save_cv(client, seeker, skills=["SQL", "Excel"])

    assert list_scores(client, seeker) == [("Both", 4), ("Sooner", 2), ("Later", 2)]


def test_an_ended_training_does_not_match(client, employer, seeker):
    post_training(client, employer, skills=["SQL"], start_in_days=-10)
    save_cv(client, seeker, skills=["SQL"])

    assert list_scores(client, seeker) == []


def test_a_subscriptions_skill_matches_and_names_the_subscription(client, employer, seeker):
    post_training(client, employer, skills=["Welding"])
    create_subscription(client, seeker, name="Metalwork", skills=["Welding"], regions=["Leeds"])

    [match] = get_matches(client, seeker)["items"]

    assert [subscription["name"] for subscription in match["reasons"]["subscriptions"]] == ["Metalwork"]


def test_a_skill_in_both_the_cv_and_a_subscription_scores_once(client, employer, seeker):
    post_training(client, employer, title="Queries", skills=["SQL"])
    save_cv(client, seeker, skills=["SQL"])
    create_subscription(client, seeker, skills=["SQL"])

    assert list_scores(client, seeker) == [("Queries", 2)]


def test_a_paused_subscription_is_not_a_criterion(client, employer, seeker):
    post_training(client, employer, skills=["Welding"])
    create_subscription(client, seeker, skills=["Welding"], active=False)

    assert get_matches(client, seeker) == {"items": [], "nextPage": None, "hasCriteria": False}


def test_at_most_twenty_trainings_match(client, employer, seeker):
    for _ in range(21):
        post_training(client, employer, skills=["SQL"])
    save_cv(client, seeker, skills=["SQL"])

    assert len(list_scores(client, seeker)) == 20
