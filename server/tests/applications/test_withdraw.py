from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.applications.factories import get_history_statuses, post_status, post_withdrawal, send_application
from tests.auth.factories import create_seeker


def test_withdrawal_is_appended_to_the_history(client, seeker, application):
    assert get_history_statuses(post_withdrawal(client, seeker, application).json()) == ["submitted", "withdrawn"]


def test_viewed_application_can_be_withdrawn(client, seeker, employer, application):
    post_status(client, employer, application, "viewed")

    assert post_withdrawal(client, seeker, application).json()["status"] == "withdrawn"


@pytest.mark.parametrize("status", ["in_review", "shortlisted", "rejected", "hired"])
def test_later_status_refuses_withdrawal(client, seeker, employer, application, status):
    post_status(client, employer, application, status)

    response = post_withdrawal(client, seeker, application)

    assert (response.status_code, response.json()["application"]["status"]) == (409, status)


def test_repeated_withdrawal_changes_nothing(client, seeker, application):
    withdrawn_application = post_withdrawal(client, seeker, application).json()

    assert post_withdrawal(client, seeker, application).json() == withdrawn_application


def test_another_user_cannot_withdraw(client, application):
    assert post_withdrawal(client, create_seeker(), application).status_code == 404


def test_one_of_a_concurrent_withdrawal_and_review_wins(client, employer, job):
    for _ in range(8):
        seeker = create_seeker()
        application = send_application(client, seeker, job)

        with ThreadPoolExecutor(2) as executor:
            withdrawal = executor.submit(post_withdrawal, client, seeker, application)
            review = executor.submit(post_status, client, employer, application, "in_review")

        assert {withdrawal.result().status_code, review.result().status_code} == {200, 409}
