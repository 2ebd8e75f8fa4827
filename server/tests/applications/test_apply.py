from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from jobfinch.settings import get_settings
from tests.applications.factories import get_history_statuses, post_application, post_withdrawal
from tests.auth.factories import create_seeker
from tests.cover_letters.factories import create_letter
from tests.cv.factories import save_cv
from tests.jobs.factories import post_job

TORONTO = ZoneInfo("America/Toronto")


def test_new_application_is_submitted(client, seeker, job):
    save_cv(client, seeker)

    response = post_application(client, seeker, job)

    assert (response.status_code, response.json()["status"]) == (201, "submitted")
    assert get_history_statuses(response.json()) == ["submitted"]


def test_empty_cv_is_refused(client, seeker, job):
    response = post_application(client, seeker, job)

    assert (response.status_code, response.json()["code"]) == (403, "cv_incomplete")


@pytest.mark.parametrize(
    ("cleared_fields", "completeness", "expected_status_code"),
    [(["fullName", "phone"], 55, 403), (["headline", "phone"], 60, 201)],
)
def test_sixty_percent_is_the_minimum(client, seeker, job, cleared_fields, completeness, expected_status_code):
    assert save_cv(client, seeker, **dict.fromkeys(cleared_fields, ""))["completeness"] == completeness

    assert post_application(client, seeker, job).status_code == expected_status_code


def test_closed_job_is_refused(client, seeker, employer):
    save_cv(client, seeker)

    response = post_application(client, seeker, post_job(client, employer, status="closed"))

    assert (response.status_code, response.json()["code"]) == (403, "job_closed")


@pytest.mark.parametrize(
    ("local_time", "expected_status_code"), [("2030-06-16T23:59:59", 201), ("2030-06-17T00:00:00", 403)]
)
def test_deadline_ends_at_midnight_in_the_board_time_zone(
    client, employer, monkeypatch, time_machine, local_time, expected_status_code
):
    monkeypatch.setattr(get_settings(), "board_time_zone", TORONTO)
    time_machine.move_to("2030-06-01T12:00:00Z", tick=False)
    seeker = create_seeker()
    save_cv(client, seeker)
    job = post_job(client, employer, deadline="2030-06-16")

    time_machine.move_to(datetime.fromisoformat(local_time).replace(tzinfo=TORONTO).timestamp())

    assert post_application(client, seeker, job).status_code == expected_status_code


def test_unknown_job_is_not_found(client, seeker):
    assert post_application(client, seeker, {"id": 10**30}).status_code == 404


def test_letter_of_another_user_is_not_found(client, seeker, job):
    save_cv(client, seeker)

    assert post_application(client, seeker, job, create_letter(client, create_seeker())).status_code == 404


def test_repeated_apply_returns_the_existing_application(client, seeker, job, application):
    response = post_application(client, seeker, job)

    assert (response.status_code, response.json()["application"]) == (409, application)


def test_repeated_apply_returns_the_application_after_the_job_closed(client, seeker, employer, job, application):
    post_job(client, employer, "analyst-1", status="closed")

    assert post_application(client, seeker, job).json()["application"]["id"] == application["id"]


def test_withdrawal_does_not_allow_a_second_application(client, seeker, job, application):
    post_withdrawal(client, seeker, application)

    assert post_application(client, seeker, job).status_code == 409


def test_concurrent_requests_create_one_application(client, seeker, job):
    save_cv(client, seeker)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: post_application(client, seeker, job), range(8)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
